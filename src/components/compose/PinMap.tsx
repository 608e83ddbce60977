import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters, type MapCamera, type MapViewHandle, type PinVariant } from '@/adapters';
import { IconButton } from '@/components/ui';
import type { DraftPin } from '@/hooks/compose/useDraftPin';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { usePreferences } from '@/stores/preferences.store';
import type { Coordinate } from '@/types/geo.types';
import { mergeClassNames } from '@/utils/class-names';
import { WORLD_CAMERA } from '@/utils/map-camera';

import { PinArrows } from './PinArrows';
import { PinStatus } from './PinStatus';

const STREET_ZOOM = 17;
const DISTRICT_ZOOM = 15;

interface PinMapProps {
  pin: DraftPin;
  variant: PinVariant;
  statusText: string;
  fallbackCenter?: Coordinate;
  isCompact?: boolean;
  onLocate: () => void;
}

function createInitialCamera(position: Coordinate | null, area: Coordinate | null): MapCamera {
  if (position) return { center: position, zoom: STREET_ZOOM };
  return area ? { center: area, zoom: DISTRICT_ZOOM } : WORLD_CAMERA;
}

export function PinMap({
  pin,
  variant,
  statusText,
  fallbackCenter,
  isCompact,
  onLocate,
}: PinMapProps) {
  const { t } = useTranslation('compose');
  const { MapView, PinMarker } = useAdapters().map;
  const { isGranted } = useLocationPermission();
  const { city } = usePreferences();
  const currentPosition = useCurrentPosition();
  const isLargeText = useIsLargeText();
  const { position, movePin } = pin;
  const mapRef = useRef<MapViewHandle>(null);
  const area = currentPosition ?? fallbackCenter ?? city;
  const [initialCamera] = useState(() => createInitialCamera(position, area));
  const [showsArrows, setShowsArrows] = useState(false);
  const arrowsOrigin = position ?? area;

  // The camera follows a fix, and stays still while the user moves the pin.
  useEffect(() => {
    if (position && !position.isManual) mapRef.current?.moveCamera(position, STREET_ZOOM);
  }, [position]);

  function moveByArrow(nextPosition: Coordinate): void {
    movePin(nextPosition);
    mapRef.current?.moveCamera(nextPosition);
  }

  const status = <PinStatus pin={pin} text={statusText} />;
  return (
    <>
      {isLargeText && status}
      <View
        className={mergeClassNames(
          'overflow-hidden rounded-card bg-surface',
          showsArrows ? 'min-h-40' : 'min-h-64',
          !isCompact && 'grow',
        )}
      >
        <View className="absolute inset-0">
          <MapView
            ref={mapRef}
            label={t('location.map')}
            initialCamera={initialCamera}
            showsUserLocation={isGranted}
            onPress={movePin}
          >
            {position && (
              <PinMarker
                coordinate={position}
                variant={variant}
                label={t('location.pin')}
                onDragEnd={movePin}
              />
            )}
          </MapView>
        </View>
        {!isLargeText && (
          <View pointerEvents="none" className="absolute inset-x-3 top-3">
            {status}
          </View>
        )}
        <View className="absolute bottom-3 right-3 flex-row gap-2">
          {arrowsOrigin && (
            <IconButton
              variant={showsArrows ? 'primary' : 'floating'}
              icon="move"
              label={t(showsArrows ? 'location.arrows.hide' : 'location.arrows.show')}
              onPress={() => setShowsArrows(!showsArrows)}
            />
          )}
          <IconButton
            variant="floating"
            icon="locate"
            label={t('location.locate')}
            onPress={onLocate}
          />
        </View>
      </View>
      {showsArrows && arrowsOrigin && <PinArrows origin={arrowsOrigin} onMove={moveByArrow} />}
    </>
  );
}
