import { buildParameter } from '../../../dev/seed';
import { createTestClock } from '../../test-utils/testClock';
import { getNextFireMs, planReminders } from '../reminderPlan';
import { parseClockTime } from '../time';

const weight = buildParameter({ name: 'Weight' });

function createReminders(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    id: `reminder-${index}`,
    parameterId: 'weight',
    groupId: null,
    time: '08:00',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    updatedAt: index,
    ...fields,
  }));
}

test.each([
  ['before the clocks go back', '08:00', null, '2026-10-31T00:00Z', '2026-10-31T12:00Z'],
  ['after the clocks go back', '08:00', null, '2026-10-31T12:00Z', '2026-11-01T13:00Z'],
  ['once in a repeated hour', '01:30', null, '2026-11-01T05:30Z', '2026-11-02T06:30Z'],
  ['after a skipped hour', '02:30', null, '2026-03-08T00:00Z', '2026-03-08T07:30Z'],
  ['a week after its weekday', '08:00', 1, '2026-06-08T12:00Z', '2026-06-15T12:00Z'],
])('in New York a trigger fires %s', (_title, time, weekday, after, expected) => {
  const zone = createTestClock(after, 'America/New_York');
  const trigger = { minuteOfDay: parseClockTime(time), weekday };
  expect(getNextFireMs(trigger, Date.parse(after), zone)).toBe(Date.parse(expected));
});

test('10 reminders on all seven days take one daily trigger each', () => {
  const triggers = planReminders(createReminders(10), [weight], []).flatMap(plan => plan.triggers);
  expect(triggers.map(trigger => trigger.weekday)).toEqual(Array(10).fill(null));
});

test('the reminder that exceeds 50 triggers is reported', () => {
  const plan = planReminders(createReminders(11, { weekdays: [1, 2, 3, 4, 5] }), [weight], []);
  expect(plan.flatMap(({ triggers }) => triggers)).toHaveLength(50);
  expect(plan.filter(({ status }) => status === 'overLimit')).toMatchObject([
    { reminder: { id: 'reminder-10' } },
  ]);
});

test('a group without an active parameter schedules nothing', () => {
  const reminders = createReminders(1, { parameterId: null, groupId: 'body' });
  const parameters = [{ ...weight, groupId: 'body', archived: true }];
  expect(planReminders(reminders, parameters, [{ id: 'body', name: 'Body' }])).toMatchObject([
    { status: 'emptyGroup', triggers: [] },
  ]);
});
