const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_BYTES = 2048;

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
