import type { SecureStore } from '../device/secureStore';
import { createSerialQueue } from '../serialQueue';

type SecretsById = Record<string, string>;

/** One secure store entry for each secret. `namespace` names a kind of secret, such as `ticket`. */
export interface SecretStorage {
  read(namespace: string, id: string): Promise<string | null>;
  write(namespace: string, secrets: SecretsById): Promise<void>;
  /** Writes `secrets` and deletes every other secret of `namespace`. */
  replace(namespace: string, secrets: SecretsById): Promise<void>;
  clear(): Promise<void>;
  /** With `getRevision`, lets `useSyncExternalStore` observe changes. */
  subscribe: (listener: () => void) => () => void;
  getRevision: () => number;
}

// The secure store cannot list its keys, so an index does. The index is in the secure store too,
// because on iOS it must survive a reinstall as the secrets do, in chunks of under 2,048 bytes.
const INDEX_KEY_PREFIX = 'index.';
const KEYS_PER_INDEX_CHUNK = 30;

async function readIndex(store: SecureStore, offset = 0): Promise<string[]> {
  const chunk = await store.getItem(INDEX_KEY_PREFIX + offset);
  if (!chunk) return [];
  return [...chunk.split(','), ...(await readIndex(store, offset + KEYS_PER_INDEX_CHUNK))];
}

async function writeIndex(store: SecureStore, keys: string[]): Promise<void> {
  let offset = 0;
  for (; offset < keys.length; offset += KEYS_PER_INDEX_CHUNK) {
    const chunk = keys.slice(offset, offset + KEYS_PER_INDEX_CHUNK).join(',');
    await store.setItem(INDEX_KEY_PREFIX + offset, chunk);
  }
  for (; await store.getItem(INDEX_KEY_PREFIX + offset); offset += KEYS_PER_INDEX_CHUNK) {
    await store.deleteItem(INDEX_KEY_PREFIX + offset);
  }
}

export function createSecretStorage(store: SecureStore): SecretStorage {
  const enqueueTask = createSerialQueue();
  const listeners = new Set<() => void>();
  let revision = 0;

  async function applyChange(change: () => Promise<unknown>): Promise<void> {
    await enqueueTask(change);
    revision += 1;
    listeners.forEach((listener) => listener());
  }

  async function writeSecrets(namespace: string, secrets: SecretsById): Promise<string[]> {
    const keys = Object.keys(secrets).map((id) => `${namespace}.${id}`);
    // Indexed first, so that an interruption cannot leave a secret that `clear` would miss.
    await writeIndex(store, [...new Set([...(await readIndex(store)), ...keys])]);
    for (const [id, secret] of Object.entries(secrets)) {
      await store.setItem(`${namespace}.${id}`, secret);
    }
    return keys;
  }

  async function deleteSecrets(isObsolete: (key: string) => boolean): Promise<void> {
    const keys = await readIndex(store);
    await Promise.all(keys.filter(isObsolete).map((key) => store.deleteItem(key)));
    await writeIndex(
      store,
      keys.filter((key) => !isObsolete(key)),
    );
  }

  return {
    read: (namespace, id) => store.getItem(`${namespace}.${id}`),
    write: (namespace, secrets) => applyChange(() => writeSecrets(namespace, secrets)),
    replace: (namespace, secrets) =>
      applyChange(async () => {
        const currentKeys = await writeSecrets(namespace, secrets);
        await deleteSecrets((key) => key.startsWith(`${namespace}.`) && !currentKeys.includes(key));
      }),
    clear: () => applyChange(() => deleteSecrets(() => true)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
  };
}
