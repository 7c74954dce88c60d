import { getValues, listOpenTopics, listProblems, listTimes, planText } from './planText';

function planDates(dates, options) {
  return planText(['Date\tWeight', ...dates.map(date => `${date}\t70`)].join('\n'), options);
}

test.each([
  '2024-03-25',
  '2024/3/25',
  '2024. 03. 25.',
  '20240325',
  '25.3.24',
  '3/25/2024',
  '25-Mar-24',
  'Monday, March 25th, 2024',
  'Mo, 25.03.2024',
  '25. Mrz 2024',
  '25 MÄRZ 2024',
  'lun. 25 mars 2024',
  'lunes, 25 de marzo de 2024',
  '25 марта 2024 г.',
  '2024年3月25日',
  '2024/3/25(月)',
  '45376',
  '2024-03-25 00:00:00',
  '2024-03-25T00:00:00Z',
])('%s is 25 March 2024 without a time', async date => {
  const plan = await planDates([date]);
  expect([listTimes(plan), listOpenTopics(plan)]).toEqual([['2024-03-25'], []]);
});

test.each([
  ['2024-07-25 19:05', '2024-07-25T19:05:00+02:00'],
  ['Jul 25, 2024 at 7:05:30\u202FPM', '2024-07-25T19:05:30+02:00'],
  ['25/7/2024 7:05 p. m.', '2024-07-25T19:05:00+02:00'],
  ['25.7.2024 19.05', '2024-07-25T19:05:00+02:00'],
  ['25/07/2024 19h05', '2024-07-25T19:05:00+02:00'],
  ['2024-07-25T19:05:30.25-04:00', '2024-07-25T19:05:30.250-04:00'],
  ['Thu Jul 25 2024 19:05:00 GMT+0530 (India Standard Time)', '2024-07-25T19:05:00+05:30'],
  ['2024-07-25T23:05:00Z', '2024-07-26T01:05:00+02:00'],
  ['2024-07-25 23:05:00+0000', '2024-07-26T01:05:00+02:00'],
  ['Thu, 25 Jul 2024 23:05:00 GMT', '2024-07-26T01:05:00+02:00'],
  ['2024. 7. 25. 오후 7:05', '2024-07-25T19:05:00+02:00'],
  ['2024/7/25 上午12:05', '2024-07-25T00:05:00+02:00'],
  ['7:05 PM, 25/07/2024', '2024-07-25T19:05:00+02:00'],
  ['Thu Jul 25 19:05:00 CEST 2024', '2024-07-25T19:05:00+02:00'],
  ['202407251905', '2024-07-25T19:05:00+02:00'],
  ['1709643600', '2024-03-05T14:00:00+01:00'],
  ['1709643600250', '2024-03-05T14:00:00.250+01:00'],
  ['2024-03-31 02:30', '2024-03-31T03:30:00+02:00'],
  ['2024-10-27 02:30', '2024-10-27T02:30:00+02:00'],
])('%s is %s in Berlin', async (date, expected) => {
  expect(listTimes(await planDates([date]))).toEqual([expected]);
});

test('an offset of zero beside other offsets is kept', async () => {
  const dates = ['2024-01-25T23:05:00+00:00', '2024-07-25T23:05:00+01:00'];
  expect(listTimes(await planDates(dates))).toEqual(dates);
});

test.each(['1024-03-06', '2204-03-06'])('reports the mistyped year of %s', async date => {
  expect(listProblems(await planDates(['2024-03-05', date]))).toEqual([[3, 'invalidDate']]);
});

test.each([
  ['3/14/2024', ['dateColumn']],
  ['2024-03-15', []],
])('a timestamp of 15 March beside the date %s opens the questions %j', async (date, expected) => {
  const plan = await planText(`Timestamp,Date,Weight\n3/15/2024 7:12:45,${date},70`);
  expect(listOpenTopics(plan)).toEqual(expected);
});

test.each([
  'Run date,Pos,Time\n2024-03-16,120,22:10',
  'Date,Score,Time\n2024-03-16,7,12:10\n2024-03-17,8,24:45',
])('asks whether Time is a duration in %j', async text => {
  expect(listOpenTopics(await planText(text))).toEqual(['timeRole']);
});

describe('minutes and seconds that a spreadsheet program has saved as hours', () => {
  const text = 'Date,5k\n2024-03-05,25:10:00\n2024-03-06,19:59:00\n2024-03-07,1:02:00';

  test('are a question', async () => {
    expect(listOpenTopics(await planText(text))).toEqual(['durationUnit']);
  });

  test('can be restored', async () => {
    const plan = await planText(text, { answers: { durationUnit: 'minutes' } });
    expect(getValues(plan)).toEqual({ '5k': [1510, 1199, 3720] });
  });
});

