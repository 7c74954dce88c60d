import { countEntries, selectEntries } from '../../../db/entries';
import { dashboardCardTable, parameterTable } from '../../../db/tables';
import { getValueKind } from '../../../domain/spreadsheet/values/valueKind';
import { parseIsoDate } from '../../../domain/time';
import { createTestContext } from '../../../test-utils/testContext';
import { exportBackupText, importBackupText } from '../../../test-utils/transfer';
import { addEntries } from '../../entries';
import { exportCsv } from '../../transfer/exportCsv';
import { TransferCancelledError } from '../../transfer/monitor';
import { importSpreadsheet } from '../importSpreadsheet';
import { pickSpreadsheet } from '../pickSpreadsheet';
import { previewSpreadsheet } from '../previewSpreadsheet';

const WATER_SHEET = 'date,Water (ml)\n2024-03-05,250\n2024-03-05,250\n2024-03-06 07:30,330';

function pickFile(context, fileName, content) {
  context.services.files.setPickedFile(fileName, content);
  return pickSpreadsheet(context, {});
}

async function previewText(context, text, targets = {}) {
  const file = await pickFile(context, 'sheet.csv', text);
  return previewSpreadsheet(context, file, { answers: {}, targets }, {});
}

async function importText(context, text, targets) {
  return importSpreadsheet(context, await previewText(context, text, targets), {});
}

async function exportText(context) {
  await exportCsv(context);
  return [...context.services.files.temporaryFiles.values()].at(-1);
}

async function listEntryContents({ store }) {
  const entries = await store.read(db =>
    selectEntries(
      db,
      'FROM entries e JOIN parameters p USING (parameterKey) ORDER BY p.name, instantMs, sequence',
    ),
  );
  return entries.map(({ instantMs, offsetMinutes, dateOnly, day, numValue, textValue, note }) => ({
    instantMs,
    offsetMinutes,
    dateOnly,
    day,
    numValue,
    textValue,
    note,
  }));
}

function countRecords({ store }) {
  return store.read(async db => ({
    entries: await countEntries(db),
    parameters: (await parameterTable.list(db)).length,
    cards: (await dashboardCardTable.list(db)).length,
  }));
}

test('a preview writes nothing', async () => {
  const context = await createTestContext();
  await previewText(context, WATER_SHEET);
  expect(await countRecords(context)).toEqual({ entries: 0, parameters: 0, cards: 0 });
});

test('two identical rows are two entries of a new parameter with a card', async () => {
  const context = await createTestContext();
  await importText(context, WATER_SHEET);
  expect(await countRecords(context)).toEqual({ entries: 3, parameters: 1, cards: 1 });
});

test('a row without a time keeps its date when the day starts later', async () => {
  const context = await createTestContext({ settings: { dayStartHour: 4 } });
  await importText(context, 'date,Water\n2024-03-05,250');
  expect(await listEntryContents(context)).toMatchObject([
    {
      dateOnly: true,
      day: parseIsoDate('2024-03-05'),
      instantMs: Date.parse('2024-03-05T00:00+01:00'),
    },
  ]);
});

describe('a second import', () => {
  test.each([
    ['the same file', WATER_SHEET, 0],
    ['a sheet that has grown by a third identical row', `${WATER_SHEET}\n2024-03-05,250`, 1],
  ])('of %s skips what is stored', async (_, text, added) => {
    const context = await createTestContext();
    await importText(context, WATER_SHEET);
    expect((await importText(context, text)).result.entries).toMatchObject({ added, skipped: 3 });
  });

  test.each([WATER_SHEET, 'date,Water\n1709643600,250'])(
    'in another time zone adds nothing (%#)',
    async text => {
      const context = await createTestContext();
      await importText(context, text);
      context.services.clock.setTimeZone('Pacific/Auckland');
      expect((await importText(context, text)).result.entries.added).toBe(0);
    },
  );

  test('finds the parameters that got a suffix or a shortened name', async () => {
    const context = await createTestContext();
    const text = `date,Arm (cm),Arm (in),Arm (in),Leg,Leg,${'N'.repeat(50)}\n2024-03-05,30,12,13,50,51,2.00005`;
    await importText(context, text);
    expect((await importText(context, text)).result.entries).toMatchObject({
      added: 0,
      skipped: 6,
    });
  });

  test('compares across pages of stored entries that share an instant', async () => {
    const context = await createTestContext();
    const text = `date,Water\n${'2024-03-05,250\n'.repeat(5001)}`;
    await importText(context, text);
    expect((await importText(context, text)).result.entries).toMatchObject({
      added: 0,
      skipped: 5001,
    });
  });
});

