import { screen, userEvent } from '@testing-library/react-native';
import {
  createModerationCase,
  createPhoto,
  createUser,
  FakeProblem,
  findRecord,
} from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { ModerationScreen } from '../../../app/moderation/ModerationScreen';

let api, adapters, stop, moderator, cases;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  moderator = await services.signInAs(createUser({ role: 'moderator' }));
  cases = [createModerationCase()];
  api.handle('get', '/flags', ({ query }) => ({
    items: cases.filter(({ state }) => (state === 'open') === (query.state === 'open')),
    next_cursor: null,
    open_count: cases.filter(({ state }) => state === 'open').length,
  }));
  api.handle('post', '/flags/{id}/resolve', ({ params }) =>
    Object.assign(findRecord(cases, params.id), { state: 'actioned' }),
  );
  api.handle('post', '/flags/{id}/undo', ({ params }) => findRecord(cases, params.id));
});

afterEach(() => stop());

const renderModeration = () => renderScreen(ModerationScreen, { adapters, name: 'Moderation' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const showResolved = () => userEvent.press(screen.getByRole('radio', { name: 'Resolved' }));

async function confirmAction(name) {
  await pressButton(name);
  // The dialog is rendered after the list.
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

it('shows the flagged text, reasons and comments', async () => {
  cases[0].flags = [
    { reason: 'spam', comment: 'Posts this everywhere' },
    { reason: 'spam', comment: null },
    { reason: 'Sells animals', comment: null },
  ];
  await renderModeration();

  expect(await screen.findByText('Cheap puppies for sale')).toBeOnTheScreen();
  expect(screen.getByText('Spam, Sells animals · flagged by 3 people')).toBeOnTheScreen();
  expect(screen.getByText('Posts this everywhere')).toBeOnTheScreen();
});

it('reveals the comments after the third on request', async () => {
  cases[0].flags = [1, 2, 3, 4].map((number) => ({ reason: 'spam', comment: `Comment ${number}` }));
  await renderModeration();

  await pressButton('Show 1 more comment');

  expect(screen.getByText('Comment 4')).toBeOnTheScreen();
});

it('opens a flagged photo in the viewer', async () => {
  cases[0].photos = [createPhoto(), createPhoto()];
  const { navigationActions } = await renderModeration();

  await pressButton('Flagged photo 2 of 2');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'PhotoViewer', params: { photos: cases[0].photos, index: 1 } } },
  ]);
});

it.each([
  ['Hide', 'hide'],
  ['Dismiss', 'dismiss'],
  ['Suspend user', 'suspend'],
])('removes the case from the queue after %s', async (label, action) => {
  await renderModeration();

  await confirmAction(label);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(api.getRequests('post', '/flags/{id}/resolve')).toMatchObject([{ body: { action } }]);
});

it('says that a suspension also hides the content', async () => {
  await renderModeration();

  await pressButton('Suspend user');

  expect(screen.getByText(/The flagged content is hidden too/)).toBeOnTheScreen();
});

it('sends nothing when the confirmation is cancelled', async () => {
  await renderModeration();

  await pressButton('Hide');
  await pressButton('Cancel');

  expect(api.getRequests('post', '/flags/{id}/resolve')).toEqual([]);
});

it("explains why a case on the moderator's own content has no actions", async () => {
  cases[0].author.id = moderator.id;
  await renderModeration();

  expect(await screen.findByText(/only another moderator can act/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Hide|Dismiss|Suspend/ })).toBeNull();
});

it('reloads the queue when another moderator resolved the case first', async () => {
  await renderModeration();
  await screen.findByText('Note by Bruno T.');
  cases[0].state = 'dismissed';
  api.failNext('post', '/flags/{id}/resolve', new FakeProblem(409, 'invalid_state'));

  await confirmAction('Hide');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(screen.getByText(/This case changed in the meantime/)).toBeOnTheScreen();
});

it('keeps the list virtualized at 1,000 rows', async () => {
  cases = Array.from({ length: 1000 }, () => createModerationCase());
  await renderModeration();

  expect((await screen.findAllByText('Note by Bruno T.')).length).toBeLessThan(30);
});

describe('a resolved case', () => {
  beforeEach(async () => {
    const created_at = '2027-01-09T12:00:00.000Z';
    Object.assign(cases[0], {
      state: 'actioned',
      target_status: 'hidden',
      author: { ...cases[0].author, suspended: true },
      actions: [
        { action: 'hide', moderator_name: 'Elena V.', created_at },
        { action: 'suspend', moderator_name: null, created_at },
      ],
    });
    await renderModeration();
    await showResolved();
  });

  it('shows who did what', async () => {
    expect(await screen.findByText('Hidden by Elena V.')).toBeOnTheScreen();
    expect(screen.getByText('User suspended by a former moderator')).toBeOnTheScreen();
  });

  it.each([
    ['Restore', 'restore', 'Content restored.'],
    ['Unsuspend', 'unsuspend', 'Bruno T. can use Pawflare again.'],
  ])('is undone by %s', async (label, action, expectedMessage) => {
    await confirmAction(label);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('post', '/flags/{id}/undo')).toMatchObject([{ body: { action } }]);
  });
});
