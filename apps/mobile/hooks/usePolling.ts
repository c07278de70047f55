import { useEffect, useEffectEvent } from 'react';
import { useIsScreenVisible } from './useIsAppActive';

/** Calls `onPoll` every `intervalMs` while the screen is visible. */
export function usePolling(onPoll: () => void, intervalMs: number): void {
  const isVisible = useIsScreenVisible();
  const handleTick = useEffectEvent(onPoll);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [isVisible, intervalMs]);
}
