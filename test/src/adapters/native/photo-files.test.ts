import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from '@/adapters/native/photo-files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function createTemporaryFile() {
  const file = new File(Paths.cache, 'encoded.jpg');
  file.write('pixels');
  return file.uri;
}

describe('encodeJpeg', () => {
  it.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [800, 600, 800, 600],
  ])('encodes %dx%d at %dx%d', async (sourceWidth, sourceHeight, width, height) => {
    const { context } = mockSourceImage(sourceWidth, sourceHeight);
    await photoFiles.encodeJpeg('file:///source.heic');
    expect(context.resize).toHaveBeenCalledWith({ width, height });
  });

  it('re-encodes a small JPEG too, which removes its metadata', async () => {
    const { image } = mockSourceImage(800, 600);
    await expect(photoFiles.encodeJpeg('file:///small.jpg')).resolves.toBe(
      'file:///cache/encoded.jpg',
    );
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases the decoded image when saving fails', async () => {
    const { image } = mockSourceImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('Disk full'));
    await expect(photoFiles.encodeJpeg('file:///small.jpg')).rejects.toThrow('Disk full');
    expect(image.release).toHaveBeenCalled();
  });
});

describe('stored photos', () => {
  it('moves the temporary file to the document directory under a relative name', async () => {
    const temporaryUri = createTemporaryFile();
    const fileName = await photoFiles.storePhoto(temporaryUri);
    expect(new File(Paths.document, 'photos', fileName).exists).toBe(true);
    expect(new File(temporaryUri).exists).toBe(false);
  });

  it('lists a stored photo', async () => {
    const fileName = await photoFiles.storePhoto(createTemporaryFile());
    await expect(photoFiles.listPhotos()).resolves.toContain(fileName);
  });

  it('appends a file descriptor to the form', async () => {
    const fileName = await photoFiles.storePhoto(createTemporaryFile());
    const form = { append: jest.fn() };
    await photoFiles.appendPhotoPart(form, 'photo', fileName);
    const expectedPart = {
      uri: photoFiles.getPhotoUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    };
    expect(form.append).toHaveBeenCalledWith('photo', expectedPart);
  });

  it('deletes a photo, also a second time', async () => {
    const fileName = await photoFiles.storePhoto(createTemporaryFile());
    await photoFiles.deletePhoto(fileName);
    await photoFiles.deletePhoto(fileName);
    await expect(photoFiles.hasPhoto(fileName)).resolves.toBe(false);
  });

  it('deletes a temporary file', async () => {
    const temporaryUri = createTemporaryFile();
    await photoFiles.deleteTemporaryFile(temporaryUri);
    expect(new File(temporaryUri).exists).toBe(false);
  });
});
