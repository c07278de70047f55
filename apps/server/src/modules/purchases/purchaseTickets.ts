import {
  assertSufficientFunds,
  assertTicketsPurchasable,
  getSpendableFunds,
  type Purchase,
  type PurchaseRequest,
  resolvePurchaseTenders,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { insertCardPayment } from '../cardPayments/insertCardPayment';
import { openCheckout } from '../cardPayments/openCheckout';
import { changeCapacity } from '../events/changeCapacity';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { toTicket } from '../tickets/ticketQueries';
import { changeWalletHolds } from '../wallets/changeWalletHolds';
import { lockWallet } from '../wallets/walletQueries';
import { failPendingPurchase, releasePurchaseHolds } from './failPendingPurchase';
import { issueTickets } from './issueTickets';
import { getPurchase, toPurchase } from './purchaseQueries';
import { type PurchaseRow, purchases, type TicketItem } from './tables';
import { getOpenTicketOffer, type TicketOffer } from './ticketOffer';

function createTicketItem({ ticketType, event }: TicketOffer, quantity: number): TicketItem {
  const { id, eventId, priceCop, creditCop, returnable, returnDeadlineHours } = ticketType;
  const { dateRevision } = event;
  const terms = { priceCop, creditCop, returnable, returnDeadlineHours, dateRevision };
  return { kind: 'tickets', eventId, ticketTypeId: id, quantity, terms };
}

async function holdFundsForCard(transaction: Transaction, purchase: PurchaseRow): Promise<void> {
  const { id, userId, paidBalance, paidCoins, paidCard, createdAt } = purchase;
  await changeWalletHolds(transaction, userId, {
    heldBalanceCop: paidBalance,
    heldCoins: paidCoins,
  });
  await insertCardPayment(transaction, {
    id,
    orderType: 'purchase',
    userId,
    amountCop: paidCard,
    paymentMethod: 'card',
    createdAt,
  });
}

async function createTicketPurchase(
  transaction: Transaction,
  { actor, body }: IdempotentRequest<PurchaseRequest>,
  purchaseId: string,
  now: Date,
): Promise<Purchase> {
  const { ticketTypeId, quantity } = body;
  const wallet = await lockWallet(transaction, actor.id);
  const replaced = await failPendingPurchase(
    transaction,
    eq(purchases.userId, actor.id),
    'replaced',
  );
  const releasedCapacity = replaced ? await releasePurchaseHolds(transaction, replaced) : [];

  const offer = await getOpenTicketOffer(transaction, ticketTypeId, now);
  const ownHeldCount = replaced?.item.ticketTypeId === ticketTypeId ? replaced.item.quantity : 0;
  const available = offer.ticketType.available + ownHeldCount;
  assertTicketsPurchasable({ ...offer.ticketType, available }, body);
  const tenders = resolvePurchaseTenders(body.expectedTotalCop, body);
  assertSufficientFunds(getSpendableFunds(wallet, replaced), tenders);

  const purchase: PurchaseRow = {
    ...tenders,
    id: purchaseId,
    userId: actor.id,
    venueId: offer.event.venueId,
    item: createTicketItem(offer, quantity),
    status: tenders.paidCard > 0 ? 'pending' : 'paid',
    failureCode: null,
    createdAt: now,
  };
  await transaction.insert(purchases).values(purchase);

  if (purchase.status === 'pending') {
    await holdFundsForCard(transaction, purchase);
    await changeCapacity(transaction, [
      ...releasedCapacity,
      { ticketTypeId, counter: 'held', quantity },
    ]);
    return toPurchase(purchase, null, []);
  }

  const ticketRows = await issueTickets(transaction, purchase, now);
  await changeCapacity(transaction, [
    ...releasedCapacity,
    { ticketTypeId, counter: 'sold', quantity },
  ]);
  const tickets = ticketRows.map((row) => toTicket(row, offer, now));
  return toPurchase(purchase, null, tickets);
}

/** Issues tickets at once, or holds them and opens a checkout if a card pays any part. */
export async function purchaseTickets(
  dependencies: Dependencies,
  request: IdempotentRequest<PurchaseRequest>,
): Promise<Purchase> {
  const { database, clock } = dependencies;
  const now = clock.getNow();

  const purchase = await runIdempotently(database, request, {
    execute: (transaction, id) => createTicketPurchase(transaction, request, id, now),
    replay: (transaction, id) => getPurchase(transaction, request.actor.id, id, now),
  });
  if (purchase.status !== 'pending') {
    return purchase;
  }
  await openCheckout(dependencies, purchase.id);
  return getPurchase(database, request.actor.id, purchase.id, now);
}
