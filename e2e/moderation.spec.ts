import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { addFlag, openProfileRow, openTab, pressDialogButton } from './support/community';
import { addNote } from './support/detail';
import type { TestApi } from './support/test-api';

const DESCRIPTION = 'Cat with a hurt leg';
const NOTE_BODY = 'Cheap puppies for sale';

async function createReportWithNote(api: TestApi) {
  const owner = await api.createUser();
  const author = await api.createUser({ first_name: 'Bruno', last_name: 'Torres' });
  const moderator = await api.createUser({
    first_name: 'Elena',
    last_name: 'Vidal',
    role: 'moderator',
  });
  const report = await owner.createReport({ description: DESCRIPTION });
  const note = await addNote(author, report, NOTE_BODY);
  return { owner, author, moderator, report, note };
}

async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await pressDialogButton(page, name);
}

test('acceptance check 10: a flagged note is queued for 24 hours, and Hide removes it at once', async ({
  api,
  openPhone,
}) => {
  const { owner, moderator, report } = await createReportWithNote(api);
  const flaggerPhone = await openPhone(await api.createUser());
  const flaggerPage = flaggerPhone.page;
  await flaggerPhone.openFromMap(DESCRIPTION);

  await flaggerPage.getByRole('button', { name: 'Options for the note by Bruno' }).click();
  await pressDialogButton(flaggerPage, 'Report abuse');
  await flaggerPage.getByRole('radio', { name: 'Spam' }).click();
  await flaggerPage.getByRole('textbox', { name: 'Details' }).fill('Posts this everywhere');
  await flaggerPage.getByRole('button', { name: 'Send to moderators' }).click();
  await expect(flaggerPage.getByText(NOTE_BODY)).toBeVisible();

  const { page } = await openPhone(moderator);
  await openProfileRow(page, 'Moderation');
  const caseCard = page.getByRole('group', { name: 'Note by Bruno T.' });
  await expect(caseCard).toContainText('24 h left');
  await expect(caseCard).toContainText(NOTE_BODY);
  await expect(caseCard).toContainText('Posts this everywhere');
  await confirmAction(page, 'Hide');

  await expect(flaggerPage.getByText(NOTE_BODY)).toHaveCount(0);
  await expect(flaggerPage.getByRole('heading', { name: DESCRIPTION })).toBeVisible();
  expect((await owner.request('get', `/reports/${report.id}/notes`)).items).toEqual([]);
});

test('a restored note returns to an open screen', async ({ api, openPhone }) => {
  const { owner, moderator, note } = await createReportWithNote(api);
  const { id } = await addFlag(owner, 'note', note);
  await moderator.request('post', `/flags/${id}/resolve`, { action: 'hide' });
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openFromMap(DESCRIPTION);
  const { page } = await openPhone(moderator);
  await openProfileRow(page, 'Moderation');
  await page.getByRole('radio', { name: 'Resolved' }).click();

  await confirmAction(page, 'Restore');

  await expect(page.getByText('Restored by Elena')).toBeVisible();
  await expect(ownerPhone.page.getByText(NOTE_BODY)).toBeVisible();
});

test('a suspension locks the author out until it is lifted', async ({ api, openPhone }) => {
  const { owner, author, moderator, note } = await createReportWithNote(api);
  await addFlag(owner, 'note', note);
  const authorPage = (await openPhone(author)).page;
  await expect(authorPage.getByRole('tab', { name: 'Map' })).toBeVisible();
  const { page } = await openPhone(moderator);
  await openProfileRow(page, 'Moderation');

  await confirmAction(page, 'Suspend user');
  await expect(
    authorPage.getByRole('heading', { name: 'Your account is suspended' }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Resolved' }).click();
  const caseCard = page.getByRole('group', { name: 'Note by Bruno T.' });
  await expect(caseCard).toContainText('User suspended by Elena');
  await expect(caseCard).toContainText('Content hidden');
  await confirmAction(page, 'Unsuspend');
  await expect(caseCard).toContainText('User unsuspended by Elena');

  await authorPage.getByRole('button', { name: 'Check again' }).click();
  await expect(authorPage.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test("a new flag raises the count on a moderator's Profile", async ({ api, openPhone }) => {
  const { owner, moderator, note } = await createReportWithNote(api);
  const { page } = await openPhone(moderator);
  await openTab(page, 'Profile');
  await expect(page.getByText('No points yet this month')).toBeVisible();

  await addFlag(owner, 'note', note);

  await expect(page.getByRole('button', { name: 'Moderation, 1 open' })).toBeVisible();
});

test('unblocking a user returns their report to the map', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const blockedUser = await api.createUser({ first_name: 'Bruno' });
  await blockedUser.createReport();
  await user.request('post', '/blocks', { blocked_id: blockedUser.id });
  const { page } = await openPhone(user);
  await expect(page.getByText('No open reports nearby').first()).toBeVisible();
  await openProfileRow(page, 'Blocked users');

  await page.getByRole('button', { name: 'Unblock Bruno' }).click();
  await pressDialogButton(page, 'Unblock');

  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Map');
  await expect(page.getByTestId('marker-health')).toBeVisible();
});
