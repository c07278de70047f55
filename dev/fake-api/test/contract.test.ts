import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { suspendAllVenues } from '../../../apps/server/test/fixtures/explore';
import { createTestUser } from '../../../apps/server/test/fixtures/users';
import * as venueFixtures from '../../../apps/server/test/fixtures/venues';
import { TEST_START_TIME } from '../../../apps/server/test/setUpTestServer';
import { startTestServer } from '../../../apps/server/test/startTestServer';
import { describeAccountRoutes } from './contract/accounts';
import { describeExploreRoutes } from './contract/explore';
import { describeOrderRoutes } from './contract/orders';
import { describeReceiptRoutes } from './contract/receipts';
import { describeReservationRoutes } from './contract/reservations';
import { describeTicketRoutes } from './contract/tickets';
import * as fakeFixtures from './fixtures';
import { startFakeApi } from './startFakeApi';

describe.each([
  ['fake API', startFakeApi, fakeFixtures],
  ['real server', startTestServer, { ...venueFixtures, createTestUser, suspendAllVenues }],
])('%s', (_name, startApi, fixtures) => {
  let testContext;

  /** All that a contract test can use. `server`, `clock` and `identityProvider` are set at start. */
  const driver = {
    createUser: (overrides) => fixtures.createTestUser(testContext, overrides),
    insertVenue: (overrides) => fixtures.insertVenue(testContext, overrides),
    insertEvent: (overrides) => fixtures.insertEvent(testContext, overrides),
    insertTicketType: (overrides) => fixtures.insertTicketType(testContext, overrides),
  };

  beforeAll(async () => {
    testContext = await startApi();
    const { server, clock, identityProvider } = testContext;
    Object.assign(driver, { server, clock, identityProvider });
  });
  beforeEach(async () => {
    testContext.clock.setTime(TEST_START_TIME);
    await fixtures.suspendAllVenues(testContext);
  });
  afterAll(() => testContext.stop());

  describeAccountRoutes(driver);
  describeExploreRoutes(driver);
  describeOrderRoutes(driver);
  describeTicketRoutes(driver);
  describeReceiptRoutes(driver);
  describeReservationRoutes(driver);
});
