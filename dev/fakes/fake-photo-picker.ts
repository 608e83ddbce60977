import type { PhotoPickerAdapter } from '@/adapters';
import type { FakeDevice } from './fake-device';

/** Copies a sample photo or URI to a temporary file and resolves to that file's URI. */
export type CapturePhoto = (source: string) => Promise<string>;

export function createFakePhotoPicker(
  device: FakeDevice,
  capturePhoto: CapturePhoto,
): PhotoPickerAdapter {
  return {
    async takePhoto() {
      const { cameraPhoto, cameraPermission } = device.getState();
      if (cameraPermission !== 'granted')
        throw new Error(`cameraPermission is ${cameraPermission}`);
      return cameraPhoto ? [await capturePhoto(cameraPhoto)] : [];
    },
    async pickFromGallery(maxCount) {
      if (maxCount < 1) throw new RangeError(`maxCount (${maxCount}) must be at least 1`);
      return Promise.all(device.getState().galleryPhotos.slice(0, maxCount).map(capturePhoto));
    },
    getPendingPhotos() {
      const { pendingPhotos } = device.getState();
      device.setState({ pendingPhotos: [] });
      return Promise.all(pendingPhotos.map(capturePhoto));
    },
  };
}
