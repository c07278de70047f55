import type { Services } from '../device';
import { createDoorStorage, type DoorStorage } from '../door/doorStorage';
import { createJsonStorage, type JsonStorage } from './jsonStorage';
import { createSecretStorage, type SecretStorage } from './secretStorage';

/** Increment when a cached value changes shape incompatibly: older entries are then ignored. */
const CACHE_FORMAT_VERSION = 1;
const USER_KEY_PREFIX = 'user.';

export interface AppStorage {
  /** Values that belong to the installation, such as the theme. */
  installation: JsonStorage;
  secrets: SecretStorage;
  door: DoorStorage;
  getUserCache(userId: string): JsonStorage;
  /** Deletes every user cache, every secret and the door's manifest. */
  clearUserData(): Promise<void>;
}

export function createAppStorage(services: Services): AppStorage {
  const { keyValueStore, secureStore } = services;
  const secrets = createSecretStorage(secureStore);
  const door = createDoorStorage(services, secrets);
  return {
    installation: createJsonStorage(keyValueStore, 'installation.'),
    secrets,
    door,
    getUserCache: (userId) =>
      createJsonStorage(keyValueStore, `${USER_KEY_PREFIX}${userId}.v${CACHE_FORMAT_VERSION}.`),
    clearUserData() {
      createJsonStorage(keyValueStore, USER_KEY_PREFIX).clear();
      door.clearManifest();
      return secrets.clear();
    },
  };
}
