import type { EncryptedStore } from '@cocuyo/mobile/services/device/encryptedStore';
import type { KeyValueStore } from '@cocuyo/mobile/services/device/keyValueStore';
import type { SecureStore } from '@cocuyo/mobile/services/device/secureStore';

// Session storage belongs to one tab, so each tab acts as a separate phone.
export const fakeKeyValueStore: KeyValueStore = {
  getString: (key) => sessionStorage.getItem(key) ?? undefined,
  getAllKeys: () => Object.keys(sessionStorage),
  set: (key, value) => sessionStorage.setItem(key, value),
  remove: (key) => sessionStorage.removeItem(key),
};

export const fakeSecureStore: SecureStore = {
  getItem: async (key) => sessionStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => sessionStorage.removeItem(`secure.${key}`),
};

const ENCRYPTED_KEY_PREFIX = 'encrypted.';

function listEncryptedKeys(): string[] {
  return Object.keys(sessionStorage).filter((key) => key.startsWith(ENCRYPTED_KEY_PREFIX));
}

/** Stores plain text. */
export const fakeEncryptedStore: EncryptedStore = {
  open: () => ({
    getString: (key) => fakeKeyValueStore.getString(ENCRYPTED_KEY_PREFIX + key),
    getAllKeys: () => listEncryptedKeys().map((key) => key.slice(ENCRYPTED_KEY_PREFIX.length)),
    set: (key, value) => fakeKeyValueStore.set(ENCRYPTED_KEY_PREFIX + key, value),
    remove: (key) => fakeKeyValueStore.remove(ENCRYPTED_KEY_PREFIX + key),
  }),
  clear: () => listEncryptedKeys().forEach(fakeKeyValueStore.remove),
};
