import * as Location from 'expo-location';
import { location } from '@/adapters/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 1, longitude: 2, accuracy: 8 }, timestamp: 1000 };
const FIX = { lat: 1, lng: 2, accuracyMeters: 8, timestamp: 1000, isMocked: false };

describe('location', () => {
  it.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('maps the permission details %j to isPrecise=%s', async (details, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
    await expect(location.getPermission()).resolves.toEqual({ status: 'granted', isPrecise });
  });

  it('takes a high-accuracy fix', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
    await expect(location.getCurrentFix()).resolves.toEqual(FIX);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
    });
  });

  it('marks a mocked fix', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });
    await expect(location.getCurrentFix()).resolves.toMatchObject({ isMocked: true });
  });

  it('returns null without a cached fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    await expect(location.getLastKnownFix()).resolves.toBeNull();
  });

  it('reports watched positions', async () => {
    const listener = jest.fn();
    await location.watchFixes(listener);
    Location.watchPositionAsync.mock.lastCall[1](POSITION);
    expect(listener).toHaveBeenCalledWith(FIX);
  });

  it('removes the watch on unsubscribe', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(subscription);
    const unsubscribe = await location.watchFixes(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
