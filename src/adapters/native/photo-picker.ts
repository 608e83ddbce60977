import * as ImagePicker from 'expo-image-picker';
import type { PhotoPickerAdapter } from '../photo.types';

function getUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const photoPicker: PhotoPickerAdapter = {
  takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(getUris),
  async pickFromGallery(maxCount) {
    // The library treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount (${maxCount}) must be at least 1`);
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    // Android's document picker, used where the photo picker is absent, ignores the limit.
    return getUris(result).slice(0, maxCount);
  },
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
};
