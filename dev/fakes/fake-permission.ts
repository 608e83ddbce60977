import type { PermissionAdapter } from '@/adapters';
import type { FakeDevice } from './fake-device';

type PermissionKey = 'locationPermission' | 'cameraPermission' | 'notificationPermission';

export function createFakePermission(device: FakeDevice, key: PermissionKey): PermissionAdapter {
  return {
    getPermission: async () => device.getState()[key],
    async requestPermission() {
      const { [key]: status, promptResult } = device.getState();
      if (status === 'undetermined' || status === 'denied') {
        device.setState({ [key]: promptResult });
      }
      return device.getState()[key];
    },
  };
}
