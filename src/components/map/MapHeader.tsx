import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { InboxButton } from '@/components/notifications/InboxButton';
import { CityPill } from './CityPill';
import { FilterChips } from './FilterChips';

/** From this text scale on, two rows would leave no room for the map. */
const SINGLE_ROW_FONT_SCALE = 2.3;

function ScrollingRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View className="flex-row items-center gap-3 px-4 py-2">{children}</View>
    </ScrollView>
  );
}

type MapHeaderProps = ComponentProps<typeof CityPill> & ComponentProps<typeof FilterChips>;

export function MapHeader({ cityName, streamState, filter, onFilterChange }: MapHeaderProps) {
  const { fontScale } = useWindowDimensions();
  const cityPill = <CityPill cityName={cityName} streamState={streamState} />;
  const filterChips = <FilterChips filter={filter} onFilterChange={onFilterChange} />;

  if (fontScale >= SINGLE_ROW_FONT_SCALE) {
    return (
      <ScrollingRow>
        <InboxButton />
        {filterChips}
        {cityPill}
      </ScrollingRow>
    );
  }
  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-center gap-3 px-4 pt-2">
        <View className="flex-1">{cityPill}</View>
        <InboxButton />
      </View>
      <ScrollingRow>{filterChips}</ScrollingRow>
    </>
  );
}
