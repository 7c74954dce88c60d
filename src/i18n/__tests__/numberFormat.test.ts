import { parseTypedNumber } from '../../domain/numberInput';
import { createNumberFormatter } from '../numberFormat';

describe.each([
  ['en-US', { groupMark: ',', decimalMark: '.' }],
  ['en-US', { groupMark: '.', decimalMark: ',' }],
  ['en-IN', { groupMark: ',', decimalMark: '.' }],
  ['fr-FR', { groupMark: '\u202f', decimalMark: ',' }],
  ['de-CH', { groupMark: '’', decimalMark: '.' }],
  ['ar-EG', { groupMark: '\u066c', decimalMark: '\u066b' }],
  ['fa-IR', { groupMark: '\u066c', decimalMark: '\u066b' }],
])('in %s with the marks %j', (languageTag, regionMarks) => {
  const { marks, formatForInput, formatNumber } = createNumberFormatter(languageTag, regionMarks);

  test('the text of an edited value parses to that value', () => {
    expect(parseTypedNumber(formatForInput(72.125, false), marks)?.valueOf()).toBe(72.125);
  });

  test('a displayed number parses to its value', () => {
    expect(parseTypedNumber(formatNumber(-1234567.5), marks)?.valueOf()).toBe(-1234567.5);
  });
});
