import { useEffect, useState } from 'react';
import { useIsAppActive, useServices } from '../../hooks';
import type { BiometricKind } from '../../services/device/biometrics';
import type { IconName } from '../ui';

export const BIOMETRIC_ICONS: Record<BiometricKind, IconName> = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  android: 'fingerprint',
};

/** `null` while unknown or unavailable. It is read again when the user returns from Settings. */
export function useBiometricKind(): BiometricKind | null {
  const { biometrics } = useServices();
  const isAppActive = useIsAppActive();
  const [kind, setKind] = useState<BiometricKind | null>(null);

  useEffect(() => {
    if (isAppActive) void biometrics.getKind().then(setKind);
  }, [biometrics, isAppActive]);

  return kind;
}