test('a weekday that abbreviates like a month is not taken for one', async () => {
  expect(listTimes(await planDates(['mar. 2 avr. 2024']))).toEqual(['2024-04-02']);
});

test('a two-digit year is at most ten years ahead', async () => {
  expect(listTimes(await planDates(['25.3.37', '25.3.38']))).toEqual(['2037-03-25', '1938-03-25']);
});

test.each([
  ['dates that prove both orders', ['13/01/2024', '01/14/2024']],
  ['dates that may start with the year', ['24-03-14', '24-03-15']],
])('asks for the order of %s', async (_, dates) => {
  expect(listOpenTopics(await planDates(dates))).toEqual(['dateOrder']);
});

test('asks nothing when both orders give the same dates', async () => {
  expect((await planDates(['1/1/2024', '2/2/2024'])).questions).toEqual([]);
});

test('the last of many rows settles the order', async () => {
  const plan = await planDates([...Array(1000).fill('01/02/2024'), '01/13/2024']);
  expect([listTimes(plan)[0], listOpenTopics(plan)]).toEqual(['2024-01-02', []]);
});

test('reports an impossible time instead of dropping it', async () => {
  const plan = await planDates(['2024-03-05 07:00', '2024-03-06 25:00']);
  expect(listProblems(plan)).toEqual([[3, 'invalidTime']]);
});

test('asks the zone about weeks and not about rows', async () => {
  const zone = { getOffsetMinutes: jest.fn(() => 60) };
  await planDates(
    Array.from({ length: 50 }, (_, minute) => `2024-03-05 07:${10 + minute}`),
    { zone },
  );
  expect(zone.getOffsetMinutes).toHaveBeenCalledTimes(2);
});

test.each([
  ['Year,Month,Day,Hour,Minute,Weight\n2024,March,5,19,5,70'],
  ['Date,Time,AM/PM,Weight\n2024-03-05,7:05,PM,70'],
  ['Weight,Uhrzeit,Datum\n70,19:05 Uhr,2024-03-05'],
  ['Date,Time,Weight\n2024-03-05 00:00:00,19:05:00,70'],
])('joins the date and time columns of %j', async text => {
  const plan = await planText(text);
  expect([getValues(plan), listTimes(plan)]).toEqual([
    { Weight: [70] },
    ['2024-03-05T19:05:00+01:00'],
  ]);
});

test.each(['Mar 5-11', '27 Feb - 14 Mar', 'March 2024', '5/3'])(
  '%s is not taken for a date',
  async date => {
    await expect(planDates([date])).rejects.toMatchObject({ reason: 'noDateColumn' });
  },
);

test('a header can say that its times are UTC', async () => {
  const plan = await planText('Timestamp (UTC),Weight\n2024-03-05 23:30,70');
  expect(listTimes(plan)).toEqual(['2024-03-06T00:30:00+01:00']);
});

test('a ten-digit id is not taken for a Unix time', async () => {
  await expect(planText('Activity,Weight\n1555123456,70')).rejects.toMatchObject({
    reason: 'noDateColumn',
  });
});

test('a start date is preferred to an end date', async () => {
  const plan = await planText('End date,Start date,Weight\n2024-03-06,2024-03-05,70');
  expect(listTimes(plan, 'Weight')).toEqual(['2024-03-05']);
});

test('clock times beside the date under an unknown header are a question', async () => {
  expect(listOpenTopics(await planText('Dátum,Idő,Súly\n2024-03-05,07:05,70'))).toEqual([
    'timeRole',
  ]);
});

describe('a Time column beside a distance', () => {
  const text = 'Date,Time,Distance\n2024-03-05,19:59,3';

  test('is a question', async () => {
    expect(listOpenTopics(await planText(text))).toEqual(['timeRole']);
  });

  test('can be a duration', async () => {
    const plan = await planText(text, {
      answers: { timeRole: 'measure', durationUnit: 'minutes' },
    });
    expect(getValues(plan)).toEqual({ Time: [1199], Distance: [3] });
  });
});

describe('dates that stand only above their rows', () => {
  const text = 'Time,Weight\n"Mar 5, 2024",\n7:05 AM,70\n9:15 PM,71';

  test('are a question', async () => {
    expect(listOpenTopics(await planText(text))).toEqual(['blankDates']);
  });

  test('can be carried down', async () => {
    const plan = await planText(text, { answers: { blankDates: 'dateAbove' } });
    expect(listTimes(plan)).toEqual(['2024-03-05T07:05:00+01:00', '2024-03-05T21:15:00+01:00']);
  });
});
