import { buildParameter } from '../../../../dev/seed';
import { loadCatalog } from '../../../actions/catalog';
import { loadChartData } from '../../../actions/chartData';
import { getTrailingRange } from '../../../domain/periods';
import { createFormatter } from '../../../i18n/formatter';
import { createTestContext } from '../../../test-utils/testContext';
import { DARK_PALETTE } from '../../../theme/palettes';
import { listRingSlices } from '../builders/categories';
import { buildChartSpec } from '../builders/chartSpec';
import { describeChart, listSeriesLegend } from '../builders/descriptions';
import { computeChartLayout } from '../geometry/layout';
import { listMarkShapes } from '../geometry/markShapes';
import { findSliceIndex } from '../geometry/ring';
import { listValueTicks } from '../geometry/valueTicks';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

/** One entry a day from Friday 15 January 2027; `null` skips a day. */
function listDailyEntries(...values) {
  return values
    .map((value, index) => [`2027-01-${15 + index}T08:00`, value])
    .filter(([, value]) => value !== null);
}

/** The chart of all seeded parameters over the last seven days. */
async function loadChart(
  seed,
  { chartType = 'line', bucket = 'day', hourlyMetric = 'count', sql } = {},
) {
  const { store, services } = await createTestContext(seed);
  return store.read(async db => {
    if (sql) {
      await db.execute(sql);
    }
    const { parameters, today, settings } = await loadCatalog(db, services.clock);
    const range = getTrailingRange(today, 7);
    const datasets = await Promise.all(
      parameters.map(parameter => loadChartData(db, parameter, chartType, range)),
    );
    const spec = buildChartSpec(
      datasets,
      { chartType, range, bucket, hourlyMetric },
      { ...settings, formatter, today },
    );
    return { datasets, spec, layout: computeChartLayout(spec, { width: 334, height: 200 }) };
  });
}

function listReadings({ series, xAxis }, seriesIndex = 0) {
  const { points, scale } = series[seriesIndex];
  return points.map(point => `${xAxis.formatInterval(point)}: ${scale.formatValue(point.value)}`);
}

function listLegendTexts(spec, layout) {
  return listSeriesLegend(spec, layout).map(({ label, qualifier }) => `${label} ${qualifier}`);
}

function listTickLabels({ axes }) {
  return axes.map(({ ticks }) => ticks.map(({ label }) => label).join(' '));
}

describe('the time axis', () => {
  it('has each day once across a clock change', async () => {
    const entries = [23, 24, 25, 26, 27, 28, 29, 30].map(date => [`2026-03-${date}T00:15`, date]);
    const { spec } = await loadChart({
      now: '2026-03-30T00:30:00+02:00',
      parameters: [{ name: 'Date', entries }],
    });
    expect(listReadings(spec)).toEqual(
      [24, 25, 26, 27, 28, 29, 30].map(date => `${date} Mar: ${date}`),
    );
  });

  it('has no point for a missing day and keeps its space', async () => {
    const { layout } = await loadChart({
      parameters: [{ name: 'Weight', entries: listDailyEntries(1, 2, null, null, 3) }],
    });
    const [first, second, third, ...rest] = layout.axes[0].plots[0].points;
    expect(rest).toEqual([]);
    expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
  });
});

