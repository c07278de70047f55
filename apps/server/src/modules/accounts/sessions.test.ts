import { DAY_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { hashToken } from './sessions';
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

it('revokes a session by the hash of its token', async () => {
  const guest = await createTestUser(testContext);
  const tokenHash = hashToken(guest.token);

  await createApiClient(testContext).post('/auth/revoke-session', { tokenHash });

  expect((await guest.get('/me')).status).toBe(401);
});

it('does not accept the hash of a token as a token', async () => {
  const guest = await createTestUser(testContext);

  const response = await createApiClient(testContext, hashToken(guest.token)).get('/me');

  expect(response.status).toBe(401);
});
