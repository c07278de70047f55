import type { ReactNode } from 'react';
import { useAppDispatch, useIsOnline, useIsStaff, useTranslation } from '../../hooks';
import { signOut } from '../../store/sessionThunks';
import { QueuedScansNotice } from '../door/QueuedScansNotice';
import { ConfirmationSheet, Notice, type SheetProps } from '../ui';

export function SignOutSheet(props: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const offlineWarning = t(isStaff ? 'door.offline.signOutWarning' : 'profile.signOutOffline');
  return (
    <ConfirmationSheet
      {...props}
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOutConfirm')}
      variant="destructive"
      onConfirm={() => dispatch(signOut())}
    >
      {!isOnline && <Notice tone="accent" icon="cloud-off-outline" message={offlineWarning} />}
      <QueuedScansNotice />
    </ConfirmationSheet>
  );
}
