import { useEffect } from 'react';
import { useAppStore, useCurrentUser, useServices } from '../../hooks';
import { monitorBackgroundTime } from '../../store/appLockThunks';
import { useGetCurrentUserQuery } from '../../store/authApi';
import { subscribeToOfflineQueries } from '../../store/offlineQueries';
import { linkReceived } from '../../store/pendingLinkSlice';
import { restoreSession } from '../../store/sessionThunks';
import { monitorConnectivity, registerSyncTriggers } from '../../store/syncTriggers';
import { useDoorSync } from '../door/useDoorSync';
import { useLanguageSync } from '../account/useLanguageSync';

/** Restores the session at launch, and keeps the user and the offline data in sync. */
export function useAppLifecycle(): void {
  const { links, network } = useServices();
  const store = useAppStore();
  const userId = useCurrentUser()?.id;

  useEffect(() => {
    if (store.getState().session.status === 'restoring') void store.dispatch(restoreSession());
  }, [store]);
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
