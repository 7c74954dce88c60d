import { buildParameter } from '../../../dev/seed';
import { getTypedTarget, parseGoalTarget } from '../goalTarget';

const MARKS = { decimalMark: '.', groupMark: ',' };
const SHARE = { type: 'boolean', aggregation: 'avg' };

function parseTarget(text, fields, comparison = 'atLeast') {
  return parseGoalTarget(text, buildParameter({ name: 'Test', ...fields }), comparison, MARKS);
}

test.each([
  ['8,000', { aggregation: 'sum' }, 8000],
  ['7:30', { duration: true }, 27_000],
  ['3', { duration: true, aggregation: 'count' }, 3],
  ['3.5', { type: 'rating' }, 3.5],
  ['57', SHARE, 0.57],
])('"%s" for %j is the target %d', (text, fields, target) => {
  expect(parseTarget(text, fields)).toBe(target);
});

test.each([
  ['', {}, 'valueRequired'],
  ['many', {}, 'invalidNumber'],
  ['1000000000', {}, 'outOfRange'],
  ['6', { type: 'rating' }, 'outOfRange'],
  ['-1', { aggregation: 'count' }, 'outOfRange'],
  ['101', SHARE, 'outOfRange'],
])('"%s" for %j is rejected as %s', (text, fields, code) => {
  expect(() => parseTarget(text, fields)).toThrow(code);
});

test.each([
  ['atLeast', 1],
  ['atMost', 0],
])('%s implies the yes-or-no target %d', (comparison, target) => {
  expect(parseTarget('', { type: 'boolean', aggregation: 'last' }, comparison)).toBe(target);
});

test('a stored share is edited as an exact percentage', () => {
  expect(getTypedTarget(0.57, buildParameter({ name: 'Test', ...SHARE }))).toBe(57);
});
