import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapAdapter } from '../../map.types';
import { MapView } from './MapView';
import { NumberMarker } from './NumberMarker';
import { PinMarker } from './PinMarker';
import { TrailLine } from './TrailLine';

export function createMap(): MapAdapter {
  // app.config.ts records which platforms were built with a key.
  const isAvailable = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  return { isAvailable, MapView, PinMarker, NumberMarker, TrailLine };
}
