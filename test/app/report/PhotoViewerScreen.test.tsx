import { screen } from '@testing-library/react-native';
import { createPhoto } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { pressButton } from '../../../dev/testing/detail-support';
import { renderScreen } from '../../../dev/testing/render';
import { PhotoViewerScreen } from '../../../app/report/PhotoViewerScreen';

let adapters, stop;

beforeEach(async () => {
  ({ adapters, stop } = await startTestServices());
});

afterEach(() => stop());

function renderViewer(photoCount, index) {
  const params = { photos: Array.from({ length: photoCount }, () => createPhoto()), index };
  return renderScreen(PhotoViewerScreen, { adapters, name: 'PhotoViewer', params });
}

it('opens at the tapped photo', async () => {
  await renderViewer(3, 1);

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

it('changes the photo without a gesture', async () => {
  await renderViewer(3, 1);

  await pressButton('Next photo');

  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
});

it('has no paging buttons for one photo', async () => {
  await renderViewer(1, 0);

  expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
});
