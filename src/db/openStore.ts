import type { SqlDriver, SqlOpenOptions } from '../services/sql';
import { upgradeSchema } from './schema';
import { createStore, type Store } from './store';

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  // An Android app can write to none of the directories that SQLite tries for temporary files.
  'temp_store = MEMORY',
  // Overwrites deleted content with zeros, so that it cannot be read from free pages.
  'secure_delete = ON',
  'cache_size = -16384',
];

const storesByDriver = new WeakMap<SqlDriver, Promise<Store>>();

async function connectStore(driver: SqlDriver, options: SqlOpenOptions): Promise<Store> {
  const connection = await driver.open(options);
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    await upgradeSchema(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createStore(connection);
}

/** Returns one store per driver, so that the UI and background notification handlers share a queue. */
export function openStore(driver: SqlDriver, options: SqlOpenOptions = {}): Promise<Store> {
  const existingStore = storesByDriver.get(driver);
  if (existingStore) {
    return existingStore;
  }
  const onRevoked = () => {
    storesByDriver.delete(driver);
    options.onRevoked?.();
  };
  const store = connectStore(driver, { ...options, onRevoked }).catch(error => {
    storesByDriver.delete(driver);
    throw error;
  });
  storesByDriver.set(driver, store);
  return store;
}
