import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks';
import { Button, Column, Group, Illustration, ListRow, ScrollScreen, Text } from '../ui';
import { PublicHeader } from './PublicHeader';

const BENEFITS = [
  { name: 'cover', icon: 'ticket-confirmation-outline' },
  { name: 'offline', icon: 'qrcode-scan' },
  { name: 'coins', icon: 'star-four-points-outline' },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<PublicHeader />}
      footer={
        <>
          <Button label={t('auth.signUpTitle')} onPress={() => router.navigate('/sign-up')} />
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <Column style={styles.hero}>
        <Illustration name="nightlife" size="large" />
        <Text variant="title" role="heading" align="center">
          {t('auth.onboarding.title')}
        </Text>
      </Column>
      <Group>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`auth.onboarding.${name}.title`)}
            subtitle={t(`auth.onboarding.${name}.message`)}
          />
        ))}
      </Group>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
