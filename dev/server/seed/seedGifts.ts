import { requireRow } from '@cocuyo/server/database/requireRow';
import type { Actor } from '@cocuyo/server/modules/accounts/sessions';
import { getUserRow } from '@cocuyo/server/modules/accounts/users';
import { sendGift } from '@cocuyo/server/modules/gifts/sendGift';
import { purchases } from '@cocuyo/server/modules/purchases/tables';
import { tickets } from '@cocuyo/server/modules/tickets/tables';
import { and, eq } from 'drizzle-orm';
import { getCyclicItem } from './getCyclicItem';
import { createSeedRequest, type SeedContext } from './seedContext';
import { buyTicketsByCard, getAdvanceSaleEventId } from './seedOrders';

const GIFT_VENUE_NAME = 'Sótano 2600';

async function getPurchasedTicketId(
  { dependencies }: SeedContext,
  buyer: Actor,
  eventId: string,
): Promise<string> {
  const { id } = requireRow(
    await dependencies.database
      .select({ id: tickets.id })
      .from(tickets)
      .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
      .where(and(eq(purchases.userId, buyer.id), eq(tickets.eventId, eventId))),
  );
  return id;
}

/** Sends the guest a ticket that they can accept or decline. */
export async function seedReceivedGift(context: SeedContext): Promise<void> {
  const { dependencies, logins, otherGuests } = context;
  const sender = getCyclicItem(otherGuests, 1);
  const eventId = getAdvanceSaleEventId(context, GIFT_VENUE_NAME);
  await buyTicketsByCard(context, sender, { eventId, quantity: 1 });

  const recipient = await getUserRow(dependencies.database, logins.guest.id);
  await sendGift(
    dependencies,
    createSeedRequest(sender, `gift:${eventId}`, {
      itemType: 'ticket',
      itemId: await getPurchasedTicketId(context, sender, eventId),
      toContact: recipient.email,
    }),
  );
}
