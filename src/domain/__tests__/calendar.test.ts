import { getPeriodPage, listCalendarWeeks } from '../calendar';
import { getPeriodRange } from '../periods';
import { formatIsoDate, parseIsoDate } from '../time';

test.each([
  { date: '2027-01-01', weekStart: 1, columnIndex: 4, weekCount: 5 },
  { date: '2027-01-01', weekStart: 0, columnIndex: 5, weekCount: 6 },
  { date: '2027-01-01', weekStart: 6, columnIndex: 6, weekCount: 6 },
  { date: '2027-02-01', weekStart: 1, columnIndex: 0, weekCount: 4 },
])(
  'with week start $weekStart, $date is in column $columnIndex of a grid of $weekCount weeks',
  ({ date, weekStart, columnIndex, weekCount }) => {
    const day = parseIsoDate(date);
    const weeks = listCalendarWeeks(getPeriodRange(day, 'month', weekStart), weekStart);
    expect([weeks[0].indexOf(day), weeks.length]).toEqual([columnIndex, weekCount]);
  },
);

test.each([
  [0, 7, 'day', '2027-01-15', '2027-01-21'],
  [-1, 7, 'day', '2027-01-08', '2027-01-14'],
  [0, 2, 'week', '2027-01-11', '2027-01-24'],
  [0, 12, 'month', '2026-02-01', '2027-01-31'],
  [-1, 6, 'month', '2026-02-01', '2026-07-31'],
])('page %i of %i %ss runs from %s to %s', (pageOffset, periodCount, period, ...expectedDates) => {
  const page = getPeriodPage(parseIsoDate('2027-01-21'), period, periodCount, pageOffset, 1);
  expect([page.startDay, page.endDay].map(formatIsoDate)).toEqual(expectedDates);
});
