import type { Adapters } from '../adapters.types';
import { getApiBaseUrl } from './api-base-url';
import { backgroundTask } from './background-task';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { imageLabeler } from './image-labeler';
import { links } from './links';
import { location } from './location';
import { createMap } from './map';
import { createNotifications } from './notifications';
import { photoFiles } from './photo-files';
import { photoPicker } from './photo-picker';
import { tokenStorage } from './token-storage';

/** Every adapter that wraps a native module. The entry module adds the push gateway. */
export function createNativeAdapters(): Omit<Adapters, 'push'> {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    backgroundTask,
    camera,
    connectivity: createConnectivity(apiBaseUrl),
    imageLabeler,
    links,
    location,
    map: createMap(),
    notifications: createNotifications(),
    photoFiles,
    photoPicker,
    tokenStorage,
  };
}
