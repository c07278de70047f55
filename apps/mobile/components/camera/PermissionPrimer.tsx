import type { PropsWithChildren, ReactNode } from 'react';
import { Linking } from 'react-native';
import { type Permission, useTranslation } from '../../hooks';
import { EmptyState } from '../feedback/EmptyState';
import type { IllustrationName } from '../illustrations/Illustration';

interface PermissionPrimerProps {
  permission: Permission;
  illustration: IllustrationName;
  title: string;
  /** Why the app needs the permission. */
  reason: string;
}

/** Explains a permission before the system asks, and leads to Settings once it is blocked. */
export function PermissionPrimer({
  permission,
  reason,
  ...props
}: PropsWithChildren<PermissionPrimerProps>): ReactNode {
  const { t } = useTranslation();
  if (permission.status === 'blocked') {
    const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
    return <EmptyState {...props} message={`${reason} ${t('scanner.blocked')}`} action={action} />;
  }
  const action = { label: t('common.continue'), onPress: permission.requestPermission };
  return <EmptyState {...props} message={reason} action={action} />;
}
