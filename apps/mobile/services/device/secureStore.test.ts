import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes entries that no backup restores to another phone', async () => {
  await secureStore.setItem('session.token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session.token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects, instead of reporting a missing entry, when the keychain denies access', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('session.token')).rejects.toThrow('not allowed');
});
