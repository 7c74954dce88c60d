import { listWeekdayPoints } from '../periodStatistics';
import { parseIsoDate } from '../time';

function buildDay(date, count, sum) {
  return {
    day: parseIsoDate(date),
    count,
    scaledSum: BigInt(sum * 10_000),
    min: 0,
    max: sum,
    latest: { numValue: 0 },
  };
}

// Two Mondays and a Sunday.
const DAYS = [
  buildDay('2027-01-04', 3, 6),
  buildDay('2027-01-11', 1, 10),
  buildDay('2027-01-17', 1, 5),
];

it.each([
  ['avg', 4],
  ['sum', 8],
  ['count', 4],
])('the %s pattern of Monday is %d', (aggregation, expected) => {
  expect(Number(listWeekdayPoints(DAYS, aggregation, 1)[0].value)).toBe(expected);
});

it.each([
  [1, [0, 6]],
  [0, [0, 1]],
])('with week start %d, the logged weekdays have the indexes %j', (weekStart, expected) => {
  expect(listWeekdayPoints(DAYS, 'avg', weekStart).map(({ start }) => start)).toEqual(expected);
});
