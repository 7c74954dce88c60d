import { countEntries, listEntries } from '../../db/entries';
import { createTestContext } from '../../test-utils/testContext';
import { addEntries, deleteEntry, editEntry } from '../entries';
import { updateParameter } from '../parameters';

const listWeights = ({ store }) => store.read(db => listEntries(db, 'weight', { limit: 10 }));

async function createContextWithEntry() {
  const entries = [['2026-03-20T18:40:12+01:00', 68.25, 'Hotel scale']];
  const context = await createTestContext({
    parameters: [{ name: 'Weight', decimals: 1, entries }],
  });
  const [entry] = await listWeights(context);
  return { context, entry: { ...entry, updatedAt: expect.any(Number) } };
}

test('100 quick taps in one millisecond add 100 entries to 12,000', async () => {
  const entries = Array(12_000).fill(['2027-01-20T08:00+01:00', 250]);
  const context = await createTestContext({ parameters: [{ name: 'Water', entries }] });
  const addWater = () => addEntries(context, [{ parameterId: 'water', value: 250 }]);
  await Promise.all(Array.from({ length: 100 }, addWater));
  expect(await context.store.read(countEntries)).toBe(12_100);
});

test('a group with one invalid value stores nothing', async () => {
  const context = await createTestContext({
    parameters: [{ name: 'Systolic' }, { name: 'Pulse', max: 250 }],
  });
  const newEntries = [
    { parameterId: 'systolic', value: 120 },
    { parameterId: 'pulse', value: 620 },
  ];
  await expect(addEntries(context, newEntries)).rejects.toThrow(/outOfRange/);
  expect(await context.store.read(countEntries)).toBe(0);
});

test('a time in the future is rejected', async () => {
  const context = await createTestContext({ parameters: [{ name: 'Weight' }] });
  const timestamp = { instantMs: context.services.clock.getNowMs() + 1, offsetMinutes: 60 };
  await expect(
    addEntries(context, [{ parameterId: 'weight', value: 70 }], timestamp),
  ).rejects.toThrow(/futureTime/);
});

test('editing the value leaves the timestamp and the note alone', async () => {
  const { context, entry } = await createContextWithEntry();
  await editEntry(context, entry.id, { value: 68.7 });
  expect(await listWeights(context)).toEqual([{ ...entry, numValue: 68.7 }]);
});

test('editing the note leaves digits that the parameter no longer allows', async () => {
  const { context, entry } = await createContextWithEntry();
  await editEntry(context, entry.id, { note: '' });
  expect(await listWeights(context)).toEqual([{ ...entry, note: null }]);
});

test('Undo reverts an edit', async () => {
  const { context, entry } = await createContextWithEntry();
  const { undo } = await editEntry(context, entry.id, { value: 70, note: 'Typo' });
  await undo();
  expect(await listWeights(context)).toEqual([entry]);
});

test('Undo refuses to restore an entry after its parameter has changed type', async () => {
  const { context, entry } = await createContextWithEntry();
  const undo = await deleteEntry(context, entry.id);
  await updateParameter(context, 'weight', {
    name: 'Weight',
    type: 'text',
    color: '#8DC28A',
    groupId: null,
  });
  await expect(undo()).rejects.toMatchObject({ violation: { code: 'typeChanged' } });
});

test('Undo restores a deleted entry', async () => {
  const { context, entry } = await createContextWithEntry();
  const undo = await deleteEntry(context, entry.id);
  expect(await listWeights(context)).toEqual([]);
  await undo();
  expect(await listWeights(context)).toEqual([entry]);
});
