import type { Page } from '@playwright/test';
import type { ReportCard } from '@/types/api.types';
import { DEMO_POSITION, expect, scene, t } from '../support';
import { getButton, getTextField } from '../support/compose';
import {
  addNote,
  createLaunchTap,
  LONGEST_NAME,
  MIXED_SCRIPT_TEXT,
  repeatText,
  scrollToTop,
} from '../support/detail';

const EMERGENCY = /hit by a scooter/;
const REPORT_REQUESTS = /^\/reports\/[\w-]{36}(\/notes|\/stream)?$/;
const DESCRIPTION = 'Thin dog on the porch of the empty house';

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name });
}

scene('report detail for a volunteer', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('lucia@example.com'));
  const { page } = phone;
  await phone.openFromMap(EMERGENCY);
  await expect(page.getByRole('button', { name: /1950/ })).toBeVisible();
  await capture(phone, 'report-detail');

  await getButton(page, t('report:responders.join')).click();
  await expect(getButton(page, t('report:responders.leave'))).toBeVisible();
  await scrollToTop(getButton(page, t('report:responders.leave')));
  await capture(phone, 'report-detail-updates');

  await getButton(page, t('actions.more')).click();
  await expect(getButton(page, t('report:safety.blockUser'))).toBeVisible();
  await capture(phone, 'report-detail-menu');

  await getButton(page, t('report:safety.blockUser')).click();
  await expect(getButton(page, t('report:safety.blockConfirm'))).toBeVisible();
  await capture(phone, 'report-detail-block');
});

scene('photo viewer', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('lucia@example.com'));
  await phone.openFromMap(EMERGENCY);
  await getButton(phone.page, t('report:photos.open', { number: 1, total: 2 })).click();
  await expect(getButton(phone.page, t('report:photos.next'))).toBeVisible();
  await capture(phone, 'photo-viewer');
});

scene('report detail for its owner', async ({ api, openPhone, capture }) => {
  const owner = await api.signIn('camila@example.com');
  const reports: ReportCard[] = (await owner.request('get', '/me/reports')).items;
  const report = reports.find(({ description }) => description.startsWith('Ginger tabby'))!;
  const phone = await openPhone(owner, createLaunchTap(report));
  const { page } = phone;
  const approveButton = getButton(page, t('report:claims.approveLabel', { name: 'Sofía' }));
  await expect(approveButton).toBeVisible();
  await approveButton.scrollIntoViewIfNeeded();
  await capture(phone, 'report-detail-owner');

  await approveButton.click();
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(phone, 'report-detail-helped');

  await getButton(page, t('report:reopen.action')).click();
  await capture(phone, 'report-detail-reopen');

  await getButton(page, t('report:reopen.confirm')).click();
  await getButton(page, t('report:withdraw.action')).click();
  await getButton(page, t('report:withdraw.confirm')).click();
  await expect(page.getByText(t('report:status.withdrawnTitle'))).toBeVisible();
  await capture(phone, 'report-detail-withdrawn');
});

scene('report detail with an own claim', async ({ api, openPhone, capture }) => {
  const [owner, helper] = [await api.createUser(), await api.createUser({ first_name: 'Bruno' })];
  const report = await owner.createReport({ description: DESCRIPTION, photos: ['dog-porch'] });
  const body = { report_id: report.id, method: 'owner_request' };
  const claim = await helper.request('post', '/claims', body);
  const phone = await openPhone(helper);
  await phone.openFromMap(DESCRIPTION);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture(phone, 'report-detail-claim-pending');

  await owner.request('post', `/claims/${claim.id}/approve`);
  await expect(phone.page.getByText(t('report:status.helpedByYou'))).toBeVisible();
  await capture(phone, 'report-detail-claim-approved');

  await owner.request('post', `/reports/${report.id}/reopen`);
  await expect(phone.page.getByText(t('report:ownClaim.rejected.title'))).toBeVisible();
  await capture(phone, 'report-detail-claim-rejected');
});

scene('report detail behind a notification', async ({ api, openPhone, capture }) => {
  const [owner, volunteer] = [await api.createUser(), await api.createUser()];
  const phone = await openPhone(volunteer, { position: { lat: 10, lng: 10 } });
  const { page } = phone;
  const report = await owner.createReport();
  // An app that is still starting would consume the tap that is meant for the next launch.
  await expect(page.getByText(t('map:empty.reports'))).toBeVisible();
  await phone.setDevice(createLaunchTap(report));
  await phone.stallRequests(REPORT_REQUESTS);
  await phone.launchApp();
  await expect(getButton(page, t('actions.back'))).toBeVisible();
  await capture(phone, 'report-detail-loading');

  await phone.failRequests(REPORT_REQUESTS);
  await phone.setDevice(createLaunchTap(report));
  await phone.launchApp();
  await expect(getHeading(page, t('state.errorTitle'))).toBeVisible();
  await capture(phone, 'report-detail-error');

  await owner.request('post', `/reports/${report.id}/withdraw`);
  await phone.restoreRequests();
  await phone.setDevice(createLaunchTap(report));
  await phone.launchApp();
  await expect(getHeading(page, t('report:gone.title'))).toBeVisible();
  await capture(phone, 'report-detail-gone');
});

scene('report detail from its card', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('lucia@example.com'));
  await phone.stallRequests(REPORT_REQUESTS);
  await phone.openFromMap(EMERGENCY);
  await expect(getHeading(phone.page, EMERGENCY)).toBeVisible();
  await capture(phone, 'report-detail-cached');

  await getButton(phone.page, t('actions.back')).click();
  await phone.restoreRequests();
  await phone.setDevice({ isOnline: false });
  await phone.openFromMap(EMERGENCY);
  await expect(phone.page.getByRole('button', { name: /1950/ })).toBeVisible();
  await capture(phone, 'report-detail-offline');
});

scene('report detail with extreme content', async ({ api, openPhone, capture }) => {
  const owner = await api.createUser({ first_name: LONGEST_NAME });
  const author = await api.createUser({ first_name: 'نور الهدى' });
  const description = repeatText('Old dog with a deep cut on a front paw. ', 500);
  const report = await owner.createReport({ ...DEMO_POSITION, description, need: 'food_water' });
  await owner.request('patch', `/reports/${report.id}`, { is_emergency: true });
  await addNote(owner, report, 'W'.repeat(300));
  await addNote(author, report, MIXED_SCRIPT_TEXT);
  const phone = await openPhone(await api.createUser(), {
    prepare: (newPhone) => newPhone.failRequests(/^\/media\//, 404, 'not_found'),
  });
  const { page } = phone;
  await phone.openFromMap(/Old dog with a deep cut/);
  await expect(page.getByText(MIXED_SCRIPT_TEXT)).toBeAttached();
  await capture(phone, 'report-detail-extreme');

  await getTextField(page, t('report:notes.add')).fill(
    repeatText('A note that is too long. ', 310),
  );
  await scrollToTop(getHeading(page, t('report:notes.title')));
  await capture(phone, 'report-detail-extreme-notes');
});