describe('value axes', () => {
  const steps = {
    name: 'Steps',
    decimals: 0,
    aggregation: 'sum',
    entries: listDailyEntries(4000, 12_000),
  };
  const mood = { name: 'Mood', type: 'rating', entries: listDailyEntries(1, 5) };
  const sleep = { name: 'Sleep', duration: true, entries: listDailyEntries(25_500, 30_000) };

  it('gives two units a labelled axis each', async () => {
    const { spec, layout } = await loadChart({ parameters: [steps, mood] });
    expect(listTickLabels(layout)).toEqual(['4k 6k 8k 10k 12k', '1 2 3 4 5']);
    expect(listLegendTexts(spec, layout)).toEqual(['Steps (left)', 'Mood (1–5, right)']);
  });

  it('fits bars to the grid lines of a rating beside them', async () => {
    const { layout } = await loadChart({ parameters: [steps, mood] }, { chartType: 'bar' });
    expect(listTickLabels(layout)).toEqual(['0 2.5k 5k 7.5k 10k 12.5k', '0 1 2 3 4 5']);
  });

  it('gives three units a lane each', async () => {
    const { layout } = await loadChart({ parameters: [steps, mood, sleep] });
    expect(layout.arrangement).toBe('lanes');
    expect(listTickLabels(layout)).toEqual(['0 5k 10k 15k', '1 3 5', '7:00 7:30 8:00 8:30']);
  });

  it('shares one axis between equal units', async () => {
    const { layout } = await loadChart({
      parameters: [
        { name: 'Systolic', unit: 'mmHg', entries: listDailyEntries(128) },
        { name: 'Diastolic', unit: 'mmHg', entries: listDailyEntries(82) },
      ],
    });
    expect(listTickLabels(layout)).toEqual(['80 90 100 110 120 130']);
  });

  it.each([
    [70, '69 69.5 70 70.5 71'],
    [0, '0 0.2 0.4 0.6 0.8 1'],
  ])('gives a flat line at %d a real axis', async (value, expected) => {
    const { layout } = await loadChart({
      parameters: [{ name: 'Flat', entries: listDailyEntries(value, value, value) }],
    });
    expect(listTickLabels(layout)).toEqual([expected]);
  });

  it.each([
    ['sum', 'No Yes'],
    ['avg', '0% 25% 50% 75% 100%'],
  ])('labels the %s of a yes/no parameter', async (aggregation, expected) => {
    const { layout } = await loadChart({
      parameters: [{ name: 'Pill', type: 'boolean', aggregation, entries: listDailyEntries(1, 0) }],
    });
    expect(listTickLabels(layout)).toEqual([expected]);
  });

  it('starts at zero for a line of totals', async () => {
    const { layout } = await loadChart({
      parameters: [{ name: 'Distance', aggregation: 'sum', entries: listDailyEntries(3, 5.7) }],
    });
    expect(listTickLabels(layout)).toEqual(['0 2 4 6']);
  });

  it('shows seconds on every duration tick if one has them', async () => {
    const { layout } = await loadChart({
      parameters: [{ name: 'Pace', duration: true, entries: listDailyEntries(300, 360) }],
    });
    expect(listTickLabels(layout)).toEqual(['0:05:00 0:05:15 0:05:30 0:05:45 0:06:00']);
  });

  it('has whole ticks for counts', () => {
    expect(listValueTicks([1, 2], 'integer', { includesZero: true, maxIntervalCount: 5 })).toEqual([
      0, 1, 2,
    ]);
  });
});

test('yes/no values are dots that no line joins', async () => {
  const { layout } = await loadChart({
    parameters: [{ name: 'Migraine', type: 'boolean', entries: listDailyEntries(1, null, 1) }],
  });
  expect(listMarkShapes(layout, DARK_PALETTE)).toEqual([
    { kind: 'path', d: expect.any(String), fill: expect.any(String) },
  ]);
});

describe('series of 3, 1 and 0 points', () => {
  const parameters = [
    { name: 'Three', unit: 'kg', entries: listDailyEntries(1, 3, 2) },
    { name: 'One', unit: 'kg', entries: listDailyEntries(2) },
    { name: 'None', unit: 'kg' },
  ];

  it('are a line, a dot and "no data"', async () => {
    const { spec, layout } = await loadChart({ parameters });
    const shapes = listMarkShapes(layout, DARK_PALETTE);
    const [lineColor, dotColor] = spec.series.map(({ color }) => color.toLowerCase());
    expect(shapes.flatMap(({ stroke }) => stroke ?? [])).toEqual([lineColor]);
    expect(shapes.map(({ fill }) => fill)).toContain(dotColor);
    expect(listLegendTexts(spec, layout)[2]).toBe('None (no data)');
  });

  it('have a spoken summary', async () => {
    const { spec } = await loadChart({ parameters });
    expect(describeChart(spec)).toBe(
      'Line chart. Three: 3 points, from 1 kg to 2 kg. Lowest 1 kg, 15 Jan. Highest 3 kg, 16 Jan. One: 2 kg, 15 Jan. None: no data',
    );
  });
});

