import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { ConnectivityAdapter } from '../system.types';

/** On iOS, probes our own API instead of NetInfo's default host, which belongs to Google. */
export function createConnectivity(apiBaseUrl: string): ConnectivityAdapter {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    // Any response proves that there is a connection, a 503 included.
    reachabilityTest: async () => true,
  });
  // Android's value is the system's check of a Google host, which can fail while the API answers,
  // and NetInfo lets it override the probe.
  const usesReachability = Platform.OS === 'ios';
  return {
    // Both fields are null while unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && !(usesReachability && isInternetReachable === false)),
      ),
  };
}
