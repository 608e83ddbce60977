import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { SCREEN_PADDING } from '@/theme';
import type { Coordinate } from '@/types/geo.types';
import { calculateFittingCamera } from '@/utils/map-camera';

const MAP_HEIGHT = 172;
/** Keeps a marker at the edge of the fitted area whole; a pin extends upwards from its coordinate. */
const MARKER_MARGIN = 44;

interface DetailMapProps {
  label: string;
  /** The camera shows all of them. */
  coordinates: [Coordinate, ...Coordinate[]];
  children: ReactNode;
}

/** A still map inside a scrolling screen. Renders nothing in a build without a Maps key. */
export function DetailMap({ label, coordinates, children }: DetailMapProps) {
  const { map } = useAdapters();
  const { isGranted } = useLocationPermission();
  const { width } = useWindowDimensions();
  if (!map.isAvailable) return null;

  const camera = calculateFittingCamera(coordinates, {
    width: width - 2 * (SCREEN_PADDING + MARKER_MARGIN),
    height: MAP_HEIGHT - 2 * MARKER_MARGIN,
  });
  return (
    <View
      pointerEvents="none"
      className="overflow-hidden rounded-card bg-surface"
      style={{ height: MAP_HEIGHT }}
    >
      {/* The view reads `initialCamera` once, so a new camera remounts it. */}
      <map.MapView
        key={JSON.stringify(camera)}
        label={label}
        initialCamera={camera}
        isInteractive={false}
        showsUserLocation={isGranted}
      >
        {children}
      </map.MapView>
    </View>
  );
}
