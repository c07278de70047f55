import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { subscribeToAppState, useAppSelector, useCurrentUser, useTheme } from '../../hooks';
import { selectIsLocked } from '../../store/appLockSlice';
import { Fill } from '../ui';
import { LockOfferScreen } from './LockOfferScreen';
import { LockScreen } from './LockScreen';

/** Hiding the content in the background keeps it out of the first frame before the lock. */
function useIsHiddenInBackground(): boolean {
  const isLockEnabled = useAppSelector((state) => state.preferences.isLockEnabled);
  return useSyncExternalStore(
    subscribeToAppState,
    () => isLockEnabled && AppState.currentState === 'background',
  );
}

/**
 * Covers `children` with the lock or its offer. Neither is a route, so no link can navigate past
 * them. After the first unlock `children` stay mounted, so the user returns to the same screen.
 */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const user = useCurrentUser();
  const isLocked = useAppSelector(selectIsLocked);
  const offeredKind = useAppSelector((state) => state.appLock.offeredKind);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  const isCovered = user !== null && (isLocked || offeredKind !== null);
  const isHidden = useIsHiddenInBackground() || isCovered;

  return (
    <Fill style={{ backgroundColor: colors.background }}>
      <Fill collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
        {hasBeenUnlocked && children}
      </Fill>
      {isCovered && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <BottomSheetModalProvider>
            {isLocked && <LockScreen user={user} />}
            {!isLocked && offeredKind && <LockOfferScreen user={user} kind={offeredKind} />}
          </BottomSheetModalProvider>
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
