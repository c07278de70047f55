// Runs the real server outside Jest's React Native environment, and answers the parent's calls.
import { readdirSync } from 'node:fs';
import { createApiClient } from '../../../apps/server/test/createApiClient';
import { startTestServer } from '../../../apps/server/test/startTestServer';

const FIXTURES_URL = new URL('../../../apps/server/test/fixtures/', import.meta.url);

const fixtures = {};
for (const fileName of readdirSync(FIXTURES_URL).filter((name) => /^\w+\.ts$/.test(name))) {
  Object.assign(fixtures, await import(new URL(fileName, FIXTURES_URL).href));
}

const testContext = await startTestServer();

// A user arrives as JSON, without the methods that call the API.
function restoreUser(value) {
  return value?.token ? { ...value, ...createApiClient(testContext, value.token) } : value;
}

const handlers = {
  fixture(name, args) {
    const values = args.map(restoreUser);
    return args[0]?.token ? fixtures[name](...values) : fixtures[name](testContext, ...values);
  },
  context(path, args) {
    const names = path.split('.');
    const owner = names.slice(0, -1).reduce((parent, name) => parent[name], testContext);
    const member = owner[names.at(-1)];
    return typeof member === 'function' ? member.apply(owner, args) : member;
  },
};

process.on('message', async ({ callId, kind, name, args }) => {
  try {
    process.send({ callId, result: await handlers[kind](name, args) });
  } catch (error) {
    process.send({ callId, error: `${name} failed: ${error.stack}` });
  }
});
process.on('disconnect', async () => {
  await testContext.stop();
  process.exit(0);
});
process.send({ callId: 'startup', result: testContext.url });
