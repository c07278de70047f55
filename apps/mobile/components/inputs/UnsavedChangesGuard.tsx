import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useHasUnsavedChanges } from './Form';

/** Asks before the user leaves a `Form` that has unsaved changes. */
export function UnsavedChangesGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useHasUnsavedChanges();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      variant="destructive"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
