import { upgradeSchema } from '../../../db/schema';
import { createFormatter } from '../../../i18n/formatter';
import { buildBackupText, buildFileEntries } from '../../../test-utils/backupFiles';
import { createMemorySqlDriver } from '../../../test-utils/memorySqlDriver';
import { createTestContext } from '../../../test-utils/testContext';
import { dumpDatabase, importBackupText } from '../../../test-utils/transfer';
import { deleteAllData } from '../../deleteAllData';

const { formatError } = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const BACKUP_TEXT = buildBackupText({ entries: buildFileEntries(12_000) });
const INTACT = [{ integrity_check: 'ok' }];

const checkIntegrity = db => db.execute('PRAGMA integrity_check');

async function limitFreePages(db, freePageCount) {
  const [{ page_count: pageCount }] = await db.execute('PRAGMA page_count');
  await db.execute(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
}

async function createLimitedContext(freePageCount) {
  const context = await createTestContext({
    parameters: [{ name: 'Water', entries: [['2027-01-20T08:00', 2]] }],
  });
  await context.store.read(db => limitFreePages(db, freePageCount));
  return context;
}

test.each([0, 40, 100, 150])(
  'an import with %d free pages reports it and changes nothing',
  async freePageCount => {
    const context = await createLimitedContext(freePageCount);
    const expected = await context.store.read(dumpDatabase);
    expect(await importBackupText(context, BACKUP_TEXT).catch(formatError)).toContain(
      'out of space',
    );
    expect(await context.store.read(dumpDatabase)).toEqual(expected);
    expect(await context.store.read(checkIntegrity)).toEqual(INTACT);
  },
);

test('a failed import succeeds once there is space', async () => {
  const context = await createLimitedContext(60);
  await expect(importBackupText(context, BACKUP_TEXT)).rejects.toThrow('disk is full');
  await context.store.read(db => limitFreePages(db, 10_000));
  expect((await importBackupText(context, BACKUP_TEXT)).entries.added).toBe(12_000);
});

test('delete all needs no free page', async () => {
  const context = await createLimitedContext(0);
  await deleteAllData(context);
  expect(await context.store.read(dumpDatabase)).toMatchObject({ parameters: [], entries: [] });
  expect(await context.store.read(checkIntegrity)).toEqual(INTACT);
});

test.each([2, 10, 20])(
  'a schema step with %d free pages leaves no table and no version',
  async freePageCount => {
    const { connection } = createMemorySqlDriver();
    await limitFreePages(connection, freePageCount);
    await expect(upgradeSchema(connection)).rejects.toThrow('disk is full');
    expect(await dumpDatabase(connection)).toEqual({});
    expect(await connection.execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    expect(await checkIntegrity(connection)).toEqual(INTACT);
  },
);
