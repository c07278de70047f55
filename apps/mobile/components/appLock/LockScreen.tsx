import type { User } from '@cocuyo/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { useAndroidBack, useAppDispatch, useIsAppActive, useTranslation } from '../../hooks';
import { unlockApp } from '../../store/appLockThunks';
import { SignOutSheet } from '../profile/SignOutSheet';
import { Button } from '../ui';
import { LockLayout } from './LockLayout';
import { BIOMETRIC_ICONS, useBiometricKind } from './useBiometricKind';

export function LockScreen({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useBiometricKind();
  const isAppActive = useIsAppActive();
  const hasPrompted = useRef(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const promptMessage = t('appLock.prompt');

  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => {
    // Only once: closing the prompt makes the app active again.
    if (!isAppActive || hasPrompted.current) return;
    hasPrompted.current = true;
    void dispatch(unlockApp(promptMessage));
  }, [dispatch, isAppActive, promptMessage]);

  return (
    <LockLayout userName={user.name} title={user.name} message={t('appLock.lockedMessage')}>
      <Button
        label={t('appLock.unlock')}
        icon={kind ? BIOMETRIC_ICONS[kind] : 'lock-open-outline'}
        onPress={() => dispatch(unlockApp(promptMessage))}
      />
      <Button
        variant="text"
        label={t('auth.useAnotherAccount')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <SignOutSheet isOpen={isConfirmingSignOut} onClose={() => setIsConfirmingSignOut(false)} />
    </LockLayout>
  );
}
