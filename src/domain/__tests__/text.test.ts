import { matchesName } from '../text';

test.each([
  ['Café', 'CAFE\u0301'],
  ['Fußball', 'fuss'],
  ['Άσκηση', 'άσ'],
  ['Weight', ' '],
])('the name %s matches the search text "%s"', (name, searchText) => {
  expect(matchesName(name, searchText)).toBe(true);
});

test('a name does not match text that it lacks', () => {
  expect(matchesName('Weight', 'water')).toBe(false);
});
