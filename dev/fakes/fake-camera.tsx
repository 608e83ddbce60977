import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { CameraAdapter, CameraViewProps, ImageLabelerAdapter } from '@/adapters';
import type { FakeDevice } from './fake-device';
import { createFakePermission } from './fake-permission';
import type { CapturePhoto } from './fake-photo-picker';
import { SAMPLE_PHOTO_LABELS } from './sample-photos';

export function createFakeCamera(
  device: FakeDevice,
  capturePhoto: CapturePhoto,
  resolvePhotoUri: (source: string) => string,
): CameraAdapter {
  function FakeCameraView({ ref, onReady, onError }: CameraViewProps) {
    const cameraPhoto = useStore(device, (state) => state.cameraPhoto);
    const reportStartup = useEffectEvent(() =>
      cameraPhoto ? onReady() : onError(new Error('cameraPhoto is null')),
    );
    useEffect(() => reportStartup(), []);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const source = device.getState().cameraPhoto;
        if (!source) throw new Error('cameraPhoto is null');
        return capturePhoto(source);
      },
    }));

    if (!cameraPhoto) return null;
    const source = { uri: resolvePhotoUri(cameraPhoto) };
    return <Image aria-hidden source={source} style={StyleSheet.absoluteFill} />;
  }

  return { ...createFakePermission(device, 'cameraPermission'), CameraView: FakeCameraView };
}

export function createFakeImageLabeler(device: FakeDevice): ImageLabelerAdapter {
  return {
    async labelImage(uri) {
      const { imageLabels, cameraPhoto } = device.getState();
      if (imageLabels === 'error') throw new Error(`Labeling failed for ${uri}`);
      return imageLabels ?? (cameraPhoto ? SAMPLE_PHOTO_LABELS[cameraPhoto] : []);
    },
  };
}
