import { toPermissionStatus } from '@/adapters/native/permission-status';

describe('toPermissionStatus', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps %s with canAskAgain=%s to %s', (status, canAskAgain, expected) => {
    expect(toPermissionStatus({ status, canAskAgain })).toBe(expected);
  });
});
