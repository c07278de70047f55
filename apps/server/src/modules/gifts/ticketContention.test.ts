import { HOUR_MS } from '@cocuyo/core';
import { expect, it, vi } from 'vitest';
import { createTicketHolder, postTicketGift } from '../../../test/fixtures/gifts';
import { postScan } from '../../../test/fixtures/tickets';
import { createTestStaff } from '../../../test/fixtures/users';
import { insertEvent, insertTicketType } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { auditLedger } from '../ledger/auditLedger';
import { lockOwnedTicket } from '../tickets/lockOwnedTicket';

const testContext = setUpTestServer();

function waitForBlockedRequests(expectedCount) {
  return vi.waitFor(
    async () => {
      const { rowCount } = await testContext.database.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      expect(rowCount).toBe(expectedCount);
    },
    { timeout: 20_000 },
  );
}

it.each([
  ['gift', 'return', 'scan'],
  ['return', 'scan', 'gift'],
  ['scan', 'gift', 'return'],
])('lets exactly one of a concurrent %s, %s and %s of a ticket succeed', async (...order) => {
  const doorOpenMs = testContext.clock.getNow().getTime();
  const event = await insertEvent(testContext, { startsAt: doorOpenMs + 2 * HOUR_MS });
  const ticketType = await insertTicketType(testContext, { event, returnDeadlineHours: 2 });
  const { guest, ticket } = await createTicketHolder(testContext, ticketType);
  const staff = await createTestStaff(testContext, ticket.venueId);
  // Returns close as the door opens, so each request starts at an instant at which it is valid.
  const operations = {
    gift: { startMs: doorOpenMs, send: () => postTicketGift(guest, ticket, 'friend@example.com') },
    return: { startMs: doorOpenMs - 1, send: () => guest.post(`/tickets/${ticket.id}/return`) },
    scan: { startMs: doorOpenMs, send: () => postScan(testContext, staff, ticket) },
  };

  const requests = [];
  await runTransaction(testContext.database, async (transaction) => {
    await lockOwnedTicket(transaction, ticket);
    for (const name of order) {
      testContext.clock.setTime(operations[name].startMs);
      requests.push(operations[name].send());
      await waitForBlockedRequests(requests.length);
    }
  });
  const responses = await Promise.all(requests);

  const conflicts = responses.filter(
    ({ status, body }) => status === 409 || body.result === 'REJECT',
  );
  const successes = responses.filter(
    ({ status, body }) => status < 300 && body.result !== 'REJECT',
  );
  expect([successes.length, conflicts.length]).toEqual([1, 2]);
  expect(await auditLedger(testContext.database)).toEqual([]);
});
