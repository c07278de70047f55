import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../test/createApiClient';
import { createTestAdmin, createTestUser } from '../test/fixtures/users';
import { setUpTestServer } from '../test/setUpTestServer';
import { buildServer } from './buildServer';

const testContext = setUpTestServer();
const anonymous = createApiClient(testContext);

it('reports health while the database answers', async () => {
  expect((await anonymous.get('/health')).status).toBe(200);
});

it('sends the server time with an error response too', async () => {
  const { headers } = await anonymous.get('/wallet');

  expect(Number(headers['x-server-time'])).toBe(testContext.clock.getNow().getTime());
});

it('describes request bodies in the OpenAPI document', async () => {
  const { body } = await anonymous.get('/openapi.json');

  const { schema } = body.paths['/purchases'].post.requestBody.content['application/json'];
  expect(schema.properties.quantity).toMatchObject({ minimum: 1, maximum: 10 });
});

describe('access control', () => {
  it('refuses a request without a session', async () => {
    const response = await anonymous.get('/wallet');

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_session' } });
  });

  it('denies even the admin a route that declares no access', async () => {
    const { token } = await createTestAdmin(testContext);
    const server = buildServer(testContext.dependencies);
    server.get('/undeclared', async () => ({}));

    const response = await createApiClient({ server }, token).get('/undeclared');

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
});

describe('errors', () => {
  it('names the field and value of invalid input', async () => {
    const guest = await createTestUser(testContext);

    const response = await guest.post('/topups', { amountCop: 5, paymentMethod: 'card' });

    expect(response).toMatchObject({
      status: 422,
      body: {
        code: 'invalid_input',
        error: 'amountCop: must be between 10000 and 2000000, received 5',
      },
    });
  });

  it('answers malformed JSON with 400', async () => {
    const response = await anonymous.post('/auth/login', '{', {
      'content-type': 'application/json',
    });

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  it('answers an oversized body with 413', async () => {
    const response = await anonymous.post('/auth/login', { email: 'a'.repeat(100_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('answers an unknown route with 404', async () => {
    const response = await anonymous.get('/missing');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('logs a failed query without its parameters', async () => {
    const server = buildServer(testContext.dependencies);
    server.get('/failing', { config: { access: 'public' } }, async () =>
      testContext.database.execute(sql`select ${'1020304050'} from missing_table`),
    );

    await createApiClient({ server }).get('/failing');

    const log = testContext.logLines.join('');
    expect(log).toContain('missing_table');
    expect(log).not.toContain('1020304050');
  });
});
