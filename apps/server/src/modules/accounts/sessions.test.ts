import { DAY_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { sessions } from './tables';

const testContext = setUpTestServer();

it('does not store the token itself', async () => {
  const guest = await createTestUser(testContext);

  const rows = await testContext.database.select().from(sessions);

  expect(JSON.stringify(rows)).not.toContain(guest.token);
});

it('ends a session after 90 days without use', async () => {
  const guest = await createTestUser(testContext);

  testContext.clock.advanceTime(90 * DAY_MS);

  expect((await guest.get('/me')).status).toBe(401);
});

it('counts the 90 days from the last use', async () => {
  const guest = await createTestUser(testContext);
  testContext.clock.advanceTime(89 * DAY_MS);
  await guest.get('/me');

  testContext.clock.advanceTime(89 * DAY_MS);
  await testContext.runJobs();

  expect((await guest.get('/me')).status).toBe(200);
});

it('revokes the session on logout', async () => {
  const guest = await createTestUser(testContext);

  await guest.post('/auth/logout');

  expect((await guest.get('/me')).status).toBe(401);
});
