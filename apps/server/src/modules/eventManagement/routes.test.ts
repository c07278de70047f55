import { DAY_MS } from '@cocuyo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { getAuditEntries, TICKET_TYPE_REQUEST } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue } from '../../../test/fixtures/payments';
import { buyTickets, getTickets, postPurchase, postScan } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let venue;
let guest;
let event;
let ticketType;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 500_000 });
  event = await insertEvent(testContext, { venueId: venue.id, startsAt: '2027-01-09T03:00:00Z' });
  ticketType = await insertTicketType(testContext, { event });
});

function patchTicketType(changes) {
  return venue.manager.patch(`/manage/ticket-types/${ticketType.id}`, {
    ...TICKET_TYPE_REQUEST,
    ...changes,
  });
}

function postDuplicate() {
  return venue.manager.post(`/manage/events/${event.id}/duplicate`);
}

async function listEvents(query = '') {
  return (await venue.manager.get(`/manage/venues/${venue.id}/events?${query}`)).body;
}

describe('the event list', () => {
  it('counts 3 sold, 1 admitted and 120,000 COP', async () => {
    const [ticket] = await buyTickets(guest, ticketType, 3);
    await postScan(testContext, venue.staff, ticket);

    expect((await listEvents()).items).toMatchObject([
      { capacity: 100, sold: 3, admitted: 1, salesCop: 120_000, ticketTypes: [{ admitted: 1 }] },
    ]);
  });

  it('pages through past events, latest first', async () => {
    const laterEvent = await insertEvent(testContext, {
      venueId: venue.id,
      startsAt: '2027-01-10T03:00:00Z',
    });
    testContext.clock.advanceTime(7 * DAY_MS);

    const firstPage = await listEvents('period=past&limit=1');
    const secondPage = await listEvents(`period=past&limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ id: laterEvent.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: event.id }], nextCursor: null });
  });
});

it('shows a new title on the tickets already sold', async () => {
  await buyTickets(guest, ticketType);

  await venue.manager.patch(`/manage/events/${event.id}`, { title: 'Noche de son', genre: 'son' });

  expect(await getTickets(guest)).toMatchObject([{ event: { title: 'Noche de son' } }]);
});

describe('editing a ticket type', () => {
  it('leaves a sold ticket at the 40,000 that was paid', async () => {
    await buyTickets(guest, ticketType);

    await patchTicketType({ priceCop: 60_000 });

    expect((await listEvents()).items).toMatchObject([
      { salesCop: 40_000, ticketTypes: [{ priceCop: 60_000 }] },
    ]);
  });

  it('lowers capacity to exactly the 3 sold', async () => {
    await buyTickets(guest, ticketType, 3);

    expect((await patchTicketType({ capacity: 3 })).body).toMatchObject({
      capacity: 3,
      available: 0,
    });
  });

  it('refuses a capacity of 4 with 3 sold and 2 held by a card payment', async () => {
    await buyTickets(guest, ticketType, 3);
    await postPurchase(guest, ticketType, { quantity: 2 });

    const { body } = await patchTicketType({ capacity: 4 });

    expect(body).toMatchObject({ code: 'capacity_below_sold', details: { minCapacity: 5 } });
  });

  it('refuses a credit above the price', async () => {
    const { body } = await patchTicketType({ priceCop: 20_000, creditCop: 30_000 });

    expect(body).toMatchObject({ code: 'invalid_input', details: { field: 'creditCop' } });
  });

  it('stops sales while paused', async () => {
    await patchTicketType({ status: 'paused' });

    expect((await postPurchase(guest, ticketType)).body.code).toBe('not_on_sale');
  });

  it('cannot put a cancelled event back on sale', async () => {
    await venue.manager.post(`/manage/events/${event.id}/cancel`);

    expect((await patchTicketType({ status: 'on_sale' })).body.code).toBe('event_cancelled');
  });

  it('is recorded with its actor', async () => {
    await patchTicketType({ priceCop: 60_000 });

    expect(await getAuditEntries(venue)).toMatchObject([
      { action: 'ticket_type_updated', actorId: venue.manager.id, details: { priceCop: 60_000 } },
    ]);
  });
});

describe('duplicating an event', () => {
  it('copies it 7 days later with nothing sold', async () => {
    await buyTickets(guest, ticketType, 3);

    expect((await postDuplicate()).body).toMatchObject({
      title: event.title,
      startsAt: '2027-01-16T03:00:00.000Z',
      endsAt: '2027-01-16T08:00:00.000Z',
      ticketTypes: [{ priceCop: 40_000, creditCop: 30_000, available: 100, status: 'on_sale' }],
    });
  });

  it('copies an event of 17 days ago to its next weekday', async () => {
    testContext.clock.advanceTime(17 * DAY_MS);

    expect((await postDuplicate()).body.startsAt).toBe('2027-01-30T03:00:00.000Z');
  });

  it('puts the copy of a cancelled event on sale', async () => {
    await venue.manager.post(`/manage/events/${event.id}/cancel`);

    expect((await postDuplicate()).body).toMatchObject({
      status: 'scheduled',
      ticketTypes: [{ status: 'on_sale' }],
    });
  });

  it('makes one copy for two simultaneous requests', async () => {
    const [first, second] = await Promise.all([postDuplicate(), postDuplicate()]);

    expect(second.body).toEqual(first.body);
    expect((await listEvents()).items).toHaveLength(2);
  });
});

describe('a creation retried with its Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'creation' };

  it('adds one event', async () => {
    const request = { ...event, title: 'Noche de son' };

    await venue.manager.post('/manage/events', request, headers);
    await venue.manager.post('/manage/events', request, headers);

    expect((await listEvents()).items).toHaveLength(2);
  });

  it('adds one ticket type', async () => {
    const path = `/manage/events/${event.id}/ticket-types`;

    await venue.manager.post(path, TICKET_TYPE_REQUEST, headers);
    await venue.manager.post(path, TICKET_TYPE_REQUEST, headers);

    expect((await listEvents()).items[0].ticketTypes).toHaveLength(2);
  });
});
