import { loadCatalog } from '../../../actions/catalog';
import { loadExtendedStatistics, loadParameterDetail } from '../../../actions/parameterDetail';
import { MAX_CHARTED_ENTRIES } from '../../../domain/chartBuckets';
import { parsePeriodParams } from '../../../domain/periodSelection';
import { createFormatter } from '../../../i18n/formatter';
import { joinValue } from '../../../i18n/valueFormat';
import { createTestContext } from '../../../test-utils/testContext';
import { buildDetailChartSpec } from '../../shared/detailChartSpec';
import { listFurtherStatistics, listMainStatistics } from '../../shared/statisticItems';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

/** Entries at 08:00 in January 2027, from values by date. Today is the 21st. */
function listJanuaryEntries(valuesByDate) {
  return Object.entries(valuesByDate).flatMap(([date, values]) =>
    [values].flat().map(value => [`2027-01-${date.padStart(2, '0')}T08:00`, value]),
  );
}

/** What the screen shows for one parameter: its statistics by label, and its chart. */
async function loadScreen(
  fields,
  { params = {}, chartType = 'line', bucket = null, ...options } = {},
) {
  const { store, services } = await createTestContext({
    ...options,
    parameters: [{ name: 'Value', ...fields }],
  });
  return store.read(async db => {
    const catalog = await loadCatalog(db, services.clock);
    const {
      today,
      settings,
      parameters: [parameter],
    } = catalog;
    const selection = parsePeriodParams(params, 'month', today, settings.weekStart);
    const detail = await loadParameterDetail(db, catalog, {
      parameter,
      selection,
      chartType,
      bucket,
    });
    const extended = await loadExtendedStatistics(db, parameter, detail.range, today);
    const items = [
      ...listMainStatistics(detail, formatter),
      ...listFurtherStatistics(detail, extended, today, formatter),
    ];
    const {
      xAxis,
      series: [series],
    } = buildDetailChartSpec(
      detail,
      { chartType, hourlyMetric: 'count', showsTrend: true },
      { ...settings, formatter, today },
    );
    return {
      detail,
      series,
      statistics: Object.fromEntries(items.map(({ label, value }) => [label, joinValue(value)])),
      positions: series.points.map(xAxis.formatInterval),
    };
  });
}

describe('statistics', () => {
  it('treat 0 as a value', async () => {
    const { statistics } = await loadScreen({ entries: listJanuaryEntries({ 1: 0, 2: 0, 3: 9 }) });
    expect(statistics).toMatchObject({ Count: '3', Average: '3', Min: '0', Median: '0' });
  });

  it('are dashes for an empty period', async () => {
    const { statistics } = await loadScreen({});
    expect(statistics).toEqual({
      Count: '—',
      Sum: '—',
      Average: '—',
      Min: '—',
      Max: '—',
      Latest: '—',
    });
  });

  it('take the latest value by time, not by insertion', async () => {
    const { statistics } = await loadScreen({
      entries: [
        ['2027-01-09T08:00', 5],
        ['2027-01-03T08:00', 7],
      ],
    });
    expect(statistics.Latest).toBe('5');
  });

  it('are worded for yes/no', async () => {
    const { statistics } = await loadScreen({
      type: 'boolean',
      entries: listJanuaryEntries({ 1: 1, 2: 1, 3: 0 }),
    });
    expect(statistics).toMatchObject({
      Count: '3',
      Sum: '2 yes',
      Average: '67% yes',
      Min: 'No',
      Max: 'Yes',
      Latest: 'No',
    });
  });

  it('name every choice that is most frequent', async () => {
    const entries = listJanuaryEntries({ 1: ['Run', 'Swim'], 2: ['Run', 'Swim'], 3: 'Gym' });
    const { statistics } = await loadScreen({
      type: 'choice',
      options: ['Run', 'Swim', 'Gym'],
      entries,
    });
    expect(statistics).toMatchObject({ Count: '5', 'Most frequent': 'Run, Swim', Latest: 'Gym' });
  });

  it('count logged days among the elapsed ones', async () => {
    const { statistics } = await loadScreen({ entries: listJanuaryEntries({ 1: [1, 2], 9: 4 }) });
    expect(statistics['Days logged']).toBe('2 of 21');
  });

  it('average a total over its logged days', async () => {
    const { statistics } = await loadScreen({
      aggregation: 'sum',
      entries: listJanuaryEntries({ 1: [1, 2], 9: 4 }),
    });
    expect(statistics).toMatchObject({ 'Per logged day': '3.5', Average: '2.33' });
  });

  it.each([
    [[9, -1, 2], '2'],
    [[0.0001, 0.0002, 5, -5], '0.00015'],
    [[999_999_998.9999, 999_999_999], '999,999,998.99995'],
  ])('give the exact median of %j', async (values, expected) => {
    const { statistics } = await loadScreen({ entries: listJanuaryEntries({ 1: values }) });
    expect(statistics.Median).toBe(expected);
  });

  it.each([
    [[2, 4, 4, 4, 5, 5, 7, 9], '2.14'],
    [[70, 70], '0'],
    [[999_999_998.0001, 999_999_998.0002, 999_999_998.0003], '0.0001'],
  ])('give the sample standard deviation of %j', async (values, expected) => {
    const { statistics } = await loadScreen({ entries: listJanuaryEntries({ 1: values }) });
    expect(statistics['Std. deviation']).toBe(expected);
  });
});

