import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { gradients } from '@/theme';
import type { TabParamList } from '@/types/navigation.types';
import { mergeClassNames } from '@/utils/class-names';
import { playHaptic } from '@/utils/feedback';

type TabName = keyof TabParamList;

const REPORT_BUTTON_SIZE = 64;

const TAB_ICONS = {
  Map: 'map',
  Help: 'medkit',
  Leaderboard: 'trophy',
  Profile: 'person',
} as const;

/**
 * The bar extends 20 pt over the screen, transparent, because Android delivers no touch to the
 * part of a button that lies outside its parent.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  // Equal sides centre the Report button. Larger labels widen them, and the bar then scrolls.
  const sideWidth = (useWindowDimensions().width - REPORT_BUTTON_SIZE) / 2;

  const renderTabs = (names: TabName[]) => (
    <View role="tablist" className="mt-5 flex-row" style={{ minWidth: sideWidth }}>
      {names.map((name) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route?.key,
            canPreventDefault: true,
          });
          if (!event.defaultPrevented) navigation.navigate(name);
        };
        return (
          <TabButton
            key={name}
            name={name}
            isSelected={route === state.routes[state.index]}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );

  return (
    <View pointerEvents="box-none" className="-mt-5" style={{ paddingBottom: insets.bottom }}>
      <View className="absolute inset-x-0 bottom-0 top-5 border-t border-border bg-background" />
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        {renderTabs(['Map', 'Help'])}
        <ReportButton onPress={() => navigation.navigate('NewReport')} />
        {renderTabs(['Leaderboard', 'Profile'])}
      </ScrollView>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = isSelected ? 'primary' : 'muted';
  const icon = TAB_ICONS[name];
  return (
    <Touchable
      role="tab"
      label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'min-w-11 grow items-center justify-end gap-1 rounded-control pb-1.5 pt-3',
        isLargeText ? 'px-3' : 'px-0.5',
      )}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text variant="tag" tone={tone}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function ReportButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={t('tabs.Report')}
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
      <Text variant="tag" tone="primary">
        {t('tabs.Report')}
      </Text>
    </Touchable>
  );
}
