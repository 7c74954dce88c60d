import { listParameterTags } from '../../db/parameterTags';
import { parameterTable, reminderTable, tagTable } from '../../db/tables';
import { createTestContext } from '../../test-utils/testContext';
import { deleteGroup, deleteTag, saveCategory } from '../categories';

const color = '#5B9BF0';

function createSeededContext() {
  return createTestContext({
    parameters: [{ name: 'Weight', group: 'Body', tags: ['été', 'morning'] }],
  });
}

test('tag names are unique under Unicode case folding', async () => {
  const context = await createSeededContext();
  await expect(saveCategory(context, 'tag', { name: 'ÉTÉ', color })).rejects.toThrow('nameTaken');
});

test.each([
  ['group', 31],
  ['tag', 21],
])('rejects a %s name of %d characters', async (kind, length) => {
  const context = await createSeededContext();
  await expect(saveCategory(context, kind, { name: 'x'.repeat(length), color })).rejects.toThrow(
    'textTooLong',
  );
});

test('a tag keeps its position when the case of its name changes', async () => {
  const context = await createSeededContext();
  await saveCategory(context, 'tag', { id: 'été', name: 'Été', color });
  expect(await context.store.read(tagTable.list)).toMatchObject([
    { name: 'Été', color },
    { name: 'morning' },
  ]);
});

test('deleting a group ungroups its parameters', async () => {
  const context = await createSeededContext();
  await deleteGroup(context, 'body');
  expect(await context.store.read(parameterTable.list)).toMatchObject([
    { name: 'Weight', groupId: null },
  ]);
});

test('deleting a group deletes its reminders', async () => {
  const context = await createSeededContext();
  await context.store.write(db =>
    reminderTable.upsert(db, {
      id: 'reminder',
      parameterId: null,
      groupId: 'body',
      time: '08:00',
      weekdays: [1],
      enabled: true,
      notificationIds: [],
      updatedAt: 0,
    }),
  );
  await deleteGroup(context, 'body');
  expect(await context.store.read(reminderTable.list)).toEqual([]);
});

test('undoing the deletion of a tag restores its links', async () => {
  const context = await createSeededContext();
  const link = { parameterId: 'weight', tagId: 'morning' };
  const undo = await deleteTag(context, 'morning');
  expect(await context.store.read(listParameterTags)).not.toContainEqual(link);
  await undo();
  expect(await context.store.read(listParameterTags)).toContainEqual(link);
});
