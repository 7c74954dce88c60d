import { applyKeypadKey, createValueDraft } from '../keypad';

const KEY_KINDS = { '.': 'decimalMark', ':': 'colon', '-': 'sign', '<': 'backspace', C: 'clear' };

function pressKeys(characters, draft = createValueDraft('')) {
  return [...characters]
    .map(character => ({ kind: KEY_KINDS[character] ?? 'digit', character }))
    .reduce(applyKeypadKey, draft).text;
}

test.each([
  ['72.46', '72.46'],
  ['.5', '0.5'],
  ['1.2.3', '1.23'],
  ['-5', '-5'],
  ['5-', '-5'],
  ['-5-', '5'],
  ['-.5', '-0.5'],
  [':47:30', '0:47:30'],
  ['7::30', '7:30'],
  ['1:02:03:', '1:02:03'],
  ['123<', '12'],
  ['<1', '1'],
  ['123C4', '4'],
])('the keys %s type %s', (keys, expectedText) => {
  expect(pressKeys(keys)).toBe(expectedText);
});

test('the first digit replaces a stored value', () => {
  expect(pressKeys('70', createValueDraft('68.2'))).toBe('70');
});

test('keys act at the caret', () => {
  expect(pressKeys('<3.', { text: '725', selection: { start: 2, end: 2 } })).toBe('73.5');
});

test('backspace removes only the selected range', () => {
  expect(pressKeys('<', { text: '1234', selection: { start: 1, end: 3 } })).toBe('14');
});
