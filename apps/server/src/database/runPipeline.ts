import type { Transaction } from './runTransaction';

type StepResults<Steps> = { [Index in keyof Steps]: Awaited<Steps[Index]> };

/**
 * Runs steps of `transaction` that do not need each other's results in one round trip. PostgreSQL
 * executes statements in the order sent, so a statement that a step sends after its first `await`
 * follows the first statements of all the other steps.
 *
 * Unlike `Promise.all`, it throws only once every step has settled, so that no statement can follow
 * ROLLBACK. The error is that of the first failed step in the list. A step must fail by rejecting,
 * as an async function does.
 */
export async function runPipeline<Steps extends Promise<unknown>[] | []>(
  transaction: Transaction,
  startSteps: () => Steps,
): Promise<StepResults<Steps>> {
  // Corking sends the statements in one system call.
  const socket = transaction.$client.connection.stream;
  socket.cork();
  process.nextTick(() => socket.uncork());

  const results = await Promise.allSettled(startSteps());
  const values = results.map((result) => {
    if (result.status === 'rejected') {
      throw result.reason;
    }
    return result.value;
  });
  return values as StepResults<Steps>;
}
