import { createMMKV } from 'react-native-mmkv';

/** Synchronous storage for data that is not secret. Uninstalling the app deletes it. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

export const keyValueStore: KeyValueStore = createMMKV({ id: 'cocuyo' });
