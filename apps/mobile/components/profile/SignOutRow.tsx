import { type ReactNode, useState } from 'react';
import { useAppDispatch, useTranslation } from '../../hooks';
import { signOut } from '../../store/sessionThunks';
import { ConfirmationSheet, ListRow } from '../ui';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        color="error"
        title={t('profile.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOutConfirm')}
        variant="destructive"
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
