import type { FakeDevice, FakeDeviceState } from '../fakes/fake-device';

export const SETTINGS_STORAGE_KEY = 'preview.settings';
export const TOKEN_STORAGE_PREFIX = 'preview.secure.';

/** Kept in `localStorage`, so that the simulated phone survives a reload and tests can seed it. */
export interface PreviewSettings {
  apiBaseUrl?: string;
  textScale?: number;
  device?: Partial<FakeDeviceState>;
}

/** What the panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewControls {
  device: FakeDevice;
  tapNotification(id: string): void;
  runBackgroundTask(): Promise<void>;
  countPhotoFiles(): { temporaryCount: number; storedCount: number };
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}