describe('bars', () => {
  it('extend below zero for a negative value', async () => {
    const { layout } = await loadChart(
      { parameters: [{ name: 'Balance', entries: listDailyEntries(4, -4) }] },
      { chartType: 'bar' },
    );
    const [positive, negative] = layout.axes[0].plots[0].points;
    expect(positive.y).toBeLessThan(positive.baseY);
    expect(negative.y - negative.baseY).toBeCloseTo(positive.baseY - positive.y);
  });

  it('stand side by side on two axes', async () => {
    const parameters = ['kg', 'ml'].map(unit => ({
      name: unit,
      unit,
      entries: listDailyEntries(4),
    }));
    const { layout } = await loadChart({ parameters }, { chartType: 'bar' });
    const [left, right] = layout.axes.map(axis => axis.plots[0].points[0]);
    expect(right.x - left.x).toBeCloseTo(left.barWidth);
  });

  it('are stacked by choice', async () => {
    const entries = listDailyEntries('Swim', 'Run', 'Run', 'Swim');
    const { spec, layout } = await loadChart(
      { parameters: [{ name: 'Workout', type: 'choice', options: ['Run', 'Swim'], entries }] },
      { chartType: 'bar', bucket: 'week' },
    );
    const [run, swim] = layout.axes[0].plots;
    expect(listReadings(spec, 0)).toEqual(['15 Jan – 17 Jan: 2 entries']);
    expect(listReadings(spec, 1)).toEqual(['15 Jan – 17 Jan: 1 entry', '18 Jan – 21 Jan: 1 entry']);
    expect(swim.points[0].baseY).toBe(run.points[0].y);
  });
});

describe('time of day', () => {
  const entries = [
    ['2027-01-18T08:10+09:00', 1],
    ['2027-01-19T08:50-05:00', 2],
    ['2027-01-20T23:59', 7],
  ];
  const seed = { parameters: [{ name: 'Dose', entries }] };

  it.each([
    ['count', ['08:00 – 09:00: 2 entries', '23:00 – 00:00: 1 entry']],
    ['avg', ['08:00 – 09:00: 1.5', '23:00 – 00:00: 7']],
  ])(
    'gives the %s for each hour on the wall clock of the entry',
    async (hourlyMetric, expected) => {
      const { spec } = await loadChart(seed, { chartType: 'timeOfDay', hourlyMetric });
      expect(listReadings(spec)).toEqual(expected);
    },
  );

  it('omits a date-only entry', async () => {
    const sql = 'UPDATE entries SET hour = NULL WHERE hour = 23';
    const { spec } = await loadChart(seed, { chartType: 'timeOfDay', sql });
    expect(listReadings(spec)).toEqual(['08:00 – 09:00: 2 entries']);
  });
});

describe('rings', () => {
  const listSliceCounts = (parameter, counts) =>
    listRingSlices(parameter, counts, formatter).map(({ name, count }) => `${name}: ${count}`);

  it.each([
    [{ type: 'boolean' }, [0, 1, 1], ['Yes: 2', 'No: 1']],
    [{ type: 'rating' }, [2, 5, 2], ['5 of 5: 1', '2 of 5: 2']],
    [{ type: 'choice', options: ['Run', 'Swim'] }, ['Removed', 'Swim'], ['Swim: 1', 'Removed: 1']],
  ])('count the values of %j', async (fields, values, expected) => {
    const { datasets } = await loadChart(
      { parameters: [{ name: 'Value', ...fields, entries: listDailyEntries(...values) }] },
      { chartType: 'pie' },
    );
    expect(listSliceCounts(datasets[0].parameter, datasets[0].valueCounts)).toEqual(expected);
  });

  it('combine the rarest of more than eight choices', () => {
    const options = [...'ABCDEFGHIJ'];
    const counts = options.map((value, index) => ({ value, count: index + 1 }));
    const slices = listSliceCounts(
      buildParameter({ name: 'Letter', type: 'choice', options }),
      counts,
    );
    expect(slices).toEqual([
      'J: 10',
      'I: 9',
      'H: 8',
      'G: 7',
      'F: 6',
      'E: 5',
      'D: 4',
      'All others: 6',
    ]);
  });

  it('find the slice at a position, clockwise from the top', () => {
    const slices = [{ count: 1 }, { count: 3 }];
    expect(
      [
        { x: 5, y: -5 },
        { x: 5, y: 5 },
        { x: -5, y: -5 },
      ].map(position => findSliceIndex(slices, position)),
    ).toEqual([0, 1, 1]);
  });
});
