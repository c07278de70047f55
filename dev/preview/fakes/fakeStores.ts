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
