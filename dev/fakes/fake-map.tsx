import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type {
  MapAdapter,
  MapCamera,
  MapViewProps,
  NumberMarkerProps,
  PinMarkerProps,
} from '@/adapters';
import { createBoundingBox } from '@/utils/geo';

/** Half the viewport's width at zoom level 0. */
const VIEWPORT_RADIUS_METERS = 25_000_000;

export interface FakeMap extends MapAdapter {
  /** Every camera that a mounted view has shown, oldest first. */
  cameras: MapCamera[];
}

/**
 * Renders markers as buttons. Drive it with `fireEvent`: `press` and `viewportChange` on the view's
 * label, `press` and `dragEnd` on a marker's label.
 */
export function createFakeMap(isAvailable: boolean): FakeMap {
  const cameras: MapCamera[] = [];

  function FakeMapView({ ref, label, initialCamera, onViewportChange, children }: MapViewProps) {
    if (!isAvailable) throw new Error('MapView was mounted while isAvailable is false');
    const [camera, setCamera] = useState(initialCamera);
    const reportViewport = useEffectEvent((shownCamera: MapCamera) => {
      cameras.push(shownCamera);
      const radiusMeters = VIEWPORT_RADIUS_METERS / 2 ** shownCamera.zoom;
      const bounds = createBoundingBox(shownCamera.center, radiusMeters);
      onViewportChange?.({ ...shownCamera, bounds });
    });
    useEffect(() => reportViewport(camera), [camera]);
    useImperativeHandle(ref, () => ({
      moveCamera: (center, zoom) => setCamera((last) => ({ center, zoom: zoom ?? last.zoom })),
    }));
    return <View aria-label={label}>{children}</View>;
  }

  return {
    isAvailable,
    cameras,
    MapView: FakeMapView,
    PinMarker: FakeMarker,
    NumberMarker: FakeMarker,
    TrailLine: () => null,
  };
}

function FakeMarker({ label, variant, onPress }: PinMarkerProps | NumberMarkerProps) {
  return (
    <Pressable role="button" aria-label={label} testID={`marker-${variant}`} onPress={onPress} />
  );
}
