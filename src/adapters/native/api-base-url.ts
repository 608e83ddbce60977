import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/** `EXPO_PUBLIC_API_URL`, or in development the API on the host that serves the bundle. */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!__DEV__ || !metroAddress) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is not served by Metro');
  }
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
