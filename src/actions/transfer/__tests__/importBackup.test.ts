import { getLatestEntries } from '../../../db/entries';
import { getSettings } from '../../../db/settings';
import {
  buildBackupText,
  buildFileEntries,
  buildFileEntry,
  buildFileParameter,
  NEWER,
  OLDER,
} from '../../../test-utils/backupFiles';
import traveller from '../../../test-utils/fixtures/traveller.backup.json';
import { createTestContext } from '../../../test-utils/testContext';
import {
  dumpDatabase,
  exportBackupText,
  importBackupText,
  importSections,
} from '../../../test-utils/transfer';
import { savePreferences } from '../../preferences';
import { importBackup } from '../importBackup';
import { TransferCancelledError } from '../monitor';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const readTables = () => context.store.read(dumpDatabase);
const buildParameters = names => [...names].map(name => buildFileParameter(name));
const buildGroup = (id, name, fields = {}) => ({
  id,
  name,
  color: '#8DC28A',
  sortOrder: 0,
  ...fields,
});

test('the traveller backup imports, and exports with the same records', async () => {
  const result = await importBackupText(context, JSON.stringify(traveller));
  const { parameters, entries, dashboardCards } = traveller;
  expect(result.entries).toEqual({ added: 1500, updated: 0, skipped: 0 });
  expect(JSON.parse(await exportBackupText(context))).toMatchObject({
    parameters,
    entries,
    dashboardCards,
  });
});

test('cancelling the picker is not an error', async () => {
  expect(await importBackup(context)).toBeNull();
});

test('a cancellation after the first batch rolls everything back', async () => {
  const expected = await readTables();
  const controller = new AbortController();
  const monitor = {
    signal: controller.signal,
    onProgress: ratio => ratio > 0.5 && controller.abort(),
  };
  const text = buildBackupText({ entries: buildFileEntries(11_000) });
  await expect(importBackupText(context, text, { monitor })).rejects.toThrow(
    TransferCancelledError,
  );
  expect(await readTables()).toEqual(expected);
});

describe('entries', () => {
  test('the newer record wins, and a tie keeps the local one', async () => {
    await importSections(context, {
      entries: [
        buildFileEntry('a'),
        buildFileEntry('b'),
        buildFileEntry('c', { updatedAt: NEWER }),
      ],
    });
    const result = await importSections(context, {
      entries: [
        buildFileEntry('a', { numValue: 2, updatedAt: NEWER }),
        ...['b', 'c', 'd'].map(id => buildFileEntry(id, { numValue: 2 })),
      ],
    });
    expect(result.entries).toEqual({ added: 1, updated: 1, skipped: 2 });
    expect((await readTables()).entries.map(row => row.scaledValue / 10_000)).toEqual([2, 1, 1, 2]);
  });

  test('of equal instants, the last in the file is the latest', async () => {
    await importSections(context, { entries: ['z', 'a', 'm'].map(id => buildFileEntry(id)) });
    expect((await context.store.read(getLatestEntries)).Weight.id).toBe('m');
  });

  test("the parameter's range and decimals do not apply", async () => {
    await importSections(context, {
      parameters: [buildFileParameter('Weight', { max: 10, decimals: 0 })],
      entries: [buildFileEntry('a', { numValue: 72.4567 })],
    });
    expect((await readTables()).entries[0].scaledValue).toBe(724_567);
  });

  test.each([
    [0.30000000000000004, 3000],
    [1.00005, 10_001],
    [-2.00005, -20_001],
    [1e-9, 0],
  ])('%d is rounded to %d ten-thousandths', async (numValue, expected) => {
    await importSections(context, { entries: [buildFileEntry('a', { numValue })] });
    expect((await readTables()).entries[0].scaledValue).toBe(expected);
  });
});

describe('parameters', () => {
  test('a name in use gets the first free suffix', async () => {
    await importSections(context, { parameters: buildParameters(['weight']) });
    const { renames } = await importSections(context, {
      parameters: buildParameters(['Weight', 'Weight (2)']),
    });
    expect(renames).toEqual([{ oldName: 'Weight', newName: 'Weight (3)' }]);
  });

  test('a suffixed name stays within 40 characters', async () => {
    const name = '😀'.repeat(40);
    await importSections(context, {
      parameters: ['a', 'b'].map(id => buildFileParameter(id, { name })),
    });
    expect((await readTables()).parameters[1].name).toBe(`${'😀'.repeat(36)} (2)`);
  });

  test('those over the free limit arrive archived, with their entries', async () => {
    await importSections(context, { parameters: buildParameters('ABCDEFGH') });
    const result = await importSections(context, {
      parameters: buildParameters('WXYZ'),
      entries: [buildFileEntry('a', { parameterId: 'Z' })],
    });
    expect(result).toMatchObject({ archivedNames: ['Y', 'Z'], entries: { added: 1 } });
    expect((await readTables()).parameters.filter(row => row.archived)).toMatchObject([
      { id: 'Y' },
      { id: 'Z' },
    ]);
  });

  test('an update archives none of the active parameters of a lapsed subscriber', async () => {
    const parameters = buildParameters('ABCDEFGHIJKL');
    await context.devTools.setPro(true);
    await importSections(context, { parameters });
    await context.devTools.setPro(false);
    const result = await importSections(context, {
      parameters: parameters.map(parameter => ({ ...parameter, updatedAt: NEWER })),
    });
    expect(result).toMatchObject({ parameters: { updated: 12 }, archivedNames: [] });
  });

  test('an update cannot unarchive past the free limit', async () => {
    await importSections(context, { parameters: buildParameters('ABCDEFGHIJK') });
    const result = await importSections(context, {
      parameters: [buildFileParameter('K', { updatedAt: NEWER })],
    });
    expect(result.archivedNames).toEqual(['K']);
  });
});

