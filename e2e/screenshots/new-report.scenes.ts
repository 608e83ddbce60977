import { DEMO_POSITION, expect, offsetCoordinate, scene, t } from '../support';
import { addPhoto, fillReportFields, getButton, prepareReport } from '../support/compose';

const EMERGENCY = {
  description: 'Young cat hit by a scooter, cannot use a back leg. Hiding under the blue van.',
  isEmergency: true,
};
const CORRUPT_PHOTO = 'data:image/jpeg;base64,AAAA';
/** No demo report is within 100 m of it. */
const position = offsetCoordinate(DEMO_POSITION, 20, 20);

scene('new report photos', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { cameraPermission: 'blocked' });
  const { page } = phone;
  await getButton(page, t('tabs.Report')).click();
  await capture(phone, 'new-report-photos-empty');

  await getButton(page, t('compose:photos.camera.name')).click();
  await getButton(page, t('actions.next')).click();
  await capture(phone, 'new-report-camera-denied');

  await phone.setDevice({ cameraPermission: 'granted' });
  await addPhoto(page, 'camera', 1);
  await addPhoto(page, 'gallery', 2);
  await capture(phone, 'new-report-photos-filled');

  await phone.setDevice({ galleryPhotos: [CORRUPT_PHOTO], cameraPhoto: 'cat-grey-closeup' });
  await getButton(page, t('compose:photos.gallery.name')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(phone, 'new-report-photo-unreadable');

  await addPhoto(page, 'camera', 3);
  await getButton(page, t('compose:photos.camera.name')).click();
  await capture(phone, 'new-report-photo-limit');

  await getButton(page, t('actions.close')).click();
  await capture(phone, 'new-report-leave');

  await getButton(page, t('compose:leave.keep')).click();
  await getButton(page, t('tabs.Report')).click();
  await capture(phone, 'new-report-resumed');
});

scene('new report sent', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { position });
  const { page } = phone;
  await getButton(page, t('tabs.Report')).click();
  await addPhoto(page, 'camera', 1);
  await getButton(page, t('actions.next')).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await getButton(page, t('actions.next')).click();
  await capture(phone, 'new-report-fields-invalid');

  await fillReportFields(page, EMERGENCY);
  await capture(phone, 'new-report-fields-filled');

  await getButton(page, t('actions.next')).click();
  await capture(phone, 'new-report-location-filled');

  await phone.failRequests('/reports', 400, 'invalid_input');
  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.refused.title'))).toBeVisible();
  await capture(phone, 'new-report-refused');

  await phone.restoreRequests();
  await getButton(page, t('compose:result.actions.edit')).click();
  await getButton(page, t('actions.next')).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await getButton(page, t('actions.next')).click();
  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.sent.report.title'))).toBeVisible();
  await capture(phone, 'new-report-sent-emergency');
});

scene('new report offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { position });
  const { page } = phone;
  await prepareReport(page, EMERGENCY);
  await phone.setDevice({ isOnline: false });
  await capture(phone, 'new-report-location-offline');

  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.queued.title'))).toBeVisible();
  await capture(phone, 'new-report-queued-emergency');
});

scene('new report on a slow connection', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { position });
  const { page } = phone;
  await prepareReport(page);
  await phone.stallRequests('/media');
  // The form shows "queued" after 10 s. Pausing the whole clock would also stop axe.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    Reflect.set(window, 'setTimeout', (handler: () => void, delayMs = 0) =>
      delayMs < 10_000 ? scheduleTimer(handler, delayMs) : 0,
    );
  });
  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.sending.title'))).toBeVisible();
  await capture(phone, 'new-report-sending');
});

scene('new report without a fix', async ({ api, openPhone, capture, advanceTime }) => {
  const preferences = { city: { name: 'Montevideo', ...DEMO_POSITION } };
  const phone = await openPhone(await api.createUser(), { position: null, preferences });
  const { page } = phone;
  await prepareReport(page, { need: 'food_water' });
  await capture(phone, 'new-report-location-loading');

  await advanceTime(15_000);
  await getButton(page, t('actions.send')).click();
  await capture(phone, 'new-report-location-timeout');

  await phone.setDevice({ position, accuracyMeters: 900 });
  await capture(phone, 'new-report-location-imprecise');
});

scene('new report without the location permission', async ({ api, openPhone, capture }) => {
  const preferences = { city: { name: 'Montevideo', ...DEMO_POSITION } };
  const phone = await openPhone(await api.createUser(), {
    locationPermission: 'blocked',
    preferences,
  });
  await prepareReport(phone.page, { need: 'adoption' });
  await phone.page.getByLabel(t('compose:location.map')).click();
  await capture(phone, 'new-report-location-denied');

  await getButton(phone.page, t('compose:location.arrows.show')).click();
  const steps = phone.page.getByLabel(t('compose:location.arrows.step'));
  await steps.scrollIntoViewIfNeeded();
  await capture(phone, 'new-report-location-arrows');
});

scene('new report without a map', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { position, isMapAvailable: false });
  await prepareReport(phone.page);
  await capture(phone, 'new-report-location-without-map');

  await getButton(phone.page, t('actions.send')).click();
  await expect(phone.page.getByText(t('compose:result.sent.report.title'))).toBeVisible();
  await capture(phone, 'new-report-sent');
});

scene('already reported', async ({ api, openPhone, capture }) => {
  const description = 'Tortoiseshell cat limping by the bakery door';
  const owner = await api.createUser({ first_name: 'Lucía' });
  await owner.createReport({ description, photos: ['cat-tortoiseshell', 'cat-tabby-closeup'] });
  const phone = await openPhone(await api.createUser(), { position });
  const { page } = phone;
  await prepareReport(page, EMERGENCY);
  await expect(page.getByText(t('compose:nearby.title'))).toBeVisible();
  await capture(phone, 'new-report-nearby');

  await page.getByRole('button', { name: description }).click();
  await expect(getButton(page, t('compose:nearby.addNote'))).toBeVisible();
  await capture(phone, 'add-to-report-filled');

  await phone.setDevice({ isOnline: false });
  await getButton(page, t('compose:nearby.addNote')).click();
  await expect(page.getByText(t('errors:no_connection'))).toBeVisible();
  await capture(phone, 'add-to-report-offline');
});
