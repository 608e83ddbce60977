import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { calculatePhotoSize, JPEG_QUALITY } from '@/utils/photo-size';
import type { PhotoFilesAdapter } from '../photo.types';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** The manipulator encodes from upright pixels, so no metadata of the source reaches the result. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The dimensions are only known, with the orientation applied, after a first render.
  const original = await context.renderAsync();
  const resized = await context.resize(calculatePhotoSize(original)).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded photo takes tens of megabytes that the garbage collector does not see.
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}

export const photoFiles: PhotoFilesAdapter = {
  encodeJpeg,
  async storePhoto(temporaryUri) {
    const fileName = `${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(fileName));
    return fileName;
  },
  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
  hasPhoto: async (fileName) => getPhotoFile(fileName).exists,
  async listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async appendPhotoPart(form, fieldName, fileName) {
    // React Native's XMLHttpRequest, which axios uses, streams the file at `uri`.
    const part = { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' };
    form.append(fieldName, part as unknown as Blob);
  },
  deletePhoto: async (fileName) => deleteFile(getPhotoFile(fileName)),
  deleteTemporaryFile: async (uri) => deleteFile(new File(uri)),
};
