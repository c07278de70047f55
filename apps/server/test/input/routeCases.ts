import { createLogger } from '../../src/adapters/logger';
import { buildServer } from '../../src/buildServer';
import { createTestUser } from '../fixtures/users';
import { insertVenue } from '../fixtures/venues';
import { defineRequests } from './requestBuilder';
import { ACCOUNT_REQUESTS } from './requests/accountRequests';
import { BACK_OFFICE_REQUESTS } from './requests/backOfficeRequests';
import { GUEST_REQUESTS } from './requests/guestRequests';
import { STAFF_REQUESTS } from './requests/staffRequests';

const REQUESTS = [
  ...ACCOUNT_REQUESTS,
  ...BACK_OFFICE_REQUESTS,
  ...GUEST_REQUESTS,
  ...STAFF_REQUESTS,
];

/** Returns each API route with its access rule and its OpenAPI operation. */
async function listRoutes() {
  const server = buildServer({ logger: createLogger('silent'), settings: {} });
  const routes = [];
  server.addHook('onRoute', (route) => routes.push(route));
  await server.ready();
  const { paths } = server.swagger();

  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, config }) => ({
      method,
      pattern: url,
      access: config.access,
      operation: paths[url.replaceAll(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()] ?? {},
    }));
}

/** A request without parameters, by the first role that may call the route. */
function defineDefaultRequest({ method, pattern, access }) {
  const role = Array.isArray(access) ? access[0] : 'guest';
  async function createRecords(testContext) {
    const isVenueRole = role === 'staff' || role === 'manager';
    const staffVenueId = isVenueRole ? (await insertVenue(testContext)).id : null;
    return { caller: await createTestUser(testContext, { role, staffVenueId }) };
  }
  return defineRequests(createRecords, {
    [`${method} ${pattern}`]: (user) => user[method.toLowerCase()](pattern),
  });
}

/**
 * At least one valid request for every API route. A new route that needs a record or a required
 * field fails its tests until it has an entry in `requests/`.
 */
export const ROUTE_CASES = (await listRoutes()).flatMap((definition) => {
  const requests = REQUESTS.filter(
    ({ route }) => route === `${definition.method} ${definition.pattern}`,
  );
  const validRequests = requests.length > 0 ? requests : defineDefaultRequest(definition);
  return validRequests.map((request) => ({ ...definition, ...request }));
});
