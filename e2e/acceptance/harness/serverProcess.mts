// Runs the real server outside Jest's React Native environment.
import { readdirSync } from 'node:fs';
import { startTestServer } from '../../../apps/server/test/startTestServer';
import { handleParentCalls } from './handleParentCalls.mts';

const FIXTURES_URL = new URL('../../../apps/server/test/fixtures/', import.meta.url);

const fixtures = {};
for (const fileName of readdirSync(FIXTURES_URL).filter((name) => /^\w+\.ts$/.test(name))) {
  Object.assign(fixtures, await import(new URL(fileName, FIXTURES_URL).href));
}

handleParentCalls(await startTestServer(), fixtures);
