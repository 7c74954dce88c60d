import fc from 'fast-check';
import { FileError } from '../../../domain/transfer/fileError';
import { databaseArbitrary, writeGeneratedContent } from '../../../test-utils/databaseArbitrary';
import { createTestContext } from '../../../test-utils/testContext';
import { dumpDatabase, exportBackupText, importBackupText } from '../../../test-utils/transfer';
import { deleteAllData } from '../../deleteAllData';

const SEED = 20270121;
const DEVICE_COLUMNS = ['parameterKey', 'lastBackupAt'];
const REPLACEMENTS = [undefined, null, true, -1, 0.5, 1e300, '', 'x', '2026-02-30', [], [null], {}];

function assertProperty(numRuns, ...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), { seed: SEED, numRuns });
}

async function createFilledContext(content) {
  const context = await createTestContext();
  await writeGeneratedContent(context, content);
  return context;
}

/** Every column that a backup must restore. Entries keep their order through `sequence`. */
async function dumpPortableContent({ store }) {
  const dump = await store.read(dumpDatabase);
  const parameterIds = new Map(dump.parameters.map(row => [row.parameterKey, row.id]));
  dump.entries.forEach(row => (row.parameterId = parameterIds.get(row.parameterKey)));
  const omitDeviceColumn = (column, value) => (DEVICE_COLUMNS.includes(column) ? undefined : value);
  return Object.values(dump).map(rows =>
    rows.map(row => JSON.stringify(row, omitDeviceColumn)).sort(),
  );
}

function listFields(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { container, key },
    ...(value && typeof value === 'object' ? listFields(value) : []),
  ]);
}

async function expectAllOrNothing(content, fitsInString) {
  const context = await createTestContext();
  const before = await context.store.read(dumpDatabase);
  const outcome = await importBackupText(context, content, { fitsInString }).catch(error => error);
  const after = await context.store.read(dumpDatabase);
  if (outcome instanceof FileError) {
    expect(after).toEqual(before);
    return;
  }
  const { entries, parameters } = JSON.parse(content.toString());
  expect(outcome).toMatchObject({ entries: { added: entries.length } });
  expect([after.entries.length, after.parameters.length]).toEqual([
    entries.length,
    parameters.length,
  ]);
}

let sampleText;
beforeAll(async () => {
  const [content] = fc.sample(databaseArbitrary, { seed: SEED, numRuns: 1 });
  sampleText = await exportBackupText(await createFilledContext(content));
});

test('export, delete all and import restores every field', () =>
  assertProperty(40, databaseArbitrary, fc.boolean(), async (content, fitsInString) => {
    const context = await createFilledContext(content);
    const text = await exportBackupText(context);
    const expected = await dumpPortableContent(context);
    await deleteAllData(context);
    await importBackupText(context, text, { fitsInString });
    expect(await dumpPortableContent(context)).toEqual(expected);
  }));

test('a second import into other data changes nothing', () =>
  assertProperty(25, databaseArbitrary, databaseArbitrary, async (fileContent, localContent) => {
    const text = await exportBackupText(await createFilledContext(fileContent));
    const context = await createFilledContext(localContent);
    await importBackupText(context, text);
    const expected = await context.store.read(dumpDatabase);
    const unchanged = { added: 0, updated: 0 };
    expect(await importBackupText(context, text)).toMatchObject({
      entries: unchanged,
      parameters: unchanged,
      otherRecords: unchanged,
    });
    expect(await context.store.read(dumpDatabase)).toEqual(expected);
  }));

test('a file truncated at any byte is refused as ending early and changes nothing', async () => {
  const context = await createTestContext();
  const expected = await context.store.read(dumpDatabase);
  const bytes = Buffer.from(sampleText.trimEnd());
  for (let length = 1; length < bytes.length; length++) {
    const fitsInString = length % 2 === 0;
    const error = await importBackupText(context, bytes.subarray(0, length), {
      fitsInString,
    }).catch(reason => reason);
    expect([length, error.problem]).toEqual([length, { code: 'truncated' }]);
  }
  expect(await context.store.read(dumpDatabase)).toEqual(expected);
});

test('a file with one byte replaced is applied completely or refused', () =>
  assertProperty(
    120,
    fc.noBias(fc.nat()),
    fc.nat(255),
    fc.boolean(),
    (index, byte, fitsInString) => {
      const bytes = Buffer.from(sampleText);
      bytes[index % bytes.length] = byte;
      return expectAllOrNothing(bytes, fitsInString);
    },
  ));

test('a file with one field replaced is applied completely or refused', () =>
  assertProperty(
    250,
    fc.noBias(fc.nat()),
    fc.constantFrom(...REPLACEMENTS),
    (index, replacement) => {
      const backup = JSON.parse(sampleText);
      const fields = listFields(backup);
      const { container, key } = fields[index % fields.length];
      container[key] = replacement;
      return expectAllOrNothing(JSON.stringify(backup), true);
    },
  ));
