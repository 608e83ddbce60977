import type { Adapters } from '@/adapters';
import { createFakeCamera, createFakeImageLabeler } from './fake-camera';
import { createFakeDevice, type FakeDeviceState } from './fake-device';
import { createFakeLocation } from './fake-location';
import { createFakeMap } from './fake-map';
import { createFakeNotifications, createFakePushGateway } from './fake-notifications';
import { FakePhotoFiles } from './fake-photo-files';
import { createFakePhotoPicker } from './fake-photo-picker';
import {
  createFakeBackgroundTask,
  createFakeConnectivity,
  createFakeLinks,
  createFakeTokenStorage,
} from './fake-system';

export { DEMO_POSITION, type FakeDeviceState } from './fake-device';

export interface FakeAdapterOptions extends Partial<FakeDeviceState> {
  apiBaseUrl?: string;
}

/** In-memory adapters, controlled and observed through `device.setState` and `device.getState`. */
export function createFakeAdapters({ apiBaseUrl, ...deviceState }: FakeAdapterOptions = {}) {
  const device = createFakeDevice(deviceState);
  const photoFiles = new FakePhotoFiles();
  const adapters = {
    // The .invalid top-level domain never resolves.
    apiBaseUrl: apiBaseUrl ?? 'http://api.invalid',
    backgroundTask: createFakeBackgroundTask(device),
    camera: createFakeCamera(device, photoFiles.createTemporaryFile, (source) => source),
    connectivity: createFakeConnectivity(device),
    imageLabeler: createFakeImageLabeler(device),
    links: createFakeLinks(device),
    location: createFakeLocation(device),
    map: createFakeMap(device.getState().isMapAvailable),
    notifications: createFakeNotifications(device),
    photoFiles,
    photoPicker: createFakePhotoPicker(device, photoFiles.createTemporaryFile),
    push: createFakePushGateway(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies Adapters;
  return { ...adapters, device };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
