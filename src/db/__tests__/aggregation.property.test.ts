import fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { savePreferences } from '../../actions/preferences';
import { getAggregate, groupIntoBuckets } from '../../domain/aggregation';
import { formatIsoDate, parseIsoDate } from '../../domain/time';
import { createTestContext } from '../../test-utils/testContext';
import { AGGREGATIONS } from '../../types';
import { listDaySummaries } from '../daySummaries';
import { listEntries } from '../entries';

const RANGE = { startDay: parseIsoDate('2026-01-01'), endDay: parseIsoDate('2027-12-31') };

const entryArbitrary = fc
  .record({
    halfHours: fc.integer({ min: 0, max: 48 * 12 }),
    offset: fc.constantFrom('Z', '+01:00', '-05:00', '+05:45', '+14:00', '-12:00'),
    scaledValue: fc.bigInt({ min: -9_999_999_990_000n, max: 9_999_999_990_000n }),
  })
  .map(({ halfHours, offset, scaledValue }) => {
    const wallClock = new Date(Date.UTC(2026, 11, 26, 0, halfHours * 30));
    return {
      wallClock,
      time: wallClock.toISOString().slice(0, 16) + offset,
      value: new Fraction(scaledValue, 10_000n),
    };
  });

const sortByInstant = entries =>
  [...entries].sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
const createContext = entries =>
  createTestContext({
    parameters: [
      { name: 'Value', entries: entries.map(entry => [entry.time, entry.value.valueOf()]) },
    ],
  });

function getReferencePeriodStart(wallClock, { period, weekStart, dayStartHour }) {
  const date = new Date(wallClock);
  date.setUTCHours(date.getUTCHours() - dayStartHour);
  while (
    (period === 'week' && date.getUTCDay() !== weekStart) ||
    (period === 'month' && date.getUTCDate() !== 1)
  ) {
    date.setUTCDate(date.getUTCDate() - 1);
  }
  return date.toISOString().slice(0, 10);
}

function computeReference(entries, options) {
  const valuesByStart = {};
  for (const entry of sortByInstant(entries)) {
    (valuesByStart[getReferencePeriodStart(entry.wallClock, options)] ??= []).push(entry.value);
  }
  return Object.keys(valuesByStart)
    .sort()
    .map(start => {
      const values = valuesByStart[start];
      const ascending = [...values].sort((a, b) => a.compare(b));
      const sum = values.reduce((total, value) => total.add(value));
      const results = {
        sum,
        avg: sum.div(values.length),
        min: ascending[0],
        max: ascending.at(-1),
        last: values.at(-1),
        count: new Fraction(values.length),
      };
      return [start, ...AGGREGATIONS.map(aggregation => results[aggregation].toFraction())];
    });
}

test('SQL aggregation equals an exact reference', async () => {
  const optionsArbitrary = fc.record({
    period: fc.constantFrom('day', 'week', 'month'),
    weekStart: fc.integer({ min: 0, max: 6 }),
    dayStartHour: fc.integer({ min: 0, max: 23 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { maxLength: 60, size: 'max' }),
      optionsArbitrary,
      async (entries, options) => {
        const context = await createContext(entries);
        await savePreferences(context, { dayStartHour: options.dayStartHour });
        const days = await context.store.read(db => listDaySummaries(db, 'value', RANGE));
        const actual = groupIntoBuckets(days, RANGE, options.period, options.weekStart)
          .filter(bucket => bucket.summary)
          .map(({ startDay, summary }) => [
            formatIsoDate(startDay),
            ...AGGREGATIONS.map(aggregation => getAggregate(summary, aggregation).toFraction()),
          ]);
        expect(actual).toEqual(computeReference(entries, options));
      },
    ),
    { seed: 20270108, numRuns: 120 },
  );
});

test('paging returns every entry once, newest first', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 9 }),
      async (entries, limit) => {
        const { store } = await createContext([...entries, ...entries]);
        const listed = [];
        let page;
        do {
          page = await store.read(db =>
            listEntries(db, 'value', { range: RANGE, limit, offset: listed.length }),
          );
          listed.push(...page);
        } while (page.length > 0);
        const expected = sortByInstant([...entries, ...entries]).reverse();
        expect(listed.map(entry => entry.numValue)).toEqual(
          expected.map(entry => entry.value.valueOf()),
        );
      },
    ),
    { seed: 20270108, numRuns: 30 },
  );
});
