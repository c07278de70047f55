import type { Services } from '../device';
import { createJsonStorage, type JsonStorage } from './jsonStorage';
import { createSecretStorage, type SecretStorage } from './secretStorage';

/** Increment when a cached value changes shape incompatibly: older entries are then ignored. */
const CACHE_FORMAT_VERSION = 1;
const USER_KEY_PREFIX = 'user.';

export interface AppStorage {
  /** Values that belong to the installation, such as the theme. */
  installation: JsonStorage;
  secrets: SecretStorage;
  getUserCache(userId: string): JsonStorage;
  /** Deletes every user cache and every secret. */
  clearUserData(): Promise<void>;
}

export function createAppStorage({
  keyValueStore,
  secureStore,
}: Pick<Services, 'keyValueStore' | 'secureStore'>): AppStorage {
  const secrets = createSecretStorage(secureStore);
  return {
    installation: createJsonStorage(keyValueStore, 'installation.'),
    secrets,
    getUserCache: (userId) =>
      createJsonStorage(keyValueStore, `${USER_KEY_PREFIX}${userId}.v${CACHE_FORMAT_VERSION}.`),
    clearUserData() {
      createJsonStorage(keyValueStore, USER_KEY_PREFIX).clear();
      return secrets.clear();
    },
  };
}
