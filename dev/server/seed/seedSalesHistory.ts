import { getBusinessDate, HOUR_MS, parseBogotaDateTime } from '@cocuyo/core';
import { runTransaction } from '@cocuyo/server/database/runTransaction';
import { admitTicket } from '@cocuyo/server/modules/door/admitTicket';
import { createEvent } from '@cocuyo/server/modules/events/createEvent';
import { createTicketType } from '@cocuyo/server/modules/events/createTicketType';
import { listPayouts, recordPayout } from '@cocuyo/server/modules/settlement/payouts';
import { getVenueBalance } from '@cocuyo/server/modules/settlement/statements';
import { tickets } from '@cocuyo/server/modules/tickets/tables';
import { updateVenue } from '@cocuyo/server/modules/venueManagement/updateVenue';
import { eq } from 'drizzle-orm';
import { getCyclicItem } from './getCyclicItem';
import { createSeedRequest, type SeedContext } from './seedContext';
import { buyTicketsByCard } from './seedOrders';
import { shiftClock, topUpAndPay } from './seedPayments';

const COMMISSION_BASIS_POINTS = 800;
const CONTRACT_DAY_OFFSET = -28;
const PAYOUT_DAY_OFFSET = -10;
const NIGHT_DAY_OFFSETS = [-20, -19, -13, -12, -6, -5];
const EVENT_TITLES = ['Noche de son', 'Salsa brava'];
const TICKET_QUANTITIES = [4, 2, 6, 3, 8, 5, 10];
const PAYMENT_TOTALS_COP = [96_000, 214_500, 58_000, 142_000, 327_000];
const TICKET_TYPE = {
  name: 'General',
  priceCop: 40_000,
  creditCop: 0,
  capacity: 40,
  returnable: true,
  returnDeadlineHours: 24,
};

async function seedPastNight(context: SeedContext, nightIndex: number): Promise<void> {
  const { staffVenueId: venueId, logins, otherGuests } = context;
  const startsAt = parseBogotaDateTime(
    getBusinessDate(context.dependencies.clock.getNow()),
    '21:00',
  );
  const dependencies = { ...context.dependencies, clock: { getNow: () => startsAt } };
  const key = `history:${nightIndex}`;

  const { id: eventId } = await createEvent(
    dependencies,
    createSeedRequest(logins.manager, `${key}:event`, {
      venueId,
      title: getCyclicItem(EVENT_TITLES, nightIndex),
      genre: 'Salsa',
      startsAt: startsAt.toISOString(),
      endsAt: new Date(startsAt.getTime() + 6 * HOUR_MS).toISOString(),
    }),
  );
  await createTicketType(
    dependencies,
    createSeedRequest(logins.manager, key, TICKET_TYPE),
    eventId,
  );

  for (const [guestIndex, guest] of otherGuests.entries()) {
    const visitIndex = nightIndex * otherGuests.length + guestIndex;
    const quantity = getCyclicItem(TICKET_QUANTITIES, visitIndex);
    const totalCop = getCyclicItem(PAYMENT_TOTALS_COP, visitIndex);
    await buyTicketsByCard({ ...context, dependencies }, guest, { eventId, quantity });
    await topUpAndPay({ ...context, dependencies }, guest, key, { venueId, totalCop });
  }

  const { database } = dependencies;
  for (const ticket of await database.select().from(tickets).where(eq(tickets.eventId, eventId))) {
    await runTransaction(database, (transaction) => admitTicket(transaction, ticket, startsAt));
  }
}

/** Gives the staff venue a commission, three weeks of sales and a payout, unless it has a payout. */
export async function seedSalesHistory(context: SeedContext): Promise<void> {
  const { staffVenueId, logins } = context;
  const { database } = context.dependencies;
  const payouts = await listPayouts(database, staffVenueId, { limit: 1 });
  if (payouts.items.length > 0) {
    return;
  }

  await updateVenue(
    shiftClock(context, CONTRACT_DAY_OFFSET).dependencies,
    logins.admin,
    staffVenueId,
    {
      commissionBasisPoints: COMMISSION_BASIS_POINTS,
    },
  );
  for (const [nightIndex, dayOffset] of NIGHT_DAY_OFFSETS.entries()) {
    await seedPastNight(shiftClock(context, dayOffset), nightIndex);
  }

  const { dependencies } = shiftClock(context, PAYOUT_DAY_OFFSET);
  const { owedCop } = await getVenueBalance(database, staffVenueId, dependencies.clock.getNow());
  const payout = { amountCop: owedCop, reference: 'TRF-004217' };
  await recordPayout(dependencies, createSeedRequest(logins.admin, 'payout', payout), staffVenueId);
}
