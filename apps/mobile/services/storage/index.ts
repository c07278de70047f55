import type { SessionRevocationRequest } from '@cocuyo/core';
import type { Services } from '../device';
import { createDoorStorage, type DoorStorage } from '../door/doorStorage';
import { createJsonStorage, type JsonStorage } from './jsonStorage';
import { migrateStorage } from './migrateStorage';
import { createSecretStorage, type SecretStorage } from './secretStorage';
import { loadStoredMap, type StoredMap } from './storedMap';

const USER_KEY_PREFIX = 'user.';

export interface AppStorage {
  /** Values that belong to the installation, such as the theme. */
  installation: JsonStorage;
  secrets: SecretStorage;
  door: DoorStorage;
  /** Sign-outs that the API has not confirmed, by token hash. */
  queuedRevocations: StoredMap<SessionRevocationRequest>;
  /** Returns the installation's random id, which outlives a session. */
  getDeviceId(): string;
  getUserCache(userId: string): JsonStorage;
  /** Deletes every user cache, every secret and the door's manifest. */
  clearUserData(): Promise<void>;
}

export function createAppStorage(services: Services): AppStorage {
  const { crypto, keyValueStore, secureStore } = services;
  migrateStorage(keyValueStore);
  const installation = createJsonStorage(keyValueStore, 'installation.');
  const secrets = createSecretStorage(secureStore);
  const door = createDoorStorage(services, secrets);
  return {
    installation,
    secrets,
    door,
    queuedRevocations: loadStoredMap(keyValueStore, 'revocationQueue.'),
    getDeviceId() {
      if (!installation.read('deviceId')) installation.write('deviceId', crypto.createUuid());
      return installation.read('deviceId') as string;
    },
    getUserCache: (userId) => createJsonStorage(keyValueStore, `${USER_KEY_PREFIX}${userId}.`),
    clearUserData() {
      createJsonStorage(keyValueStore, USER_KEY_PREFIX).clear();
      door.clearManifest();
      return secrets.clear();
    },
  };
}
