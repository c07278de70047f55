import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { googleSignIn } from './googleSignIn';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { googleSignIn: {} } } }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function setClientIds(webClientId, iosClientId) {
  Object.assign(Constants.expoConfig.extra.googleSignIn, { webClientId, iosClientId });
}

it('is unavailable in a build without client ids', async () => {
  setClientIds(undefined, undefined);
  GoogleSignin.hasPlayServices.mockResolvedValue(true);

  expect(await googleSignIn.isAvailable()).toBe(false);
});

it('is available only on iOS without Play services', async () => {
  setClientIds('web-id', 'ios-id');
  GoogleSignin.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  expect(await googleSignIn.isAvailable()).toBe(Platform.OS === 'ios');
});

it('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.requestCredential()).toBeNull();
});

it('signs out of Google once it has the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await googleSignIn.requestCredential()).toEqual({ idToken: 'token' });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

it('names the variable to check when Google returns no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

  await expect(googleSignIn.requestCredential()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
});
