import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters';
import { IconButton } from '@/components/ui';
import { useMapLayout } from '@/hooks/map/useMapLayout';
import { useMapTab } from '@/hooks/map/useMapTab';
import { useOpenMapItem } from '@/hooks/map/useOpenMapItem';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import type { Cluster, Pin } from '@/types/api.types';
import type { BoundingBox, Coordinate } from '@/types/geo.types';
import { createBoundingBox } from '@/utils/geo';
import { SHARED_SPOT_RADIUS_METERS, sharesSpot } from '@/utils/map-pins';
import { LocateButton } from './LocateButton';
import { MapHeader } from './MapHeader';
import { MapListPlaceholder } from './MapListPlaceholder';
import { MapListSummary } from './MapListSummary';
import { MapMarkers } from './MapMarkers';
import { MapSheet } from './MapSheet';

const CLUSTER_ZOOM_STEP = 2;
/** From this zoom level on, a cluster opens as a list, because zooming would not split it. */
const MAX_CLUSTER_ZOOM = 19;
const CLUSTER_SPOT_RADIUS_METERS = 20;
const LOCATE_BUTTON_MARGIN = 12;

export function MapWithSheet() {
  const { t } = useTranslation('map');
  const { MapView } = useAdapters().map;
  const { isGranted } = useLocationPermission();
  const insets = useSafeAreaInsets();
  const openItem = useOpenMapItem();
  const [isExpanded, setIsExpanded] = useState(false);
  const [spotBounds, setSpotBounds] = useState<BoundingBox | null>(null);
  const tab = useMapTab(spotBounds);
  const { list, markers, filter, viewport } = tab;
  const layout = useMapLayout(list.items.length > 0);

  const changeExpansion = useCallback((shouldExpand: boolean) => {
    setIsExpanded(shouldExpand);
    if (!shouldExpand) setSpotBounds(null);
  }, []);

  function openSpot(center: Coordinate, radiusMeters: number): void {
    setSpotBounds(createBoundingBox(center, radiusMeters));
    setIsExpanded(true);
  }

  function openPin(pin: Pin): void {
    if (sharesSpot(pin, markers.pins)) openSpot(pin, SHARED_SPOT_RADIUS_METERS);
    else openItem(pin);
  }

  function openCluster(cluster: Cluster): void {
    const { zoom } = viewport ?? tab.mapProps.initialCamera;
    if (zoom >= MAX_CLUSTER_ZOOM) openSpot(cluster, CLUSTER_SPOT_RADIUS_METERS);
    else tab.moveCamera(cluster, Math.min(zoom + CLUSTER_ZOOM_STEP, MAX_CLUSTER_ZOOM));
  }

  const sheetToggle = (
    <IconButton
      icon={isExpanded ? 'chevron-down' : 'chevron-up'}
      label={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
      onPress={() => changeExpansion(!isExpanded)}
    />
  );

  return (
    <View className="flex-1 overflow-hidden bg-background" onLayout={layout.onScreenLayout}>
      <MapView
        {...tab.mapProps}
        label={t('mapLabel')}
        padding={layout.mapPadding}
        showsUserLocation={isGranted}
      >
        <MapMarkers {...markers} onPinPress={openPin} onClusterPress={openCluster} />
      </MapView>
      <View
        className="absolute right-4"
        style={{ bottom: layout.collapsedHeight + LOCATE_BUTTON_MARGIN }}
      >
        <LocateButton onLocated={tab.showPosition} />
      </View>
      <View
        pointerEvents="box-none"
        onLayout={layout.onHeaderLayout}
        style={{ paddingTop: insets.top }}
      >
        <MapHeader {...tab.headerProps} />
      </View>
      <MapSheet
        list={list}
        collapsedHeight={layout.collapsedHeight}
        expandedHeight={layout.expandedHeight}
        isExpanded={isExpanded}
        onExpandedChange={changeExpansion}
        ListHeaderComponent={
          <MapListSummary
            list={list}
            filter={filter}
            isSpot={spotBounds !== null}
            action={(layout.isExpandable || isExpanded) && sheetToggle}
          />
        }
        ListEmptyComponent={
          <View onLayout={layout.onPlaceholderLayout}>
            <MapListPlaceholder list={list} filter={filter} hasArea={tab.hasArea} />
          </View>
        }
      />
    </View>
  );
}
