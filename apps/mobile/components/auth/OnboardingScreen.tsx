import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Button, Column, Illustration, ListRow, ScrollScreen, Text } from '../ui';
import { PublicHeader } from './PublicHeader';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<PublicHeader />}
      footer={
        <>
          <Button label={t('auth.signUpTitle')} onPress={() => router.push('/sign-up')} />
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            onPress={() => router.push('/sign-in')}
          />
        </>
      }
    >
      <Column style={styles.hero}>
        <Illustration icon="qrcode" />
        <Text variant="title" role="heading" align="center">
          {t('auth.onboarding.title')}
        </Text>
        <View style={styles.benefits}>
          <ListRow icon="ticket-confirmation-outline" title={t('auth.onboarding.cover')} />
          <ListRow icon="qrcode-scan" title={t('auth.onboarding.offline')} />
          <ListRow icon="star-four-points-outline" title={t('auth.onboarding.coins')} />
        </View>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  benefits: { alignSelf: 'stretch' },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.medium },
});
