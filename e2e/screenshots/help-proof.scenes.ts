import { DEMO_POSITION, expect, offsetCoordinate, scene, t } from '../support';
import { getButton } from '../support/compose';
import type { PhoneOptions } from '../support/open-phone';
import type { Phone } from '../support/phone';

const DESCRIPTION = 'Calico cat stuck behind the fence';

const helpScene = scene.extend<{
  openCamera: (options?: PhoneOptions) => Promise<{ phone: Phone; reportId: string }>;
}>({
  openCamera: async ({ api, openPhone }, use) => {
    await use(async (options) => {
      const owner = await api.createUser({ first_name: 'Camila' });
      const position = offsetCoordinate(DEMO_POSITION, 35, 0);
      const fields = { ...position, description: DESCRIPTION, is_emergency: true };
      const report = await owner.createReport(fields);
      const phone = await openPhone(await api.signIn('sofia@example.com'), options);
      await phone.openFromMap(DESCRIPTION);
      await getButton(phone.page, t('report:iHelped')).click();
      return { phone, reportId: report.id };
    });
  },
});

function takePhoto({ page }: Phone): Promise<void> {
  return getButton(page, t('helpProof:capture.shutter')).click();
}

function waitForHeading({ page }: Phone, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

helpScene('verified help', async ({ openCamera, capture }) => {
  const { phone } = await openCamera();
  await waitForHeading(phone, t('helpProof:capture.title'));
  await capture(phone, 'help-proof-camera');

  await phone.setDevice({ isOnline: false });
  await takePhoto(phone);
  await waitForHeading(phone, t('helpProof:unsent.title'));
  await capture(phone, 'help-proof-unsent');

  await getButton(phone.page, t('actions.close')).click();
  await waitForHeading(phone, t('helpProof:unsent.leave.title'));
  await capture(phone, 'help-proof-leave');

  await phone.setDevice({ isOnline: true });
  await expect(phone.page.getByRole('timer')).toBeVisible();
  await capture(phone, 'help-proof-verified');
});

helpScene('failed checks', async ({ openCamera, capture }) => {
  const { phone } = await openCamera({ cameraPhoto: 'wall-brick' });
  const retakeButton = getButton(phone.page, t('helpProof:failed.retake'));
  await takePhoto(phone);
  await waitForHeading(phone, t('helpProof:failed.title'));
  await capture(phone, 'help-proof-failed');

  await retakeButton.click();
  await phone.setDevice({ position: null, imageLabels: 'error' });
  await takePhoto(phone);
  await phone.setDevice({ position: offsetCoordinate(DEMO_POSITION, 900, 0) });
  await waitForHeading(phone, t('helpProof:failed.title'));
  await capture(phone, 'help-proof-labeler-error');

  await retakeButton.click();
  await getButton(phone.page, t('helpProof:capture.skip')).click();
  await capture(phone, 'help-proof-skipped');

  await getButton(phone.page, t('helpProof:request.action')).click();
  await waitForHeading(phone, t('helpProof:requested.title'));
  await capture(phone, 'help-proof-requested');
});

helpScene('claim in progress', async ({ openCamera, capture }) => {
  const { phone } = await openCamera();
  await phone.stallRequests('/claims');
  await takePhoto(phone);
  await waitForHeading(phone, t('helpProof:sending.title'));
  await capture(phone, 'help-proof-sending');
});

helpScene('denied camera', async ({ openCamera, capture }) => {
  const { phone } = await openCamera({ cameraPermission: 'blocked' });
  await waitForHeading(phone, t('helpProof:blockers.camera_denied.title'));
  await capture(phone, 'help-proof-camera-denied');
});

helpScene('approximate location', async ({ api, openCamera, capture }) => {
  const { phone, reportId } = await openCamera({ isLocationPrecise: false });
  await waitForHeading(phone, t('helpProof:blockers.location_approximate.title'));
  await capture(phone, 'help-proof-approximate');

  const otherHelper = await api.createUser();
  await otherHelper.request('post', '/claims', { report_id: reportId, method: 'photo_verified' });
  await waitForHeading(phone, t('helpProof:ended.helped_by_other.title'));
  await capture(phone, 'help-proof-helped-by-other');
});
