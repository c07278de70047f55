import { DAY_MS } from '@cocuyo/core';
import { auditLedger } from '@cocuyo/server/modules/ledger/auditLedger';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../apps/server/test/createApiClient';
import { getTickets, postScan } from '../../../apps/server/test/fixtures/tickets';
import { setUpTestServer } from '../../../apps/server/test/setUpTestServer';
import accounts from '../../accounts.json';
import { seedDatabase } from './seedDatabase';

const testContext = setUpTestServer();

function runSeed() {
  return seedDatabase(testContext.dependencies, testContext.cardProcessor);
}

async function logIn(role) {
  const { body } = await createApiClient(testContext).post('/auth/login', accounts[role]);
  return { ...body.user, ...createApiClient(testContext, body.token) };
}

async function countRows() {
  const { rows } = await testContext.database.$client.query(`
    select (select count(*) from venues) as venues, (select count(*) from users) as users,
      (select count(*) from ticket_types) as ticket_types, (select count(*) from tickets) as tickets,
      (select count(*) from ledger_transfers) as transfers`);
  return rows[0];
}

describe('seedDatabase', () => {
  beforeEach(runSeed);

  it.each(Object.keys(accounts))('creates the %s login with a verified email', async (role) => {
    expect(await logIn(role)).toMatchObject({ role, emailVerified: true });
  });

  it('skips no step', () => {
    expect(testContext.logLines.filter((line) => line.includes('Seed step skipped'))).toEqual([]);
  });

  it('adds no rows on a second run', async () => {
    const expectedCounts = await countRows();

    await runSeed();

    expect(await countRows()).toEqual(expectedCounts);
  });

  it('passes the ledger audit', async () => {
    expect(await auditLedger(testContext.database)).toEqual([]);
  });

  it('gives each of 30 venues at least two photos', async () => {
    const guest = await logIn('guest');

    const { body } = await guest.get('/venues');

    expect(body.items.filter(({ photoUrls }) => photoUrls.length >= 2)).toHaveLength(30);
  });

  it('sells out one event', async () => {
    const guest = await logIn('guest');

    const { body } = await guest.get('/events?limit=200');

    const soldOutEvents = body.items.filter(({ ticketTypes }) =>
      ticketTypes.every(({ available }) => available === 0),
    );
    expect(soldOutEvents).toHaveLength(1);
  });

  it('gives the guest a ticket that the staff admits at 09:00 on a later date', async () => {
    testContext.clock.advanceTime(20.5 * DAY_MS);
    await runSeed();
    const staff = await logIn('staff');
    const tickets = await getTickets(await logIn('guest'));
    const ticket = tickets.find(({ event }) => event.title === 'Maratón salsera');

    const { body } = await postScan(testContext, staff, ticket);

    expect(body.result).toBe('ADMIT');
  });
});
