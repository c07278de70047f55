import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './keyValueStore';

/** Synchronous storage for secret data that is too large for the secure store. */
export interface EncryptedStore {
  /** `encryptionKey` is at most 32 bytes of UTF-8, which is MMKV's limit for AES-256. */
  open(encryptionKey: string): KeyValueStore;
  /** Deletes every entry. It needs no key. */
  clear(): void;
}

const STORE_ID = 'cocuyo.encrypted';
const ENCRYPTION_TYPE = 'AES-256';

let instance: MMKV | undefined;

export const encryptedStore: EncryptedStore = {
  open(encryptionKey) {
    // MMKV caches an instance by its id, so creating it again would keep the previous key.
    instance?.encrypt(encryptionKey, ENCRYPTION_TYPE);
    instance ??= createMMKV({ id: STORE_ID, encryptionKey, encryptionType: ENCRYPTION_TYPE });
    return instance;
  },
  clear() {
    // `deleteMMKV` frees an open instance, which the library's AppState listener still uses.
    if (instance) instance.clearAll();
    else deleteMMKV(STORE_ID);
  },
};
