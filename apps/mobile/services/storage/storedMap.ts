import type { KeyValueStore } from '../device/keyValueStore';
import { createJsonStorage } from './jsonStorage';

export interface StoredMap<Value> {
  entries: ReadonlyMap<string, Value>;
  set(id: string, value: Value): void;
  delete(id: string): void;
}

/** Loads a map that has one storage entry for each id, so that a change costs one write. */
export function loadStoredMap<Value>(store: KeyValueStore, keyPrefix: string): StoredMap<Value> {
  const storage = createJsonStorage(store, keyPrefix);
  const entries = new Map<string, Value>();

  for (const key of store.getAllKeys()) {
    const id = key.slice(keyPrefix.length);
    const value = key.startsWith(keyPrefix) ? storage.read(id) : undefined;
    if (value !== undefined) entries.set(id, value as Value);
  }

  return {
    entries,
    set(id, value) {
      storage.write(id, value);
      entries.set(id, value);
    },
    delete(id) {
      storage.remove(id);
      entries.delete(id);
    },
  };
}
