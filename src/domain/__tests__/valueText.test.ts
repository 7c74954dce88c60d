import { buildParameter } from '../../../dev/seed';
import { getAdjustedValue, parseGroupFields } from '../valueText';

const MARKS = { decimalMark: '.', groupMark: ',' };
const weight = buildParameter({ name: 'Weight', decimals: 1, max: 300 });
const sleep = buildParameter({ name: 'Sleep', duration: true });
const stretched = buildParameter({ name: 'Stretched', type: 'boolean' });

test.each([
  ['72.46', 72.5, weight],
  ['72.50', null, weight],
  ['301.25', null, weight],
  ['', null, weight],
  ['7.5', 27_000, sleep],
  ['7:30', 27_000, sleep],
])('the adjusted value of "%s" is %s', (text, expectedValue, parameter) => {
  expect(getAdjustedValue(parameter, text, MARKS)).toBe(expectedValue);
});

test('a group skips blank fields and keeps a No', () => {
  const fields = [
    { parameter: weight, text: ' ' },
    { parameter: stretched, text: '0' },
  ];
  expect(parseGroupFields(fields, MARKS)).toEqual([{ parameterId: 'stretched', value: 0 }]);
});

test('a group names the field that breaks a rule', () => {
  const fields = [
    { parameter: sleep, text: '7:30' },
    { parameter: weight, text: '725' },
  ];
  expect(() => parseGroupFields(fields, MARKS)).toThrow(/field weight.*outOfRange/);
});

test('a group with only blank fields is rejected', () => {
  expect(() => parseGroupFields([{ parameter: weight, text: '' }], MARKS)).toThrow(/valueRequired/);
});
