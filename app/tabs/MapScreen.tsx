import { useAdapters } from '@/adapters';
import { ListWithoutMap } from '@/components/map/ListWithoutMap';
import { MapWithSheet } from '@/components/map/MapWithSheet';

export function MapScreen() {
  return useAdapters().map.isAvailable ? <MapWithSheet /> : <ListWithoutMap />;
}
