import { createMemoryKeyValueStore } from '../../../../e2e/acceptance/harness/fakes/memoryStores';
import { migrateStorage } from './migrateStorage';

it('runs the migrations of skipped releases in order', () => {
  const store = createMemoryKeyValueStore();
  store.set('history', '1');
  const appendText = (text) => () => store.set('history', store.getString('history') + text);

  migrateStorage(store, [appendText('2'), appendText('3')]);

  expect(Object.fromEntries(store.entries)).toEqual({ history: '123', formatVersion: '3' });
});

it('resumes at the migration that was interrupted', () => {
  const store = createMemoryKeyValueStore();
  const firstMigration = jest.fn();
  const secondMigration = jest.fn().mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  expect(() => migrateStorage(store, [firstMigration, secondMigration])).toThrow('Interrupted');

  migrateStorage(store, [firstMigration, secondMigration]);

  expect(firstMigration).toHaveBeenCalledTimes(1);
  expect(secondMigration).toHaveBeenCalledTimes(2);
});
