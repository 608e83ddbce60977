import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraAdapter, CameraViewProps } from '../camera.types';
import { toPermissionStatus } from './permission-status';

function CameraView({ ref, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  CameraView,
};
