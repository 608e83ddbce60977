import { createFakeDevice } from '../fakes/fake-device';
import { SETTINGS_STORAGE_KEY, type PreviewSettings } from './preview-controls';

export const settings: PreviewSettings = JSON.parse(
  localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}',
);

export const apiBaseUrl = settings.apiBaseUrl ?? `http://${location.hostname}:4000`;

export const device = createFakeDevice({
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  ...settings.device,
});

device.subscribe((state) => {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify({ ...settings, device: state }));
});
