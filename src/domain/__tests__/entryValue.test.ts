import { buildParameter } from '../../../dev/seed';
import { createFormatter } from '../../i18n/formatter';
import { parseNumberField, validateEntryValue } from '../entryValue';

/** The stored value, or the message that the user sees. */
function submitText(text, fields = {}, languageTag = 'en-GB') {
  const parameter = buildParameter({ name: 'Measure', ...fields });
  const { marks, formatError } = createFormatter({ languageTag, uses24HourClock: true });
  try {
    return validateEntryValue(parameter, parseNumberField(text, parameter.duration, marks))
      .numValue;
  } catch (error) {
    return formatError(error);
  }
}

test.each([
  ['72.35', 1, 72.4],
  ['72.46', 1, 72.5],
  ['1.005', 2, 1.01],
  ['-2.5', 0, -3],
  ['-0.04', 1, 0],
  ['0.444449', 4, 0.4444],
  ['999999998.9999', 4, 999999998.9999],
])('%s with %i decimals rounds half away from zero to %d', (text, decimals, expected) => {
  expect(submitText(text, { decimals })).toBe(expected);
});

test.each([
  ['en-GB', '72,5', 72.5],
  ['en-GB', '8,000', 8000],
  ['en-GB', '0,125', 0.125],
  ['en-GB', '1,234,567.5', 1234567.5],
  ['en-GB', '.5', 0.5],
  ['en-GB', '5.', 5],
  ['en-GB', ' −5 ', -5],
  ['en-IN', '1,00,000', 100000],
  ['de-DE', '68,7', 68.7],
  ['de-DE', '68.7', 68.7],
  ['de-DE', '8.000', 8000],
  ['de-DE', '8,000', 8],
  ['de-DE', '1.234,5', 1234.5],
  ['fr-FR', '8 000,5', 8000.5],
  ['fr-FR', '8.000', 8],
])('in %s the text "%s" is %d', (languageTag, text, expected) => {
  expect(submitText(text, { decimals: 4 }, languageTag)).toBe(expected);
});

test.each(['abc', '1.2.3', '1e5', '-', '.', '1,2,3', '7 5'])('"%s" is not a number', text => {
  expect(submitText(text)).toBe('Enter a number');
});

test.each([
  [' ', {}, 'Enter a value'],
  ['12', { min: 0, max: 10 }, 'Enter a value between 0 and 10'],
  ['-6', { min: -5, max: 5 }, 'Enter a value between −5 and 5'],
  ['10.04', { max: 10, decimals: 1 }, 'Enter a value of 10 or less'],
  ['9.5', { max: 9.6, decimals: 0 }, 'Enter a value of 9.6 or less'],
  ['1000000000', {}, 'Enter a value between −999,999,999 and 999,999,999'],
])('"%s" is rejected under %j', (text, fields, expected) => {
  expect(submitText(text, fields)).toBe(expected);
});

test.each([
  ['7:30', 27000],
  ['0:47:30', 2850],
  ['7.5', 27000],
  ['-0:30', -1800],
  ['7:75', 'Enter a time such as 7:30 or 0:47:30'],
])('the duration "%s" gives %s', (text, expected) => {
  expect(submitText(text, { duration: true })).toBe(expected);
});

test.each([
  [{ type: 'rating' }, 6],
  [{ type: 'rating' }, 2.5],
  [{ type: 'boolean' }, 2],
  [{ type: 'choice', options: ['Run'] }, 'Swim'],
  [{ type: 'text' }, '  '],
  [{ type: 'text' }, 'x'.repeat(501)],
])('a %j parameter rejects an invalid value (case %#)', (fields, value) => {
  expect(() => validateEntryValue(buildParameter({ name: 'Measure', ...fields }), value)).toThrow(
    'Validation failed',
  );
});
