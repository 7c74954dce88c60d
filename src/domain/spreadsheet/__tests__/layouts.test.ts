import { getValues, listNotes, listProblems, listTimes, planText } from './planText';

test.each([
  ['a delimiter declaration', 'sep=;\nDate;Weight\n2024-03-05;70,5\n2024-03-06;71'],
  ['mixed line ends', 'Date,Weight\r2024-03-05,70.5\r\n2024-03-06,71\n'],
  ['padding around quotes', 'Date, Weight\n "2024-03-05" , "70,5" \n2024-03-06, 71'],
  ['empty first and last columns', ',Date,Weight,\n,2024-03-05,70.5,\n,2024-03-06,71,'],
  [
    'a dated title block',
    'Name,Jo\nDate of birth,1980-01-02\n\nDate,Weight\n2024-03-05,70.5\n2024-03-06,71',
  ],
  ['an unknown date header', 'Exported,2024-03-09\nMikor,Weight\n2024-03-05,70.5\n2024-03-06,71'],
  ['a blank date header', ',Weight\n2024-03-05,70.5\n2024-03-06,71'],
  ['untitled row numbers', ',Date,Weight\n0,2024-03-05,70.5\n1,2024-03-06,71'],
  ['a row of units', 'Date,Weight\n,kg\n2024-03-05,70.5\n2024-03-06,71'],
  ['a repeated header', 'Date,Weight\n2024-03-05,70.5\n\uFEFFDate,Weight\n2024-03-06,71'],
  ['a heading between rows', 'Date,Weight\n2024-03-05,70.5\nHoliday\n2024-03-06,71'],
  ['id and weekday columns', 'ID,Day,Date,Weight\n1,Tue,2024-03-05,70.5\n2,Wed,2024-03-06,71'],
  [
    'a date of birth on each row',
    'Birth date,Date,Weight\n1980-01-02,2024-03-05,70.5\n1980-01-02,2024-03-06,71',
  ],
  ['a row that repeats the units', 'Date,Weight (kg)\n,kg\n2024-03-05,70.5\n2024-03-06,71'],
  ['a line saved as one cell', 'Date,Weight\n"2024-03-05,""70,5"""\n2024-03-06,71'],
  ['every line saved as one cell', '"Date,Weight"\n"2024-03-05,70.5"\n"2024-03-06,71"'],
  ['device columns', 'Index,Device,Date,Weight\n1,A1,2024-03-05,70.5\n2,A1,2024-03-06,71'],
  ['a row per entry', 'Metric,Value,Date\nWeight,70.5,2024-03-05\nweight,71,2024-03-06'],
])('a file with %s reads like a clean one', async (_, text) => {
  const plan = await planText(text);
  expect(getValues(plan)).toEqual({ Weight: [70.5, 71] });
  expect(listTimes(plan, 'Weight')).toEqual(['2024-03-05', '2024-03-06']);
  expect(plan.problems).toEqual([]);
});

test.each([
  [
    'no header',
    '2024-03-05,70,19\n2024-03-06,71,20',
    { 'Column 2': [70, 71], 'Column 3': [19, 20] },
  ],
  [
    'repeated and blank headers',
    'Date,Arm,,Arm\n2024-03-05,30,7,31',
    { Arm: [30], 'Column 3': [7], 'Arm (2)': [31] },
  ],
  ['short rows', 'Date,Arm,Leg\n2024-03-05,30\n2024-03-06,31,50', { Arm: [30, 31], Leg: [50] }],
  [
    'stacked tables',
    'Body\nDate,Weight\n2024-03-05,70\n\nActivities\nDate,Steps\n2024-03-05,900',
    { Weight: [70], Steps: [900] },
  ],
  [
    'two units under one name',
    'date,type,value,unit\n2024-03-05,Mass,70,kg\n2024-03-06,Mass,160,lb',
    { Mass: [70], 'Mass (lb)': [160] },
  ],
  ['blood pressure in one cell', 'Date,BP\n2024-03-05,120/80', { 'BP SYS': [120], 'BP DIA': [80] }],
  [
    'blood pressure and pulse in one cell',
    'BP,Taken\n120/80/60,2024-03-05',
    { 'BP SYS': [120], 'BP DIA': [80], 'BP PUL': [60] },
  ],
  [
    'a person beside the measure',
    'Date,Name,Metric,Value\n2024-03-05,Jo,Weight,70',
    { Weight: [70] },
  ],
  [
    'a category beside the measure',
    'Date,Category,Item,Value\n2024-03-05,Body,Weight,70\n2024-03-05,Body,Waist,88',
    { Weight: [70], Waist: [88] },
  ],
  ['a currency of two characters', 'Data;Gasto\n2024-03-05;R$ 1.234,50', { Gasto: [1234.5] }],
  ['only notes', 'Date,Notes\n2024-03-05,A good day', { Notes: ['A good day'] }],
])('finds the parameters of a file with %s', async (_, text, expected) => {
  expect(getValues(await planText(text))).toEqual(expected);
});

