import { TestClock } from '../../../apps/server/test/TestClock';
import { FakeIdentityProvider } from '../../server/identityProvider/FakeIdentityProvider';
import { buildFakeApi } from '../buildFakeApi';
import { FakeStore } from '../FakeStore';

/** Starts an empty fake API on a free loopback port. The result is its fixtures' `testContext`. */
export async function startFakeApi() {
  const store = new FakeStore();
  const clock = new TestClock();
  const identityProvider = new FakeIdentityProvider(clock);
  const identityProviders = await identityProvider.start();
  const settings = {
    publicUrl: '',
    dataPolicyUrl: 'https://example.com/data-policy',
    termsUrl: 'https://example.com/terms',
  };

  const server = buildFakeApi({ store, clock, identityProviders, settings });
  settings.publicUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: settings.publicUrl,
    server,
    store,
    clock,
    identityProvider,
    async stop() {
      await server.close();
      await identityProvider.stop();
    },
  };
}
