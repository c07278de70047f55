import {
  assertSufficientFunds,
  assertTicketsPurchasable,
  getSpendableFunds,
  type Purchase,
  type PurchaseRequest,
  resolvePurchaseTenders,
} from '@cocuyo/core';
import { runPipeline } from '../../database/runPipeline';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { changeCapacity } from '../events/changeCapacity';
import type { IdempotentRequest } from '../idempotency/runIdempotently';
import { toTicket } from '../tickets/ticketQueries';
import { lockWallet } from '../wallets/walletQueries';
import { issueTickets } from './issueTickets';
import { createCapacityRelease } from './purchaseHolds';
import { toPurchase } from './purchaseQueries';
import {
  createPurchaseRow,
  insertPurchase,
  replacePendingPurchase,
  runPurchase,
} from './runPurchase';
import type { TicketItem } from './tables';
import { getOpenTicketOffer, type TicketOffer } from './ticketOffer';

function createTicketItem({ ticketType, event }: TicketOffer, quantity: number): TicketItem {
  const { id, eventId, priceCop, creditCop, returnable, returnDeadlineHours } = ticketType;
  const { dateRevision } = event;
  const terms = { priceCop, creditCop, returnable, returnDeadlineHours, dateRevision };
  return { kind: 'tickets', eventId, ticketTypeId: id, quantity, terms };
}

async function createTicketPurchase(
  transaction: Transaction,
  { actor, body }: IdempotentRequest<PurchaseRequest>,
  purchaseId: string,
  now: Date,
): Promise<Purchase> {
  const { ticketTypeId, quantity } = body;
  const [wallet, replaced, offer] = await runPipeline(transaction, () => [
    lockWallet(transaction, actor.id),
    replacePendingPurchase(transaction, actor.id, 'tickets'),
    getOpenTicketOffer(transaction, ticketTypeId, now),
  ]);

  const releasedCapacity = replaced ? createCapacityRelease(replaced) : [];
  const ownRelease = releasedCapacity.find((change) => change.ticketTypeId === ticketTypeId);
  const available = offer.ticketType.available + Math.abs(ownRelease?.quantity ?? 0);
  assertTicketsPurchasable({ ...offer.ticketType, available }, body);
  const tenders = resolvePurchaseTenders(body.expectedTotalCop, body);
  assertSufficientFunds(getSpendableFunds(wallet, replaced), tenders);

  const item = createTicketItem(offer, quantity);
  const purchase = createPurchaseRow({
    ...tenders,
    id: purchaseId,
    userId: actor.id,
    venueId: offer.event.venueId,
    item,
    createdAt: now,
  });

  if (purchase.status === 'pending') {
    await insertPurchase(transaction, purchase);
    await changeCapacity(transaction, [
      ...releasedCapacity,
      { ticketTypeId, counter: 'held', quantity },
    ]);
    return toPurchase(purchase, null, []);
  }

  const [, ticketRows] = await runPipeline(transaction, () => [
    insertPurchase(transaction, purchase),
    issueTickets(transaction, { ...purchase, item }, now),
    changeCapacity(transaction, [...releasedCapacity, { ticketTypeId, counter: 'sold', quantity }]),
  ]);
  const tickets = ticketRows.map((row) => toTicket(row, offer, now));
  return toPurchase(purchase, null, tickets);
}

/** Issues tickets at once, or holds them and opens a checkout if a card pays any part. */
export function purchaseTickets(
  dependencies: Dependencies,
  request: IdempotentRequest<PurchaseRequest>,
): Promise<Purchase> {
  return runPurchase(dependencies, request, createTicketPurchase);
}
