import type { LocationFix } from '@/types/geo.types';
import type { PermissionStatus } from './permission.types';
import type { Unsubscribe } from './subscription.types';

export interface LocationPermission {
  status: PermissionStatus;
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
}

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** False when location is switched off for the whole device. */
  hasServicesEnabled(): Promise<boolean>;
  /** The platform's cached fix, of any age. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Requests a high-accuracy fix. It has no timeout and may never settle. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes while the app is in the foreground. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
}
