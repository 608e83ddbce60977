import ImageLabeling from '@react-native-ml-kit/image-labeling';
import { File } from 'expo-file-system';
import type { ImageLabelerAdapter } from '../camera.types';

export const imageLabeler: ImageLabelerAdapter = {
  async labelImage(uri) {
    // On iOS a missing file raises a native exception that JavaScript cannot catch.
    if (!new File(uri).exists) throw new Error(`Image ${uri} does not exist`);
    return ImageLabeling.label(uri);
  },
};
