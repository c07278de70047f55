import { expect, it } from 'vitest';
import { createApiClient } from '../test/createApiClient';
import { postPurchase } from '../test/fixtures/tickets';
import { createTestUser } from '../test/fixtures/users';
import { insertTicketType } from '../test/fixtures/venues';
import { setUpTestServer } from '../test/setUpTestServer';
import { buildServer } from './buildServer';
import { connectDatabase } from './database/connectDatabase';
import { runTransaction } from './database/runTransaction';
import { startServer } from './startServer';

const testContext = setUpTestServer();

it('names HOST and PORT when the port is in use', async () => {
  const { dependencies, url } = testContext;
  const address = { host: '127.0.0.1', port: Number(new URL(url).port) };

  await expect(startServer(dependencies, address, buildServer(dependencies))).rejects.toThrow(
    `Cannot listen on HOST 127.0.0.1 and PORT ${address.port}: EADDRINUSE`,
  );
});

it.each([
  { trustedProxies: undefined, expectedClientIp: '127.0.0.1' },
  { trustedProxies: ['127.0.1.0/24'], expectedClientIp: '127.0.0.1' },
  { trustedProxies: ['127.0.0.1'], expectedClientIp: '127.0.0.9' },
])(
  'logs the client as $expectedClientIp when trustedProxies is $trustedProxies',
  async ({ trustedProxies, expectedClientIp }) => {
    const server = buildServer({ ...testContext.dependencies, settings: { trustedProxies } });

    await server.inject({ url: '/health', headers: { 'x-forwarded-for': '127.0.0.9' } });

    expect(testContext.logLines.join('')).toContain(`"clientIp":"${expectedClientIp}"`);
  },
);

it('answers 503 when its database connection is dropped', async () => {
  const server = buildServer(testContext.dependencies);
  server.get('/dropped', { config: { access: 'public' } }, async () =>
    testContext.database.execute('select pg_terminate_backend(pg_backend_pid())'),
  );

  const response = await createApiClient({ server }).get('/dropped');

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it("answers 503 when the wait for a ticket type's row lock times out", async ({
  onTestFinished,
}) => {
  const { dependencies, databaseUrl } = testContext;
  const database = await connectDatabase(databaseUrl, dependencies.logger, { lock_timeout: 50 });
  onTestFinished(() => database.$client.end());
  const { token } = await createTestUser(testContext, { balanceCop: 40_000 });
  const guest = createApiClient({ server: buildServer({ ...dependencies, database }) }, token);
  const ticketType = await insertTicketType(testContext);

  const response = await runTransaction(testContext.database, async (transaction) => {
    await transaction.execute('select from ticket_types for no key update');
    return postPurchase(guest, ticketType, { paidBalance: 40_000 });
  });

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});
