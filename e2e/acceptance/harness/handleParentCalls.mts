import { createApiClient } from '../../../apps/server/test/createApiClient';

/** Reports the API's URL to the parent `TestServer`, and serves its calls until it disconnects. */
export function handleParentCalls(testContext, fixtures) {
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
}
