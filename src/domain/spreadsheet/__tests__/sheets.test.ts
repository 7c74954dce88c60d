import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findColumn, getValues, listNotes, listOpenTopics, listTimes, planText } from './planText';

function planFixture(fileName, options) {
  return planText(readFileSync(join(__dirname, 'fixtures', fileName), 'utf8'), options);
}

test('title-semicolons.csv gives three weights in kg with two notes', async () => {
  const plan = await planFixture('title-semicolons.csv');
  expect(findColumn(plan, 'Gewicht').parameter).toMatchObject({ unit: 'kg', decimals: 1 });
  expect(getValues(plan)).toEqual({ Gewicht: [81.4, 81, 80.6] });
  expect(listTimes(plan)).toEqual(['2024-02-03', '2024-02-04', '2024-02-14']);
  expect(listNotes(plan, 'Gewicht')).toEqual([null, 'nach dem Lauf', 'Grüße']);
  expect([...listOpenTopics(plan), ...plan.problems]).toEqual([]);
});

test('pressure-mdy.csv gives three parameters at month-first dates and 12-hour times', async () => {
  const plan = await planFixture('pressure-mdy.csv');
  expect(getValues(plan)).toEqual({
    SYS: [128, 134, 122, 126],
    DIA: [82, 85, 79, 80],
    Pulse: [61, 58, 64],
  });
  expect(listTimes(plan)).toEqual([
    '2024-03-04T07:05:00+01:00',
    '2024-03-04T21:40:00+01:00',
    '2024-03-15T00:10:00+01:00',
    '2024-03-15T12:10:00+01:00',
  ]);
  expect([...listOpenTopics(plan), ...plan.problems]).toEqual([]);
});

test('tabs-durations.csv asks about the comma and the durations', async () => {
  expect(listOpenTopics(await planFixture('tabs-durations.csv'))).toEqual([
    'comma',
    'durationUnit',
  ]);
});

test.each([
  ['thousands', 'hours', { Steps: [12480, 980, 8005], Sleep: [27000, 24300, 28800] }],
  ['decimal', 'minutes', { Steps: [12.48, 980, 8.005], Sleep: [450, 405, 480] }],
])('tabs-durations.csv follows the answers %s and %s', async (comma, durationUnit, expected) => {
  const plan = await planFixture('tabs-durations.csv', { answers: { comma, durationUnit } });
  expect(getValues(plan)).toEqual({ ...expected, Stretched: [1, 0, 1] });
});

test('ambiguous-dates.csv asks for the date order and shows both readings', async () => {
  const { questions } = await planFixture('ambiguous-dates.csv');
  const getDayNumber = date => Date.parse(date) / 86_400_000;
  expect(questions).toMatchObject([
    {
      example: '01/02/2024',
      answer: null,
      options: [
        { value: 'dayFirst', reading: { value: getDayNumber('2024-02-01') } },
        { value: 'monthFirst', reading: { value: getDayNumber('2024-01-02') } },
      ],
    },
  ]);
});

test('two-bad-rows.csv names lines 3 and 4 and offers the other three', async () => {
  const plan = await planFixture('two-bad-rows.csv');
  expect(plan.problems).toEqual([
    { lineNumber: 3, cause: 'invalidDate', text: '2024-02-30' },
    { lineNumber: 4, cause: 'invalidNumber', text: 'seventy', columnTitle: 'weight' },
  ]);
  expect(getValues(plan)).toEqual({ Weight: [70, 72, 73] });
});
