import type { KeyValueStore } from '../device/keyValueStore';

/** Rewrites stored entries in place. It runs again if it is interrupted, and on an empty store. */
type StorageMigration = (store: KeyValueStore) => void;

const FORMAT_VERSION_KEY = 'formatVersion';

/** Append one when a stored value changes its key or shape. The first converts format 1 to 2. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

/** Converts what an earlier release stored: the first launch after an update may be offline. */
export function migrateStorage(store: KeyValueStore, migrations = STORAGE_MIGRATIONS): void {
  let formatVersion = Number(store.getString(FORMAT_VERSION_KEY) ?? 1);
  store.set(FORMAT_VERSION_KEY, String(formatVersion));
  for (const runMigration of migrations.slice(formatVersion - 1)) {
    runMigration(store);
    formatVersion += 1;
    store.set(FORMAT_VERSION_KEY, String(formatVersion));
  }
}
