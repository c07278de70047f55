import { describe, expect, it } from 'vitest';
import { createTestUser } from '../../apps/server/test/fixtures/users';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { buildDevServer } from './buildDevServer';

const testContext = setUpTestServer();

function sendRequest(request) {
  return buildDevServer(testContext.dependencies).inject(request);
}

describe('buildDevServer', () => {
  it('returns a checkoutUrl with the host name of the request', async () => {
    const { token } = await createTestUser(testContext);

    const response = await sendRequest({
      method: 'POST',
      url: '/topups',
      headers: { host: 'laptop.test:3000', authorization: `Bearer ${token}` },
      payload: { amountCop: 50_000, paymentMethod: 'card' },
    });

    expect(new URL(response.json().checkoutUrl).hostname).toBe('laptop.test');
  });

  it('answers a preflight request without a session', async () => {
    const response = await sendRequest({
      method: 'OPTIONS',
      url: '/wallet',
      headers: { origin: 'http://localhost:8082', 'access-control-request-method': 'PATCH' },
    });

    expect(response.statusCode).toBe(204);
    expect(response.headers['access-control-allow-methods']).toContain('PATCH');
  });

  it('exposes X-Server-Time to the browser on an error response', async () => {
    const response = await sendRequest({
      url: '/wallet',
      headers: { origin: 'http://localhost:8082' },
    });

    expect(response.statusCode).toBe(401);
    expect(response.headers['access-control-expose-headers']).toContain('X-Server-Time');
  });
});
