import { beforeEach, describe, expect, it } from 'vitest';
import { getAuditEntries } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue, postPayment } from '../../../test/fixtures/payments';
import { postPurchase } from '../../../test/fixtures/tickets';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import {
  insertEvent,
  insertTicketType,
  insertVenue,
  VENUE_REQUEST,
} from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let admin;
let venue;

beforeEach(async () => {
  admin = await createTestAdmin(testContext);
  venue = await insertStaffedVenue(testContext, {
    tags: ['salsa'],
    stampGoal: 6,
    commissionBasisPoints: 800,
  });
});

describe("a manager's changes", () => {
  function patchVenue(changes) {
    return venue.manager.patch(`/manage/venues/${venue.id}`, changes);
  }

  it('keep the fields that the request omits', async () => {
    const { body } = await patchVenue({ arrivalNotes: 'Puerta roja' });

    expect(body).toMatchObject({ arrivalNotes: 'Puerta roja', tags: ['salsa'], stampGoal: 6 });
  });

  it.each([{ commissionBasisPoints: 0 }, { taxId: '800197268' }, { status: 'active' }])(
    'cannot include %o',
    async (changes) => {
      expect((await patchVenue({ name: 'El Timbal', ...changes })).status).toBe(422);
    },
  );

  it('cannot be empty', async () => {
    expect((await patchVenue({})).status).toBe(422);
  });

  it('are recorded with their actor when they change the stamp reward', async () => {
    await patchVenue({ stampRewardCop: 50_000 });

    expect(await getAuditEntries(venue)).toMatchObject([
      {
        action: 'stamp_card_changed',
        actorId: venue.manager.id,
        details: { stampRewardCop: 50_000 },
      },
    ]);
  });
});

describe('suspension', () => {
  it('stops ticket sales until the venue is reactivated', async () => {
    const guest = await createTestUser(testContext);
    const event = await insertEvent(testContext, { venueId: venue.id });
    const ticketType = await insertTicketType(testContext, { event });

    await admin.patch(`/admin/venues/${venue.id}`, { status: 'suspended' });
    const suspendedResponse = await postPurchase(guest, ticketType);
    await admin.patch(`/admin/venues/${venue.id}`, { status: 'active' });
    const activeResponse = await postPurchase(guest, ticketType);

    expect(suspendedResponse.body.code).toBe('not_on_sale');
    expect(activeResponse.status).toBe(201);
  });

  it('is the only change recorded', async () => {
    await admin.patch(`/admin/venues/${venue.id}`, { status: 'suspended' });

    expect(await getAuditEntries(venue)).toMatchObject([
      { action: 'venue_suspended', actorId: admin.id },
    ]);
  });
});

describe("the admin's venue list", () => {
  async function searchVenues(search) {
    return (await admin.get(`/admin/venues?${new URLSearchParams({ search })}`)).body.items;
  }

  it('finds a suspended venue by a name typed without accents', async () => {
    await insertVenue(testContext, { name: 'Fogón de Niebla', status: 'suspended' });

    expect(await searchVenues(' FOGON ')).toMatchObject([{ name: 'Fogón de Niebla' }]);
  });

  it('finds a venue by its printed NIT', async () => {
    const { id } = await insertVenue(testContext, { taxId: '800197268' });

    expect(await searchVenues('800.197.268-4')).toMatchObject([{ id }]);
  });

  it('shows what each venue is owed', async () => {
    const paidVenue = await insertVenue(testContext, {
      name: 'Terraza A',
      commissionBasisPoints: 800,
    });
    await insertVenue(testContext, { name: 'Terraza B' });
    await postPayment(
      await createTestUser(testContext, { balanceCop: 100_000 }),
      paidVenue,
      100_000,
    );

    expect(await searchVenues('terraza')).toMatchObject([{ owedCop: 92_000 }, { owedCop: 0 }]);
  });

  it('has one venue after a creation is retried with its Idempotency-Key', async () => {
    const request = { ...VENUE_REQUEST, name: 'Botica Sereno' };

    await admin.post('/admin/venues', request, { 'idempotency-key': 'venue' });
    await admin.post('/admin/venues', request, { 'idempotency-key': 'venue' });

    expect(await searchVenues('botica')).toHaveLength(1);
  });
});
