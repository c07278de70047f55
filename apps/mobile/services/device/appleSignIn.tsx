import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import {
  type IdentityProvider,
  PROVIDER_BUTTON_HEIGHT,
  type ProviderButtonProps,
} from './identityProvider';

const BUTTON_STYLES = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

function AppleButton({ colorScheme, onPress }: ProviderButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[colorScheme]}
      cornerRadius={RADIUS.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const appleSignIn: IdentityProvider = {
  async isAvailable() {
    return Boolean(Constants.expoConfig?.ios?.usesAppleSignIn) && isAvailableAsync();
  },

  async requestCredential() {
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      });
      // `signInAsync` rejects a credential that lacks either token.
      return {
        idToken: identityToken as string,
        authorizationCode: authorizationCode as string,
        name: fullName ? formatFullName(fullName) : undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  SignInButton: AppleButton,
};

const styles = StyleSheet.create({
  button: { width: '100%', height: PROVIDER_BUTTON_HEIGHT },
});
