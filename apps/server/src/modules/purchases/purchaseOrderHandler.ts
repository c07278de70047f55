import { assertSufficientFunds, getSpendableFunds } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { CardOrderHandler } from '../cardPayments/cardOrderHandlers';
import { changeCapacity } from '../events/changeCapacity';
import { getPayableVenue } from '../venuePayments/getPayableVenue';
import { getWallet } from '../wallets/walletQueries';
import { issueTickets } from './issueTickets';
import { loadVoucher } from './loadVoucher';
import { createCapacityRelease, failPendingPurchase, releaseFunds } from './purchaseHolds';
import { purchases } from './tables';
import { getOpenTicketOffer } from './ticketOffer';

export const purchaseOrderHandler: CardOrderHandler = {
  table: purchases,

  async fulfillOrder(transaction, purchaseId, now) {
    const purchase = requireRow(
      await transaction.select().from(purchases).where(eq(purchases.id, purchaseId)),
    );
    const { item } = purchase;
    const isPending = purchase.status === 'pending';
    if (isPending) {
      await releaseFunds(transaction, purchase);
    }
    const wallet = await getWallet(transaction, purchase.userId);
    assertSufficientFunds(getSpendableFunds(wallet), purchase);

    if (item.kind === 'voucher') {
      await getPayableVenue(transaction, purchase.venueId);
      await loadVoucher(transaction, purchase, now);
      return;
    }
    await getOpenTicketOffer(transaction, item.ticketTypeId, now);
    await issueTickets(transaction, { ...purchase, item }, now);
    await changeCapacity(transaction, [
      ...(isPending ? createCapacityRelease(purchase) : []),
      { ticketTypeId: item.ticketTypeId, counter: 'sold', quantity: item.quantity },
    ]);
  },

  async failPendingOrder(transaction, purchaseId, failureCode) {
    const purchase = await failPendingPurchase(transaction, purchaseId, failureCode);
    if (purchase) {
      await changeCapacity(transaction, createCapacityRelease(purchase));
    }
  },
};
