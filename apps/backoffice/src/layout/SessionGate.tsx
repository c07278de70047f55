import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSessionUser } from '../api/queries';
import { QueryResult } from '../components/QueryResult';
import { useTranslator } from '../locales/useTranslator';
import { SignInPage } from '../pages/signIn/SignInPage';
import { PublicLayout } from './PublicLayout';
import { Shell } from './Shell';
import { SignOutButton } from './SignOutButton';

/** Signing in happens at the requested address, so a bookmarked page opens right after it. */
export function SessionGate(): ReactNode {
  const { t } = useTranslator();
  const session = useSessionUser();
  const user = session.data;

  if (user === undefined) {
    return (
      <PublicLayout title={t('signIn.title')}>
        <QueryResult query={session}>{() => null}</QueryResult>
      </PublicLayout>
    );
  }
  if (user === null) {
    return <SignInPage />;
  }
  if (user.role !== 'manager' && user.role !== 'admin') {
    return (
      <PublicLayout title={t('signIn.noAccessTitle')}>
        <Text>{t('signIn.noAccess', { email: user.email })}</Text>
        <SignOutButton />
      </PublicLayout>
    );
  }
  return <Shell user={user} />;
}
