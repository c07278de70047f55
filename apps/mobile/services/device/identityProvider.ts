import type { ComponentType } from 'react';
import type { ColorScheme } from '../../constants/theme';

/** Google's button has this fixed height. */
export const PROVIDER_BUTTON_HEIGHT = 48;

export interface ProviderCredential {
  idToken: string;
  /** Apple only. */
  authorizationCode?: string;
  /** Apple only, and only on the user's first authorization. */
  name?: string;
}

export interface ProviderButtonProps {
  colorScheme: ColorScheme;
  onPress: () => void;
}

export interface IdentityProvider {
  /** Whether this build is configured for the provider and this phone supports it. */
  isAvailable(): Promise<boolean>;
  /** Opens the provider's account picker. Returns `null` if the user closes it. */
  requestCredential(): Promise<ProviderCredential | null>;
  SignInButton: ComponentType<ProviderButtonProps>;
}
