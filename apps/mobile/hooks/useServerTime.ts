import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { subscribeToAppState } from './useIsAppActive';

export const SECOND_MS = 1_000;
const TICK_INTERVAL_MS = 500;

// Timers stop in the background, so a change of app state is a tick too.
function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/**
 * Returns the phone's time corrected by the stored server offset, floored to `resolutionMs`.
 * The caller re-renders once for each `resolutionMs`.
 */
export function useServerTime(resolutionMs: number): Date {
  const { clock } = useServices();
  const offsetMs = useAppSelector((state) => state.clock.offsetMs);
  const timeMs = useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor((clock.getTimeMs() + offsetMs) / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(timeMs), [timeMs]);
}
