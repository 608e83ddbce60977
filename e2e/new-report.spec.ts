import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Photo } from '@/types/api.types';
import { DEMO_POSITION, expect, offsetCoordinate, test } from './support';
import { SERVER_DIRECTORY } from './support/api-process';
import {
  addPhoto,
  advanceToLocationStep,
  getButton,
  prepareReport,
  suspendPicker,
} from './support/compose';

const NO_METADATA = { exif: undefined, xmp: undefined, iptc: undefined };

/** A 2400 x 1800 JPEG with GPS tags and an orientation tag that turns it to portrait. */
async function createGeotaggedPhotoUri(): Promise<string> {
  const jpeg = await sharp(path.join(SERVER_DIRECTORY, 'dev/photos/dog-porch.jpg'))
    .resize(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 21/1' } })
    .jpeg({ quality: 50 })
    .toBuffer();
  expect((await sharp(jpeg).metadata()).exif).toBeDefined();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

async function readPhotoMetadata(bytes: Buffer) {
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  return { format, width, height, exif, xmp, iptc };
}

/** Chromium omits file parts from a request's `postData`, so they are read from the form itself. */
async function recordUploads(page: Page): Promise<Buffer[]> {
  const uploads: Buffer[] = [];
  await page.exposeFunction('recordUpload', (bytes: number[]) => uploads.push(Buffer.from(bytes)));
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      const photo = body instanceof FormData && (body.get('photo') as Blob);
      const recordUpload = Reflect.get(window, 'recordUpload');
      if (photo) void photo.arrayBuffer().then((data) => recordUpload([...new Uint8Array(data)]));
      send.call(this, body);
    };
  });
  return uploads;
}

async function sendReport(page: Page): Promise<void> {
  await getButton(page, 'Send').click();
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
}

test('acceptance check 1: a report with 2 photos gets a pin, and its photos no location metadata', async ({
  api,
  openPhone,
}) => {
  const reporter = await api.createUser();
  const photoUri = await createGeotaggedPhotoUri();
  const { page } = await openPhone(reporter, { galleryPhotos: [photoUri, photoUri] });
  await expect(page.getByText('No open reports nearby')).toBeVisible();

  await getButton(page, 'Report').click();
  await addPhoto(page, 'gallery', 2);
  await advanceToLocationStep(page, { need: 'health' });
  await sendReport(page);
  await getButton(page, 'Back to the map').click();

  await expect(page.getByTestId('marker-health')).toBeVisible();
  const { items } = await reporter.request('get', '/me/reports');
  expect(items).toMatchObject([{ need: 'health', photos: [{}, {}], ...DEMO_POSITION }]);
  for (const url of items[0].photos.flatMap((photo: Photo) => [photo.url, photo.thumbnail_url])) {
    const bytes = await (await api.http.get(url)).body();
    expect(await readPhotoMetadata(bytes)).toMatchObject({ format: 'jpeg', ...NO_METADATA });
  }
});

test('acceptance check 4: a fourth photo is refused', async ({ api, openPhone }) => {
  const { page } = await openPhone(await api.createUser());
  await getButton(page, 'Report').click();
  for (const number of [1, 2, 3]) await addPhoto(page, 'camera', number);

  await getButton(page, 'Gallery').click();

  await expect(page.getByRole('alert')).toContainText('The maximum is 3 photos.');
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(3);
});

test('the bytes that leave the app are upright, 1600 px long and carry no EXIF', async ({
  api,
  openPhone,
}) => {
  const galleryPhotos = [await createGeotaggedPhotoUri()];
  const { page } = await openPhone(await api.createUser(), { galleryPhotos });
  const uploads = await recordUploads(page);
  await getButton(page, 'Report').click();
  await addPhoto(page, 'gallery', 1);
  await advanceToLocationStep(page);

  await sendReport(page);

  await expect
    .poll(() => Promise.all(uploads.map(readPhotoMetadata)))
    .toEqual([{ format: 'jpeg', width: 1200, height: 1600, ...NO_METADATA }]);
});

test('a dragged pin is sent, although a fix arrives afterwards', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const phone = await openPhone(reporter);
  const { page } = phone;
  await prepareReport(page);
  const map = page.getByLabel('Map for placing the pin');
  await page.getByLabel('Your pin').hover();
  const bounds = (await map.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(bounds.x + bounds.width - 40, bounds.y + 80, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText('Placed by hand')).toBeVisible();

  await phone.setDevice({ position: offsetCoordinate(DEMO_POSITION, -500, -500) });
  await sendReport(page);

  const [report] = (await reporter.request('get', '/me/reports')).items;
  expect(report.lat).toBeGreaterThan(DEMO_POSITION.lat);
  expect(report.lng).toBeGreaterThan(DEMO_POSITION.lng);
});

test('a second report takes a new fix', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const phone = await openPhone(reporter);
  const position = offsetCoordinate(DEMO_POSITION, 600);
  await prepareReport(phone.page);
  await sendReport(phone.page);
  await getButton(phone.page, 'Back to the map').click();
  await phone.setDevice({ position });

  await prepareReport(phone.page);
  await sendReport(phone.page);

  const { items } = await reporter.request('get', '/me/reports');
  expect(items[0].lat).toBeCloseTo(position.lat, 5);
});

test('an unfinished report survives a restart', async ({ api, openPhone }) => {
  const reporter = await api.createUser();
  const phone = await openPhone(reporter);
  await prepareReport(phone.page, { need: 'adoption', description: 'Friendly puppy by the kiosk' });

  await phone.launchApp();
  await getButton(phone.page, 'Report').click();
  await sendReport(phone.page);

  expect((await reporter.request('get', '/me/reports')).items).toMatchObject([
    { need: 'adoption', description: 'Friendly puppy by the kiosk', photos: [{}] },
  ]);
});

test('the form reopens with its photo after a kill behind the system picker', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.createUser());
  await getButton(phone.page, 'Report').click();
  await suspendPicker(phone.page);
  await getButton(phone.page, 'Gallery').click();
  await phone.setDevice({ pendingPhotos: ['dog-porch'] });

  await phone.launchApp();

  await expect(phone.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
});
