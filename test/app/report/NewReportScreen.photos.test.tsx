import { screen } from '@testing-library/react-native';
import { pressControl, startFormTest } from '../../../dev/testing/render-form';

const getPhotos = () => screen.queryAllByRole('img', { name: /^Photo \d/ });

it('stays on the photo step without a photo', async () => {
  await (await startFormTest()).openForm();

  await pressControl('Next');

  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Add photos' })).toBeOnTheScreen();
});

it.each(['Camera', 'Gallery'])('refuses a fourth photo from %s', async (source) => {
  const { openForm } = await startFormTest({ galleryPhotos: ['a', 'b', 'c'] });
  await openForm();
  await pressControl('Gallery');

  await pressControl(source);

  expect(screen.getByText('The maximum is 3 photos.')).toBeOnTheScreen();
  expect(getPhotos()).toHaveLength(3);
});

it('keeps 3 photos when the gallery ignores the selection limit', async () => {
  const { adapters, openForm } = await startFormTest();
  adapters.photoPicker.pickFromGallery = () =>
    Promise.all(['a', 'b', 'c', 'd'].map(adapters.photoFiles.createTemporaryFile));
  await openForm();

  await pressControl('Gallery');

  expect(screen.getByText('The maximum is 3 photos.')).toBeOnTheScreen();
  expect([...adapters.photoFiles.storedFiles.values()]).toEqual(['a', 'b', 'c']);
});

it('deletes the file of a removed photo', async () => {
  const { adapters, openForm } = await startFormTest({ galleryPhotos: ['a', 'b'] });
  await openForm();
  await pressControl('Gallery');

  await pressControl('Remove photo 1');

  expect([...adapters.photoFiles.storedFiles.values()]).toEqual(['b']);
});

it('opens the camera after the permission prompt is accepted', async () => {
  await (await startFormTest({ cameraPermission: 'undetermined' })).openForm();

  await pressControl('Camera');

  expect(getPhotos()).toHaveLength(1);
});

it('links to settings when the camera is denied', async () => {
  const { device, openForm } = await startFormTest({ cameraPermission: 'blocked' });
  await openForm();

  await pressControl('Camera');
  await pressControl('Open settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

it('shows no error when the picker is cancelled', async () => {
  await (await startFormTest({ galleryPhotos: [] })).openForm();

  await pressControl('Gallery');

  expect(screen.queryByText(/We could not/)).toBeNull();
});

it('shows an error when the picker rejects', async () => {
  const { adapters, openForm } = await startFormTest();
  adapters.photoPicker.takePhoto = () => Promise.reject(new Error('No camera activity'));
  await openForm();

  await pressControl('Camera');

  expect(screen.getByText('We could not get the photo.')).toBeOnTheScreen();
});

it('reports an undecodable file and adds the others', async () => {
  const { adapters, openForm } = await startFormTest({ galleryPhotos: ['corrupt', 'b'] });
  jest.spyOn(adapters.photoFiles, 'encodeJpeg').mockRejectedValueOnce(new Error('Cannot decode'));
  await openForm();

  await pressControl('Gallery');

  expect(screen.getByText('We could not read a photo.')).toBeOnTheScreen();
  expect(getPhotos()).toHaveLength(1);
});
