import { DAY_MS, HOUR_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import {
  createSessionClient,
  eraseAccount,
  findTablesContaining,
  postAppleSignIn,
  postLogin,
  postSignUp,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { buyTickets } from '../../../test/fixtures/tickets';
import { createTestAdmin, createTestStaff, createTestUser } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType, insertVenue } from '../../../test/fixtures/venues';
import { getTransfers, postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { hashPassword } from '../accounts/passwords';
import { getUserRow } from '../accounts/users';
import { vouchers } from '../vouchers/tables';
import { getWallet } from '../wallets/walletQueries';

const testContext = setUpTestServer();

async function isErased(user) {
  return (await getUserRow(testContext.database, user.id)).erasedAt !== null;
}

async function runJobsAfter(durationMs) {
  testContext.clock.advanceTime(durationMs);
  await testContext.runJobs();
}

describe('a deletion request', () => {
  it('is preceded by what the user still holds', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 100_000 });
    const [ticket] = await buyTickets(
      guest,
      await insertTicketType(testContext, { priceCop: 40_000 }),
      2,
    );
    await testContext.database.insert(vouchers).values({
      ownerId: guest.id,
      venueId: ticket.venueId,
      purchasedCop: 50_000,
      rewardCop: 10_000,
    });

    expect((await guest.get('/me/holdings')).body).toEqual({
      balanceCop: 20_000,
      coins: 80,
      voucherBalanceCop: 60_000,
      upcomingTicketCount: 2,
      lastTicketEndsAt: ticket.event.endsAt,
    });
  });

  it('erases nothing for 7 days', async () => {
    const guest = await createTestUser(testContext);
    await guest.post('/me/deletion');

    await runJobsAfter(7 * DAY_MS - HOUR_MS);

    expect(await isErased(guest)).toBe(false);
  });

  it('can be cancelled', async () => {
    const guest = await createTestUser(testContext);
    await guest.post('/me/deletion');

    await guest.delete('/me/deletion');
    await runJobsAfter(8 * DAY_MS);

    expect(await isErased(guest)).toBe(false);
  });

  it('keeps its date when repeated', async () => {
    const guest = await createTestUser(testContext);
    const first = await guest.post('/me/deletion');
    testContext.clock.advanceTime(DAY_MS);

    const second = await guest.post('/me/deletion');

    expect(second.body.erasureDueAt).toBe(first.body.erasureDueAt);
  });

  it('is refused for the admin', async () => {
    const admin = await createTestAdmin(testContext);

    expect((await admin.post('/me/deletion')).body.code).toBe('admin_cannot_be_deleted');
  });
});

describe('erasure', () => {
  it('leaves the name, email, phone and ID number in no table or log line', async () => {
    const personalData = {
      name: 'Zoraida Quintero',
      email: 'zoraida@example.com',
      phone: '+573157654321',
      idNumber: '1098765432',
    };
    const passwordHash = await hashPassword(TEST_PASSWORD);
    const guest = await createTestUser(testContext, {
      ...personalData,
      passwordHash,
      balanceCop: 40_000,
    });
    await buyTickets(guest, await insertTicketType(testContext));
    await guest.post('/me/deletion');
    testContext.clock.advanceTime(7 * DAY_MS);
    // Unsent mail, a code and a rate limit window all exist when the erasure runs.
    testContext.mailer.isAvailable = false;
    await guest.post('/me/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'new password',
    });
    await guest.post('/auth/password-reset/code', { email: guest.email });
    await postLogin(testContext, guest.email, 'wrong password');
    expect(await findTablesContaining(testContext, guest.email)).toContain('outgoing_mails');

    await testContext.runJobs();

    for (const value of Object.values(personalData)) {
      expect(await findTablesContaining(testContext, value), value).toEqual([]);
      expect(testContext.logLines.join('')).not.toContain(value);
    }
  });

  it('keeps the ledger rows and the remaining value', async () => {
    const guest = await createTestUser(testContext, { balanceCop: 100_000 });
    await buyTickets(guest, await insertTicketType(testContext, { priceCop: 40_000 }));
    const expectedTransfers = await getTransfers(testContext, guest);

    await eraseAccount(testContext, guest);

    expect(await isErased(guest)).toBe(true);
    expect(await getTransfers(testContext, guest)).toEqual(expectedTransfers);
    expect(await getWallet(testContext.database, guest.id)).toMatchObject({
      balanceCop: 60_000,
      coins: 40,
    });
  });

  it('ends the sessions', async () => {
    const guest = await createTestUser(testContext);

    await eraseAccount(testContext, guest);

    expect((await guest.get('/me')).status).toBe(401);
  });

  it('frees the address for a new account', async () => {
    const guest = await createTestUser(testContext);

    await eraseAccount(testContext, guest);

    expect((await postSignUp(testContext, { email: guest.email })).status).toBe(201);
  });

  it('removes a staff member from the venue', async () => {
    const staff = await createTestStaff(testContext, (await insertVenue(testContext)).id);

    await eraseAccount(testContext, staff);

    expect(await getUserRow(testContext.database, staff.id)).toMatchObject({
      role: 'guest',
      staffVenueId: null,
    });
  });

  it("revokes Apple's refresh token", async () => {
    const { subjectsByRefreshToken } = testContext.identityProvider;
    const { body } = await postAppleSignIn(testContext, { sub: 'apple-user' });
    expect([...subjectsByRefreshToken.values()]).toEqual(['apple-user']);

    await eraseAccount(testContext, createSessionClient(testContext, body));

    expect([...subjectsByRefreshToken.values()]).toEqual([]);
  });

  it("waits until the user's last ticket ends", async () => {
    const guest = await createTestUser(testContext, { balanceCop: 40_000 });
    const event = await insertEvent(testContext, {
      startsAt: testContext.clock.getTimeAfter(10 * DAY_MS),
    });
    await buyTickets(guest, await insertTicketType(testContext, { event }));

    await eraseAccount(testContext, guest);
    expect(await isErased(guest)).toBe(false);

    await runJobsAfter(4 * DAY_MS);
    expect(await isErased(guest)).toBe(true);
  });

  it('waits for an open card payment', async () => {
    const guest = await createTestUser(testContext);
    await guest.post('/me/deletion');
    testContext.clock.advanceTime(7 * DAY_MS);

    await postTopUp(guest, 50_000);
    await testContext.runJobs();

    expect(await isErased(guest)).toBe(false);
  });
});
