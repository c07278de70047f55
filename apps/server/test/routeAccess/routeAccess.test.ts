import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { describe, expect, it } from 'vitest';
import { buildServer } from '../../src/buildServer';
import { backOfficePages } from '../../src/plugins/backOfficePages';
import { insertStaffedVenue } from '../fixtures/payments';
import { createTestAdmin, createTestUser } from '../fixtures/users';
import { setUpTestServer } from '../setUpTestServer';
import { createVenueRecords, MANAGEMENT_REQUESTS } from './managementRequests';
import { CALLERS, ROUTE_ACCESS_TABLE } from './routeAccessTable';

const testContext = setUpTestServer();

const EXPECTATIONS = ROUTE_ACCESS_TABLE.flatMap(({ routes, allowedCallers }) =>
  routes.map((route) => [route, allowedCallers]),
);

async function listServerRoutes() {
  const routes = [];
  // Fastify publishes a new instance on this channel before any route can be added to it.
  function recordRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  }
  subscribe('fastify.initialization', recordRoutes);
  const server = buildServer(testContext.dependencies);
  unsubscribe('fastify.initialization', recordRoutes);

  await server.register(backOfficePages, { directory: import.meta.dirname });
  await server.ready();
  return routes.filter((route) => !route.startsWith('HEAD '));
}

async function createCallerTokens({ id, staff, manager }) {
  const { body: apiKey } = await manager.post(`/manage/venues/${id}/api-keys`, { name: 'POS' });
  return {
    anonymous: null,
    apiKey: apiKey.key,
    guest: (await createTestUser(testContext)).token,
    staff: staff.token,
    manager: manager.token,
    admin: (await createTestAdmin(testContext)).token,
  };
}

/** Access is checked before validation, so the request has no body, and every id is the venue's. */
async function findAllowedCallers(route) {
  const [method, pattern] = route.split(' ');
  const venue = await insertStaffedVenue(testContext);
  const url = pattern.replaceAll(/:\w+|\*/g, venue.id);
  const tokens = await createCallerTokens(venue);

  const allowedCallers = [];
  for (const caller of CALLERS) {
    const headers = tokens[caller] ? { authorization: `Bearer ${tokens[caller]}` } : {};
    const { statusCode } = await testContext.server.inject({ method, url, headers });
    if (statusCode !== 401 && statusCode !== 403) {
      allowedCallers.push(caller);
    }
  }
  return allowedCallers;
}

it('has exactly one expectation in routeAccessTable.ts for every route of the server', async () => {
  const routes = await listServerRoutes();

  expect(routes.toSorted()).toEqual(EXPECTATIONS.map(([route]) => route).toSorted());
});

it('has a request in managementRequests.ts for every /manage route', async () => {
  const routes = (await listServerRoutes()).filter((route) => route.includes(' /manage/'));

  expect(routes.toSorted()).toEqual(Object.keys(MANAGEMENT_REQUESTS).toSorted());
});

it.each(EXPECTATIONS)('%s allows only %j', async (route, expectedCallers) => {
  expect(await findAllowedCallers(route)).toEqual(expectedCallers);
});

describe.each(Object.entries(MANAGEMENT_REQUESTS))('%s', (_route, sendRequest) => {
  it("refuses another venue's manager the request that the venue's own may send", async () => {
    const records = await createVenueRecords(testContext);
    const otherVenue = await insertStaffedVenue(testContext);

    const otherResponse = await sendRequest(otherVenue.manager, records);
    const ownResponse = await sendRequest(records.venue.manager, records);

    expect(otherResponse).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    expect(ownResponse.status).toBeLessThan(300);
  });

  it('succeeds for the admin', async () => {
    const records = await createVenueRecords(testContext);

    const response = await sendRequest(await createTestAdmin(testContext), records);

    expect(response.status).toBeLessThan(300);
  });
});
