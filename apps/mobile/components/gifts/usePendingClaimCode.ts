import { parseClaimCode } from '@cocuyo/core';
import { useAppSelector } from '../../hooks';

/** Returns the code of a gift link that is waiting for the user to sign in or sign up. */
export function usePendingClaimCode(): string | null {
  return useAppSelector((state) => parseClaimCode(state.pendingLink ?? ''));
}
