import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { SnackbarClearance } from '@/components/layout/SnackbarClearance';
import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { gradients } from '@/theme';
import type { TabParamList } from '@/types/navigation.types';
import { mergeClassNames } from '@/utils/class-names';
import { playHaptic } from '@/utils/feedback';

type TabName = keyof TabParamList;

const REPORT_BUTTON_SIZE = 64;
const BUTTON_ORDER = ['Map', 'Help', 'Report', 'Leaderboard', 'Profile'];
/** iOS has no trait for the `tab` role, so VoiceOver would name no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS = {
  Map: 'map',
  Help: 'medkit',
  Leaderboard: 'trophy',
  Profile: 'person',
} as const;

/** When large labels make the bar scroll, centres the button named `selectedName`. */
function useCenteredButton(selectedName: string, windowWidth: number) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const selectedStart = BUTTON_ORDER.slice(0, BUTTON_ORDER.indexOf(selectedName)).reduce(
    (sum, name) => sum + (widths[name] ?? 0),
    0,
  );
  const offset = Math.max(0, selectedStart + ((widths[selectedName] ?? 0) - windowWidth) / 2);
  // The scroll view clamps `x` to its content, and so stays still when everything fits.
  useEffect(
    () => scrollViewRef.current?.scrollTo({ x: offset, animated: false }),
    [offset, widths],
  );

  const createLayoutHandler =
    (name: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setWidths((previous) => ({ ...previous, [name]: layout.width }));
  return { scrollViewRef, createLayoutHandler };
}

/**
 * The bar extends 20 pt over the screen, transparent, because Android delivers no touch to the
 * part of a button that lies outside its parent.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { width } = useWindowDimensions();
  const selectedRoute = state.routes[state.index];
  const { scrollViewRef, createLayoutHandler } = useCenteredButton(
    selectedRoute?.name ?? 'Map',
    width,
  );
  const [height, setHeight] = useState(0);
  // Equal sides centre the Report button. Larger labels widen them, and the bar then scrolls.
  const sideWidth = (width - REPORT_BUTTON_SIZE) / 2;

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
            isSelected={route === selectedRoute}
            onLayout={createLayoutHandler(name)}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );

  return (
    <View
      pointerEvents="box-none"
      className="-mt-5"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <SnackbarClearance height={height} />
      <View className="absolute inset-x-0 bottom-0 top-5 border-t border-border bg-background" />
      <ScrollView ref={scrollViewRef} horizontal alwaysBounceHorizontal={false}>
        {renderTabs(['Map', 'Help'])}
        <ReportButton
          onLayout={createLayoutHandler('Report')}
          onPress={() => navigation.navigate('NewReport')}
        />
        {renderTabs(['Leaderboard', 'Profile'])}
      </ScrollView>
    </View>
  );
}

interface BarButtonProps {
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface TabButtonProps extends BarButtonProps {
  name: TabName;
  isSelected: boolean;
}

function TabButton({ name, isSelected, onPress, onLayout }: TabButtonProps) {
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
      <Text variant="tag" tone={tone}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function ReportButton({ onPress, onLayout }: BarButtonProps) {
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
      <Text variant="tag" tone="primary">
        {t('tabs.Report')}
      </Text>
    </Touchable>
  );
}
