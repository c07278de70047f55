import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { createOpenDoor } from '../../test/fixtures/door';
import { buyTickets, postScan } from '../../test/fixtures/tickets';
import { setUpTestServer } from '../../test/setUpTestServer';

const testContext = setUpTestServer();

/** Returns the name of each prepared statement that `sendRequest` causes, and the SQL of any other. */
async function recordStatements(sendRequest) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await sendRequest();
  const statements = querySpy.mock.calls.map(([query]) => query.name ?? query.text ?? query);
  querySpy.mockRestore();
  return statements;
}

it('sends the statements of a purchase from balance in lock order', async () => {
  const { guest, ticketType } = await createOpenDoor(testContext);

  expect(await recordStatements(() => buyTickets(guest, ticketType))).toEqual([
    'select_session',
    'begin',
    'insert_idempotency_keys_1',
    'select_wallet_for_update',
    'select_pending_purchase',
    'select_ticket_offer',
    'insert_purchases_1',
    'add_to_wallet',
    'insert_ledger_transfers_2',
    'insert_tickets_1',
    'add_to_ticket_type_counters',
    'commit',
  ]);
});

it('sends the statements of an admission in lock order', async () => {
  const { staff, ticket } = await createOpenDoor(testContext);

  expect(await recordStatements(() => postScan(testContext, staff, ticket))).toEqual([
    'select_session',
    'begin',
    'insert_idempotency_keys_1',
    'select_door_ticket_for_update',
    'mark_ticket_used',
    'add_to_cover_credit',
    'insert_ledger_transfers_1',
    'upsert_stamp',
    'insert_door_scans_1',
    'commit',
  ]);
});