describe('streaks', () => {
  it.each([
    [{ 19: 1, 20: 1, 21: 1 }, '3 days'],
    [{ 19: 1, 20: 1 }, '2 days'],
    [{ 18: 1, 19: 1 }, '0 days'],
    [{ 21: 0, 22: 1 }, '1 day'],
  ])('on the 21st, the current one of %j is %s', async (valuesByDate, expected) => {
    const { statistics } = await loadScreen({ entries: listJanuaryEntries(valuesByDate) });
    expect(statistics['Current streak']).toBe(expected);
  });

  it('cover the whole history', async () => {
    const entries = listJanuaryEntries({ 1: 1, 2: [1, 1], 3: 1, 20: 1 });
    const { statistics } = await loadScreen({ entries }, { params: { period: 'week' } });
    expect(statistics['Longest streak']).toBe('3 days');
  });

  it('of a yes/no parameter end on a day without a yes', async () => {
    const { statistics } = await loadScreen({
      type: 'boolean',
      entries: listJanuaryEntries({ 18: 1, 19: 0, 20: [0, 1], 21: 1 }),
    });
    expect(statistics['Current streak']).toBe('2 days of yes');
  });
});

describe('periods', () => {
  it.each([
    ['week', '2026-12-30', '9'],
    ['month', '2026-12-30', '5'],
    ['month', '2027-01-01', '4'],
    ['all', undefined, '9'],
  ])('around the new year, the %s of %s has the sum %s', async (period, date, expected) => {
    const entries = [
      ['2026-12-28T08:00', 2],
      ['2026-12-31T08:00', 3],
      ['2027-01-01T08:00', 4],
    ];
    const { statistics } = await loadScreen(
      { aggregation: 'sum', entries },
      { params: { period, date } },
    );
    expect(statistics.Sum).toBe(expected);
  });

  it.each([
    [1, '1'],
    [0, '5'],
  ])(
    'with week start %d, the week of Monday 8 June has the sum %s',
    async (weekStart, expected) => {
      const { statistics } = await loadScreen(
        {
          aggregation: 'sum',
          entries: [
            ['2026-06-07T08:00', 4],
            ['2026-06-08T08:00', 1],
          ],
        },
        { now: '2026-06-08T12:00:00+02:00', settings: { weekStart }, params: { period: 'week' } },
      );
      expect(statistics.Sum).toBe(expected);
    },
  );

  it.each(['Europe/Berlin', 'America/New_York'])(
    'an entry keeps its day and time in %s',
    async timeZone => {
      const { positions } = await loadScreen(
        { entries: [['2026-10-20T00:30+02:00', 1]] },
        { now: '2026-11-15T12:00:00Z', timeZone, params: { period: 'day', date: '2026-10-20' } },
      );
      expect(positions).toEqual(['20 Oct, 00:30']);
    },
  );

  it('a day that starts at 04:00 includes the night after it', async () => {
    const { statistics, positions } = await loadScreen(
      {
        aggregation: 'sum',
        entries: [
          ['2027-01-10T23:00', 2],
          ['2027-01-11T01:30', 3],
        ],
      },
      { settings: { dayStartHour: 4 }, params: { period: 'day', date: '2027-01-10' } },
    );
    expect(statistics.Sum).toBe('5');
    expect(positions).toEqual(['10 Jan, 23:00', '10 Jan, 01:30']);
  });

  it('the whole history includes an entry dated after today', async () => {
    const { positions } = await loadScreen(
      { entries: listJanuaryEntries({ 1: 1, 30: 2 }) },
      { params: { period: 'all' } },
    );
    expect(positions).toEqual(['1 Jan', '30 Jan']);
  });
});

