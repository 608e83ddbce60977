import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { CityPill } from './CityPill';
import { FilterChips } from './FilterChips';

type MapHeaderProps = ComponentProps<typeof CityPill> & ComponentProps<typeof FilterChips>;

export function MapHeader({ cityName, streamState, filter, onFilterChange }: MapHeaderProps) {
  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-center gap-3 px-4 pt-2">
        <CityPill cityName={cityName} streamState={streamState} />
        <NotificationBell />
      </View>
      <FilterChips filter={filter} onFilterChange={onFilterChange} />
    </>
  );
}
