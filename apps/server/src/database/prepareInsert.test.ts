import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createTimestampColumn } from './columns';
import { prepareInsert } from './prepareInsert';
import { runTransaction } from './runTransaction';

const testContext = setUpTestServer();

const samples = pgTable('samples', {
  id: integer(),
  item: jsonb(),
  usedAt: createTimestampColumn(),
});
const insertSamples = prepareInsert(samples);

beforeAll(async () => {
  await testContext.database.execute(
    'create table samples (id integer, item jsonb, used_at timestamptz)',
  );
});

beforeEach(async () => {
  await testContext.database.delete(samples);
});

it('stores the dates, JSON objects and nulls of several rows', async () => {
  const rows = [
    { id: 1, item: { kind: 'voucher' }, usedAt: new Date('2027-01-09T02:00:00.123Z') },
    { id: 2, item: null, usedAt: null },
  ];

  await insertSamples(testContext.database, rows);

  expect(await testContext.database.select().from(samples).orderBy(samples.id)).toEqual(rows);
});

it('rolls back with its transaction after it was first used on the pool', async () => {
  const { database } = testContext;
  await insertSamples(database, [{ id: 1, item: null, usedAt: null }]);

  const result = runTransaction(database, async (transaction) => {
    await insertSamples(transaction, [{ id: 2, item: null, usedAt: null }]);
    throw new Error('operation failed');
  });

  await expect(result).rejects.toThrow('operation failed');
  expect(await database.select({ id: samples.id }).from(samples)).toEqual([{ id: 1 }]);
});