describe('the chart', () => {
  it('has a trend over seven calendar days, including those before the period', async () => {
    const entries = [
      ['2026-12-25T08:00', 1000],
      ['2026-12-26T08:00', 30],
      ...listJanuaryEntries({
        1: 10,
        7: 20,
        14: 5,
        15: 5,
        16: 5,
        17: 5,
        18: 5,
        19: 5,
        20: 5,
        21: 12,
      }),
    ];
    const { series } = await loadScreen({ entries });
    expect(series.trend.map(({ value }) => value)).toEqual([20, 15, 5, 5, 5, 5, 5, 5, 5, 6]);
  });

  it('marks the buckets that have a note', async () => {
    const entries = [
      ['2027-01-04T08:00', 1],
      ['2027-01-17T08:00', 1, 'Hotel scale'],
      ['2027-01-18T08:00', 1],
    ];
    const { series } = await loadScreen({ entries }, { bucket: 'week' });
    expect(series.points.map(({ note }) => note)).toEqual([undefined, 'Hotel scale', undefined]);
  });

  it.each([
    ['day', true, 8000],
    ['week', true, undefined],
    ['day', false, undefined],
  ])('by %s with isPro %s has the daily target %s', async (bucket, isPro, expected) => {
    const goals = [{ comparison: 'atLeast', target: 8000, period: 'day' }];
    const { series } = await loadScreen(
      { goals, entries: listJanuaryEntries({ 1: 6000 }) },
      { bucket, isPro },
    );
    expect(series.target).toBe(expected);
  });

  describe('with more entries than it can draw', () => {
    const entries = listJanuaryEntries({ 21: Array(MAX_CHARTED_ENTRIES + 1).fill(1) });

    it('shows a month by day', async () => {
      const { detail } = await loadScreen({ entries }, { bucket: 'entry' });
      expect(detail).toMatchObject({ bucket: 'day', availableBuckets: ['day', 'week'] });
    });

    it('limits the points of a day but not its statistics', async () => {
      const { series, statistics } = await loadScreen({ entries }, { params: { period: 'day' } });
      expect(series.points).toHaveLength(MAX_CHARTED_ENTRIES);
      expect(statistics.Count).toBe('1,001');
    });
  });
});

test('the chart of the whole history ends with its last entry', async () => {
  const entries = [
    ['2020-05-25T08:00', 3],
    ['2020-05-30T08:00', 5],
  ];
  const { series } = await loadScreen({ entries }, { params: { period: 'all' } });
  expect(series.points.map(({ value }) => Number(value))).toEqual([3, 5]);
});
