import { expect, scene, t } from '../support';
import {
  addPhoto,
  fillLostPetFields,
  getButton,
  getTextField,
  suspendPicker,
} from '../support/compose';

scene('new lost pet', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser());
  const { page } = phone;
  await getButton(page, t('tabs.Report')).click();
  await getButton(page, t('compose:report.lostPetLink')).click();
  await capture(phone, 'new-lost-pet-photos-empty');

  await addPhoto(page, 'gallery', 1);
  await getButton(page, t('actions.next')).click();
  await fillLostPetFields(page);
  await capture(phone, 'new-lost-pet-fields-filled');

  await getButton(page, t('actions.next')).click();
  await capture(phone, 'new-lost-pet-location-filled');

  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.sent.lost_pet.title'))).toBeVisible();
  await capture(phone, 'new-lost-pet-sent');
});

scene('new sighting', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.createUser(), { cameraPhoto: 'cat-grey-closeup' });
  const { page } = phone;
  await phone.openFromMap('Mishi');
  await getButton(page, t('lostPet:iSawIt')).click();
  await getTextField(page, t('compose:sighting.note')).fill('On the wall behind the bakery.');
  await addPhoto(page, 'camera', 1);
  await capture(phone, 'new-sighting-note-filled');

  await getButton(page, t('actions.next')).click();
  await capture(phone, 'new-sighting-location-filled');

  await phone.setDevice({ isOnline: false });
  await getButton(page, t('actions.send')).click();
  await expect(page.getByText(t('compose:result.queued.title'))).toBeVisible();
  await capture(phone, 'new-sighting-queued');
});

scene('edit report', async ({ api, openPhone, capture }) => {
  const owner = await api.createUser();
  const report = await owner.createReport({ photos: ['cat-tortoiseshell', 'cat-tabby-closeup'] });
  const phone = await openPhone(owner);
  const { page } = phone;
  await phone.openFromMap(report.description);
  await getButton(page, t('actions.edit')).click();
  await page.getByRole('radio', { name: t('need.food_water') }).click();
  await capture(phone, 'edit-report-filled');

  await phone.setDevice({ isOnline: false });
  await getButton(page, t('actions.save')).click();
  await expect(page.getByText(t('errors:no_connection'))).toBeVisible();
  await getButton(page, t('compose:location.locate')).scrollIntoViewIfNeeded();
  await capture(phone, 'edit-report-offline');

  await owner.request('post', `/reports/${report.id}/withdraw`);
  await phone.setDevice({ isOnline: true });
  await expect(page.getByText(t('compose:edit.finishedTitle'))).toBeVisible();
  await capture(phone, 'edit-report-finished');
});

scene('edit lost pet', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('camila@example.com'));
  await phone.openFromMap('Mishi');
  await getButton(phone.page, t('actions.more')).first().click();
  await getButton(phone.page, t('actions.edit')).click();
  await expect(getButton(phone.page, t('actions.save'))).toBeVisible();
  await capture(phone, 'edit-lost-pet-filled');
});

scene('edit reopened after a kill', async ({ api, openPhone, capture }) => {
  const owner = await api.createUser();
  const report = await owner.createReport();
  const phone = await openPhone(owner);
  const { page } = phone;
  await phone.openFromMap(report.description);
  await getButton(page, t('actions.edit')).click();
  await suspendPicker(page);
  await getButton(page, t('compose:photos.camera.name')).click();

  await phone.stallRequests(`/reports/${report.id}`);
  await phone.launchApp();
  await expect(page.getByRole('heading', { name: t('compose:report.editTitle') })).toBeVisible();
  await capture(phone, 'edit-report-loading');

  await phone.failRequests(`/reports/${report.id}`);
  await phone.launchApp();
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await capture(phone, 'edit-report-error');
});
