import { setTimeout } from 'node:timers/promises';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { runPipeline } from './runPipeline';
import { runTransaction } from './runTransaction';

const testContext = setUpTestServer();

beforeAll(async () => {
  await testContext.database.execute('create table numbers (id serial, value integer)');
});

beforeEach(async () => {
  await testContext.database.execute('delete from numbers');
});

function insertNumber(transaction, value) {
  return transaction.$client.query('insert into numbers (value) values ($1)', [value]);
}

async function getNumbers() {
  const { rows } = await testContext.database.execute('select value from numbers order by id');
  return rows.map((row) => row.value);
}

function runSteps(startSteps) {
  return runTransaction(testContext.database, (transaction) =>
    runPipeline(transaction, () => startSteps(transaction)),
  );
}

it('executes statements in the order of the steps', async () => {
  await runSteps((transaction) => [3, 1, 2].map((value) => insertNumber(transaction, value)));

  expect(await getNumbers()).toEqual([3, 1, 2]);
});

it('throws the error that aborted the transaction, not those of later statements', async () => {
  const result = runSteps((transaction) => [
    insertNumber(transaction, 'text'),
    insertNumber(transaction, 1),
  ]);

  await expect(result).rejects.toThrow('invalid input syntax for type integer');
});

it('rolls back a statement that a step sends after another step has failed', async () => {
  let delayedInsert;

  const result = runSteps((transaction) => {
    delayedInsert = setTimeout(20).then(() => insertNumber(transaction, 1));
    return [Promise.reject(new Error('step failed')), delayedInsert];
  });

  await expect(result).rejects.toThrow('step failed');
  await delayedInsert;
  expect(await getNumbers()).toEqual([]);
});
