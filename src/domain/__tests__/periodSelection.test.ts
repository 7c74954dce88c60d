import {
  createAdjacentPeriodParams,
  getPreviousRange,
  parsePeriodParams,
} from '../periodSelection';
import { formatIsoDate, parseIsoDate } from '../time';

const TODAY = parseIsoDate('2027-01-21');
const MONDAY = 1;

const parseParams = params => parsePeriodParams(params, 'month', TODAY, MONDAY);
const formatRange = range =>
  range && `${formatIsoDate(range.startDay)} ${formatIsoDate(range.endDay)}`;

it.each([
  [{}, '2027-01-01 2027-01-31'],
  [{ period: 'week', date: '2026-10-25' }, '2026-10-19 2026-10-25'],
  [{ period: 'decade', date: '2026-02-30' }, '2027-01-01 2027-01-31'],
  [{ period: 'custom', date: '2026-05-09', endDate: '2026-05-02' }, '2026-05-02 2026-05-09'],
  [{ period: 'custom', date: '2027-01-10' }, '2027-01-10 2027-01-21'],
])('the params %j select %s', (params, expected) => {
  expect(formatRange(parseParams(params).range)).toBe(expected);
});

it.each([
  [{ period: 'month', date: '2026-03-31' }, -1, { period: 'month', date: '2026-02-01' }],
  [{ period: 'year', date: '2026-03-31' }, 1, { period: 'year' }],
  [
    { period: 'custom', date: '2026-05-01', endDate: '2026-05-10' },
    1,
    { period: 'custom', date: '2026-05-11', endDate: '2026-05-20' },
  ],
])('a step from %j by %d gives %j', (params, direction, expected) => {
  expect(createAdjacentPeriodParams(parseParams(params), direction, TODAY, MONDAY)).toEqual(
    expected,
  );
});

it.each([
  [{ period: 'month' }, '2026-12-01 2026-12-21'],
  [{ period: 'month', date: '2026-03-05' }, '2026-02-01 2026-02-28'],
  [{ period: 'custom', date: '2027-01-11', endDate: '2027-01-20' }, '2027-01-01 2027-01-10'],
  [{ period: 'custom', date: '2027-01-20', endDate: '2027-01-29' }, '2027-01-10 2027-01-11'],
  [{ period: 'all' }, null],
])('%j is compared with %s', (params, expected) => {
  const { period, range } = parseParams(params);
  expect(formatRange(getPreviousRange(period, range, TODAY))).toBe(expected);
});
