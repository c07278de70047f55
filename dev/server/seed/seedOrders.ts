import { requireRow } from '@cocuyo/server/database/requireRow';
import type { Actor } from '@cocuyo/server/modules/accounts/sessions';
import { settleCardPayment } from '@cocuyo/server/modules/cardPayments/settleCardPayment';
import { getEvent } from '@cocuyo/server/modules/events/eventQueries';
import { purchaseTickets } from '@cocuyo/server/modules/purchases/purchaseTickets';
import { createTopUp } from '@cocuyo/server/modules/topUps/createTopUp';
import { createSeedRequest, type SeedContext } from './seedContext';
import { getAdvanceSaleDate } from './seedEvents';
import { getWeeklyEventId } from './seedIds';

const GUEST_BALANCE_COP = 350_000;
const GROUP_VENUE_NAME = 'Mango Biche Club';
const SOLD_OUT_VENUE_NAME = 'Brasa y Cubio';

/** Approves an order's card payment. The processor has no payment for an earlier start's order. */
export async function approveCardPayment(
  { dependencies, cardProcessor }: SeedContext,
  orderId: string,
): Promise<void> {
  const payment = cardProcessor.payments.get(orderId);
  if (payment?.status === 'pending') {
    // The API is not listening yet, so no webhook could be delivered.
    payment.status = 'approved';
    await settleCardPayment(dependencies, { paymentId: orderId });
  }
}

/** Buys the event's cheapest ticket type by card, once for each `buyer` and `eventId`. */
export async function buyTicketsByCard(
  context: SeedContext,
  buyer: Actor,
  { eventId, quantity }: { eventId: string; quantity: number },
): Promise<void> {
  const event = await getEvent(context.dependencies.database, eventId);
  const ticketType = requireRow(event.ticketTypes);
  const request = createSeedRequest(buyer, `tickets:${eventId}`, {
    ticketTypeId: ticketType.id,
    quantity,
    expectedTotalCop: ticketType.priceCop * quantity,
    paidBalance: 0,
    paidCoins: 0,
  });
  const purchase = await purchaseTickets(context.dependencies, request);
  await approveCardPayment(context, purchase.id);
}

export function getAdvanceSaleEventId({ dependencies }: SeedContext, venueName: string): string {
  return getWeeklyEventId(venueName, getAdvanceSaleDate(dependencies.clock.getNow()));
}

export async function seedGuestBalance(context: SeedContext): Promise<void> {
  const request = createSeedRequest(context.logins.guest, 'top-up', {
    amountCop: GUEST_BALANCE_COP,
    paymentMethod: 'card' as const,
  });
  const topUp = await createTopUp(context.dependencies, request);
  await approveCardPayment(context, topUp.id);
}

export async function seedCurrentEventTickets(context: SeedContext): Promise<void> {
  const eventId = context.currentEventId;
  await buyTicketsByCard(context, context.logins.guest, { eventId, quantity: 1 });
  for (const guest of context.otherGuests) {
    await buyTicketsByCard(context, guest, { eventId, quantity: 2 });
  }
}

export async function seedGroupTickets(context: SeedContext): Promise<void> {
  const eventId = getAdvanceSaleEventId(context, GROUP_VENUE_NAME);
  await buyTicketsByCard(context, context.logins.guest, { eventId, quantity: 4 });
}

export async function seedSoldOutEvent(context: SeedContext): Promise<void> {
  const eventId = getAdvanceSaleEventId(context, SOLD_OUT_VENUE_NAME);
  const event = await getEvent(context.dependencies.database, eventId);
  const quantity = requireRow(event.ticketTypes).capacity;
  await buyTicketsByCard(context, requireRow(context.otherGuests), { eventId, quantity });
}
