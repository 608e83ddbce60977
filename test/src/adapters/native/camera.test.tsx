import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '@/adapters/native/camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

function renderCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.CameraView {...props} />);
  return props;
}

describe('camera', () => {
  it('reports a permission that cannot be requested again as blocked', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: false,
    });
    await expect(camera.requestPermission()).resolves.toBe('blocked');
  });

  it('reports readiness', () => {
    const { onReady } = renderCamera();
    fireEvent(screen.getByTestId('camera'), 'cameraReady');
    expect(onReady).toHaveBeenCalled();
  });

  it('reports a mount error', () => {
    const { onError } = renderCamera();
    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera is in use' });
    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });

  it("resolves to the picture's URI", async () => {
    mockTakePicture.mockResolvedValue({ uri: 'file:///cache/picture.jpg' });
    await expect(renderCamera().ref.current.takePhoto()).resolves.toBe('file:///cache/picture.jpg');
  });
});
