import { formatRotatingCode, getTimeStep, TIME_STEP_MS } from '@cocuyo/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAppStorage, useServerTime, useServices } from '../../hooks';
import { signTimeStep } from '../../services/signing/hmac';

/**
 * Returns the current payload of an item's rotating code, computed on the phone: `undefined` while
 * the first one is being signed, and `null` if the item's secret is not stored.
 */
export function useRotatingPayload(
  secretNamespace: string,
  itemId: string,
): string | null | undefined {
  const { crypto } = useServices();
  const { secrets } = useAppStorage();
  const secretsRevision = useSyncExternalStore(secrets.subscribe, secrets.getRevision);
  const timeStep = getTimeStep(useServerTime(TIME_STEP_MS));
  const [payload, setPayload] = useState<string | null>();

  useEffect(() => {
    let isCurrent = true;

    async function signPayload(): Promise<string | null> {
      const secret = await secrets.read(secretNamespace, itemId);
      if (!secret) return null;
      const signature = await signTimeStep(crypto, secret, timeStep);
      return formatRotatingCode({ itemId, timeStep, signature });
    }

    void signPayload()
      .catch(() => null)
      .then((signedPayload) => isCurrent && setPayload(signedPayload));
    return () => {
      isCurrent = false;
    };
  }, [crypto, secrets, secretsRevision, secretNamespace, itemId, timeStep]);

  return payload;
}
