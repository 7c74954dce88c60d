import { listEntries } from '../../../db/entries';
import { createTestContext } from '../../../test-utils/testContext';
import { deliverText, exportBackupText, importBackupText } from '../../../test-utils/transfer';
import { deleteEntry } from '../../entries';
import { exportCsv } from '../exportCsv';

function createContextWithEntries(entryCount) {
  const entries = Array(entryCount).fill(['2027-01-20T08:00', 5]);
  return createTestContext({ parameters: [{ name: 'Run', entries }] });
}

async function deleteEntries(context, limit) {
  for (const { id } of await context.store.read(db => listEntries(db, 'run', { limit }))) {
    await deleteEntry(context, id);
  }
}

test('deleted entries are added by a first import and skipped by a second', async () => {
  const context = await createContextWithEntries(3);
  const text = await exportBackupText(context);
  await deleteEntries(context, 3);
  expect((await importBackupText(context, text)).entries).toMatchObject({ added: 3, skipped: 0 });
  expect((await importBackupText(context, text)).entries).toMatchObject({ added: 0, skipped: 3 });
});

test('a second CSV export under the same name has only the remaining entries', async () => {
  const context = await createContextWithEntries(50);
  await deliverText(context, await exportCsv(context));
  await deleteEntries(context, 48);
  const text = await deliverText(context, await exportCsv(context));
  expect(text.trimEnd().split('\r\n')).toHaveLength(3);
});

test('a backup keeps commas, quotes, line breaks and emoji', async () => {
  const name = 'Run, easy';
  const note = 'A "slow" one\n😀';
  const source = await createTestContext({
    parameters: [{ name, entries: [['2027-01-20T08:00', 5, note]] }],
  });
  const target = await createTestContext();
  await importBackupText(target, await exportBackupText(source));
  expect(JSON.parse(await exportBackupText(target))).toMatchObject({
    parameters: [{ name }],
    entries: [{ note }],
  });
});
