import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useCurrentUser } from '../../hooks';
import { selectIsLocked } from '../../store/appLockSlice';
import { Fill } from '../ui';
import { LockOfferScreen } from './LockOfferScreen';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` with the lock or its offer. Neither is a route, so no link can navigate past
 * them. After the first unlock `children` stay mounted, so the user returns to the same screen.
 */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const user = useCurrentUser();
  const isLocked = useAppSelector(selectIsLocked);
  const offeredKind = useAppSelector((state) => state.appLock.offeredKind);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  const isCovered = user !== null && (isLocked || offeredKind !== null);

  return (
    <Fill>
      <Fill collapsable={false} aria-hidden={isCovered} style={isCovered && styles.covered}>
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
  covered: { opacity: 0, pointerEvents: 'none' },
});
