import { buildParameter } from '../../../dev/seed';
import { getQuickValues, selectUsualAmounts } from '../quickValues';

const createParameter = fields => buildParameter({ name: 'Test', ...fields });
const createUsages = (amounts, useCount) => amounts.map(amount => ({ amount, useCount }));

test.each([
  [{ type: 'boolean' }, [1, 0]],
  [{ type: 'rating' }, [1, 2, 3, 4, 5]],
  [{ type: 'choice', options: ['Run', 'Swim'] }, ['Run', 'Swim']],
  [{ min: 0, max: 10, decimals: 0 }, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
  [{ min: -1.5, max: 1.5, decimals: 0 }, [-1, 0, 1]],
])('%j offers %j', (fields, expectedValues) => {
  expect(getQuickValues(createParameter(fields)).values).toEqual(expectedValues);
});

test.each([
  { type: 'text' },
  { min: 0, max: 11, decimals: 0 },
  { min: 0, max: 10, decimals: 1 },
  { max: 10, decimals: 0 },
])('%j has to be typed', fields => {
  expect(getQuickValues(createParameter(fields))).toBeNull();
});

test('the first amount of a new total is offered at once', () => {
  expect(selectUsualAmounts(createParameter({}), createUsages([250], 1))).toEqual([250]);
});

test('a total whose amounts never repeat has no usual amounts', () => {
  const usages = createUsages([8123, 7044, 10_391, 6512], 1);
  expect(selectUsualAmounts(createParameter({}), usages)).toEqual([]);
});

test('amounts that the current rules would reject or round are not offered', () => {
  const parameter = createParameter({ max: 400, decimals: 0 });
  expect(selectUsualAmounts(parameter, createUsages([500, 0.5, 250], 5))).toEqual([250]);
});
