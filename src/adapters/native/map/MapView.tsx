import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { createMapStyle, useTheme } from '@/theme';
import { normalizeBoundingBox } from '@/utils/geo';
import type { MapViewport, MapViewProps } from '../../map.types';
import { toCoordinate, toLatLng } from './lat-lng';

/** Reads the corners instead of the region, whose span is platform-specific at the antimeridian. */
async function readViewport(map: GoogleMapView): Promise<MapViewport> {
  const [{ southWest, northEast }, { center, zoom = 0 }] = await Promise.all([
    map.getMapBoundaries(),
    map.getCamera(),
  ]);
  const bounds = normalizeBoundingBox({
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  });
  return { center: toCoordinate(center), zoom, bounds };
}

export function MapView({ ref, initialCamera, isInteractive = true, ...props }: MapViewProps) {
  const mapRef = useRef<GoogleMapView>(null);
  const theme = useTheme();
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);

  useImperativeHandle(ref, () => ({
    moveCamera(center, zoom) {
      mapRef.current?.animateCamera({
        center: toLatLng(center),
        ...(zoom !== undefined && { zoom }),
      });
    },
  }));

  async function reportViewport() {
    if (!mapRef.current || !props.onViewportChange) return;
    // The read rejects when the view is detached meanwhile; the next idle event reports again.
    const viewport = await readViewport(mapRef.current).catch(() => null);
    // Android reports an empty box until the view has been laid out.
    if (viewport && viewport.bounds.north > viewport.bounds.south) props.onViewportChange(viewport);
  }

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={{
        center: toLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      mapPadding={props.padding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={props.showsUserLocation}
      onMapReady={reportViewport}
      onRegionChangeComplete={reportViewport}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          props.onPress?.(toCoordinate(nativeEvent.coordinate));
        }
      }}
    >
      {props.children}
    </GoogleMapView>
  );
}
