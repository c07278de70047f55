import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { postPayout } from '../../../test/fixtures/backOffice';
import {
  admitGuest,
  insertStaffedVenue,
  postPayment,
  postVoucherPurchase,
} from '../../../test/fixtures/payments';
import { createTestAdmin, createTestUser } from '../../../test/fixtures/users';
import { postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditLedger } from './auditLedger';

const testContext = setUpTestServer();
let guest;

beforeAll(async () => {
  const venue = await insertStaffedVenue(testContext);
  guest = await createTestUser(testContext, { balanceCop: 200_000 });
  await admitGuest(testContext, guest, venue);
  await postVoucherPurchase(guest, venue, 50_000);

  // Below the stamp minimum, so that the payer gets no voucher.
  const payer = await createTestUser(testContext);
  const { body: topUp } = await postTopUp(payer, 10_000);
  await testContext.cardProcessor.completePayment(topUp.id, 'approved');
  await postPayment(payer, venue, 10_000);
  await postPayout(await createTestAdmin(testContext), venue, 10_000);
});

/** Adds `change` to a column until the test ends. Each table has one row to alter. */
async function alterColumn(table, column, change) {
  const condition = table === 'wallets' ? `user_id = '${guest.id}'` : 'true';
  const statement = `update ${table} set ${column} = ${column} + $1 where ${condition}`;
  await testContext.database.$client.query(statement, [change]);
  onTestFinished(() => testContext.database.$client.query(statement, [-change]));
}

function runAuditCommand(variables) {
  const commandPath = fileURLToPath(new URL('../../auditCommand.ts', import.meta.url));
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', commandPath],
      { env: variables },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

it.each([
  ['balance', 'wallets', 'balance_cop', 1],
  ['coins', 'wallets', 'confirmed_coins', 1],
  ['pending_coins', 'wallets', 'pending_coins', 1],
  ['held_balance', 'wallets', 'held_balance_cop', 1],
  ['held_coins', 'wallets', 'held_coins', 1],
  ['pending_top_ups', 'wallets', 'pending_top_up_cop', 1],
  ['voucher_purchased', 'vouchers', 'purchased_cop', 1],
  ['voucher_reward', 'vouchers', 'reward_cop', 1],
  ['cover_credit', 'tickets', 'credit_remaining_cop', -1],
  ['event_sales', 'tickets', 'price_cop', 1],
  ['tickets_sold', 'ticket_types', 'sold', 1],
  ['tickets_held', 'ticket_types', 'held', 1],
  ['card_payment', 'card_payments', 'amount_cop', 1],
  ['venue_payment', 'venue_payments', 'total_cop', 1],
  ['payout', 'payouts', 'amount_cop', 1],
])('reports %s when %s.%s is altered', async (figure, table, column, change) => {
  await alterColumn(table, column, change);

  expect(await auditLedger(testContext.database)).toMatchObject([{ figure }]);
});

describe('the audit command', () => {
  it('exits with 0 when nothing differs, given only DATABASE_URL', async () => {
    const result = await runAuditCommand({ DATABASE_URL: testContext.databaseUrl });

    expect(result).toMatchObject({ exitCode: 0, stdout: 'Audit passed: no differences.\n' });
  });

  it('exits with 1 and names an altered balance', async () => {
    await alterColumn('wallets', 'balance_cop', 500);

    const { exitCode, stderr } = await runAuditCommand({ DATABASE_URL: testContext.databaseUrl });

    expect(exitCode).toBe(1);
    expect(stderr).toContain(`balance of ${guest.id}: stored 110500, expected 110000`);
  });

  it('names DATABASE_URL when it is missing', async () => {
    const { exitCode, stderr } = await runAuditCommand({});

    expect(exitCode).toBe(1);
    expect(stderr).toContain('DATABASE_URL: is required');
  });
});
