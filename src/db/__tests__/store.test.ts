import { createMemorySqlDriver } from '../../test-utils/memorySqlDriver';
import { openStore } from '../openStore';
import { getSettings, updateSettings } from '../settings';

test('a failed write changes nothing and raises no revision', async () => {
  const store = await openStore(createMemorySqlDriver());
  const failingWrite = store.write(async db => {
    await updateSettings(db, { theme: 'dark' });
    throw new Error('interrupted');
  });
  await expect(failingWrite).rejects.toThrow('interrupted');
  expect((await store.read(getSettings)).theme).toBe('system');
  expect(store.getRevision()).toBe(0);
});

test('a read that is queued during a write sees its committed result', async () => {
  const store = await openStore(createMemorySqlDriver());
  store.write(db => updateSettings(db, { weekStart: 6 }));
  expect((await store.read(getSettings)).weekStart).toBe(6);
});

test('a read does not wait for an earlier read', async () => {
  const store = await openStore(createMemorySqlDriver());
  store.read(() => new Promise(() => {}));
  expect((await store.read(getSettings)).weekStart).toBe(1);
});

test('a write waits for every earlier read', async () => {
  const store = await openStore(createMemorySqlDriver());
  const slowRead = store.read(async db => {
    await new Promise(resolve => setTimeout(resolve));
    return getSettings(db);
  });
  store.read(getSettings);
  store.write(db => updateSettings(db, { weekStart: 6 }));
  expect((await slowRead).weekStart).toBe(1);
});

test('a database from a newer version is refused and left unchanged', async () => {
  const driver = createMemorySqlDriver();
  await driver.connection.execute('PRAGMA user_version = 99');
  const bytesBefore = driver.getFileBytes();
  await expect(openStore(driver)).rejects.toMatchObject({ reason: 'newerVersion' });
  expect(driver.getFileBytes().equals(bytesBefore)).toBe(true);
});
