import { createParameterDraft } from '../../parameterDraft';
import { getValues, listOpenTopics, listProblems, planText } from './planText';

function planCells(cells, { header = 'Level', ...options } = {}) {
  return planText(
    [`Date\t${header}`, ...cells.map(cell => `2024-03-05\t${cell}`)].join('\n'),
    options,
  );
}

test.each([
  [
    ['81,4', '80.6', '.5', '−3', '+4', '(2.5)'],
    [81.4, 80.6, 0.5, -3, 4, -2.5],
  ],
  [
    ['1,250', '1,234.5'],
    [1250, 1234.5],
  ],
  [
    ['1.250', '1.234.567'],
    [1250, 1234567],
  ],
  [
    ['1,250', '0,75'],
    [1.25, 0.75],
  ],
  [
    ['1\u202F250,5', "1'250", '1,00,000'],
    [1250.5, 1250, 100000],
  ],
  [
    ['1.2E7', '5.0E-4'],
    [12000000, 0.0005],
  ],
  [
    ['19.5%', '20 %', '21'],
    [19.5, 20, 21],
  ],
  [
    ['2', 'NA', 'n/a', 'null', 'None', '-', '--', '0'],
    [2, 0],
  ],
  [
    ['ja', 'Nein', 'TRUE', 'x', '0'],
    [1, 0, 1, 1, 0],
  ],
  [
    ['7h 30m', '45 min', '0:47:30', '7h05', '-0:00:05'],
    [27000, 2700, 2850, 25500, -5],
  ],
  [
    ['★★★☆☆', '★'],
    [3, 1],
  ],
  [
    ['Run', 'run', 'none', 'RUN'],
    ['Run', 'Run', 'none', 'Run'],
  ],
])('reads %j as %j without a question', async (cells, expected) => {
  const plan = await planCells(cells);
  expect(getValues(plan)).toEqual({ Level: expected });
  expect([...listOpenTopics(plan), ...plan.problems]).toEqual([]);
});

test.each([
  [['1,250', '980'], 'comma'],
  [['1.250', '980'], 'point'],
  [['1,250', '0.75'], 'comma'],
  [['12,480', '8,005', '7,250', '9,100', '11,020', '9,80'], 'comma'],
  [['19:59', '1:02:11'], 'durationUnit'],
  [['0:45:00', '30'], 'durationUnit'],
])('asks about %j', async (cells, topic) => {
  expect(listOpenTopics(await planCells(cells))).toEqual([topic]);
});

test.each([
  [['70 kg', '71 kg', '160 lb'], 'otherUnit'],
  [['9000', '7000', '8k'], 'otherUnit'],
  [['70', '71', '70-71'], 'invalidNumber'],
  [['70', '71', '1,2,3'], 'invalidNumber'],
  [['70', '71', '7 1'], 'invalidNumber'],
  [['70', '71', '1e999'], 'numberTooLarge'],
  [['0:10:00', '0:20:00', '0:75:00'], 'invalidDuration'],
])('reports the last of %j', async (cells, cause) => {
  expect(listProblems(await planCells(cells))).toEqual([[4, cause]]);
});

test.each([
  ['Weight [kg]', '70', { name: 'Weight', unit: 'kg' }],
  ['distance_km', '5.25', { name: 'Distance', unit: 'km', decimals: 2, aggregation: 'sum' }],
  ['体重（kg）', '７２．５', { name: '体重', unit: 'kg', type: 'number', decimals: 1 }],
  ['Fat %', '19', { name: 'Fat', unit: '%' }],
  ['Weight', '70 lbs', { name: 'Weight', unit: 'lbs' }],
  ['Resting HR', '58', { name: 'Resting HR', unit: null }],
  ['Weight (morning)', '70', { name: 'Weight (morning)', unit: null }],
  ['Mood', '4', { type: 'rating' }],
  ['Sleep (h:mm)', '7:30', { name: 'Sleep', duration: true, unit: null }],
])('the header %s over %s gives %j', async (header, cell, expected) => {
  expect((await planCells([cell], { header })).columns[0].parameter).toMatchObject(expected);
});

test('a word in most rows leaves the others numbers', async () => {
  const plan = await planCells(['5', 'rest', 'rest', 'rest', '7.5']);
  expect(getValues(plan)).toEqual({ Level: [5, 7.5] });
});

test('a header settles minutes and seconds', async () => {
  const plan = await planCells(['19:59'], { header: 'lap_mmss' });
  expect([getValues(plan), listOpenTopics(plan)]).toEqual([{ Lap: [1199] }, []]);
});

test.each([
  ['-1.00005', -1.0001, 'rounded'],
  ['0:00:01.5', 2, 'roundedToSeconds'],
  ['🙂'.repeat(501), '🙂'.repeat(500), 'shortened'],
])('reports what it changes to fit (%#)', async (cell, expected, type) => {
  const plan = await planCells([cell]);
  expect(getValues(plan)).toEqual({ Level: [expected] });
  expect(plan.adjustments).toEqual([{ type, columnTitle: 'Level', count: 1 }]);
});

test('drops a character that cannot be stored', async () => {
  expect(getValues(await planCells(['so\0 tired']))).toEqual({ Level: ['so tired'] });
});

test('reports a shortened name', async () => {
  const plan = await planCells(['7'], { header: 'N'.repeat(41) });
  expect(getValues(plan)).toEqual({ ['N'.repeat(40)]: [7] });
  expect(plan.adjustments).toMatchObject([{ type: 'nameShortened' }]);
});

test('reports a note that has no value beside it', async () => {
  const plan = await planText('date,weight,note\n2024-03-05,70,\n2024-03-06,,away');
  expect(plan.adjustments).toEqual([{ type: 'noteWithoutValue', columnTitle: 'note', count: 1 }]);
});

describe('with a stored parameter "Weight" in kg', () => {
  const draft = createParameterDraft({
    name: 'Weight',
    unit: 'kg',
    decimals: 1,
    max: 80,
    color: '',
  });
  const parameters = [{ ...draft, id: 'weight' }];

  test.each([
    ['WEIGHT', '70', { role: 'existing', parameterId: 'weight' }],
    ['Weight (Kg)', '70', { role: 'existing', parameterId: 'weight' }],
    ['Weight (lb)', '160', { role: 'new', name: 'Weight (lb)' }],
    ['Weight', '160 lb', { role: 'new', name: 'Weight (lb)' }],
    ['Weight', 'heavy', { role: 'new', name: 'Weight (2)' }],
  ])('%s over %s goes to %j', async (header, cell, expected) => {
    expect((await planCells([cell], { header, parameters })).columns[0].target).toMatchObject(
      expected,
    );
  });

  test('its range and decimals do not apply', async () => {
    const plan = await planCells(['92.46'], { header: 'Weight', parameters });
    expect(getValues(plan)).toEqual({ Weight: [92.46] });
  });
});
