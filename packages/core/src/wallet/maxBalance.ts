import { ApiError } from '../errors';
import { MAX_BALANCE_COP } from './limits';
import type { Wallet } from './schemas';

type WalletBalance = Pick<Wallet, 'balanceCop' | 'pendingTopUpCop'>;

/** Returns how much more the balance can take. Pending top-ups count toward the maximum. */
export function calculateRemainingAllowanceCop(wallet: WalletBalance): number {
  return Math.max(0, MAX_BALANCE_COP - wallet.balanceCop - wallet.pendingTopUpCop);
}

export function assertWithinMaxBalance(wallet: WalletBalance, addedCop: number): void {
  const remainingAllowanceCop = calculateRemainingAllowanceCop(wallet);
  if (addedCop > remainingAllowanceCop) {
    throw new ApiError('max_balance_exceeded', { details: { remainingAllowanceCop } });
  }
}
