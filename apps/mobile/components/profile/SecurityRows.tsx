import type { User } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useTranslation } from '../../hooks';
import { disableLock, enableLock } from '../../store/appLockThunks';
import { BIOMETRIC_ICONS, useBiometricKind } from '../appLock/useBiometricKind';
import { Group, ListRow, SwitchRow } from '../ui';

export function SecurityRows({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useBiometricKind();
  const isLockEnabled = useAppSelector((state) => state.preferences.isLockEnabled);
  // A lock whose biometrics were removed since asks for the passcode, and can still be turned off.
  const isSwitchVisible = kind !== null || isLockEnabled;

  function handleLockChange(isOn: boolean): void {
    if (isOn) void dispatch(enableLock(t('appLock.prompt')));
    else dispatch(disableLock());
  }

  return (
    <Group>
      {isSwitchVisible && (
        <SwitchRow
          icon={kind ? BIOMETRIC_ICONS[kind] : 'cellphone-lock'}
          title={t('appLock.switch')}
          isOn={isLockEnabled}
          onChange={handleLockChange}
        />
      )}
      <ListRow
        icon="lock-outline"
        title={t(user.hasPassword ? 'account.password.change' : 'account.password.create')}
        onPress={() => router.navigate('/account/password')}
      />
    </Group>
  );
}
