import { expect, t } from '../support';
import {
  addFlag,
  openProfileRow,
  pressDialogButton,
  scrollScreen,
  sceneWithoutMap as scene,
} from '../support/community';
import { addNote, LONGEST_NAME, MIXED_SCRIPT_TEXT } from '../support/detail';

const HOUR_MS = 60 * 60_000;

scene('moderation open, resolved and offline', async ({ api, openPhone, capture }) => {
  const phone = await openPhone(await api.signIn('elena@example.com'));
  const { page } = phone;
  const suspendLabel = t('safety:moderation.actions.suspend.label');
  await openProfileRow(page, t('safety:moderation.title'));
  await capture(phone, 'moderation-open');

  await page.getByRole('button', { name: suspendLabel }).first().click();
  await capture(phone, 'moderation-confirm');

  await pressDialogButton(page, suspendLabel);
  await page.getByRole('radio', { name: t('safety:moderation.resolved') }).click();
  await capture(phone, 'moderation-resolved');

  await phone.setDevice({ isOnline: false });
  await capture(phone, 'moderation-offline');
});

scene('moderation of unusual cases', async ({ api, openPhone, capture }) => {
  await api.resetData();
  const moderator = await api.createUser({ first_name: 'Elena', role: 'moderator' });
  const author = await api.createUser({ first_name: LONGEST_NAME });
  const flagger = await api.createUser();
  const report = await author.createReport({
    description: MIXED_SCRIPT_TEXT,
    photos: ['cat-tortoiseshell', 'dog-porch', 'wall-brick'],
  });
  await addFlag(flagger, 'report', report, { reason: 'cruelty', comment: MIXED_SCRIPT_TEXT });
  await api.advanceClock(HOUR_MS);
  await addFlag(flagger, 'note', await addNote(moderator, report, 'I can bring a carrier.'));
  await api.advanceClock(HOUR_MS);
  await addFlag(flagger, 'user', author, { reason: 'harassment' });
  await api.advanceClock(22.5 * HOUR_MS);

  const phone = await openPhone(moderator);
  await openProfileRow(phone.page, t('safety:moderation.title'));
  await capture(phone, 'moderation-overdue');

  await scrollScreen(phone.page, 10_000);
  await capture(phone, 'moderation-own-case');
});

scene('moderation loading, error and empty', async ({ api, openPhone, capture }) => {
  await api.resetData();
  const phone = await openPhone(await api.createUser({ role: 'moderator' }));
  const { page } = phone;
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await phone.stallRequests('/flags');
  await openProfileRow(page, t('safety:moderation.title'));
  await capture(phone, 'moderation-loading');

  await phone.failRequests('/flags');
  await page.getByRole('radio', { name: t('safety:moderation.resolved') }).click();
  await expect(retryButton).toBeVisible();
  await capture(phone, 'moderation-error');

  await phone.restoreRequests();
  await retryButton.click();
  await capture(phone, 'moderation-resolved-empty');

  await phone.launchApp();
  await openProfileRow(page, t('safety:moderation.title'));
  await capture(phone, 'moderation-open-empty');
});
