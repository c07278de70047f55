import { useEffect, useState } from 'react';
import type { PermissionAdapter, PermissionStatus } from '../services/device/permission';
import { useIsAppActive } from './useIsAppActive';

export interface Permission {
  /** `undefined` until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Tracks a system permission, and reads it again when the user returns from Settings. */
export function usePermission(adapter: PermissionAdapter): Permission {
  const [status, setStatus] = useState<PermissionStatus>();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void adapter.getPermission().then(setStatus);
  }, [adapter, isAppActive]);

  return { status, requestPermission: () => adapter.requestPermission().then(setStatus) };
}
