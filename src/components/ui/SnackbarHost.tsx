import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargestText } from '@/hooks/useIsLargeText';
import { hideSnackbar, useOverlayStore, type SnackbarOptions } from '@/stores/overlay.store';
import { radii } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar's raised button and the bottom bar. The largest text needs that space. */
const BOTTOM_OFFSET = 80;

/** Renders the message that `showSnackbar` sets. */
export function SnackbarHost() {
  const snackbar = useOverlayStore((state) => state.snackbar);
  return snackbar && <ActiveSnackbar key={snackbar.id} {...snackbar} />;
}

function ActiveSnackbar({ message, action }: SnackbarOptions) {
  useAnnouncement(message);
  const isLargestText = useIsLargestText();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Snackbar
      visible
      role="status"
      accessibilityLiveRegion="none"
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={{ bottom: (isLargestText ? 0 : BOTTOM_OFFSET) + keyboardHeight }}
      style={{ borderRadius: radii.control, marginHorizontal: 16 }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant={isLargestText ? 'caption' : 'body'} className="font-medium text-background">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
            className="-my-2.5 ml-auto min-h-11 min-w-11 max-w-full justify-center rounded-xl px-2"
          >
            <Text
              variant={isLargestText ? 'label' : 'strong'}
              className="text-background underline"
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}
