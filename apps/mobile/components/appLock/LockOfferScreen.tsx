import type { User } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useAndroidBack, useAppDispatch, useTranslation } from '../../hooks';
import type { BiometricKind } from '../../services/device/biometrics';
import { disableLock, enableLock } from '../../store/appLockThunks';
import { Button } from '../ui';
import { LockLayout } from './LockLayout';
import { BIOMETRIC_ICONS } from './useBiometricKind';

export function LockOfferScreen({ user, kind }: { user: User; kind: BiometricKind }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAndroidBack(() => dispatch(disableLock()));

  return (
    <LockLayout
      userName={user.name}
      title={t('appLock.offerTitle')}
      message={t('appLock.offerMessage')}
    >
      <Button
        label={t(`appLock.enable.${kind}`)}
        icon={BIOMETRIC_ICONS[kind]}
        onPress={() => dispatch(enableLock(t('appLock.prompt')))}
      />
      <Button variant="text" label={t('appLock.decline')} onPress={() => dispatch(disableLock())} />
    </LockLayout>
  );
}
