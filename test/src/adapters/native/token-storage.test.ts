import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from '@/adapters/native/token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

describe('tokenStorage', () => {
  it('writes items that a background task can read on a locked device', async () => {
    await tokenStorage.setItem('tokens', 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('reads a written item', async () => {
    await tokenStorage.setItem('tokens', 'value');
    await expect(tokenStorage.getItem('tokens')).resolves.toBe('value');
  });

  it('removes an item', async () => {
    await tokenStorage.setItem('tokens', 'value');
    await tokenStorage.removeItem('tokens');
    await expect(tokenStorage.getItem('tokens')).resolves.toBeNull();
  });
});