describe('our own CSV export', () => {
  const parameters = [
    {
      name: 'Run, easy (km)',
      entries: [
        ['2026-03-20T18:40:12.345+01:00', 1.025, 'Said "hi",\nthen left 🙂'],
        ['2026-03-21T00:00:00+00:00', -2, '=SUM(A1)'],
      ],
    },
    { name: 'Sleep', duration: true, entries: [['2026-03-20T07:00:00-03:30', 1199, 'NA']] },
    { name: 'Beers', entries: [['2026-03-20T21:00', 1]] },
    {
      name: '+Vitamin',
      type: 'boolean',
      entries: [
        ['2026-03-20T08:00', 0],
        ['2026-03-20T08:00', 0],
      ],
    },
    { name: 'Focus', type: 'rating', entries: [['2026-03-20T09:00', 4]] },
    {
      name: 'Answer',
      type: 'choice',
      options: ['yes', '-'],
      entries: [
        ['2026-03-20T09:00', 'yes'],
        ['2026-03-21T09:00', '-'],
      ],
    },
    {
      name: 'Note',
      type: 'text',
      entries: [
        ['2026-03-20T22:00', '007'],
        ['2026-03-21T22:00', 'null'],
        ['2026-03-22T22:00', '@home, "x"'],
      ],
    },
  ];

  test('gives equal entries in an empty app once the types are confirmed', async () => {
    const source = await createTestContext({ parameters });
    await importText(source, 'date,Beers\n2024-03-05,0');
    const text = await exportText(source);
    const destination = await createTestContext();
    const { columns } = await previewText(destination, text);
    const targets = Object.fromEntries(
      columns
        .filter(({ target }) => target.role === 'new')
        .map(({ key, suggestion }) => [
          key,
          {
            ...suggestion,
            kind: getValueKind({
              type: 'number',
              ...parameters.find(({ name }) => name === suggestion.name),
            }),
          },
        ]),
    );

    await importText(destination, text, targets);

    expect(await listEntryContents(destination)).toEqual(await listEntryContents(source));
    expect(await exportText(destination)).toBe(text);
  });

  test('adds nothing to the app that wrote it', async () => {
    const context = await createTestContext({ parameters, now: '2027-01-21T14:30:07.891+01:00' });
    await addEntries(context, [{ parameterId: 'beers', value: 2 }]);
    const { result } = await importText(context, await exportText(context));
    expect(result.entries).toMatchObject({ added: 0, skipped: 13 });
  });
});

test('a backup restores what a sheet with extreme dates, values and texts added', async () => {
  const source = await createTestContext();
  const longText = '🙂 '.repeat(300);
  await importText(
    source,
    [
      `Date,Water level (m\0),${'🙂'.repeat(41)},Sleep,Place,\0,Note`,
      `1800-01-01 00:00,999999999,${longText},-277777:00:00,${longText}a,1e-9,\0`,
      `2099-12-31 24:00-14:59,-999999999,\0,0:00:00.4,${longText}b,-0,${longText}`,
      '9999999999999,0.00005,=1,0:00:01,a\0b,2,"a\r\nb"',
    ].join('\n'),
  );
  const destination = await createTestContext();

  const result = await importBackupText(destination, await exportBackupText(source));

  expect(result.entries.added).toBe(14);
  expect(await listEntryContents(destination)).toEqual(await listEntryContents(source));
});

test('parameters over the free limit arrive archived with their entries', async () => {
  const parameters = Array.from({ length: 9 }, (_, index) => ({ name: `Stored ${index}` }));
  const context = await createTestContext({ parameters });
  const { result } = await importText(context, 'date,Arm,Leg\n2024-03-05,30,50');
  const storedParameters = await context.store.read(parameterTable.list);
  expect(result).toMatchObject({ archivedNames: ['Leg'], entries: { added: 2 } });
  expect(storedParameters.filter(({ archived }) => archived)).toMatchObject([{ name: 'Leg' }]);
});

test('a cancelled import changes nothing', async () => {
  const context = await createTestContext();
  const preview = await previewText(context, WATER_SHEET);
  const controller = new AbortController();
  const monitor = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importSpreadsheet(context, preview, monitor)).rejects.toThrow(
    TransferCancelledError,
  );
  expect(await countRecords(context)).toEqual({ entries: 0, parameters: 0, cards: 0 });
});

describe('undo', () => {
  test('removes what the import added and keeps what it skipped', async () => {
    const context = await createTestContext({
      parameters: [{ name: 'Arm', entries: [['2024-03-05T07:00', 30]] }],
    });
    const { undo } = await importText(
      context,
      'date,Arm,Leg\n2024-03-05 07:00,30,50\n2024-03-06 07:00,31,51',
    );
    await undo();
    expect(await countRecords(context)).toEqual({ entries: 1, parameters: 1, cards: 1 });
  });

  test('removes nothing when it is cancelled', async () => {
    const context = await createTestContext();
    const { undo } = await importText(context, WATER_SHEET);
    const controller = new AbortController();
    const monitor = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(undo(monitor)).rejects.toThrow(TransferCancelledError);
    expect(await countRecords(context)).toEqual({ entries: 3, parameters: 1, cards: 1 });
  });

  test('keeps a new parameter in which something has since been logged', async () => {
    const context = await createTestContext();
    const { undo } = await importText(context, WATER_SHEET);
    const [parameter] = await context.store.read(parameterTable.list);
    await addEntries(context, [{ parameterId: parameter.id, value: 500 }]);
    await undo();
    expect(await listEntryContents(context)).toMatchObject([{ numValue: 500 }]);
  });
});

test.each([
  ['sheet.csv', Buffer.from('\uFEFFdate,weight', 'utf16le'), 'notUtf8'],
  ['sheet.csv', Buffer.from('Datum;Größe', 'latin1'), 'notUtf8'],
  ['sheet.csv', Buffer.from('2024-03-05;70;café', 'latin1'), 'notUtf8'],
  ['sheet.xlsx', Buffer.from('PK\x03\x04\0\xFF', 'latin1'), 'workbook'],
  ['habits.zip', Buffer.from('PK\x03\x04\0\xFF', 'latin1'), 'archive'],
])('the bytes of %s are refused with their cause (%#)', async (fileName, bytes, reason) => {
  await expect(pickFile(await createTestContext(), fileName, bytes)).rejects.toMatchObject({
    reason,
  });
});
