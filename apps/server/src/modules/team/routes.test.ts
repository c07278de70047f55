import { beforeEach, describe, expect, it } from 'vitest';
import { getAuditEntries } from '../../../test/fixtures/backOffice';
import { insertStaffedVenue } from '../../../test/fixtures/payments';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();
let admin;
let venue;
let otherVenue;

beforeEach(async () => {
  admin = await createTestAdmin(testContext);
  venue = await insertStaffedVenue(testContext);
  otherVenue = await insertStaffedVenue(testContext);
});

function addStaff(email) {
  return venue.manager.post(`/manage/venues/${venue.id}/staff`, { email });
}

function removeStaff(user) {
  return venue.manager.delete(`/manage/venues/${venue.id}/staff/${user.id}`);
}

async function getProfile(user) {
  return (await user.get('/me')).body;
}

it("lists only the venue's own team", async () => {
  const { body } = await venue.manager.get(`/manage/venues/${venue.id}/team`);

  expect(body.items).toMatchObject([{ id: venue.manager.id }, { id: venue.staff.id }]);
});

describe('adding staff', () => {
  it('accepts a verified email typed with capitals and spaces', async () => {
    const guest = await createTestUser(testContext, { email: 'luisa@example.com' });

    await addStaff(' Luisa@Example.com ');

    expect(await getProfile(guest)).toMatchObject({ role: 'staff', staffVenueId: venue.id });
  });

  it('answers an unverified email like an unknown one', async () => {
    const guest = await createTestUser(testContext, { emailVerifiedAt: null });

    const { body } = await addStaff(guest.email);

    expect(body.code).toBe('verified_account_not_found');
    expect(body).toEqual((await addStaff('nobody@example.com')).body);
  });

  it.each([
    ['the admin', () => admin],
    ["the venue's manager", () => venue.manager],
    ["another venue's staff", () => otherVenue.staff],
    ["another venue's manager", () => otherVenue.manager],
  ])('leaves %s unchanged', async (_description, getUser) => {
    const user = getUser();

    const { body } = await addStaff(user.email);

    expect(body.code).toBe('account_has_role');
    expect(await getProfile(user)).toMatchObject({
      role: user.role,
      staffVenueId: user.staffVenueId,
    });
  });

  it('is recorded once when repeated', async () => {
    const guest = await createTestUser(testContext);

    await addStaff(guest.email);
    await addStaff(guest.email);

    expect(await getAuditEntries(venue)).toMatchObject([
      { action: 'staff_added', actorId: venue.manager.id, targetName: 'Valentina Rojas' },
    ]);
  });
});

describe('removing staff', () => {
  it('refuses the next scan of their open session', async () => {
    await removeStaff(venue.staff);

    expect((await venue.staff.post('/door/scan', { payload: '' })).status).toBe(403);
  });

  it("does not apply to another venue's staff", async () => {
    expect((await removeStaff(otherVenue.staff)).status).toBe(404);
  });

  it('does not apply to a manager', async () => {
    expect((await removeStaff(venue.manager)).status).toBe(404);
  });
});

describe('the admin', () => {
  function appointManager({ email }) {
    return admin.post(`/admin/venues/${venue.id}/managers`, { email });
  }

  it("promotes the venue's staff to manager", async () => {
    await appointManager(venue.staff);

    expect(await getProfile(venue.staff)).toMatchObject({ role: 'manager' });
  });

  it('cannot be appointed a manager', async () => {
    expect((await appointManager(admin)).body.code).toBe('account_has_role');
  });

  it('removes a manager with immediate effect', async () => {
    await admin.delete(`/admin/venues/${venue.id}/managers/${venue.manager.id}`);

    expect((await venue.manager.get(`/manage/venues/${venue.id}`)).status).toBe(403);
  });
});
