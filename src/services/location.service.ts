import type { LocationAdapter } from '@/adapters';
import { useLocationStore } from '@/stores/location.store';
import type { LocationFix } from '@/types/geo.types';

export const LOCATION_TIMEOUT_MS = 15_000;

/** `unavailable`: location is switched off for the device, or the platform reported an error. */
export type LocationFixResult =
  | { status: 'found'; fix: LocationFix; isPrecise: boolean }
  | { status: 'denied' | 'unavailable' | 'timeout' };

/** Takes a new fix without prompting. It never rejects, and discards a fix after the timeout. */
export async function requestLocationFix(location: LocationAdapter): Promise<LocationFixResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status, isPrecise } = await location.getPermission();
    if (status !== 'granted') return { status: 'denied' };
    if (!(await location.hasServicesEnabled())) return { status: 'unavailable' };

    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    const fix = await Promise.race([location.getCurrentFix(), timeout]);
    if (!fix) return { status: 'timeout' };
    useLocationStore.setState({ latestFix: fix });
    return { status: 'found', fix, isPrecise };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
