import { createFormatter } from '../../../i18n/formatter';
import {
  buildBackupText,
  buildFileEntries,
  buildFileEntry,
  buildFileParameter,
} from '../../../test-utils/backupFiles';
import { createTestContext } from '../../../test-utils/testContext';
import { dumpDatabase, importBackupText } from '../../../test-utils/transfer';

const { formatError } = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const VALID_TEXT = buildBackupText({ entries: [buildFileEntry('a', { note: '21 °C' })] });

const buildWithEntry = (fields, index = 0) =>
  buildBackupText({ entries: [...buildFileEntries(index), buildFileEntry('last', fields)] });

async function importIntoEmptyApp(content, fileOverrides) {
  const context = await createTestContext();
  const message = await importBackupText(context, content, fileOverrides).then(
    () => null,
    formatError,
  );
  return { message, tables: await context.store.read(dumpDatabase) };
}

function mapObjects(transformEntries) {
  return JSON.stringify(JSON.parse(VALID_TEXT), (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

describe.each([
  ['read whole', { fitsInString: true }],
  ['streamed', { fitsInString: false }],
])('a file that is %s', (_, fileOverrides) => {
  test.each([
    ['a BOM', `\uFEFF${VALID_TEXT}`],
    [
      'CRLF and tabs',
      `${JSON.stringify(JSON.parse(VALID_TEXT), null, '\t')}\n\n`.replaceAll('\n', '\r\n'),
    ],
    ['reversed keys', mapObjects(entries => entries.reverse())],
    ['unknown fields', mapObjects(entries => [...entries, ['extra', [1]]])],
  ])('reads the same with %s', async (_variant, text) => {
    const { tables } = await importIntoEmptyApp(VALID_TEXT);
    expect(await importIntoEmptyApp(text, fileOverrides)).toEqual({ message: null, tables });
  });

  test.each([
    ['This file is empty.', ' \n'],
    ['The file ends early.', VALID_TEXT.slice(0, -1)],
    ['isn’t valid JSON', VALID_TEXT.replace(':', ';')],
    ['isn’t valid JSON', VALID_TEXT + VALID_TEXT],
    ['isn’t valid JSON', `// My backup\n${VALID_TEXT}`],
    ['This is a spreadsheet', 'date;weight\r\n2026-01-01;72,5'],
    ['isn’t a Daynotch backup', '[1, 2]'],
    ['isn’t a Daynotch backup', '{"trackers": []}'],
    ['isn’t UTF-8 text', Buffer.from(VALID_TEXT, 'latin1')],
    ['isn’t UTF-8 text', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le')],
  ])('is refused with "%s"', async (expected, content) => {
    expect((await importIntoEmptyApp(content, fileOverrides)).message).toContain(expected);
  });
});

test.each([
  ['made by a newer version', buildBackupText({ schemaVersion: 2, entries: 'changed' })],
  ['The “goals” part of this backup is missing', buildBackupText({ goals: undefined })],
  ['Entry 412 has an impossible date', buildWithEntry({ timestamp: '2026-02-30T10:00:00Z' }, 411)],
  [
    'Entry 1 needs a time with its UTC offset',
    buildWithEntry({ timestamp: '2026-02-03T10:00:00' }),
  ],
  ['The “schemaVersion” part of this backup', buildBackupText({ schemaVersion: '1' })],
  ['Entry 1 has no “numValue”', buildWithEntry({ numValue: null })],
  ['Entry 1 has no “timestamp”', buildWithEntry({ timestamp: undefined })],
  ['Entry 1 has an invalid “numValue”', buildWithEntry({ numValue: '72.5' })],
  ['Entry 1 has an invalid “numValue”', buildWithEntry({ numValue: 1e9 })],
  ['Entry 1 has a value that doesn’t fit', buildWithEntry({ numValue: null, textValue: 'a' })],
  ['Entry 1 has too much text in “note”', buildWithEntry({ note: 'a'.repeat(501) })],
  ['Entry 1 has a “parameterId” that matches nothing', buildWithEntry({ parameterId: 'x' })],
  ['Entry 6,001 has the same id as an earlier one', buildWithEntry({ id: 'entry-0' }, 6000)],
  ['Entry 1 is damaged', buildBackupText({ entries: [null] })],
  [
    'Parameter 2 has the same id',
    buildBackupText({ parameters: ['a', 'a'].map(id => buildFileParameter(id)) }),
  ],
  [
    'Parameter 1 has a “groupId” that matches nothing',
    buildBackupText({ parameters: [buildFileParameter('a', { groupId: 'x' })] }),
  ],
  [
    'The settings part has an invalid “weekStart”',
    buildBackupText({ settings: { theme: 'dark', weekStart: 7 } }),
  ],
])('"%s" refuses the whole file', async (expected, text) => {
  expect(await importIntoEmptyApp(text)).toMatchObject({
    message: expect.stringContaining(expected),
    tables: { parameters: [], entries: [] },
  });
});

test('a workbook is named as a spreadsheet', async () => {
  const { message } = await importIntoEmptyApp([0x50, 0x4b, 3, 4, 0xff, 0xfe], {
    name: 'Log.xlsx',
  });
  expect(message).toContain('This is a spreadsheet');
});

test('a file over the limit is refused unread, and its copy is deleted', async () => {
  const file = {
    byteLength: 500_000_001,
    readTextChunks: jest.fn(),
    release: jest.fn(async () => {}),
  };
  expect((await importIntoEmptyApp(VALID_TEXT, file)).message).toContain('limit of 500 MB');
  expect(file.readTextChunks).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
