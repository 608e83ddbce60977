import { useMemo, useRef, useState, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { createMapStyle, useTheme } from '@/theme';
import { normalizeBoundingBox } from '@/utils/geo';
import type { MapCamera, MapViewport, MapViewProps } from '../../map.types';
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

function toNativeCamera({ center, zoom }: MapCamera) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

interface GoogleMapProps extends Omit<MapViewProps, 'ref' | 'initialCamera'> {
  mapRef: RefObject<GoogleMapView | null>;
  /** The latest camera, which the map shows when it becomes ready. */
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
}

export function GoogleMap({ mapRef, camera, isInteractive = true, ...props }: GoogleMapProps) {
  const theme = useTheme();
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const isReadyRef = useRef(false);

  async function reportViewport() {
    if (!mapRef.current) return;
    const isReady = isReadyRef.current;
    // The read rejects when the view is detached meanwhile; the next idle event reports again.
    const viewport = await readViewport(mapRef.current).catch(() => null);
    // Android reports an empty box until the view has been laid out.
    if (!viewport || viewport.bounds.north <= viewport.bounds.south) return;
    if (isReady) props.onCameraChange(viewport);
    props.onViewportChange?.(viewport);
  }

  async function handleMapReady() {
    // Android drops every earlier move, and places `initialCamera` without regard to the padding.
    if (Platform.OS === 'android') mapRef.current?.setCamera(toNativeCamera(camera));
    await reportViewport();
    isReadyRef.current = true;
  }

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={initialCamera}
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
      onMapReady={handleMapReady}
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
