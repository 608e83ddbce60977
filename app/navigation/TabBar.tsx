import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { SnackbarClearance } from '@/components/layout/SnackbarClearance';
import type { TabParamList } from '@/types/navigation.types';

import { REPORT_BUTTON_SIZE, ReportButton, TabButton } from './TabButtons';

const BUTTON_ORDER = ['Map', 'Help', 'Report', 'Leaderboard', 'Profile'];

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

  const renderTabs = (names: (keyof TabParamList)[]) => (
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
