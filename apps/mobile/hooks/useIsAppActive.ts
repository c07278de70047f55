import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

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

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
