import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { isDatabaseUnavailable } from './isDatabaseUnavailable';

const testContext = setUpTestServer();

it.each([
  ['lock_not_available', true],
  ['query_canceled', true],
  ['deadlock_detected', true],
  ['check_violation', false],
])('classifies the PostgreSQL error %s as %s', async (conditionName, expected) => {
  const error = await testContext.database
    .execute(`do $$ begin raise ${conditionName}; end $$`)
    .catch((queryError) => queryError);

  expect(isDatabaseUnavailable(error)).toBe(expected);
});
