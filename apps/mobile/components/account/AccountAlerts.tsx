import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { Group, ListRow } from '../ui';

/** What the account needs from its user, on Home and on Profile. */
export function AccountAlerts(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user || (user.emailVerified && !user.erasureDueAt)) return null;

  return (
    <Group>
      {user.erasureDueAt ? (
        <ListRow
          icon="account-clock-outline"
          color="error"
          title={t('account.deletion.pendingTitle')}
          subtitle={t('account.deletion.pendingHint')}
          onPress={() => router.navigate('/delete-account')}
        />
      ) : (
        <ListRow
          icon="email-alert-outline"
          color="accent"
          title={t('account.verification.title')}
          subtitle={t('account.verification.hint')}
          onPress={() => router.navigate('/account/verify-email')}
        />
      )}
    </Group>
  );
}
