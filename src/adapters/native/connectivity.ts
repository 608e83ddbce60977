import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from '../system.types';

/** Probes our own API instead of NetInfo's default host, which belongs to Google. */
export function createConnectivity(apiBaseUrl: string): ConnectivityAdapter {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    // Any response proves that there is a connection, a 503 included.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    // Both fields are null while unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
