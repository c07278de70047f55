jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn() })),
  deleteMMKV: jest.fn(),
}));

/** Evaluates the adapter again, as a new process would. */
function loadEncryptedStore() {
  jest.resetModules();
  return { ...jest.requireMock('react-native-mmkv'), ...jest.requireActual('./encryptedStore') };
}

it('deletes the file of a store whose key is unavailable', () => {
  const { encryptedStore, deleteMMKV } = loadEncryptedStore();

  encryptedStore.clear();

  expect(deleteMMKV).toHaveBeenCalledWith('cocuyo.encrypted');
});

it('empties an open store without freeing its native instance', () => {
  const { encryptedStore, deleteMMKV } = loadEncryptedStore();
  const instance = encryptedStore.open('key');

  encryptedStore.clear();

  expect(instance.clearAll).toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('applies a new key to the open instance', () => {
  const { encryptedStore } = loadEncryptedStore();
  const instance = encryptedStore.open('first key');

  encryptedStore.open('second key');

  expect(instance.encrypt).toHaveBeenCalledWith('second key', 'AES-256');
});
