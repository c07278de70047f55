import type { IdentityProviderName } from '@cocuyo/core';
import { Button } from '@cocuyo/mobile/components/ui';
import { useTranslation } from '@cocuyo/mobile/hooks';
import type { Services } from '@cocuyo/mobile/services/device';
import type {
  IdentityProvider,
  ProviderButtonProps,
} from '@cocuyo/mobile/services/device/identityProvider';
import type { ReactNode } from 'react';

const BUTTON_LABELS = {
  google: { en: 'Continue with Google', es: 'Continuar con Google' },
  apple: { en: 'Continue with Apple', es: 'Continuar con Apple' },
};

function createFakeIdentityProvider(
  apiBaseUrl: string,
  provider: IdentityProviderName,
): IdentityProvider {
  function SignInButton({ onPress }: ProviderButtonProps): ReactNode {
    const label = BUTTON_LABELS[provider][useTranslation().language];
    return <Button variant="secondary" icon={provider} label={label} onPress={onPress} />;
  }

  return {
    isAvailable: async () => true,
    async requestCredential() {
      const response = await fetch(`${apiBaseUrl}/dev/credentials/${provider}`, { method: 'POST' });
      return response.json();
    },
    SignInButton,
  };
}

/** Signs in as a fixed user of each provider, with a token that the dev server signs. */
export function createFakeIdentityProviders(apiBaseUrl: string): Services['identityProviders'] {
  return {
    google: createFakeIdentityProvider(apiBaseUrl, 'google'),
    apple: createFakeIdentityProvider(apiBaseUrl, 'apple'),
  };
}
