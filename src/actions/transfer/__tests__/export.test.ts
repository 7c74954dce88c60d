import { upsertEntries } from '../../../db/entryWrites';
import { getLatestEntries } from '../../../db/entries';
import { getSettings } from '../../../db/settings';
import { parseIsoDate } from '../../../domain/time';
import { buildFileEntries } from '../../../test-utils/backupFiles';
import { createTestContext } from '../../../test-utils/testContext';
import {
  deliverText,
  dumpDatabase,
  exportBackupText,
  importSections,
} from '../../../test-utils/transfer';
import { addEntries } from '../../entries';
import { exportBackup } from '../exportBackup';
import { exportCsv } from '../exportCsv';
import { TransferCancelledError } from '../monitor';

const TIME = '2027-01-20T08:00:00+01:00';
const WEIGHT = { name: 'Weight', entries: [[TIME, 72.5, 'after lunch']] };

function overrideOutputFile({ services: { files } }, overrides) {
  const { createFile } = files;
  files.createFile = async (...parameters) => ({
    ...(await createFile(...parameters)),
    ...overrides,
  });
}

describe('the backup', () => {
  let context;
  beforeEach(async () => {
    context = await createTestContext({ parameters: [WEIGHT], isPro: true });
  });
  const readSettings = () => context.store.read(getSettings);

  test('has a section for every table of the database', async () => {
    const tableNames = Object.keys(await context.store.read(dumpDatabase));
    const keys = Object.keys(JSON.parse(await exportBackupText(context)));
    expect(keys.sort()).toEqual(['schemaVersion', 'exportedAt', ...tableNames].sort());
  });

  test('omits the purchase state and notification ids', async () => {
    await importSections(context, {
      reminders: [{ id: 'r', parameterId: 'Weight', time: '08:00', weekdays: [1], enabled: true }],
    });
    expect(await exportBackupText(context)).not.toMatch(/proActive|proCheckedAt|notificationIds/);
  });

  test('is named after the local date', async () => {
    context.services.clock.setNow('2027-01-22T00:30:00+01:00');
    expect((await exportBackup(context)).fileName).toBe('daynotch-backup-2027-01-22.json');
  });

  test('excludes entries that are saved while it is written', async () => {
    await importSections(context, { entries: buildFileEntries(6000) });
    const onProgress = () => addEntries(context, [{ parameterId: 'weight', value: 1 }]);
    const text = await deliverText(context, await exportBackup(context, { onProgress }));
    expect(JSON.parse(text).entries).toHaveLength(6001);
  });

  test('counts as the last backup once it is delivered', async () => {
    await exportBackupText(context);
    const lastBackupAt = context.services.clock.getNowMs();
    expect(await readSettings()).toMatchObject({ lastBackupAt, unexportedSince: null });
  });

  test('does not count when the share sheet is dismissed', async () => {
    overrideOutputFile(context, { deliver: async () => 'cancelled' });
    await (await exportBackup(context)).deliver('share');
    expect(await readSettings()).toMatchObject({
      lastBackupAt: null,
      unexportedSince: Date.parse(TIME),
    });
  });

  test('is outdated from the first entry saved after it, and not by an imported backup', async () => {
    await exportBackupText(context);
    await importSections(context, { entries: buildFileEntries(1) });
    for (const now of ['2027-02-01T10:00:00Z', '2027-02-02T10:00:00Z']) {
      context.services.clock.setNow(now);
      await addEntries(context, [{ parameterId: 'weight', value: 1 }]);
    }
    expect((await readSettings()).unexportedSince).toBe(Date.parse('2027-02-01T10:00:00Z'));
  });

  test.each([
    ['a failed write', { append: () => Promise.reject(new Error('ENOSPC')) }, 'ENOSPC'],
    ['exceeding the import limit', { getByteLength: async () => 500_000_001 }, 'backupTooLarge'],
  ])('is deleted after %s', async (_, overrides, expectedMessage) => {
    overrideOutputFile(context, overrides);
    await expect(exportBackup(context)).rejects.toThrow(expectedMessage);
    expect(context.services.files.temporaryFiles.size).toBe(0);
  });

  test('is deleted after a cancellation', async () => {
    const controller = new AbortController();
    const monitor = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(exportBackup(context, monitor)).rejects.toThrow(TransferCancelledError);
    expect(context.services.files.temporaryFiles.size).toBe(0);
  });
});

describe('the CSV', () => {
  async function exportRows(context, selection) {
    const text = await deliverText(context, await exportCsv(context, {}, selection));
    return text.split('\r\n').slice(1, -1);
  }

  test('has a BOM, a header and CRLF line ends', async () => {
    const context = await createTestContext({ parameters: [WEIGHT] });
    expect(await deliverText(context, await exportCsv(context))).toBe(
      `\uFEFFparameter,timestamp,value,note\r\nWeight,${TIME},72.5,after lunch\r\n`,
    );
  });

  test.each([
    [{}, -0.0001, '-0.0001'],
    [{ type: 'boolean' }, 0, '0'],
    [{ duration: true }, 27_000, '7:30:00'],
    [{ type: 'text' }, '=1+1', "'=1+1"],
  ])('writes a value of %j, %s, as %s', async (fields, value, expected) => {
    const context = await createTestContext({
      parameters: [{ name: 'A', ...fields, entries: [[TIME, value]] }],
    });
    expect(await exportRows(context)).toEqual([`A,${TIME},${expected},`]);
  });

  test('quotes and escapes names and notes', async () => {
    const entries = [[TIME, 5, '@home "slow"\n😀']];
    const context = await createTestContext({ parameters: [{ name: '+Run, easy', entries }] });
    expect(await exportRows(context)).toEqual([`"'+Run, easy",${TIME},5,"'@home ""slow""\n😀"`]);
  });

  test('writes a date-only entry as its date', async () => {
    const context = await createTestContext({ parameters: [WEIGHT] });
    const { weight } = await context.store.read(getLatestEntries);
    await context.store.write(db => upsertEntries(db, [{ ...weight, dateOnly: true }]));
    expect(await exportRows(context)).toEqual(['Weight,2027-01-20,72.5,after lunch']);
  });

  test('contains only the selection', async () => {
    const entries = [['2027-01-19T23:59', 1], ...WEIGHT.entries, ['2027-01-21T00:00', 2]];
    const context = await createTestContext({
      parameters: [
        { name: 'Weight', entries },
        { name: 'Other', entries },
      ],
    });
    const day = parseIsoDate('2027-01-20');
    const selection = {
      parameterIds: ['weight'],
      range: { startDay: day, endDay: day },
      includesNotes: false,
    };
    expect(await exportRows(context, selection)).toEqual([`Weight,${TIME},72.5,`]);
  });

  test('has each entry once when equal instants span several pages', async () => {
    const context = await createTestContext();
    const entries = buildFileEntries(6000).map((entry, index) => ({
      ...entry,
      numValue: 6000 - index,
    }));
    await importSections(context, { entries });
    const values = (await exportRows(context)).map(row => Number(row.split(',')[2]));
    expect(values).toEqual(entries.map(entry => entry.numValue));
  });
});
