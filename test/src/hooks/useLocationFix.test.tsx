import { act, renderHook } from '@testing-library/react-native';
import { AdaptersContext } from '@/adapters';
import { createFakeAdapters, DEMO_POSITION } from '../../../dev/fakes';
import { useLocationFix } from '@/hooks/useLocationFix';

const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderLocationFix(deviceState = {}) {
  const adapters = createFakeAdapters(deviceState);
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const { result } = renderHook(useLocationFix, { wrapper });
  await advanceClock(0);
  return { result, device: adapters.device };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useLocationFix', () => {
  it('returns a new fix', async () => {
    const { result } = await renderLocationFix();
    expect(result.current.fixState).toMatchObject({ status: 'found', fix: DEMO_POSITION });
  });

  it('returns denied without the permission', async () => {
    const { result } = await renderLocationFix({ locationPermission: 'undetermined' });
    expect(result.current.fixState.status).toBe('denied');
  });

  it('returns unavailable when location is switched off', async () => {
    const { result } = await renderLocationFix({ hasLocationServices: false });
    expect(result.current.fixState.status).toBe('unavailable');
  });

  it.each([
    [14_999, 'locating'],
    [15_000, 'timeout'],
  ])('after %d ms without a signal the status is %s', async (durationMs, expectedStatus) => {
    const { result } = await renderLocationFix({ position: null });
    await advanceClock(durationMs);
    expect(result.current.fixState.status).toBe(expectedStatus);
  });

  it('discards a fix that arrives after the timeout', async () => {
    const { result, device } = await renderLocationFix({ position: null });
    await advanceClock(15_000);
    device.setState({ position: DEMO_POSITION });
    await advanceClock(0);
    expect(result.current.fixState.status).toBe('timeout');
  });

  it('takes another fix on refreshFix', async () => {
    const { result, device } = await renderLocationFix();
    device.setState({ position: { lat: 1, lng: 2 } });
    await act(async () => result.current.refreshFix());
    expect(result.current.fixState).toMatchObject({ fix: { lat: 1, lng: 2 } });
  });
});
