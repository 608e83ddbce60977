import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AdaptersContext } from '@/adapters';
import { isLocationOff, useLocationStore } from '@/stores/location.store';
import { createFakeAdapters, DEMO_POSITION } from '../../../dev/fakes';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useLocationTracking } from '@/hooks/useLocationTracking';

function useTrackedLocation() {
  useLocationTracking();
  return { position: useCurrentPosition(), ...useLocationPermission() };
}

async function renderTracking(deviceState = {}) {
  const adapters = createFakeAdapters(deviceState);
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const { result } = renderHook(useTrackedLocation, { wrapper });
  await act(async () => undefined);
  return { result, device: adapters.device };
}

beforeEach(() => useLocationStore.setState(useLocationStore.getInitialState()));

describe('useLocationTracking', () => {
  it('follows the device', async () => {
    const { result, device } = await renderTracking();
    act(() => device.setState({ position: { lat: 1, lng: 2 } }));
    expect(result.current.position).toMatchObject({ lat: 1, lng: 2 });
  });

  it('has no position without the permission', async () => {
    const { result } = await renderTracking({ locationPermission: 'undetermined' });
    expect(result.current.position).toBeNull();
  });

  it.each([true, false])(
    'with hasLocationServices=%s reports whether location is off',
    async (hasLocationServices) => {
      await renderTracking({ hasLocationServices, position: null });
      expect(isLocationOff(useLocationStore.getState())).toBe(!hasLocationServices);
    },
  );

  it('starts when the permission is granted', async () => {
    const { result } = await renderTracking({ locationPermission: 'undetermined' });
    await act(() => result.current.requestPermission());
    expect(result.current.position).toMatchObject(DEMO_POSITION);
  });

  it('clears the position when the permission was revoked in the background', async () => {
    const { result, device } = await renderTracking();
    device.setState({ locationPermission: 'blocked' });
    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
    await act(async () => notifyAppState('active'));
    expect(result.current.position).toBeNull();
  });
});
