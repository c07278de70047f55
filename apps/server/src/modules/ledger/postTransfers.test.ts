import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { CARD_PROCESSOR_ACCOUNT, NETWORK_COINS_ACCOUNT } from './accounts';
import { postTransfers } from './postTransfers';

const testContext = setUpTestServer();

function debitBalance(user, destination, amount) {
  const createdAt = testContext.clock.getNow();
  const posting = {
    userId: user.id,
    venueId: null,
    refType: 'topup',
    refId: randomUUID(),
    createdAt,
  };
  const transfer = { type: 'pay', source: { kind: 'balance', id: user.id }, destination, amount };
  return runTransaction(testContext.database, (transaction) =>
    postTransfers(transaction, posting, [transfer]),
  );
}

it('cannot overdraw a balance', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 1_000 });

  await expect(debitBalance(guest, CARD_PROCESSOR_ACCOUNT, 1_001)).rejects.toMatchObject({
    cause: { constraint: 'wallets_balance_covers_holds' },
  });
});

it('cannot transfer between accounts of different units', async () => {
  const guest = await createTestUser(testContext, { balanceCop: 1_000 });

  await expect(debitBalance(guest, NETWORK_COINS_ACCOUNT, 1)).rejects.toThrow('differ in unit');
});

it.each([
  'update ledger_transfers set amount = 1',
  'delete from ledger_transfers',
  'truncate ledger_transfers',
])('rejects "%s"', async (statement) => {
  await expect(testContext.database.$client.query(statement)).rejects.toThrow('append-only');
});
