import { createParameterDraft, parseBound, validateParameterDraft } from '../parameterDraft';

const ENGLISH_MARKS = { decimalMark: '.', groupMark: ',' };

function validateDraft(fields, otherNames = []) {
  return validateParameterDraft(
    createParameterDraft({ name: 'Weight', color: '#8DC28A', ...fields }),
    otherNames,
  );
}

test.each([
  ['a blank name', { name: '  ' }, 'nameRequired'],
  ['a name of 41 characters', { name: 'x'.repeat(41) }, 'textTooLong'],
  ['a maximum below the minimum', { min: 5, max: 4 }, 'maxBelowMin'],
  ['a range without a whole number', { min: 0.2, max: 0.8, decimals: 0 }, 'rangeHasNoValue'],
  ['a choice with only blank options', { type: 'choice', options: ['', ' '] }, 'optionsRequired'],
  ['options that differ in case', { type: 'choice', options: ['Run', 'run '] }, 'optionRepeated'],
])('rejects %s', (_, fields, expectedCode) => {
  expect(() => validateDraft(fields)).toThrow(expectedCode);
});

test('rejects a name that is in use in another letter case', () => {
  expect(() => validateDraft({ name: 'énergie' }, ['ÉNERGIE'])).toThrow('nameTaken');
});

test('counts an emoji in a name as one character', () => {
  expect(validateDraft({ name: '💧'.repeat(40) }).name).toBe('💧'.repeat(40));
});

test('a new number parameter has 2 decimals and is averaged', () => {
  expect(validateDraft({})).toMatchObject({ type: 'number', decimals: 2, aggregation: 'avg' });
});

test('resets the fields that the type does not support', () => {
  const fields = {
    type: 'text',
    unit: 'kg',
    min: 1,
    duration: true,
    options: ['A'],
    aggregation: 'sum',
  };
  expect(validateDraft(fields)).toMatchObject({
    unit: null,
    min: null,
    duration: false,
    options: null,
    aggregation: 'count',
  });
});

test('trims options and drops blank ones', () => {
  expect(validateDraft({ type: 'choice', options: [' Run', '', 'Bike'] }).options).toEqual([
    'Run',
    'Bike',
  ]);
});

test.each([
  ['', false, null],
  ['0', false, 0],
  ['-2,5', false, -2.5],
  ['8,000', false, 8000],
  ['7:30', true, 27_000],
])('parses the bound "%s"', (text, duration, expectedBound) => {
  expect(parseBound(text, 'min', duration, ENGLISH_MARKS)).toBe(expectedBound);
});

test.each([
  ['ten', 'invalidNumber'],
  ['1000000000', 'outOfRange'],
])('rejects the bound "%s"', (text, expectedCode) => {
  expect(() => parseBound(text, 'max', false, ENGLISH_MARKS)).toThrow(expectedCode);
});
