import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  type IdentityProvider,
  PROVIDER_BUTTON_HEIGHT,
  type ProviderButtonProps,
} from './identityProvider';

const CLIENT_IDS: { webClientId?: string; iosClientId?: string } =
  Constants.expoConfig?.extra?.googleSignIn ?? {};

function GoogleButton({ colorScheme, onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={colorScheme}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const googleSignIn: IdentityProvider = {
  async isAvailable() {
    if (Platform.OS === 'ios') return Boolean(CLIENT_IDS.iosClientId);
    // Android issues an ID token only for a web client id, and rejects without Play services.
    if (!CLIENT_IDS.webClientId) return false;
    return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
  },

  async requestCredential() {
    GoogleSignin.configure(CLIENT_IDS);
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;

    // Otherwise Android would sign the phone's next user in to this account without asking.
    await GoogleSignin.signOut();
    const { idToken } = response.data;
    if (!idToken) throw new Error('Google returned no idToken; check GOOGLE_WEB_CLIENT_ID');
    return { idToken };
  },

  SignInButton: GoogleButton,
};

const styles = StyleSheet.create({
  button: { width: '100%', height: PROVIDER_BUTTON_HEIGHT },
});
