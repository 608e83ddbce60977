import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createConnectivity } from '@/adapters/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createConnectivity', () => {
  it('probes our own API', () => {
    createConnectivity('https://api.example.com');
    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
    });
  });

  it.each([
    [true, true, true],
    [true, null, true],
    [null, null, true],
    [true, false, Platform.OS === 'android'],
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
