import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS, toEpochMs } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { SECOND_MS, useServerTime } from '../../hooks';

/** Returns the two largest units: `2 d 4 h`, `3 h 12 min` or `12 min 5 s`. */
function formatRemainingTime(remainingMs: number): string {
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
  if (days > 0) return `${days} d ${hours} h`;
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min ${seconds} s`;
}

interface CountdownProps {
  target: Instant;
  /** Receives the formatted remaining time, or `null` once `target` has passed. */
  children: (remainingTime: string | null) => ReactNode;
}

/** Re-renders only its children, once a second. */
export function Countdown({ target, children }: CountdownProps): ReactNode {
  const remainingMs = toEpochMs(target) - useServerTime(SECOND_MS).getTime();
  return children(remainingMs > 0 ? formatRemainingTime(remainingMs) : null);
}
