import { listEntries } from '../../db/entries';
import { reminderTable } from '../../db/tables';
import { createTestContext } from '../../test-utils/testContext';
import { deleteAllData } from '../deleteAllData';
import { addEntries } from '../entries';
import { deleteParameter } from '../parameters';
import { deleteReminder, saveReminder } from '../reminders/editReminders';
import { createReminderSync } from '../reminders/syncReminders';

const PARAMETER = { name: 'Vitamin D', type: 'boolean' };
const DRAFT = {
  id: 'evening',
  parameterId: 'vitamin-d',
  groupId: null,
  time: '20:00',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createScheduledContext() {
  const context = await createTestContext({
    now: '2027-01-21T09:00Z',
    timeZone: 'Europe/London',
    parameters: [PARAMETER],
  });
  const standIn = context.devTools.reminders;
  const sync = createReminderSync(context, standIn.scheduler);
  await standIn.setPermission('granted');
  await saveReminder(context, DRAFT);
  await sync.syncSchedule();

  async function syncAndListFireTimes() {
    await sync.syncSchedule();
    return standIn.getState().pending.map(({ fireMs }) => new Date(fireMs).toISOString());
  }

  return { ...context, ...sync, standIn, syncAndListFireTimes };
}

test('a saved reminder is scheduled and keeps its notification ids', async () => {
  const context = await createScheduledContext();
  expect(await context.syncAndListFireTimes()).toEqual(['2027-01-21T20:00:00.000Z']);
  expect(await context.store.read(reminderTable.list)).toMatchObject([
    { notificationIds: ['evening/20:00/daily'] },
  ]);
});

test('an edit replaces the triggers', async () => {
  const context = await createScheduledContext();
  await saveReminder(context, { ...DRAFT, time: '07:15', weekdays: [5, 1] });
  expect(await context.syncAndListFireTimes()).toEqual([
    '2027-01-25T07:15:00.000Z',
    '2027-01-22T07:15:00.000Z',
  ]);
});

test('a reminder set in London fires once, at 20:00, in Tokyo', async () => {
  const context = await createScheduledContext();
  context.services.clock.setTimeZone('Asia/Tokyo');
  expect(await context.syncAndListFireTimes()).toEqual(['2027-01-21T11:00:00.000Z']);
});

test.each([
  ['switching it off', context => saveReminder(context, { ...DRAFT, enabled: false })],
  ['deleting it', context => deleteReminder(context, 'evening')],
  [
    'archiving its parameter',
    context => context.devTools.loadSeed({ parameters: [{ ...PARAMETER, archived: true }] }),
  ],
  ['deleting its parameter', context => deleteParameter(context, 'vitamin-d')],
  ['denying the permission', context => context.standIn.setPermission('denied')],
])('%s cancels a reminder', async (_title, applyChange) => {
  const context = await createScheduledContext();
  await applyChange(context);
  expect(await context.syncAndListFireTimes()).toEqual([]);
});

test('Undo schedules a deleted reminder again', async () => {
  const context = await createScheduledContext();
  const undo = await deleteReminder(context, 'evening');
  await context.syncSchedule();
  await undo();
  expect(await context.syncAndListFireTimes()).toHaveLength(1);
});

test('logging an entry does not rebuild the schedule', async () => {
  const context = await createScheduledContext();
  const schedule = jest.spyOn(context.standIn.scheduler, 'schedule');
  await addEntries(context, [{ parameterId: 'vitamin-d', value: 1 }]);
  await context.syncSchedule();
  expect(schedule).not.toHaveBeenCalled();
});

test('an invalidated schedule is rebuilt without causing another revision', async () => {
  const context = await createScheduledContext();
  const revision = context.store.getRevision();
  await context.standIn.scheduler.cancelAll();
  context.invalidateSchedule();
  expect(await context.syncAndListFireTimes()).toHaveLength(1);
  expect(context.store.getRevision()).toBe(revision);
});

test('Delete all data clears pending and shown notifications', async () => {
  const context = await createScheduledContext();
  context.services.clock.setNow('2027-01-21T20:00Z');
  jest.advanceTimersByTime(1000);
  expect(context.standIn.getState().shown).toHaveLength(1);
  await deleteAllData(context);
  expect(context.standIn.getState()).toMatchObject({ pending: [], shown: [] });
});

test('the No button adds an entry while no UI is mounted', async () => {
  const { standIn, store } = await createScheduledContext();
  await standIn.emitAnswer('vitamin-d', 0);
  expect(await store.read(db => listEntries(db, 'vitamin-d', { limit: 2 }))).toMatchObject([
    { numValue: 0 },
  ]);
});
