import { parameterTable } from '../../db/tables';
import { parseIsoDate } from '../../domain/time';
import { createTestContext } from '../../test-utils/testContext';
import { loadShadedSeries } from '../shadedSeries';

/** `valuesByDay` holds the values logged on consecutive days. */
async function loadShades(fields, valuesByDay) {
  const entries = valuesByDay.flatMap((values, dayIndex) =>
    values.map(value => [`2026-06-0${dayIndex + 1}T08:00`, value]),
  );
  const { store } = await createTestContext({ parameters: [{ name: 'P', ...fields, entries }] });
  const [parameter] = await store.read(parameterTable.list);
  const startDay = parseIsoDate('2026-06-01');
  const range = { startDay, endDay: startDay + valuesByDay.length - 1 };
  const { buckets } = await store.read(db => loadShadedSeries(db, parameter, range, 'day', 1));
  return buckets.map(bucket => bucket.shade);
}

test('levels run from the lowest to the highest day, and 0 is a value', async () => {
  expect(await loadShades({}, [[-4], [-1], [0], [], [4]])).toEqual([1, 2, 3, 'empty', 4]);
});

test("a day is shaded by the parameter's aggregation", async () => {
  expect(await loadShades({ aggregation: 'sum' }, [[2, 2], [3]])).toEqual([4, 1]);
});

test('equal values share one level', async () => {
  expect(await loadShades({}, [[70], [70]])).toEqual([3, 3]);
});

test.each(['sum', 'avg', 'min', 'max', 'last', 'count'])(
  'No differs from Yes and from an empty day under %s',
  async aggregation => {
    expect(await loadShades({ type: 'boolean', aggregation }, [[1], [0], []])).toEqual([
      3,
      'no',
      'empty',
    ]);
  },
);

test('a choice is shaded by its count', async () => {
  expect(await loadShades({ type: 'choice', aggregation: 'last' }, [['a'], ['a', 'b']])).toEqual([
    1, 4,
  ]);
});
