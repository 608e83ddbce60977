import type { CameraAdapter, ImageLabelerAdapter } from './camera.types';
import type { LocationAdapter } from './location.types';
import type { MapAdapter } from './map.types';
import type { NotificationsAdapter, PushGateway } from './notification.types';
import type { PhotoFilesAdapter, PhotoPickerAdapter } from './photo.types';
import type {
  BackgroundTaskAdapter,
  ConnectivityAdapter,
  LinksAdapter,
  TokenStorageAdapter,
} from './system.types';

/** The device capabilities that an entry module passes to `<App>`. */
export interface Adapters {
  /** The API's origin, without a trailing slash. */
  apiBaseUrl: string;
  backgroundTask: BackgroundTaskAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  imageLabeler: ImageLabelerAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  photoFiles: PhotoFilesAdapter;
  photoPicker: PhotoPickerAdapter;
  push: PushGateway;
  tokenStorage: TokenStorageAdapter;
}
