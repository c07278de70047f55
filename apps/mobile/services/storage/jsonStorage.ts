import type { KeyValueStore } from '../device/keyValueStore';

export interface JsonStorage {
  /** The caller asserts the type. Returns `undefined` for a missing or unreadable entry. */
  read(name: string): unknown;
  write(name: string, value: unknown): void;
  remove(name: string): void;
  clear(): void;
}

/** Stores JSON values under the keys that start with `keyPrefix`. */
export function createJsonStorage(store: KeyValueStore, keyPrefix: string): JsonStorage {
  return {
    read(name) {
      try {
        return JSON.parse(store.getString(keyPrefix + name) ?? '');
      } catch {
        return undefined;
      }
    },
    write: (name, value) => store.set(keyPrefix + name, JSON.stringify(value)),
    remove: (name) => store.remove(keyPrefix + name),
    clear() {
      for (const key of store.getAllKeys()) {
        if (key.startsWith(keyPrefix)) store.remove(key);
      }
    },
  };
}
