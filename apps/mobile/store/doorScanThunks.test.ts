import { randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cocuyo/core';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { testCrypto } from '../../../e2e/acceptance/harness/createTestServices';
import {
  createMemoryEncryptedStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from '../../../e2e/acceptance/harness/fakes/memoryStores';
import { createQrPayload } from '../../server/test/fixtures/tickets';
import { createAppStorage } from '../services/storage';
import { api } from './api';
import { clockSlice } from './clockSlice';
import { scanTicket } from './doorScanThunks';

const START_TIME = '2030-01-12T03:30:00.000Z';
const EVENT = {
  id: 'event-1',
  status: 'scheduled',
  startsAt: '2030-01-11T22:00:00-05:00',
  endsAt: '2030-01-12T03:00:00-05:00',
  ticketTypeNames: {},
};
const TICKET = {
  id: randomUUID(),
  eventId: EVENT.id,
  status: 'active',
  qrSecret: randomBytes(32).toString('hex'),
  revokedQrSecrets: [],
};
const USED_TICKET = { ...TICKET, status: 'used', usedAt: START_TIME };
const SESSION = { token: 'token', user: { id: 'staff-1', staffVenueId: 'venue-1' } };

/** Creates a scanner whose manifest has no tickets and whose requests time out by default. */
async function setUpScanner() {
  const clock = { timeMs: Date.parse(START_TIME), getTimeMs: () => clock.timeMs };
  const services = {
    clock,
    crypto: testCrypto,
    encryptedStore: createMemoryEncryptedStore(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
  };
  const storage = createAppStorage(services);
  const sendRequest = jest.fn().mockResolvedValue({ error: { kind: 'timeout' } });
  const thunk = { extraArgument: { services, storage, apiClient: { sendRequest } } };
  const { dispatch } = configureStore({
    reducer: combineSlices(api, clockSlice, { session: () => SESSION }),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk }).concat(api.middleware),
  });
  const { manifest } = await storage.door.open('venue-1');
  manifest.saveIndex({ venueId: 'venue-1', events: [EVENT] });

  const scanCode = () => dispatch(scanTicket(createQrPayload(TICKET, clock.timeMs), 'server'));
  return { clock, dispatch, manifest, scanCode, sendRequest };
}

beforeAll(() => jest.useFakeTimers());

it('does not reject offline a ticket that its own unanswered request may have used', async () => {
  const { manifest, scanCode } = await setUpScanner();
  await scanCode();

  manifest.saveTickets([USED_TICKET]);

  expect(await scanCode()).toEqual({ status: 'unverifiable' });
});

it('rejects a used ticket again after a second timeout', async () => {
  const { manifest, scanCode } = await setUpScanner();
  manifest.saveTickets([USED_TICKET]);
  await scanCode();

  expect((await scanCode()).result.code).toBe('already_used');
});

it('admits again on the server when a replayed admission was reversed', async () => {
  const { scanCode, sendRequest } = await setUpScanner();
  await scanCode();
  sendRequest
    .mockResolvedValueOnce({ data: { result: 'ADMIT', ticket: { usedAt: null } } })
    .mockResolvedValueOnce({ data: { result: 'ADMIT', ticket: { usedAt: START_TIME } } });

  expect((await scanCode()).result.ticket.usedAt).toBe(START_TIME);
});

it('admits offline after a response was held for 10 minutes in a suspended app', async () => {
  const { clock, dispatch, manifest, scanCode, sendRequest } = await setUpScanner();
  manifest.saveTickets([TICKET]);
  sendRequest.mockImplementationOnce(async () => {
    const serverTimeMs = clock.timeMs;
    clock.timeMs += 10 * MINUTE_MS;
    return { serverTimeMs, data: {} };
  });

  await dispatch(api.endpoints.getHealth.initiate());

  expect((await scanCode()).result.result).toBe('ADMIT');
});
