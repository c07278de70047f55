import {
  addBusinessDates,
  type CreateTicketTypeRequest,
  getBusinessDate,
  HOUR_MS,
  parseBogotaDateTime,
} from '@cocuyo/core';
import { generateId } from '@cocuyo/server/database/columns';
import type { Database } from '@cocuyo/server/database/connectDatabase';
import { runTransaction } from '@cocuyo/server/database/runTransaction';
import type { Dependencies } from '@cocuyo/server/dependencies';
import { events, ticketTypes } from '@cocuyo/server/modules/events/tables';
import { and, eq, gt, lte } from 'drizzle-orm';
import { CATALOG_VENUES } from './catalog';
import type { CatalogVenue } from './catalog/catalogVenue';
import { TICKET_TYPE_SETS } from './catalog/ticketTypes';
import { VENUE_KINDS } from './catalog/venueKinds';
import { getCyclicItem } from './getCyclicItem';
import { getVenueId, getWeeklyEventId } from './seedIds';

const SATURDAY = 6;
const ADVANCE_SALE_DAYS = 2;
const SCHEDULE_DAYS = 7 + ADVANCE_SALE_DAYS;
const CURRENT_EVENT_DURATION_MS = 12 * HOUR_MS;
const CURRENT_EVENT_MIN_REMAINING_MS = 3 * HOUR_MS;

interface SeedEvent {
  row: typeof events.$inferInsert & { id: string };
  ticketTypeSet: CreateTicketTypeRequest[];
}

function getWeekday(businessDate: string): number {
  return new Date(businessDate).getUTCDay();
}

/** Returns the first Saturday that is at least `ADVANCE_SALE_DAYS` business dates after `now`. */
export function getAdvanceSaleDate(now: Date): string {
  const earliestDate = addBusinessDates(getBusinessDate(now), ADVANCE_SALE_DAYS);
  return addBusinessDates(earliestDate, SATURDAY - getWeekday(earliestDate));
}

function createWeeklyEvents(venue: CatalogVenue, businessDates: string[]): SeedEvent[] {
  const { weeklyEvent, ticketTypes: ticketTypeSet } = VENUE_KINDS[venue.kind];
  const { days, startTime, durationHours, genre } = weeklyEvent;

  return businessDates
    .filter((businessDate) => days.includes(getWeekday(businessDate)))
    .map((businessDate) => {
      const startsAt = parseBogotaDateTime(businessDate, startTime);
      const row = {
        id: getWeeklyEventId(venue.name, businessDate),
        venueId: getVenueId(venue.name),
        title: getCyclicItem(venue.eventTitles, days.indexOf(getWeekday(businessDate))),
        genre,
        startsAt,
        endsAt: new Date(startsAt.getTime() + durationHours * HOUR_MS),
      };
      return { row, ticketTypeSet };
    });
}

function insertMissingEvents(database: Database, seedEvents: SeedEvent[]): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const insertedRows = await transaction
      .insert(events)
      .values(seedEvents.map(({ row }) => row))
      .onConflictDoNothing()
      .returning({ id: events.id });
    const insertedIds = new Set(insertedRows.map(({ id }) => id));

    const ticketTypeRows = seedEvents
      .filter(({ row }) => insertedIds.has(row.id))
      .flatMap(({ row, ticketTypeSet }) =>
        ticketTypeSet.map((ticketType) => ({ ...ticketType, eventId: row.id })),
      );
    if (ticketTypeRows.length > 0) {
      await transaction.insert(ticketTypes).values(ticketTypeRows);
    }
  });
}

export function seedWeeklyEvents({ database, clock }: Dependencies): Promise<void> {
  const currentDate = getBusinessDate(clock.getNow());
  const businessDates = Array.from({ length: SCHEDULE_DAYS }, (_, dayCount) =>
    addBusinessDates(currentDate, dayCount),
  );
  const seedEvents = CATALOG_VENUES.flatMap((venue) => createWeeklyEvents(venue, businessDates));
  return insertMissingEvents(database, seedEvents);
}

/** Returns the id of an event in progress at `venueId`, creating one if none has time left. */
export async function seedCurrentEvent(
  { database, clock }: Dependencies,
  venueId: string,
): Promise<string> {
  const now = clock.getNow();
  const [currentEvent] = await database
    .select({ id: events.id })
    .from(events)
    .where(
      and(
        eq(events.venueId, venueId),
        eq(events.status, 'scheduled'),
        lte(events.startsAt, now),
        gt(events.endsAt, new Date(now.getTime() + CURRENT_EVENT_MIN_REMAINING_MS)),
      ),
    )
    .orderBy(events.startsAt);
  if (currentEvent) {
    return currentEvent.id;
  }

  const startOfHourMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const row = {
    id: generateId(),
    venueId,
    title: 'Maratón salsera',
    genre: 'Salsa',
    startsAt: new Date(startOfHourMs),
    endsAt: new Date(startOfHourMs + CURRENT_EVENT_DURATION_MS),
  };
  await insertMissingEvents(database, [{ row, ticketTypeSet: TICKET_TYPE_SETS.salsa }]);
  return row.id;
}
