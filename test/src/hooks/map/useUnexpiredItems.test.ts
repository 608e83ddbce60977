import { act, renderHook } from '@testing-library/react-native';
import { updateClockSkew } from '@/services/server-clock';
import { useUnexpiredItems } from '@/hooks/map/useUnexpiredItems';

const MINUTE_MS = 60_000;
const SERVER_TIME = Date.parse('2027-03-10T12:00:00Z');

function createHelpedPin(id, remainingMinutes) {
  return { id, expires_at: new Date(SERVER_TIME + remainingMinutes * MINUTE_MS).toISOString() };
}

function renderItems(items, deviceOffsetMinutes = 0) {
  jest.useFakeTimers({ now: SERVER_TIME + deviceOffsetMinutes * MINUTE_MS });
  updateClockSkew(new Date(SERVER_TIME).toUTCString());
  const { result } = renderHook(() => useUnexpiredItems(items));
  return function getIdsAfter(durationMs) {
    act(() => jest.advanceTimersByTime(durationMs));
    return result.current.map(({ id }) => id);
  };
}

afterEach(() => jest.useRealTimers());

describe('useUnexpiredItems', () => {
  it.each([0, 60, -60])(
    'expires a pin at 15:00 on a device that is off by %d minutes',
    (offset) => {
      const getIdsAfter = renderItems([createHelpedPin('helped', 15)], offset);
      expect([getIdsAfter(15 * MINUTE_MS - 1), getIdsAfter(1)]).toEqual([['helped'], []]);
    },
  );

  it('expires pins one after another and keeps open ones', () => {
    const openPin = { id: 'open', expires_at: null };
    const getIdsAfter = renderItems([
      createHelpedPin('late', 2),
      createHelpedPin('early', 1),
      openPin,
    ]);
    expect([getIdsAfter(MINUTE_MS), getIdsAfter(MINUTE_MS)]).toEqual([['late', 'open'], ['open']]);
  });

  it('never shows a stored pin that has already expired', () => {
    expect(renderItems([createHelpedPin('expired', -1)])(0)).toEqual([]);
  });
});
