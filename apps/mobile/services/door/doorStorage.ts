import type { OfflineScan } from '@cocuyo/core';
import type { Services } from '../device';
import type { SecretStorage } from '../storage/secretStorage';
import { loadStoredMap, type StoredMap } from '../storage/storedMap';
import { DoorManifest } from './DoorManifest';

const SECRET_NAMESPACE = 'door';
const QUEUE_KEY_PREFIX = 'doorQueue.';

/** What the scanner of one venue keeps on the phone. */
export interface DoorData {
  venueId: string;
  manifest: DoorManifest;
  /** Offline admissions that await upload, by ticket id. They hold no name, and outlive a session. */
  queuedScans: StoredMap<OfflineScan>;
  /** The `Idempotency-Key` of each scan request whose outcome is unknown, by ticket id. */
  unconfirmedKeys: StoredMap<string>;
}

export interface DoorStorage {
  open(venueId: string): Promise<DoorData>;
  /** Counts the queued scans of every venue. It needs no session. */
  countQueuedScans(): number;
  /** Deletes everything except the queued scans. */
  clearManifest(): void;
}

type DoorStorageServices = Pick<Services, 'crypto' | 'encryptedStore' | 'keyValueStore'>;

export function createDoorStorage(
  { crypto, encryptedStore, keyValueStore }: DoorStorageServices,
  secrets: SecretStorage,
): DoorStorage {
  let cache: { venueId: string; data: Promise<DoorData> } | undefined;

  async function getEncryptionKey(): Promise<string> {
    const storedKey = await secrets.read(SECRET_NAMESPACE, 'encryptionKey');
    if (storedKey) return storedKey;
    // A backup restores the store's file without its key.
    encryptedStore.clear();
    const encryptionKey = crypto.createUuid().replaceAll('-', '');
    await secrets.write(SECRET_NAMESPACE, { encryptionKey });
    return encryptionKey;
  }

  async function loadDoorData(venueId: string): Promise<DoorData> {
    const store = encryptedStore.open(await getEncryptionKey());
    const manifest = new DoorManifest(store);
    const queuedScans = loadStoredMap<OfflineScan>(keyValueStore, `${QUEUE_KEY_PREFIX}${venueId}.`);
    queuedScans.entries.forEach((scan, ticketId) => manifest.markUsed(ticketId, scan.scannedAt));
    const unconfirmedKeys = loadStoredMap<string>(store, 'unconfirmedKey.');
    return { venueId, manifest, queuedScans, unconfirmedKeys };
  }

  return {
    async open(venueId) {
      if (cache?.venueId !== venueId) cache = { venueId, data: loadDoorData(venueId) };
      try {
        return await cache.data;
      } catch (error) {
        cache = undefined;
        throw error;
      }
    },
    countQueuedScans: () =>
      keyValueStore.getAllKeys().filter((key) => key.startsWith(QUEUE_KEY_PREFIX)).length,
    clearManifest() {
      cache = undefined;
      encryptedStore.clear();
    },
  };
}
