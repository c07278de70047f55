import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices, useTheme, useTranslation } from '../../hooks';
import { Column, Divider, Fill, Notice, Row, Text } from '../ui';
import { useAvailableProviders } from './useAvailableProviders';
import { useProviderSignIn } from './useProviderSignIn';

/** The native Google and Apple buttons, and a divider. Place it above an email form. */
export function ProviderButtons(): ReactNode {
  const { t, translateError } = useTranslation();
  const { colorScheme } = useTheme();
  const { identityProviders } = useServices();
  const providers = useAvailableProviders();
  const { signIn, isSigningIn, error } = useProviderSignIn();
  if (providers.length === 0) return null;

  return (
    <Column>
      <Column gap="small" style={isSigningIn && styles.busy}>
        {providers.map((provider) => {
          const { SignInButton } = identityProviders[provider];
          return (
            <SignInButton
              key={provider}
              colorScheme={colorScheme}
              onPress={() => signIn(provider)}
            />
          );
        })}
      </Column>
      {error ? <Notice tone="error" message={translateError(error)} /> : null}
      <Row>
        <Fill>
          <Divider />
        </Fill>
        <Text variant="secondary" color="secondaryText" aria-live="polite">
          {t(isSigningIn ? 'auth.signingIn' : 'auth.orWithEmail')}
        </Text>
        <Fill>
          <Divider />
        </Fill>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  busy: { opacity: 0.45, pointerEvents: 'none' },
});
