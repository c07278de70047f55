import type { TenderAmounts } from '../purchases/purchaseTenders';
import { calculateEarnedCoins } from '../wallet/coins';
import type { TicketRefund } from './schemas';

function getPaidMoneyCop({ paidBalance, paidCard }: TenderAmounts): number {
  return paidBalance + paidCard;
}

/**
 * Returns what the purchaser gets back for `ticket`. `remainingTickets` are the other tickets of
 * its purchase that have not been refunded: the coins earned are recomputed on those.
 */
export function calculateTicketRefund(
  ticket: TenderAmounts,
  remainingTickets: TenderAmounts[],
): TicketRefund {
  const balanceCop = getPaidMoneyCop(ticket);
  const remainingCop = remainingTickets.reduce((sum, other) => sum + getPaidMoneyCop(other), 0);
  return {
    balanceCop,
    coins: ticket.paidCoins,
    reversedCoins:
      calculateEarnedCoins(remainingCop + balanceCop) - calculateEarnedCoins(remainingCop),
  };
}
