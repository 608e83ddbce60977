import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { gradients } from '@/theme';
import type { TabParamList } from '@/types/navigation.types';
import { mergeClassNames } from '@/utils/class-names';
import { playHaptic } from '@/utils/feedback';

export const REPORT_BUTTON_SIZE = 64;
/** Below this window width, the two right-hand labels would touch at their usual size. */
const MIN_REGULAR_WIDTH = 360;
/** iOS has no trait for the `tab` role, so VoiceOver would name no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS = {
  Map: 'map',
  Help: 'medkit',
  Leaderboard: 'trophy',
  Profile: 'person',
} as const;

function TabLabel({ tone, text }: { tone: 'primary' | 'muted'; text: string }) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Text variant="tag" tone={tone} className={isNarrow ? 'text-[11px] leading-4' : undefined}>
      {text}
    </Text>
  );
}

interface BarButtonProps {
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface TabButtonProps extends BarButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
}

export function TabButton({ name, isSelected, onPress, onLayout }: TabButtonProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = isSelected ? 'primary' : 'muted';
  const icon = TAB_ICONS[name];
  return (
    <Touchable
      role={TAB_ROLE}
      onLayout={onLayout}
      label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'min-w-11 grow items-center justify-end gap-1 rounded-control pb-1.5 pt-3',
        isLargeText ? 'px-3' : 'px-0.5',
      )}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <TabLabel tone={tone} text={t(`tabs.${name}`)} />
    </Touchable>
  );
}

export function ReportButton({ onPress, onLayout }: BarButtonProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={t('tabs.Report')}
      onLayout={onLayout}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={mergeClassNames(
        'items-center justify-end rounded-t-[32px] pb-1.5',
        isLargeText && 'px-3',
      )}
    >
      <View
        className="rounded-full bg-background p-[3px]"
        style={{ width: REPORT_BUTTON_SIZE, height: REPORT_BUTTON_SIZE }}
      >
        <Gradient
          colors={gradients.action}
          className="flex-1 items-center justify-center rounded-[29px]"
        >
          <Icon name="add" size={32} tone="white" />
        </Gradient>
      </View>
      <TabLabel tone="primary" text={t('tabs.Report')} />
    </Touchable>
  );
}
