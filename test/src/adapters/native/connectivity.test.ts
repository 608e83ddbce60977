import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '@/adapters/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createConnectivity', () => {
  it('probes our own API on both platforms', () => {
    createConnectivity('https://api.example.com');
    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  it.each([
    [true, true, true],
    [true, null, true],
    [null, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'maps isConnected=%s, isInternetReachable=%s to %s',
    (isConnected, isInternetReachable, expected) => {
      const listener = jest.fn();
      createConnectivity('https://api.example.com').subscribe(listener);
      NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
      expect(listener).toHaveBeenLastCalledWith(expected);
    },
  );
});
