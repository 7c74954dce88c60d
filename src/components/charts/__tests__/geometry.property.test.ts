import fc from 'fast-check';
import { buildParameter } from '../../../../dev/seed';
import { getTrailingRange, splitRange } from '../../../domain/periods';
import { convertRangeToInterval } from '../../../domain/series';
import { parseIsoDate } from '../../../domain/time';
import { createFormatter } from '../../../i18n/formatter';
import { DARK_PALETTE } from '../../../theme/palettes';
import { createSeries } from '../builders/chartSpec';
import { createTimeAxis } from '../builders/timeAxis';
import { listChartShapes } from '../geometry/chartShapes';
import { estimateTextWidth } from '../geometry/labels';
import { computeChartLayout } from '../geometry/layout';
import { listMiniBarShapes, listMiniLineShapes } from '../geometry/miniShapes';
import { listRingShapes } from '../geometry/ring';

const RUN_OPTIONS = { seed: 20270121, numRuns: 20 };
const TODAY = parseIsoDate('2027-01-21');
const TEN_YEARS_IN_DAYS = 3653;
const FORMATTERS = ['en-GB', 'en-US', 'de-DE', 'pt-BR', 'ja-JP'].map(languageTag =>
  createFormatter({ languageTag, uses24HourClock: languageTag !== 'en-US' }),
);

function generateValue(min, max) {
  return fc
    .bigInt(BigInt(min * 10_000), BigInt(max * 10_000))
    .map(scaled => Number(scaled) / 10_000);
}

function generateValues(min, max) {
  return fc.array(generateValue(min, max), { minLength: 2, maxLength: 40 });
}

const ANY_VALUE = fc.oneof(
  fc.constant(0),
  generateValue(-1, 1),
  generateValue(-999_999_999, 999_999_999),
);
const ANY_DAY_COUNT = fc.oneof(fc.constantFrom(1, 7, 31, 365), fc.integer({ min: 1, max: 800 }));
const SERIES_KINDS = {
  empty: { values: fc.constant([]) },
  single: { values: fc.tuple(ANY_VALUE) },
  flat: { values: ANY_VALUE.map(value => [value, value, value]) },
  negative: { values: generateValues(-500, 20) },
  huge: { values: fc.oneof(generateValues(-1e15, 1e15), generateValues(999_999_998, 999_999_999)) },
  'ten-year': { values: generateValues(0, 12_000), dayCount: fc.constant(TEN_YEARS_IN_DAYS) },
};

/** Two or more values repeat over all `intervals`. */
function listPoints(values, intervals) {
  return intervals
    .slice(0, values.length > 1 ? undefined : values.length)
    .map((interval, index) => ({ ...interval, value: values[index % values.length] }));
}

function generateChart({ values, dayCount = ANY_DAY_COUNT }) {
  const seriesInput = fc.record({
    values,
    name: fc.constantFrom('Weight', 'W'.repeat(40)),
    unit: fc.constantFrom(null, 'kg', 'ml'),
    decimals: fc.constantFrom(0, 4),
    duration: fc.constantFrom(false, false, true),
  });
  return fc.record({
    seriesInputs: fc.array(seriesInput, { minLength: 1, maxLength: 5 }),
    dayCount,
    endDay: fc.integer({ min: TODAY - 400, max: TODAY }),
    bucket: fc.constantFrom('day', 'week', 'month'),
    mark: fc.constantFrom('line', 'bar'),
    formatterIndex: fc.nat(FORMATTERS.length - 1),
    width: fc.constantFrom(170, 264, 334, 760),
  });
}

function buildChart({ seriesInputs, dayCount, endDay, bucket, mark, formatterIndex, width }) {
  const formatter = FORMATTERS[formatterIndex];
  const range = getTrailingRange(endDay, dayCount);
  const intervals = splitRange(range, bucket, 1).map(convertRangeToInterval);
  const series = seriesInputs.map(({ values, ...fields }, index) =>
    createSeries(
      buildParameter({ ...fields, id: `id-${index}` }),
      'sum',
      listPoints(values, intervals),
      formatter,
    ),
  );
  const xAxis = createTimeAxis(range, bucket, {
    formatter,
    today: TODAY,
    weekStart: 1,
    dayStartHour: 0,
  });
  const layout = computeChartLayout({ mark, xAxis, series }, { width, height: 200 });
  return { intervals, series, layout, shapes: listChartShapes(layout, DARK_PALETTE) };
}

function listLabelBounds(shapes) {
  return shapes
    .filter(shape => shape.kind === 'text')
    .map(({ text, x, y, textAnchor, fontSize }) => {
      const width = estimateTextWidth(text, fontSize);
      const left = x - width * { start: 0, middle: 0.5, end: 1 }[textAnchor];
      return {
        text,
        left,
        right: left + width,
        top: y - fontSize * 0.8,
        bottom: y + fontSize * 0.2,
      };
    });
}

function expectFiniteShapes(shapes) {
  expect(shapes.map(({ d, x, y }) => d ?? `${x},${y}`).join(' ')).not.toMatch(
    /NaN|Infinity|undefined/,
  );
}

describe.each(Object.entries(SERIES_KINDS))('a chart of %s series', (_, kind) => {
  function checkCharts(checkChart) {
    fc.assert(
      fc.property(generateChart(kind), input => {
        checkChart(buildChart(input));
      }),
      RUN_OPTIONS,
    );
  }

  it('has finite coordinates, also at card size', () => {
    checkCharts(({ shapes, intervals, series }) => {
      const plot = { width: 140, height: 44, color: 'red', intervals, points: series[0].points };
      expectFiniteShapes([
        ...shapes,
        ...listMiniLineShapes(plot, []),
        ...listMiniBarShapes(plot, TODAY, 'gray'),
      ]);
    });
  });

  it('has labels that do not overlap', () => {
    checkCharts(({ shapes }) => {
      const labels = listLabelBounds(shapes);
      const overlappingLabels = labels.filter(a =>
        labels.some(
          b =>
            a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
        ),
      );
      expect(overlappingLabels).toEqual([]);
    });
  });

  it('labels its time axis and clips no label', () => {
    checkCharts(({ shapes, layout }) => {
      const clippedLabels = listLabelBounds(shapes).filter(
        ({ left, right, top, bottom }) =>
          left < -0.01 || right > layout.width + 0.01 || top < 0 || bottom > layout.height,
      );
      expect(layout.xLabels).not.toEqual([]);
      expect(clippedLabels).toEqual([]);
    });
  });

  it('has distinct ticks that enclose its values', () => {
    checkCharts(({ layout }) => {
      for (const { ticks, series } of layout.axes) {
        const tolerance = (ticks[1].value - ticks[0].value) / 1000;
        const outliers = series
          .flatMap(({ points }) => points)
          .filter(
            ({ value }) =>
              value < ticks[0].value - tolerance || value > ticks.at(-1).value + tolerance,
          );
        expect(outliers).toEqual([]);
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      }
    });
  });
});

it('draws a ring of any counts with finite coordinates', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1, maxLength: 8 }),
      counts => {
        const slices = counts.map(count => ({ name: '', count, color: '#8DC28A', opacity: 1 }));
        expectFiniteShapes(listRingShapes(slices, 160, DARK_PALETTE));
      },
    ),
    RUN_OPTIONS,
  );
});
