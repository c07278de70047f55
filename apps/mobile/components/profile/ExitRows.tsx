import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Group, ListRow } from '../ui';
import { SignOutSheet } from './SignOutSheet';

/** Sign-out and account deletion. */
export function ExitRows(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <Group>
        <ListRow
          icon="logout"
          title={t('profile.signOut')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="account-remove-outline"
          color="error"
          title={t('account.deletion.title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Group>
      <SignOutSheet isOpen={isConfirmingSignOut} onClose={() => setIsConfirmingSignOut(false)} />
    </>
  );
}
