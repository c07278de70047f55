import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { selectIsLocked } from '../store/appLockSlice';
import { useAppSelector } from '../store/hooks';

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The state is `unknown` for a moment at launch.
function isAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}

/** Whether the calling screen is focused and the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  return useIsAppActive() && isFocused && !isLocked;
}
