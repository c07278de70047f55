const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_BYTES = 2048;
const MAX_ENCRYPTION_KEY_BYTES = 32;

export function createMemoryKeyValueStore() {
  const entries = new Map();
  return {
    entries,
    getString: (key) => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
  };
}

/** Enforces the limits of expo-secure-store. */
export function createMemorySecureStore() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    deleteItem: async (key) => entries.delete(key),
    async setItem(key, value) {
      if (!SECURE_KEY_PATTERN.test(key) || value.length > MAX_SECURE_VALUE_BYTES) {
        throw new Error(`Invalid secure store entry: key ${key}, ${value.length} bytes`);
      }
      entries.set(key, value);
    },
  };
}

/** Enforces MMKV's key length, and opens stored entries only with the key that wrote them. */
export function createMemoryEncryptedStore() {
  const store = createMemoryKeyValueStore();
  let currentKey;
  return {
    entries: store.entries,
    clear: () => store.entries.clear(),
    open(encryptionKey) {
      if (Buffer.byteLength(encryptionKey) > MAX_ENCRYPTION_KEY_BYTES) {
        throw new Error(`encryptionKey exceeds ${MAX_ENCRYPTION_KEY_BYTES} bytes`);
      }
      if (store.entries.size > 0 && encryptionKey !== currentKey) {
        throw new Error('encryptionKey differs from the key of the stored entries');
      }
      currentKey = encryptionKey;
      return store;
    },
  };
}
