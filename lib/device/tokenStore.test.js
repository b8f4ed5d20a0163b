import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('reads the token that was written', async () => {
  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('restricts the token to this device, after its first unlock', async () => {
  await tokenStore.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
