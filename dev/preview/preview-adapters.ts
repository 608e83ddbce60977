import type { Adapters, TokenStorageAdapter } from '@/adapters';
import { createStreamPushGateway } from '@/services/stream-push';
import { createFakeCamera, createFakeImageLabeler } from '../fakes/fake-camera';
import { createFakeLocation } from '../fakes/fake-location';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { createFakePhotoPicker } from '../fakes/fake-photo-picker';
import {
  createFakeBackgroundTask,
  createFakeConnectivity,
  createFakeLinks,
} from '../fakes/fake-system';
import { BrowserPhotoFiles } from './browser-photo-files';
import { previewMap } from './map';
import { TOKEN_STORAGE_PREFIX, type PreviewControls } from './preview-controls';
import { apiBaseUrl, device } from './preview-device';
import { resolvePhotoUri } from './sample-photo-uris';

const tokenStorage: TokenStorageAdapter = {
  getItem: async (key) => localStorage.getItem(TOKEN_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(TOKEN_STORAGE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(TOKEN_STORAGE_PREFIX + key),
};

export async function createPreviewAdapters() {
  const photoFiles = await BrowserPhotoFiles.open();
  const capturePhoto = (source: string) => photoFiles.copyToTemporaryFile(resolvePhotoUri(source));
  const notifications = createFakeNotifications(device);
  const backgroundTask = createFakeBackgroundTask(device);

  const adapters: Adapters = {
    apiBaseUrl,
    backgroundTask,
    camera: createFakeCamera(device, capturePhoto, resolvePhotoUri),
    connectivity: createFakeConnectivity(device),
    imageLabeler: createFakeImageLabeler(device),
    links: createFakeLinks(device),
    location: createFakeLocation(device),
    map: previewMap,
    notifications,
    photoFiles,
    photoPicker: createFakePhotoPicker(device, capturePhoto),
    push: createStreamPushGateway(),
    tokenStorage,
  };
  const controls: PreviewControls = {
    device,
    tapNotification: notifications.tapNotification,
    runBackgroundTask: backgroundTask.runTask,
    countPhotoFiles: () => ({
      temporaryCount: photoFiles.temporaryUris.size,
      storedCount: photoFiles.storedUris.size,
    }),
  };
  return { adapters, controls };
}
