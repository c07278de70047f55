import { describe, expect, it } from 'vitest';
import { createPendingGift, getNotifications } from '../fixtures/gifts';
import { createTestUser } from '../fixtures/users';
import { insertTicketType } from '../fixtures/venues';
import { setUpTestServer } from '../setUpTestServer';
import { setHeaders } from './requestBuilder';
import { OWN_LIST_REQUESTS, OWN_RECORD_REQUESTS } from './requests/guestRequests';
import { ROUTE_CASES } from './routeCases';

const testContext = setUpTestServer();

// Every guest may read these. A bill is addressed to whoever scans its QR.
const SHARED_RECORD_PATH_PATTERN = /^\/(bills|events|venues)\b/;

/** The other guest has the same name, phone and ID number as most test users. */
async function sendAsOtherGuest(request) {
  const { token } = await createTestUser(testContext);
  return testContext.server.inject(setHeaders(request, { authorization: `Bearer ${token}` }));
}

/** Returns every list of the guest whose session is in `headers`. */
function readOwnLists({ headers }) {
  return Promise.all(
    OWN_LIST_REQUESTS.map(async ({ route }) => {
      const response = await testContext.server.inject({ url: route.split(' ')[1], headers });
      return response.json();
    }),
  );
}

it("has a case for every route that addresses or lists a guest's records", () => {
  const routes = ROUTE_CASES.filter(
    ({ access, pattern, operation }) =>
      ['authenticated', 'any_session'].includes(access) &&
      !SHARED_RECORD_PATH_PATTERN.test(pattern) &&
      operation.parameters?.some(
        (parameter) => parameter.in === 'path' || parameter.name === 'cursor',
      ),
  ).map(({ route }) => route);

  const coveredRoutes = [...OWN_RECORD_REQUESTS, ...OWN_LIST_REQUESTS].map(({ route }) => route);
  expect(coveredRoutes).toEqual(expect.arrayContaining(routes));
});

describe.each(OWN_RECORD_REQUESTS)('$route', ({ createRequest }) => {
  it('answers another guest with 404', async () => {
    const response = await sendAsOtherGuest(await createRequest(testContext));

    expect(response.json()).toEqual({ error: 'Not found', code: 'not_found' });
  });

  it("changes none of the owner's records when another guest sends it", async () => {
    const request = await createRequest(testContext);
    const expectedLists = await readOwnLists(request);

    await sendAsOtherGuest(request);

    expect(await readOwnLists(request)).toEqual(expectedLists);
  });
});

it.each(OWN_LIST_REQUESTS)(
  '$route lists records to their owner only',
  async ({ createRequest }) => {
    const request = await createRequest(testContext);

    const ownResponse = await testContext.server.inject(request);
    const otherResponse = await sendAsOtherGuest(request);

    expect(ownResponse.json().items).not.toEqual([]);
    expect(otherResponse.json().items).toEqual([]);
  },
);

it('leaves a notification unread when another guest marks its id as read', async () => {
  const { sender, recipient } = await createPendingGift(
    testContext,
    await insertTicketType(testContext),
  );
  await testContext.runJobs();
  const [notification] = await getNotifications(recipient);

  await sender.post('/notifications/read', { newestId: notification.id });

  expect(await getNotifications(recipient)).toMatchObject([{ readAt: null }]);
});
