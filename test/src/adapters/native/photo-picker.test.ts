import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '@/adapters/native/photo-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

describe('photoPicker', () => {
  it('returns no URI when the camera is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await expect(photoPicker.takePhoto()).resolves.toEqual([]);
  });

  it('limits the selection to maxCount', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('a'));
    await photoPicker.pickFromGallery(2);
    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
  });

  it('drops photos beyond maxCount when the system ignores the limit', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('a', 'b', 'c'));
    await expect(photoPicker.pickFromGallery(2)).resolves.toEqual(['a', 'b']);
  });

  it('rejects a maxCount of 0, which the library treats as unlimited', async () => {
    await expect(photoPicker.pickFromGallery(0)).rejects.toThrow(RangeError);
  });

  it.each([
    ['a result', createResult('a'), ['a']],
    ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
    ['nothing', null, []],
  ])('handles %s pending', async (_name, pendingResult, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
    await expect(photoPicker.getPendingPhotos()).resolves.toEqual(expected);
  });
});
