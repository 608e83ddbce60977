import Constants from 'expo-constants';
import { getApiBaseUrl } from '@/adapters/native/api-base-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
});
afterEach(() => jest.restoreAllMocks());

describe('getApiBaseUrl', () => {
  it("uses port 4000 on Metro's host in development", () => {
    expect(getApiBaseUrl()).toBe('http://192.168.1.20:4000');
  });

  it('prefers EXPO_PUBLIC_API_URL, without its trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
    expect(getApiBaseUrl()).toBe('https://api.example.com');
  });

  it('throws in a release build without EXPO_PUBLIC_API_URL', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});
