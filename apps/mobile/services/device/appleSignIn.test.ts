import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { appleSignIn } from './appleSignIn';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationScope: {},
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

it('is unavailable in a build without the entitlement', async () => {
  Constants.expoConfig.ios = { usesAppleSignIn: false };
  isAvailableAsync.mockResolvedValue(true);

  expect(await appleSignIn.isAvailable()).toBe(false);
});

it('is unavailable on a phone that does not support it', async () => {
  Constants.expoConfig.ios = { usesAppleSignIn: true };
  isAvailableAsync.mockResolvedValue(false);

  expect(await appleSignIn.isAvailable()).toBe(false);
});

it('returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.requestCredential()).toBeNull();
});

it('rejects when the authorization fails', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleSignIn.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
