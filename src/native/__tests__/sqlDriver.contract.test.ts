import { mkdir } from '@dr.pogodin/react-native-fs';
import { createStatementExecutor } from '../../browser/sql/statementExecutor';
import { openStore } from '../../db/openStore';
import { getSettings } from '../../db/settings';
import { runInTransaction } from '../../db/transaction';
import { createNitroSqliteDouble } from '../../test-utils/nitroSqliteDouble';

let mockNativeSqlite;

// The library's own JavaScript runs, queue included; only its C++ object is replaced.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

/** Each call stands for a new JS runtime over the same native object. */
function loadNativeDriver() {
  let driver;
  jest.isolateModules(() => {
    driver = require('../sqlDriver').nativeSqlDriver;
  });
  return driver;
}

async function openBrowserExecutor() {
  const database = new globalThis.sqlite3.oo1.DB();
  const executeStatement = createStatementExecutor(database);
  return { execute: async (sql, params = []) => executeStatement(sql, params) };
}

beforeEach(() => {
  mockNativeSqlite = createNitroSqliteDouble();
});

describe.each([
  ['browser', openBrowserExecutor],
  ['phone', () => loadNativeDriver().open({})],
])('the %s SQL driver', (_platform, openExecutor) => {
  let db;
  const insertValue = value => db.execute('INSERT INTO items VALUES (?)', [value]);
  const listRows = () => db.execute('SELECT value FROM items ORDER BY rowid');

  beforeEach(async () => {
    db = await openExecutor();
    await db.execute('CREATE TABLE items (value UNIQUE)');
  });

  test.each([null, 0, -1.5, Number.MAX_SAFE_INTEGER, '', "é 😀 '); --"])(
    'round-trips %p',
    async value => {
      await insertValue(value);
      expect(await listRows()).toEqual([{ value }]);
    },
  );

  test('binds a whole number above 32 bits as an integer', async () => {
    expect(await db.execute('SELECT typeof(?) AS type', [2 ** 40])).toEqual([{ type: 'integer' }]);
  });

  test('binds numbered parameters by position', async () => {
    expect(await db.execute('SELECT ?2 || ?1 || ?2 AS text', ['a', 'b'])).toEqual([
      { text: 'bab' },
    ]);
  });

  test('resolves to no rows for a write', async () => {
    expect(await insertValue(1)).toEqual([]);
  });

  test('runs only the first statement of a string', async () => {
    await db.execute('INSERT INTO items VALUES (1); INSERT INTO items VALUES (2)');
    expect(await listRows()).toEqual([{ value: 1 }]);
  });

  test('runs concurrent calls in call order', async () => {
    const [, rows] = await Promise.all([insertValue(1), listRows(), insertValue(2)]);
    expect(rows).toEqual([{ value: 1 }]);
  });

  test('rejects with the message of SQLite', async () => {
    await insertValue(1);
    await expect(insertValue(1)).rejects.toHaveProperty(
      'message',
      expect.stringContaining('UNIQUE constraint failed'),
    );
  });

  test('keeps a committed transaction and rolls back a failed one', async () => {
    await runInTransaction(db, () => insertValue(1));
    const failure = runInTransaction(db, () => Promise.all([2, 1, 3].map(insertValue)));
    await expect(failure).rejects.toBeDefined();
    expect(await listRows()).toEqual([{ value: 1 }]);
  });
});

describe('opening the database on a phone', () => {
  test('creates the schema', async () => {
    const store = await openStore(loadNativeDriver());
    expect(await store.read(getSettings)).toMatchObject({ theme: 'system' });
  });

  test('excludes the database directory from iCloud backups', async () => {
    const openSpy = jest.spyOn(mockNativeSqlite, 'open');
    await loadNativeDriver().open({});
    const [, location] = openSpy.mock.lastCall;
    expect(mkdir).toHaveBeenLastCalledWith(`/documents/${location}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('after a JS reload keeps only the committed rows', async () => {
    const oldConnection = await loadNativeDriver().open({});
    await oldConnection.execute('CREATE TABLE items AS SELECT 1 AS value');
    await oldConnection.execute('BEGIN');
    await oldConnection.execute('INSERT INTO items VALUES (2)');
    const connection = await loadNativeDriver().open({});
    expect(await connection.execute('SELECT value FROM items')).toEqual([{ value: 1 }]);
  });

  test('works again after a close', async () => {
    const driver = loadNativeDriver();
    await (await driver.open({})).close();
    expect(await (await driver.open({})).execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  test('rejects when SQLite cannot open the file', async () => {
    jest.spyOn(mockNativeSqlite, 'open').mockImplementation(() => {
      throw new Error('unable to open database file');
    });
    await expect(loadNativeDriver().open({})).rejects.toThrow('unable to open database file');
  });
});
