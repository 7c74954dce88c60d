import { listEntries } from '../../db/entries';
import {
  dashboardCardTable,
  goalTable,
  reminderTable,
  tagTable,
  widgetConfigTable,
} from '../../db/tables';
import { createTestContext } from '../../test-utils/testContext';
import { deleteTag } from '../categories';
import { deleteCard, saveCard } from '../dashboardCards';
import { deleteEntry } from '../entries';
import { deleteGoal } from '../goals';
import { deleteParameter } from '../parameters';
import { deleteReminder, saveReminder } from '../reminders/editReminders';
import { deleteWidgetConfig } from '../widgets/widgetConfigs';

const WATER = {
  name: 'Water',
  tags: ['daily'],
  goals: [{ comparison: 'atLeast', target: 2000, period: 'day' }],
  widgets: ['latest'],
  entries: [
    ['2027-01-20T08:00', 250],
    ['2027-01-20T08:00', 500],
  ],
};
const REMINDER = {
  parameterId: 'water',
  groupId: null,
  time: '20:00',
  weekdays: [1],
  enabled: true,
};

async function createWaterContext() {
  const context = await createTestContext({ parameters: [WATER] });
  await saveReminder(context, REMINDER);
  context.services.clock.setNow('2027-01-22T09:00Z');
  return context;
}

describe.each([
  ['a card', dashboardCardTable, deleteCard],
  ['a goal', goalTable, deleteGoal],
  ['a reminder', reminderTable, deleteReminder],
  ['a widget setup', widgetConfigTable, deleteWidgetConfig],
])('undoing the deletion of %s', (_, table, deleteRecord) => {
  test('restores every field, including updatedAt', async () => {
    const context = await createWaterContext();
    const [record] = await context.store.read(table.list);
    const undo = await deleteRecord(context, record.id);
    expect(await context.store.read(table.list)).toEqual([]);
    await undo();
    expect(await context.store.read(table.list)).toEqual([record]);
  });

  test('is rejected once its parameter is deleted', async () => {
    const context = await createWaterContext();
    const [record] = await context.store.read(table.list);
    const undo = await deleteRecord(context, record.id);
    await deleteParameter(context, 'water');
    await expect(undo()).rejects.toThrow('recordMissing');
  });
});

test('a card for a deleted parameter is rejected as recordMissing', async () => {
  const draft = { parameterId: 'deleted', kind: 'latest', period: 'day' };
  await expect(saveCard(await createWaterContext(), draft)).rejects.toThrow('recordMissing');
});

test('a tag is restored although its parameter has been deleted', async () => {
  const context = await createWaterContext();
  const undo = await deleteTag(context, 'daily');
  await deleteParameter(context, 'water');
  await undo();
  expect(await context.store.read(tagTable.list)).toMatchObject([{ name: 'daily' }]);
});

test('a restored entry keeps its order among entries with the same instant', async () => {
  const context = await createWaterContext();
  const listWater = () => context.store.read(db => listEntries(db, 'water', { limit: 2 }));
  const [, earlierEntry] = await listWater();
  const undo = await deleteEntry(context, earlierEntry.id);
  await undo();
  expect(await listWater()).toMatchObject([{ numValue: 500 }, { numValue: 250 }]);
});
