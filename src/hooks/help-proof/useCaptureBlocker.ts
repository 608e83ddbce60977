import { useAdapters } from '@/adapters';

import { useLocationPermission } from '../useLocationPermission';
import { useCameraPermission } from './useCameraPermission';

/** A condition under which no photo could pass, with the action that removes it. */
export interface CaptureBlocker {
  reason: 'camera_denied' | 'camera_error' | 'location_denied' | 'location_approximate';
  remedy: 'allow' | 'settings' | 'retry';
  runRemedy: () => void;
}

export function useCaptureBlocker(): { isCameraAllowed: boolean; blocker?: CaptureBlocker } {
  const { links } = useAdapters();
  const camera = useCameraPermission();
  const location = useLocationPermission();
  const settings = { remedy: 'settings', runRemedy: () => void links.openSettings() } as const;

  function findBlocker(): CaptureBlocker | undefined {
    if (camera.status === undefined || location.permission === null) return undefined;
    if (camera.status === 'blocked') return { reason: 'camera_denied', ...settings };
    if (camera.status !== 'granted') {
      return { reason: 'camera_denied', remedy: 'allow', runRemedy: camera.requestPermission };
    }
    if (location.permission.status === 'blocked') return { reason: 'location_denied', ...settings };
    if (!location.isGranted) {
      return { reason: 'location_denied', remedy: 'allow', runRemedy: location.requestPermission };
    }
    if (!location.permission.isPrecise) return { reason: 'location_approximate', ...settings };
    return undefined;
  }

  return { isCameraAllowed: camera.status === 'granted', blocker: findBlocker() };
}
