import { describe, expect, it } from 'vitest';
import { createTestAdmin, createTestManager, createTestUser } from '../../../test/fixtures/users';
import { insertVenue, VENUE_REQUEST } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

describe('GET /venues', () => {
  it('continues in name order from the cursor', async () => {
    const guest = await createTestUser(testContext);
    await Promise.all(['Ac', 'Aa', 'Ab'].map((name) => insertVenue(testContext, { name })));
    const firstPage = (await guest.get('/venues?limit=2')).body;

    const secondPage = (await guest.get(`/venues?limit=1&cursor=${firstPage.nextCursor}`)).body;

    const names = [...firstPage.items, ...secondPage.items].map((venue) => venue.name);
    expect(names).toEqual(['Aa', 'Ab', 'Ac']);
  });

  it('refuses a cursor that it did not issue', async () => {
    const guest = await createTestUser(testContext);

    const response = await guest.get('/venues?cursor=abc');

    expect(response).toMatchObject({ status: 422, body: { details: { field: 'cursor' } } });
  });

  it('omits a suspended venue', async () => {
    const guest = await createTestUser(testContext);
    const venue = await insertVenue(testContext, { status: 'suspended' });

    const { body } = await guest.get('/venues');

    expect(body.items.map((item) => item.id)).not.toContain(venue.id);
  });
});

it("does not show a venue's commission to a guest", async () => {
  const guest = await createTestUser(testContext);
  const venue = await insertVenue(testContext, { commissionBasisPoints: 800 });

  const { body } = await guest.get(`/venues/${venue.id}`);

  expect(body.name).toBe(venue.name);
  expect(body).not.toHaveProperty('commissionBasisPoints');
});

describe('POST /admin/venues', () => {
  it('stores the tax ID without separators or check digit', async () => {
    const admin = await createTestAdmin(testContext);

    const response = await admin.post('/admin/venues', {
      ...VENUE_REQUEST,
      taxId: '800.197.268-4',
    });

    expect(response).toMatchObject({ status: 201, body: { taxId: '800197268' } });
  });

  it('refuses a manager', async () => {
    const manager = await createTestManager(testContext, (await insertVenue(testContext)).id);

    expect((await manager.post('/admin/venues', VENUE_REQUEST)).status).toBe(403);
  });
});
