import { ApiError, assertEventOpen, type Ticket, type TicketType } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { requireRow } from '../../database/requireRow';
import { toTicketType } from '../events/eventQueries';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { passVenueColumns } from '../tickets/ticketQueries';
import { venues } from '../venues/tables';

export interface TicketOffer {
  ticketType: TicketType;
  event: EventRow;
  venue: Ticket['venue'];
}

const selectTicketOffer = prepareStatement(
  'select_ticket_offer',
  (executor, { ticketTypeId }: Placeholders<{ ticketTypeId: string }>) =>
    executor
      .select({
        ticketType: ticketTypes,
        event: events,
        venue: passVenueColumns,
        venueStatus: venues.status,
      })
      .from(ticketTypes)
      .innerJoin(events, eq(events.id, ticketTypes.eventId))
      .innerJoin(venues, eq(venues.id, events.venueId))
      .where(eq(ticketTypes.id, ticketTypeId)),
);

/** Reads a ticket type without locking it, and throws unless its event and venue are open. */
export async function getOpenTicketOffer(
  executor: Executor,
  ticketTypeId: string,
  now: Date,
): Promise<TicketOffer> {
  const { ticketType, event, venue, venueStatus } = requireRow(
    await selectTicketOffer(executor, { ticketTypeId }),
  );
  assertEventOpen(event, now);
  if (venueStatus !== 'active') {
    throw new ApiError('not_on_sale');
  }
  return { ticketType: toTicketType(ticketType), event, venue };
}
