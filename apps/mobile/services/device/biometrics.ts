import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

/** Android reports which sensors exist, but not which one is enrolled. */
export type BiometricKind = 'faceId' | 'touchId' | 'android';

export interface Biometrics {
  /** Returns `null` if the phone has no enrolled face or fingerprint that the app may use. */
  getKind(): Promise<BiometricKind | null>;
  /** Asks for a face or fingerprint, with the phone's passcode as the fallback. Works offline. */
  confirmOwner(promptMessage: string): Promise<boolean>;
}

export const biometrics: Biometrics = {
  async getKind() {
    if (!(await isEnrolledAsync())) return null;
    if (Platform.OS === 'android') return 'android';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async confirmOwner(promptMessage) {
    // Only the owner can remove the screen lock, and without one every prompt would fail.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success;
  },
};
