import { once } from 'node:events';
import http from 'node:http';
import { createApiClient } from './apiClient';

it('reports a timeout when the server does not answer', async () => {
  const silentServer = http.createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const apiClient = createApiClient(`http://127.0.0.1:${silentServer.address().port}`, 50);

  const response = await apiClient.sendRequest({ url: '/wallet' }, null);
  silentServer.close().closeAllConnections();

  expect(response).toEqual({ error: { kind: 'timeout' } });
});
