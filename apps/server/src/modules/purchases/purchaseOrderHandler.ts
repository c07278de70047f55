import { assertSufficientFunds, getSpendableFunds } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { CardOrderHandler } from '../cardPayments/cardOrderHandlers';
import { changeCapacity } from '../events/changeCapacity';
import { getWallet } from '../wallets/walletQueries';
import { failPendingPurchase, releasePurchaseHolds } from './failPendingPurchase';
import { issueTickets } from './issueTickets';
import { purchases } from './tables';
import { getOpenTicketOffer } from './ticketOffer';

export const purchaseOrderHandler: CardOrderHandler = {
  table: purchases,

  async fulfillOrder(transaction, purchaseId, now) {
    const purchase = requireRow(
      await transaction.select().from(purchases).where(eq(purchases.id, purchaseId)),
    );
    const { ticketTypeId, quantity } = purchase.item;
    const releasedCapacity =
      purchase.status === 'pending' ? await releasePurchaseHolds(transaction, purchase) : [];

    await getOpenTicketOffer(transaction, ticketTypeId, now);
    const wallet = await getWallet(transaction, purchase.userId);
    assertSufficientFunds(getSpendableFunds(wallet), purchase);

    await issueTickets(transaction, purchase, now);
    await changeCapacity(transaction, [
      ...releasedCapacity,
      { ticketTypeId, counter: 'sold', quantity },
    ]);
  },

  async failPendingOrder(transaction, purchaseId, failureCode) {
    const condition = eq(purchases.id, purchaseId);
    const purchase = await failPendingPurchase(transaction, condition, failureCode);
    if (purchase) {
      await changeCapacity(transaction, await releasePurchaseHolds(transaction, purchase));
    }
  },
};
