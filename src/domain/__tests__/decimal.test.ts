import { convertToFraction, roundHalfAwayFromZero } from '../decimal';

test.each([
  [3.24996, 3.2],
  [-3.24996, -3.2],
  [0.7 - 0.55, 0.2],
  [1e-12, 0],
])('the computed double %d rounds once, to %d', (value, expected) => {
  expect(roundHalfAwayFromZero(convertToFraction(value), 1).valueOf()).toBe(expected);
});
