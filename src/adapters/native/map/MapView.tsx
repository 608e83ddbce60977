import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type GoogleMapView from 'react-native-maps';
import type { MapViewProps } from '../../map.types';
import { GoogleMap } from './GoogleMap';
import { toLatLng } from './lat-lng';

/**
 * Android detaches a covered screen. react-native-maps then ignores camera moves, and creates
 * another map on each return without destroying the last. So the native view is mounted there only
 * while its screen is focused, and this component keeps the camera.
 */
export function MapView({ ref, initialCamera, ...props }: MapViewProps) {
  const mapRef = useRef<GoogleMapView>(null);
  const [camera, setCamera] = useState(initialCamera);
  const isFocused = useIsFocused();

  useImperativeHandle(ref, () => ({
    moveCamera(center, zoom) {
      setCamera((previous) => ({ center, zoom: zoom ?? previous.zoom }));
      mapRef.current?.animateCamera({
        center: toLatLng(center),
        ...(zoom !== undefined && { zoom }),
      });
    },
  }));

  if (Platform.OS === 'android' && !isFocused) return null;
  return <GoogleMap {...props} mapRef={mapRef} camera={camera} onCameraChange={setCamera} />;
}