test('tables that stand side by side keep their own dates', async () => {
  const plan = await planText(
    'Date,Weight,,Date,Steps\n2024-03-05,70,,2024-04-01,900\n2024-03-06,71\n2024-03-07,72',
  );
  expect([listTimes(plan, 'Steps'), plan.questions, plan.problems]).toEqual([
    ['2024-04-01'],
    [],
    [],
  ]);
});

test('the value "Day" on an undated row starts no table', async () => {
  const plan = await planText('Date,Shift,Hours\n2024-03-05,Night,8\n,Day,off\n2024-03-07,Day,7');
  expect(getValues(plan).Hours).toEqual([8, 7]);
});

test('a repeated time column dates the values after it', async () => {
  const plan = await planText('Date,Time,SYS,Time,SYS\n2024-03-05,7:00,120,19:00,130');
  expect(listTimes(plan, 'SYS (2)')).toEqual(['2024-03-05T19:00:00+01:00']);
});

test.each([
  ['2024-03-06,71,"unclosed', 'unbalancedQuote'],
  ['2024-03-06,71,5,shifted', 'extraCells'],
  ['2024-03-06,71,5,', 'extraCells'],
  ['2024-03-06;71;', 'otherDelimiter'],
  ['Total,142,', 'summaryRow'],
  [',71,', 'missingDate'],
])('the line %s is reported and the lines after it survive', async (line, cause) => {
  const plan = await planText(
    `Date,Weight,Note\n2024-03-05,70,"two\nlines"\n${line}\n2024-03-07,72,"a, b"`,
  );
  expect(listProblems(plan)).toEqual([[4, cause]]);
  expect(listNotes(plan, 'Weight')).toEqual(['two\nlines', 'a, b']);
});

test('cells with line breaks survive the boundaries between chunks', async () => {
  const note = 'line\n'.repeat(40).trim();
  const plan = await planText(
    `Date,Weight,Note\n${`2024-03-05,70,"${note}"\n`.repeat(1500)}2024-03-06,x,`,
  );
  expect(listNotes(plan, 'Weight')).toEqual(Array(1500).fill(note));
  expect(listProblems(plan)).toEqual([[60_002, 'invalidNumber']]);
});

test.each([
  ['empty', ' \n\n'],
  ['json', '{"schemaVersion": 1, "entries": []}'],
  ['otherFormat', '<?xml version="1.0"?>'],
  ['otherFormat', 'D\0a\0t\0e\0'],
  ['oneColumn', 'Weight\n70\n71'],
  ['noDateColumn', 'Date,Weight\nMarch 5,70'],
  ['datesInHeader', 'Habit,2024-03-01,2024-03-02,2024-03-03\nRun,x,,x'],
  ['noValues', 'Date,Weight'],
  ['noValues', 'Date,Weight\n2024-03-05,'],
  ['tooManyColumns', `Date${',a'.repeat(250)}\n2024-03-05${',2'.repeat(250)}`],
  ['tooManyCells', '1,2,3,4,5\n'.repeat(1_000_001)],
])('refuses a file as %s', async (reason, text) => {
  await expect(planText(text)).rejects.toMatchObject({ reason });
});
