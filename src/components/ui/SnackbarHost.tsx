import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargestText, useIsLargeText } from '@/hooks/useIsLargeText';
import { hideSnackbar, useOverlayStore, type SnackbarOptions } from '@/stores/overlay.store';
import { darkTheme, lightTheme, radii, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const LARGE_TEXT_DURATION_MS = 8000;
/** The sum of Paper's margins above and below the content. */
const VERTICAL_MARGIN = 44;

/** Renders the message that `showSnackbar` sets. */
export function SnackbarHost() {
  const snackbar = useOverlayStore((state) => state.snackbar);
  return snackbar && <ActiveSnackbar key={snackbar.id} {...snackbar} />;
}

/** The distance from the window's bottom edge that the keyboard and the screen's bar take. */
function useCoveredHeight(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const barHeight = useOverlayStore((state) =>
    Math.max(insets.bottom, ...Object.values(state.bottomBarHeights)),
  );
  // A bar that rests on the keyboard overlaps it by the bottom inset.
  return Math.max(barHeight, barHeight - insets.bottom + keyboardHeight);
}

function ActiveSnackbar({ message, action }: SnackbarOptions) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const coveredHeight = useCoveredHeight();
  const maxHeight = useWindowDimensions().height - insets.top - coveredHeight - VERTICAL_MARGIN;
  const isLargestText = useIsLargestText();
  const durationMs = useIsLargeText() ? LARGE_TEXT_DURATION_MS : DURATION_MS;
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      role="status"
      accessibilityLiveRegion="none"
      // A screen reader user needs an unknown time to reach an action.
      duration={action ? Infinity : durationMs}
      onDismiss={hideSnackbar}
      wrapperStyle={{ paddingBottom: coveredHeight }}
      style={{ borderRadius: radii.control, marginHorizontal: 16 }}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{ maxHeight }}
      >
        <Text variant={isLargestText ? 'caption' : 'body'} className="font-medium text-background">
          {message}
        </Text>
        {action && (
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <SnackbarButton label={t('actions.close')} />
            <SnackbarButton {...action} />
          </View>
        )}
      </ScrollView>
    </Snackbar>
  );
}

function SnackbarButton({ label, onPress }: { label: string; onPress?: () => void }) {
  const isLargestText = useIsLargestText();
  // The snackbar has the opposite scheme's background.
  const { colors, tones } = useTheme().isDark ? lightTheme : darkTheme;
  return (
    <Touchable
      label={label}
      onPress={() => {
        hideSnackbar();
        onPress?.();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-xl px-2"
    >
      <Text
        variant={isLargestText ? 'label' : 'strong'}
        style={{ color: onPress ? tones.primary.text : colors.muted }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
