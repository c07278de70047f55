import { randomUUID } from 'node:crypto';
import { createMemorySecureStore } from '../../../../e2e/acceptance/harness/fakes/memoryStores';
import { createSecretStorage } from './secretStorage';

it('replaces the secrets of one namespace only', async () => {
  const secrets = createSecretStorage(createMemorySecureStore());
  await secrets.write('session', { token: 'token-1' });
  await secrets.write('ticket', { returned: 'secret-1' });

  await secrets.replace('ticket', { active: 'secret-2' });

  expect(await secrets.read('ticket', 'returned')).toBeNull();
  expect(await secrets.read('ticket', 'active')).toBe('secret-2');
  expect(await secrets.read('session', 'token')).toBe('token-1');
});

it('clears 200 secrets that an earlier installation wrote', async () => {
  const store = createMemorySecureStore();
  const entries = Array.from({ length: 200 }, () => [randomUUID(), 'secret']);
  await createSecretStorage(store).write('ticket', Object.fromEntries(entries));

  await createSecretStorage(store).clear();

  expect(store.entries.size).toBe(0);
});

it('clears a secret whose write is still in progress', async () => {
  const store = createMemorySecureStore();
  const secrets = createSecretStorage(store);

  await Promise.all([secrets.write('ticket', { active: 'secret' }), secrets.clear()]);

  expect(store.entries.size).toBe(0);
});
