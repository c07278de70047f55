import { addBusinessDates, getBusinessDate, parseBogotaDateTime } from '@cocuyo/core';
import { reservations } from '@cocuyo/server/modules/reservations/tables';
import { getCyclicItem } from './getCyclicItem';
import type { SeedContext } from './seedContext';
import { getAdvanceSaleDate } from './seedEvents';
import { getSeedId, getVenueId } from './seedIds';

/** `dayOffset` counts from the coming Saturday. */
const GUEST_RESERVATIONS = [
  { venueName: 'Fogón de Niebla', dayOffset: 1, time: '13:00', partySize: 6, status: 'confirmed' },
  { venueName: 'Botica Sereno', dayOffset: 5, time: '20:00', partySize: 2, status: 'pending' },
  { venueName: 'Brasa y Cubio', dayOffset: -14, time: '19:30', partySize: 4, status: 'cancelled' },
] as const;

/** `dayOffset` counts from the current business date. */
const STAFF_VENUE_RESERVATIONS = [
  { dayOffset: 0, time: '20:00', partySize: 4, status: 'confirmed', note: '' },
  { dayOffset: 0, time: '23:30', partySize: 8, status: 'pending', note: 'Es un cumpleaños.' },
  { dayOffset: 1, time: '21:00', partySize: 2, status: 'pending', note: 'Cerca de la pista.' },
] as const;

export async function seedReservations(context: SeedContext): Promise<void> {
  const { database, clock } = context.dependencies;
  const now = clock.getNow();

  const guestReservations = GUEST_RESERVATIONS.map(({ venueName, dayOffset, ...fields }) => ({
    ...fields,
    userId: context.logins.guest.id,
    venueId: getVenueId(venueName),
    date: addBusinessDates(getAdvanceSaleDate(now), dayOffset),
    note: '',
  }));
  const venueReservations = STAFF_VENUE_RESERVATIONS.map(({ dayOffset, ...fields }, index) => ({
    ...fields,
    userId: getCyclicItem(context.otherGuests, index).id,
    venueId: context.staffVenueId,
    date: addBusinessDates(getBusinessDate(now), dayOffset),
  }));

  const rows = [...guestReservations, ...venueReservations].map(({ date, time, ...fields }) => ({
    ...fields,
    id: getSeedId(`reservation:${fields.venueId}:${date}:${time}`),
    dateTime: parseBogotaDateTime(date, time),
    createdAt: now,
  }));
  await database.insert(reservations).values(rows).onConflictDoNothing();
}
