import { useEffect, useState } from 'react';
import { useAppStore, useCurrentUser, useServices } from '../../hooks';
import { monitorBackgroundTime } from '../../store/appLockThunks';
import { useGetCurrentUserQuery } from '../../store/authApi';
import { subscribeToOfflineQueries } from '../../store/offlineQueries';
import { linkReceived } from '../../store/pendingLinkSlice';
import { sendQueuedRevocations } from '../../store/sessionRevocation';
import { restoreSession } from '../../store/sessionThunks';
import { monitorConnectivity, registerSyncTriggers } from '../../store/syncTriggers';
import { useDoorSync } from '../door/useDoorSync';
import { useLanguageSync } from '../account/useLanguageSync';

/** A failure is thrown to the root error boundary, whose Retry mounts the caller again. */
function useSessionRestore(): void {
  const store = useAppStore();
  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => {
    async function handleLaunch(): Promise<void> {
      if (store.getState().session.status === 'restoring') await store.dispatch(restoreSession());
      void store.dispatch(sendQueuedRevocations());
    }
    handleLaunch().catch(setRestoreError);
  }, [store]);

  if (restoreError) throw restoreError;
}

/** Restores the session at launch, and keeps the user and the offline data in sync. */
export function useAppLifecycle(): void {
  const { links, network } = useServices();
  const store = useAppStore();
  const userId = useCurrentUser()?.id;

  useSessionRestore();
  useEffect(() => store.dispatch(monitorBackgroundTime()), [store]);
  useEffect(() => links.subscribe((url) => store.dispatch(linkReceived(url))), [store, links]);
  useEffect(() => registerSyncTriggers(store), [store]);
  useEffect(() => monitorConnectivity(store, network), [store, network]);
  useEffect(
    () => (userId ? store.dispatch(subscribeToOfflineQueries()) : undefined),
    [store, userId],
  );
  useDoorSync('idle');
  useGetCurrentUserQuery(undefined, { skip: !userId });
  useLanguageSync();
}
