import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useAdapters, type MapViewHandle, type MapViewport } from '@/adapters';
import { usePreferences } from '@/stores/preferences.store';
import type { Coordinate } from '@/types/geo.types';
import { calculateDistanceMeters, createBoundingBox, roundCoordinate } from '@/utils/geo';
import { WORLD_CAMERA } from '@/utils/map-camera';
import { NEARBY_RADIUS_METERS, ORIGIN_STEP_DEGREES } from '@/utils/map-items';
import { useCurrentPosition } from '../useCurrentPosition';

const NEIGHBORHOOD_ZOOM = 15;
const CITY_ZOOM = 13;
/** The world view that precedes the first fix loads nothing, unless the user zooms in this far. */
const MIN_FIRST_VIEWPORT_ZOOM = 5;

/** Within this distance of its target, the camera counts as not moved by the user. */
const TARGET_TOLERANCE_METERS = 100;

/**
 * The area that the Map tab shows, or null while it is unknown. The camera goes to the user's
 * position or chosen city, whichever changed last. Without a map, the area is a fixed radius.
 */
export function useMapViewport() {
  const { isAvailable } = useAdapters().map;
  const position = useCurrentPosition();
  const { city } = usePreferences();
  const mapRef = useRef<MapViewHandle>(null);
  const [mapViewport, setMapViewport] = useState<MapViewport | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  // While `city` is this object, the user has not chosen a city since last asking for the position.
  const [supersededCity, setSupersededCity] = useState(city);

  const target = city !== supersededCity ? city : (position ?? city);
  const targetZoom = target === position ? NEIGHBORHOOD_ZOOM : CITY_ZOOM;
  const targetCamera = target && { center: target, zoom: targetZoom };
  const [initialCamera] = useState(targetCamera ?? WORLD_CAMERA);

  const moveCamera = useCallback((center: Coordinate, zoom: number) => {
    mapRef.current?.moveCamera({ lat: center.lat, lng: center.lng }, zoom);
  }, []);

  // The camera moves for the first fix and for a new city, but does not follow later fixes.
  const targetKey = target && target === position ? 'position' : target;
  const shownTargetKeyRef = useRef(targetKey);
  const moveToTarget = useEffectEvent(() => target && moveCamera(target, targetZoom));
  useEffect(() => {
    if (!isMapReady || shownTargetKeyRef.current === targetKey) return;
    shownTargetKeyRef.current = targetKey;
    moveToTarget();
  }, [isMapReady, targetKey]);

  const handleViewportChange = useCallback((next: MapViewport) => {
    setIsMapReady(true);
    setMapViewport((previous) => (previous || next.zoom >= MIN_FIRST_VIEWPORT_ZOOM ? next : null));
  }, []);

  const listViewport = useMemo(() => {
    if (!target) return null;
    const center = roundCoordinate(target, ORIGIN_STEP_DEGREES);
    return { center, zoom: CITY_ZOOM, bounds: createBoundingBox(center, NEARBY_RADIUS_METERS) };
  }, [target]);

  const isCenteredOnTarget =
    mapViewport &&
    target &&
    calculateDistanceMeters(mapViewport.center, target) <= TARGET_TOLERANCE_METERS;

  return {
    /** The map's centre, unless the user has panned away from their position or city. */
    unpannedCenter: isCenteredOnTarget
      ? roundCoordinate(mapViewport.center, ORIGIN_STEP_DEGREES)
      : null,
    viewport: isAvailable ? mapViewport : listViewport,
    hasTarget: target !== null,
    mapProps: { ref: mapRef, initialCamera, onViewportChange: handleViewportChange },
    moveCamera,
    showPosition(fix: Coordinate) {
      setSupersededCity(city);
      moveCamera(fix, NEIGHBORHOOD_ZOOM);
    },
  };
}
