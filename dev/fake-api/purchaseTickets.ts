import { randomUUID } from 'node:crypto';
import {
  assertEventOpen,
  assertSufficientFunds,
  assertTicketsPurchasable,
  getSpendableFunds,
  type PurchaseRequest,
  resolvePurchaseTenders,
  splitTenders,
  type TicketType,
} from '@cocuyo/core';
import { generateQrSecret } from '@cocuyo/server/modules/tickets/qrSecrets';
import type { FakeDependencies } from './dependencies';
import { type FakeStore, getRecord, type PurchaseRecord, type UserRecord } from './FakeStore';
import { failOrder, openCheckout } from './routes/checkouts';

function getTicketType(store: FakeStore, ticketTypeId: string): TicketType {
  const ticketTypes = store.events.flatMap((event) => event.ticketTypes);
  return getRecord(ticketTypes, ticketTypeId);
}

/** A `sign` of 1 holds the purchase's funds and capacity, and -1 releases them. */
function changeHolds(store: FakeStore, purchase: PurchaseRecord, sign: 1 | -1): void {
  const { wallet } = getRecord(store.users, purchase.userId);
  wallet.heldBalanceCop += sign * purchase.paidBalance;
  wallet.heldCoins += sign * purchase.paidCoins;
  getTicketType(store, purchase.item.ticketTypeId).available -= sign * purchase.item.quantity;
}

function fulfillPurchase(store: FakeStore, purchase: PurchaseRecord): void {
  const { ticketTypeId, eventId, quantity } = purchase.item;
  const { wallet } = getRecord(store.users, purchase.userId);
  wallet.balanceCop -= purchase.paidBalance;
  wallet.coins += purchase.coinsEarned - purchase.paidCoins;

  const ticketType = getTicketType(store, ticketTypeId);
  ticketType.sold += quantity;
  ticketType.available -= quantity;

  purchase.tickets = splitTenders(purchase, quantity).map((tenderShare) => ({
    ...ticketType,
    ...tenderShare,
    id: randomUUID(),
    ticketTypeId,
    ticketTypeName: ticketType.name,
    venueId: purchase.venueId,
    ownerId: purchase.userId,
    purchaseId: purchase.id,
    status: 'active',
    qrSecret: generateQrSecret(),
    usedAt: null,
    creditRemainingCop: 0,
    event: getRecord(store.events, eventId),
    venue: getRecord(store.venues, purchase.venueId),
  }));
  store.tickets.unshift(...purchase.tickets);
}

/** Issues tickets at once, or holds them and opens a checkout if a card pays any part. */
export function purchaseTickets(
  dependencies: FakeDependencies,
  user: UserRecord,
  request: PurchaseRequest,
): PurchaseRecord {
  const { store, clock } = dependencies;
  const { ticketTypeId, quantity } = request;
  const ticketType = getTicketType(store, ticketTypeId);
  const event = getRecord(store.events, ticketType.eventId);
  const replaced = store.purchases.find(
    ({ userId, status }) => userId === user.id && status === 'pending',
  );
  const releasedCount = replaced?.item.ticketTypeId === ticketTypeId ? replaced.item.quantity : 0;
  const available = ticketType.available + releasedCount;

  assertEventOpen(event, clock.getNow());
  assertTicketsPurchasable({ ...ticketType, available }, request);
  const tenders = resolvePurchaseTenders(request.expectedTotalCop, request);
  assertSufficientFunds(getSpendableFunds(user.wallet, replaced), tenders);

  if (replaced) {
    failOrder(store, replaced.id, 'replaced');
  }
  const purchase: PurchaseRecord = {
    ...tenders,
    id: randomUUID(),
    userId: user.id,
    venueId: event.venueId,
    status: 'paid',
    failureCode: null,
    item: { kind: 'tickets', eventId: event.id, ticketTypeId, quantity },
    tickets: [],
    createdAt: clock.getNow().toISOString(),
  };
  store.purchases.unshift(purchase);

  if (purchase.paidCard === 0) {
    fulfillPurchase(store, purchase);
    return purchase;
  }
  changeHolds(store, purchase, 1);
  openCheckout(dependencies, {
    order: purchase,
    releaseHolds: () => changeHolds(store, purchase, -1),
    fulfillOrder: () => fulfillPurchase(store, purchase),
  });
  return purchase;
}
