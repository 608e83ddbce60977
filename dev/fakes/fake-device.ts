import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImageLabel, LocalNotification, NotificationData, PermissionStatus } from '@/adapters';
import type { Coordinate } from '@/types/geo.types';
import type { SamplePhotoName } from './sample-photos';

export const DEMO_POSITION: Coordinate = { lat: -34.906, lng: -56.176 };

/** The simulated phone. Tests and the preview panel set the inputs and read the outputs. */
export interface FakeDeviceState {
  /** Null simulates no signal: a requested fix stays pending until a position is set. */
  position: Coordinate | null;
  accuracyMeters: number | null;
  fixAgeMs: number;
  isLocationMocked: boolean;
  isLocationPrecise: boolean;
  hasLocationServices: boolean;

  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The status that the next permission prompt results in. */
  promptResult: PermissionStatus;

  isOnline: boolean;
  /** Read once, when the adapters are created. */
  isMapAvailable: boolean;

  /** What both cameras see. Null cancels the system camera and fails the camera view. */
  cameraPhoto: SamplePhotoName | null;
  /** Sample photo names or URIs that the gallery returns. Empty simulates cancelling. */
  galleryPhotos: string[];
  pendingPhotos: string[];
  /** Overrides the labels of `cameraPhoto`; `'error'` makes the labeler reject. */
  imageLabels: ImageLabel[] | 'error' | null;
  canOpenUrls: boolean;
  launchTap: NotificationData | null;

  openedUrls: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
  notifications: LocalNotification[];
  isBackgroundTaskScheduled: boolean;
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    position: DEMO_POSITION,
    accuracyMeters: 8,
    fixAgeMs: 0,
    isLocationMocked: false,
    isLocationPrecise: true,
    hasLocationServices: true,
    locationPermission: 'granted',
    cameraPermission: 'granted',
    notificationPermission: 'granted',
    promptResult: 'granted',
    isOnline: true,
    isMapAvailable: true,
    cameraPhoto: 'cat-tortoiseshell',
    galleryPhotos: ['cat-tabby-closeup'],
    pendingPhotos: [],
    imageLabels: null,
    canOpenUrls: true,
    launchTap: null,
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    notifications: [],
    isBackgroundTaskScheduled: false,
    ...overrides,
  }));
}
