import { createModerationCase } from '../../../dev/fake-api';
import { describeDeadline, listCaseActions } from '@/utils/moderation';

const suspendedAuthor = { id: 'author', display_name: 'Bruno T.', suspended: true };

describe('listCaseActions', () => {
  it.each([
    ['visible content', {}, ['hide', 'dismiss', 'suspend']],
    ['a user', { target_type: 'user' }, ['dismiss', 'suspend']],
    ['deleted content', { target_status: 'deleted' }, ['dismiss', 'suspend']],
    ['a suspended author', { author: suspendedAuthor }, ['hide', 'dismiss']],
    ['a resolved hiding', { state: 'actioned', target_status: 'hidden' }, ['restore']],
    [
      'a resolved suspension',
      { state: 'actioned', target_status: 'hidden', author: suspendedAuthor },
      ['restore', 'unsuspend'],
    ],
    ['an undone hiding', { state: 'actioned' }, []],
    ['a dismissed case', { state: 'dismissed', author: suspendedAuthor }, []],
  ])('lists the actions for %s', (_name, overrides, expectedActions) => {
    expect(listCaseActions(createModerationCase(overrides))).toEqual(expectedActions);
  });
});

describe('describeDeadline', () => {
  const dueAt = '2027-03-10T12:00:00.000Z';

  it.each([
    [1439, '24 h left', 'neutral'],
    [720, '12 h left', 'warning'],
    [241, '4 h left', 'warning'],
    [240, '4 h left', 'emergency'],
    [59, '59 min left', 'emergency'],
    [0.5, '1 min left', 'emergency'],
    [0, 'Overdue', 'emergency'],
    [-600, 'Overdue', 'emergency'],
  ])('describes %d remaining minutes as "%s"', (minutes, label, tone) => {
    expect(describeDeadline(dueAt, Date.parse(dueAt) - minutes * 60_000)).toEqual({ label, tone });
  });
});
