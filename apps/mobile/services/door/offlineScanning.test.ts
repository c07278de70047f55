import { randomBytes, randomUUID } from 'node:crypto';
import { testCrypto } from '../../../../e2e/acceptance/harness/createTestServices';
import {
  createMemoryEncryptedStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from '../../../../e2e/acceptance/harness/fakes/memoryStores';
import { createQrPayload } from '../../../server/test/fixtures/tickets';
import { createAppStorage } from '../storage';
import { decideOffline } from './decideOffline';
import { refreshManifest, uploadQueuedScans } from './doorSync';

const NOW = new Date('2030-01-11T22:30:00-05:00');
const REVOKED_SECRET = 'ab'.repeat(32);
const EVENT = {
  id: 'event-1',
  status: 'scheduled',
  startsAt: '2030-01-11T22:00:00-05:00',
  endsAt: '2030-01-12T03:00:00-05:00',
  ticketTypeNames: {},
};

function createManifestApi(tickets, events = [EVENT]) {
  return jest.fn(async ({ url }) =>
    url === '/door/manifest'
      ? { venueId: 'venue-1', events }
      : { items: tickets, nextCursor: null, syncToken: '700' },
  );
}

async function setUpDoor(ticketCount = 1) {
  const services = {
    crypto: testCrypto,
    encryptedStore: createMemoryEncryptedStore(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
  };
  const tickets = Array.from({ length: ticketCount }, () => ({
    id: randomUUID(),
    eventId: EVENT.id,
    status: 'active',
    qrSecret: randomBytes(32).toString('hex'),
    revokedQrSecrets: [REVOKED_SECRET],
  }));
  const door = await createAppStorage(services).door.open('venue-1');
  await refreshManifest(createManifestApi(tickets), door, NOW);
  return { services, door, tickets, ticket: tickets[0] };
}

function scanTicket(door, ticket, signedAt = NOW) {
  const payload = createQrPayload(ticket, signedAt);
  return decideOffline(testCrypto, door, { payload, scannedAt: NOW.toISOString() });
}

describe('decideOffline', () => {
  async function countBytesWrittenByLastScan(ticketCount) {
    const { services, door, tickets } = await setUpDoor(ticketCount);
    for (const ticket of tickets.slice(0, ticketCount / 50)) await scanTicket(door, ticket);
    const { encryptedStore, keyValueStore } = services;
    const previousEntries = new Map([...encryptedStore.entries, ...keyValueStore.entries]);

    await scanTicket(door, tickets.at(-1));

    return [...encryptedStore.entries, ...keyValueStore.entries]
      .filter(([key, value]) => previousEntries.get(key) !== value)
      .join().length;
  }

  it('writes as many bytes with 5,000 tickets as with 50', async () => {
    expect(await countBytesWrittenByLastScan(5_000)).toBe(await countBytesWrittenByLastScan(50));
  });

  it('does not admit when the scan cannot be stored', async () => {
    const { services, door, ticket } = await setUpDoor();
    services.keyValueStore.set = () => {
      throw new Error('No space left on device');
    };

    await expect(scanTicket(door, ticket)).rejects.toThrow('No space left on device');
    expect(door.manifest.findTicket(ticket.id).status).toBe('active');
  });

  it('rejects a code that a revoked secret signed, and names nobody', async () => {
    const { door, ticket } = await setUpDoor();

    const result = await scanTicket(door, { ...ticket, qrSecret: REVOKED_SECRET });

    expect(result).toMatchObject({ code: 'invalid_signature', ticket: undefined });
  });

  it('does not decide a code that an unknown secret signed', async () => {
    const { door, ticket } = await setUpDoor();

    expect(await scanTicket(door, { ...ticket, qrSecret: '00'.repeat(32) })).toBeNull();
  });

  it('rejects a code that is 60 seconds old', async () => {
    const { door, ticket } = await setUpDoor();

    const result = await scanTicket(door, ticket, new Date(NOW.getTime() - 60_000));

    expect(result.code).toBe('code_expired');
  });
});

describe('refreshManifest', () => {
  it('asks only for changes since the previous refresh', async () => {
    const { door } = await setUpDoor();
    const fetchJson = createManifestApi([]);

    await refreshManifest(fetchJson, door, NOW);

    expect(fetchJson.mock.lastCall[0].params.since).toBe('700');
  });

  it.each([
    ['event_cancelled', { status: 'cancelled' }],
    ['door_not_open', { startsAt: '2030-01-12T01:00:00-05:00' }],
  ])('leads to %s after the event changes', async (expectedCode, eventChange) => {
    const { door, ticket } = await setUpDoor();

    await refreshManifest(createManifestApi([], [{ ...EVENT, ...eventChange }]), door, NOW);

    expect((await scanTicket(door, ticket)).code).toBe(expectedCode);
  });

  it('deletes the tickets of an event that moved to another night', async () => {
    const { services, door, ticket } = await setUpDoor();

    await refreshManifest(createManifestApi([], []), door, NOW);

    expect([...services.encryptedStore.entries].join()).not.toContain(ticket.id);
  });

  it('keeps an admission that is still queued', async () => {
    const { door, ticket } = await setUpDoor();
    await scanTicket(door, ticket);

    await refreshManifest(createManifestApi([ticket]), door, NOW);

    expect((await scanTicket(door, ticket)).code).toBe('already_used');
  });

  it('keeps an online admission that happened during the refresh', async () => {
    const { door, ticket } = await setUpDoor();

    const refresh = refreshManifest(createManifestApi([ticket]), door, NOW);
    door.manifest.markUsed(ticket.id, NOW.toISOString());
    await refresh;

    expect((await scanTicket(door, ticket)).code).toBe('already_used');
  });

  it("applies another phone's reversal of this phone's admission", async () => {
    const { door, ticket } = await setUpDoor();
    door.manifest.markUsed(ticket.id, NOW.toISOString());

    await refreshManifest(createManifestApi([ticket]), door, NOW);

    expect((await scanTicket(door, ticket)).result).toBe('ADMIT');
  });
});

it('uploads the 59 scans behind one that the server fails to apply, and keeps that one', async () => {
  const { door, tickets, ticket: failingTicket } = await setUpDoor(60);
  for (const ticket of tickets) await scanTicket(door, ticket);
  const getOutcome = ({ payload }) => (payload.includes(failingTicket.id) ? 'failed' : 'admitted');

  await uploadQueuedScans(async ({ body }) => ({ outcomes: body.scans.map(getOutcome) }), door);

  expect([...door.queuedScans.entries.keys()]).toEqual([failingTicket.id]);
});

it('discards a manifest that was restored from a backup without its key', async () => {
  const { services } = await setUpDoor();
  services.secureStore.entries.clear();

  const { manifest } = await createAppStorage(services).door.open('venue-1');

  expect(manifest.getSummary()).toMatchObject({ refreshedAt: null, soldCount: 0 });
});