describe('two versions of a parameter that differ in type', () => {
  const numberVersion = { entries: [buildFileEntry('number')] };
  const textVersion = {
    parameters: [buildFileParameter('Weight', { type: 'text', updatedAt: NEWER })],
    entries: [buildFileEntry('text', { numValue: null, textValue: 'heavy' })],
  };

  test.each([
    ['newer', numberVersion, textVersion],
    ['older', textVersion, numberVersion],
  ])(
    "stay separate when the file's is %s, also after a second import",
    async (_, local, incoming) => {
      for (const sections of [local, incoming, incoming]) {
        await importSections(context, sections);
      }
      const { parameters, entries } = await readTables();
      expect(parameters.map(row => row.name)).toEqual(['Weight', 'Weight (2)']);
      expect(entries).toMatchObject(
        parameters.map(({ type, parameterKey }) => ({ id: type, parameterKey })),
      );
    },
  );

  test('merge when the older one has no entries', async () => {
    await importSections(context, {});
    await importSections(context, textVersion);
    expect((await readTables()).parameters).toMatchObject([{ name: 'Weight', type: 'text' }]);
  });
});

describe('groups and tags', () => {
  test('a record without updatedAt keeps the local one', async () => {
    await importSections(context, { groups: [buildGroup('g', 'Body')] });
    await importSections(context, { groups: [buildGroup('g', 'Mind')] });
    expect((await readTables()).groups).toMatchObject([{ name: 'Body' }]);
  });

  test('tags with the same name become one', async () => {
    await importSections(context, { tags: [{ id: 'local', name: 'Été' }] });
    await importSections(context, {
      tags: [{ id: 'incoming', name: 'éTÉ' }],
      parameterTags: [{ parameterId: 'Weight', tagId: 'incoming' }],
    });
    expect(await readTables()).toMatchObject({
      tags: [{ id: 'local' }],
      parameterTags: [{ tagId: 'local' }],
    });
  });

  test('a group renamed to a name in use passes its parameters and reminders on', async () => {
    await importSections(context, {
      groups: [buildGroup('a', 'Body'), buildGroup('b', 'Health')],
      parameters: [buildFileParameter('Weight', { groupId: 'a' })],
      reminders: [{ id: 'r', groupId: 'a', time: '08:00', weekdays: [1], enabled: true }],
    });
    await importSections(context, { groups: [buildGroup('a', 'Health', { updatedAt: NEWER })] });
    expect(await readTables()).toMatchObject({
      groups: [{ id: 'b' }],
      parameters: [{ groupId: 'b' }],
      reminders: [{ groupId: 'b' }],
    });
  });
});

describe('settings', () => {
  const settings = { theme: 'dark', weekStart: 0 };

  test("unchanged settings yield to the file's", async () => {
    await importSections(context, { settings });
    expect(await context.store.read(getSettings)).toMatchObject(settings);
  });

  test.each([
    [undefined, 'light'],
    [OLDER, 'light'],
    ['2030-01-01T00:00:00Z', 'dark'],
  ])('with updatedAt %s in the file, a chosen light theme becomes %s', async (updatedAt, theme) => {
    await savePreferences(context, { theme: 'light' });
    await importSections(context, { settings: { ...settings, updatedAt } });
    expect(await context.store.read(getSettings)).toMatchObject({ theme });
  });

  test('an imported day start applies to local and incoming entries alike', async () => {
    const timestamp = '1970-01-11T01:30:00Z';
    await importSections(context, { entries: [buildFileEntry('a', { timestamp })] });
    await importSections(context, {
      settings: { ...settings, dayStartHour: 4 },
      entries: [buildFileEntry('b', { timestamp })],
    });
    expect((await readTables()).entries.map(row => row.day)).toEqual([9, 9]);
  });

  test.each([true, false])('a file cannot change proActive from %s', async proActive => {
    await context.devTools.setPro(proActive);
    await importSections(context, {
      settings: { ...settings, proActive: !proActive, proCheckedAt: NEWER },
    });
    expect(await context.store.read(getSettings)).toMatchObject({ proActive });
  });
});

test('a goal of 3 times is paused when a newer parameter turns it into a share', async () => {
  const goal = {
    id: 'goal',
    parameterId: 'Walk',
    comparison: 'atLeast',
    target: 3,
    period: 'week',
    startDate: '2026-01-01',
    active: true,
  };
  await importSections(context, {
    parameters: [buildFileParameter('Walk', { type: 'boolean' })],
    goals: [goal],
  });
  await importSections(context, {
    parameters: [
      buildFileParameter('Walk', { type: 'boolean', aggregation: 'avg', updatedAt: NEWER }),
    ],
  });
  expect(JSON.parse(await exportBackupText(context)).goals).toMatchObject([{ active: false }]);
});
