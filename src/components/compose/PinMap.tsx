import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAdapters, type MapCamera, type MapViewHandle, type PinVariant } from '@/adapters';
import { Icon, IconButton, Text } from '@/components/ui';
import type { DraftPin } from '@/hooks/compose/useDraftPin';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { usePreferences } from '@/stores/preferences.store';
import { shadows, useTheme } from '@/theme';
import type { Coordinate } from '@/types/geo.types';
import { mergeClassNames } from '@/utils/class-names';

const STREET_ZOOM = 17;
const DISTRICT_ZOOM = 15;
const WORLD_CAMERA: MapCamera = { center: { lat: 20, lng: 0 }, zoom: 1 };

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
  const [initialCamera] = useState(() =>
    createInitialCamera(position, currentPosition ?? fallbackCenter ?? city),
  );

  // The camera follows a fix, and stays still while the user moves the pin.
  useEffect(() => {
    if (position && !position.isManual) mapRef.current?.moveCamera(position, STREET_ZOOM);
  }, [position]);

  const status = <PinStatus pin={pin} text={statusText} />;
  return (
    <>
      {isLargeText && status}
      <View
        className={mergeClassNames(
          'min-h-64 overflow-hidden rounded-card bg-surface',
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
        <View className="absolute bottom-3 right-3">
          <IconButton
            variant="floating"
            icon="locate"
            label={t('location.locate')}
            onPress={onLocate}
          />
        </View>
      </View>
    </>
  );
}

function PinStatus({ pin, text }: { pin: DraftPin; text: string }) {
  const { tones } = useTheme();
  const hasFix = pin.position !== null && !pin.position.isManual;
  return (
    <View
      className="min-h-9 max-w-full flex-row items-center gap-1.5 self-start rounded-card border border-border bg-card px-3 py-1.5"
      style={{ boxShadow: shadows.floating }}
    >
      {pin.fixStatus === 'locating' ? (
        <ActivityIndicator aria-hidden color={tones.primary.text} />
      ) : (
        <Icon name={hasFix ? 'locate' : 'hand-left'} size={16} tone="primary" />
      )}
      <Text variant="label">{text}</Text>
    </View>
  );
}
