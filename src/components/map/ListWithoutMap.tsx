import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';
import { useMapTab } from '@/hooks/map/useMapTab';
import { formatDistance } from '@/utils/format';
import { NEARBY_RADIUS_METERS } from '@/utils/map-items';
import { LocateButton } from './LocateButton';
import { MapHeader } from './MapHeader';
import { MapItemList } from './MapItemList';
import { MapListPlaceholder } from './MapListPlaceholder';
import { MapListSummary } from './MapListSummary';

/** The Map tab of a build without a Maps key. */
export function ListWithoutMap() {
  const { t } = useTranslation('map');
  const { list, filter, hasArea, headerProps, showPosition } = useMapTab(null);

  return (
    <Screen>
      <MapItemList
        list={list}
        ListHeaderComponent={
          <>
            <MapHeader {...headerProps} />
            <View className="flex-row items-center gap-2 px-4 pb-3">
              <Text variant="caption" tone="muted" className="flex-1">
                {t('listOnly', { distance: formatDistance(NEARBY_RADIUS_METERS) })}
              </Text>
              <LocateButton onLocated={showPosition} />
            </View>
            <MapListSummary list={list} filter={filter} />
          </>
        }
        ListEmptyComponent={
          <View className="pt-6">
            <MapListPlaceholder list={list} filter={filter} hasArea={hasArea} />
          </View>
        }
      />
    </Screen>
  );
}
