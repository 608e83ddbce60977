import { create } from 'zustand';
import { getLanguage } from '@/locales/i18n';
import { getDeviceIdentity } from '@/stores/device.store';
import { isLocationOff, useLocationStore } from '@/stores/location.store';
import { getPreferences, usePreferencesStore } from '@/stores/preferences.store';
import type { PutDeviceRequest } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { calculateRetryDelay } from '@/utils/backoff';
import { calculateDistanceMeters } from '@/utils/geo';
import { logUnexpectedError } from '@/utils/logger';
import { requestApi } from './api';
import { subscribeToResume } from './query-client';

const MIN_MOVEMENT_METERS = 250;
const RETRY_BACKOFF = { minDelayMs: 15_000, maxDelayMs: 15 * 60_000 };

/** `hasFailed` is true while the server lacks the latest preferences or position. */
export const useDeviceSyncStore = create(() => ({ hasFailed: false }));

interface Registration {
  settings: Omit<PutDeviceRequest, 'lat' | 'lng'>;
  position: Coordinate | null;
}

function getOwnPosition(): Coordinate | null {
  const location = useLocationStore.getState();
  return isLocationOff(location) ? getPreferences().city : location.latestFix;
}

function createRegistration(): Registration {
  const preferences = getPreferences();
  return {
    settings: {
      push_token: getDeviceIdentity().pushToken,
      alerts_on: preferences.alertsOn,
      lost_pet_alerts_on: preferences.lostPetAlertsOn,
      alert_radius_meters: preferences.alertRadiusMeters,
      alert_need_types: preferences.alertNeedTypes,
      language: getLanguage(),
    },
    position: preferences.alertsOn ? getOwnPosition() : null,
  };
}

function hasChanged(previous: Registration, current: Registration): boolean {
  if (JSON.stringify(previous.settings) !== JSON.stringify(current.settings)) return true;
  if (!current.position) return false;
  if (!previous.position) return true;
  return calculateDistanceMeters(previous.position, current.position) >= MIN_MOVEMENT_METERS;
}

/** Without `lat` and `lng` the server keeps its position, unless `alerts_on` is false. */
async function sendRegistration({ settings, position }: Registration): Promise<void> {
  await requestApi('put', '/devices/{id}', {
    path: { id: getDeviceIdentity().deviceId },
    body: { ...settings, lat: position?.lat, lng: position?.lng },
  });
}

/** Registers the device now, on foreground and reconnect, and whenever its registration changes. */
export function startDeviceSync(): () => void {
  let lastAttempted: Registration | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSending = false;
  let isStopped = false;

  // One request at a time, so that an older registration never overwrites a newer one.
  async function sendChanges(): Promise<void> {
    if (isSending || isStopped) return;
    const registration = createRegistration();
    if (lastAttempted && !hasChanged(lastAttempted, registration)) return;
    lastAttempted = registration;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      await sendRegistration(registration);
      failureCount = 0;
    } catch (error) {
      logUnexpectedError(error);
      const delayMs = calculateRetryDelay(++failureCount, RETRY_BACKOFF);
      if (!isStopped) retryTimer = setTimeout(sendAgain, delayMs);
    }
    isSending = false;
    useDeviceSyncStore.setState({ hasFailed: failureCount > 0 });
    await sendChanges();
  }

  function sendAgain(): void {
    lastAttempted = null;
    void sendChanges();
  }

  const subscriptions = [
    usePreferencesStore.subscribe(sendChanges),
    useLocationStore.subscribe(sendChanges),
    subscribeToResume(sendAgain),
  ];
  sendAgain();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
