import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { MapViewport, MapViewProps } from '@/adapters';
import { useTheme } from '@/theme';
import { normalizeBoundingBox, normalizeCoordinate } from '@/utils/geo';
import { DistrictLabels, UserDot } from './decorations';
import { MapContext } from './map-context';
import { createStreetStyle } from './street-style';

/** MapLibre's tiles are twice as large as Google's, so its zoom levels are one lower. */
const ZOOM_OFFSET = 1;

function readViewport(map: MapLibreMap): MapViewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = map.getPadding();
  const { clientWidth, clientHeight } = map.getCanvas();
  const { lng: west, lat: north } = map.unproject([left, top]);
  const { lng: east, lat: south } = map.unproject([clientWidth - right, clientHeight - bottom]);
  return {
    center: normalizeCoordinate(map.getCenter()),
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: normalizeBoundingBox({ west, south, east, north }),
  };
}

export function MapView({ ref, padding, showsUserLocation, children, ...props }: MapViewProps) {
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};

  const reportViewport = useEffectEvent((source: MapLibreMap) => {
    // A hidden screen has no size, and therefore no meaningful viewport.
    if (source.getContainer().clientWidth > 0) props.onViewportChange?.(readViewport(source));
  });
  const reportPress = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    const isOnMap = originalEvent.target instanceof HTMLCanvasElement;
    if (isOnMap) props.onPress?.(normalizeCoordinate(lngLat));
  });
  const createMap = useEffectEvent((container: HTMLElement) => {
    const createdMap = new MapLibreMap({
      container,
      center: props.initialCamera.center,
      zoom: props.initialCamera.zoom - ZOOM_OFFSET,
      interactive: props.isInteractive ?? true,
      dragRotate: false,
      attributionControl: false,
      locale: { 'Map.Title': props.label },
    });
    createdMap.on('moveend', () => reportViewport(createdMap));
    createdMap.on('click', (event) => reportPress(event));
    // Screenshots wait until no map is busy.
    for (const eventType of ['dataloading', 'styledata', 'movestart']) {
      createdMap.on(eventType, () => container.setAttribute('data-map-busy', ''));
    }
    createdMap.on('idle', () => container.removeAttribute('data-map-busy'));
    return createdMap;
  });

  useEffect(() => {
    const createdMap = containerRef.current && createMap(containerRef.current);
    setMap(createdMap);
    return () => createdMap?.remove();
  }, []);
  useEffect(() => void map?.setStyle(createStreetStyle(theme)), [map, theme]);
  // setPadding also emits the first `moveend`.
  useEffect(
    () => void map?.setPadding({ top, right, bottom, left }),
    [map, top, right, bottom, left],
  );

  useImperativeHandle(ref, () => ({
    moveCamera(center, zoom) {
      map?.easeTo({ center, zoom: zoom === undefined ? map.getZoom() : zoom - ZOOM_OFFSET });
    },
  }));

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: theme.map.land }}
    >
      {map && (
        <MapContext value={map}>
          <DistrictLabels />
          {showsUserLocation && <UserDot />}
          {children}
        </MapContext>
      )}
    </div>
  );
}
