import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { selectIsLocked } from '../../store/appLockSlice';
import { linkOpened } from '../../store/pendingLinkSlice';

/** Opens a received link once the user is signed in, has a complete profile and has unlocked. */
export function usePendingLink(): void {
  const dispatch = useAppDispatch();
  const route = useAppSelector((state) =>
    state.session.user?.profileComplete && !selectIsLocked(state) ? state.pendingLink : null,
  );

  useEffect(() => {
    if (route === null) return;
    dispatch(linkOpened());
    router.navigate(route);
  }, [dispatch, route]);
}
