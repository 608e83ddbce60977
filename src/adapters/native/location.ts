import * as Location from 'expo-location';
import type { LocationFix } from '@/types/geo.types';
import type { LocationAdapter, LocationPermission } from '../location.types';
import { toPermissionStatus } from './permission-status';

const WATCH_DISTANCE_METERS = 25;

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: toPermissionStatus(response),
    isPrecise: response.android?.accuracy !== 'coarse' && response.ios?.accuracy !== 'reduced',
  };
}

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestamp,
    isMocked: mocked ?? false,
  };
}

export const location: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toLocationPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toLocationPermission),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toLocationFix(position);
  },
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toLocationFix),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: WATCH_DISTANCE_METERS,
        // Android would otherwise ask to switch location on at every foreground.
        mayShowUserSettingsDialog: false,
      },
      (position) => listener(toLocationFix(position)),
    );
    return () => subscription.remove();
  },
};
