import {
  DEFAULT_CHART_CONFIG,
  setChartParameters,
  setSeriesColor,
  WHOLE_HISTORY,
} from '../../domain/chartConfig';
import { formatIsoDate } from '../../domain/time';
import { createTestContext } from '../../test-utils/testContext';
import { loadCatalog } from '../catalog';
import { deleteChartPreset, loadChartPresets, saveChartPreset } from '../chartPresets';
import { loadComparison, loadSuggestedConfig } from '../comparison';
import { deleteParameter } from '../parameters';

const OPTIONS = {
  now: '2026-06-10T12:00:00+02:00',
  parameters: [
    { name: 'Steps', color: '#E8845C', entries: [['2020-02-03T08:00', 4000]] },
    { name: 'Mood', color: '#e8845c', type: 'rating', entries: [['2026-06-09T08:00', 3]] },
  ],
};
const CONFIG = setChartParameters(DEFAULT_CHART_CONFIG, ['steps', 'mood']);

function runComparison({ store, services }, config) {
  return store.read(async db => {
    const { parameters, today } = await loadCatalog(db, services.clock);
    return loadComparison(db, config, parameters, today);
  });
}

async function loadDates(context, config) {
  const { range } = await runComparison(context, config);
  return [range.startDay, range.endDay].map(formatIsoDate);
}

async function loadColors(config) {
  const { datasets } = await runComparison(await createTestContext(OPTIONS), config);
  return datasets.map(({ parameter }) => parameter.color);
}

describe('a comparison', () => {
  test('of 7 days at 00:30 after a clock change covers 24 to 30 March', async () => {
    const context = await createTestContext({ ...OPTIONS, now: '2026-03-30T00:30:00+02:00' });
    expect(await loadDates(context, { ...CONFIG, rangeDays: 7 })).toEqual([
      '2026-03-24',
      '2026-03-30',
    ]);
  });

  test('of the whole history spans the entries of all its parameters', async () => {
    const context = await createTestContext(OPTIONS);
    expect(await loadDates(context, { ...CONFIG, rangeDays: WHOLE_HISTORY })).toEqual([
      '2020-02-03',
      '2026-06-09',
    ]);
  });

  test.each([
    ['day', { rangeDays: 90 }],
    ['week', { rangeDays: 90, chartType: 'bar' }],
    ['day', { rangeDays: 365, bucket: 'day' }],
    ['month', { startDate: '1900-01-01', endDate: '2026-01-01', bucket: 'day' }],
  ])('is grouped by %s for %j', async (expectedBucket, changes) => {
    const { bucket } = await runComparison(await createTestContext(OPTIONS), {
      ...CONFIG,
      ...changes,
    });
    expect(bucket).toBe(expectedBucket);
  });

  test('gives parameters of one colour different series colours', async () => {
    expect(await loadColors(CONFIG)).toEqual(['#E8845C', '#8DC28A']);
  });

  test('keeps a chosen colour when another parameter is removed', async () => {
    const config = setChartParameters(setSeriesColor(CONFIG, 'mood', '#123456'), ['mood']);
    expect(await loadColors(config)).toEqual(['#123456']);
  });
});

describe('the suggested chart', () => {
  async function loadSuggestion(parameters) {
    const { store, services } = await createTestContext({ ...OPTIONS, parameters });
    const catalog = await store.read(db => loadCatalog(db, services.clock));
    return store.read(db => loadSuggestedConfig(db, catalog.parameters, catalog.today));
  }

  test('has only active, chartable parameters with recent entries', async () => {
    const config = await loadSuggestion([
      { name: 'Journal', type: 'text', entries: [['2026-06-09T08:00', 'Rain']] },
      { name: 'Weight', archived: true, entries: [['2026-06-09T08:00', 70]] },
      ...OPTIONS.parameters,
    ]);
    expect(config).toMatchObject({ parameterIds: ['mood'], rangeDays: 30 });
  });

  test('covers the whole history when nothing is recent', async () => {
    const config = await loadSuggestion([{ name: 'Unused' }, OPTIONS.parameters[0]]);
    expect(config).toMatchObject({ parameterIds: ['steps'], rangeDays: WHOLE_HISTORY });
  });
});

describe('a preset', () => {
  async function createPreset(changes = {}) {
    const context = await createTestContext(OPTIONS);
    const listPresets = () => context.store.read(loadChartPresets);
    await saveChartPreset(context, { ...CONFIG, ...changes }, 'Walks', null);
    const [preset] = await listPresets();
    return { context, preset, listPresets };
  }

  test('of 7 days saved on 10 June covers 6 to 12 June on the 12th', async () => {
    const { context, preset } = await createPreset({ rangeDays: 7 });
    context.services.clock.setNow('2026-06-12T12:00:00+02:00');
    expect(await loadDates(context, preset)).toEqual(['2026-06-06', '2026-06-12']);
  });

  test('with custom dates keeps them', async () => {
    const { context, preset } = await createPreset({
      startDate: '2026-05-01',
      endDate: '2026-06-10',
    });
    context.services.clock.setNow('2026-06-12T12:00:00+02:00');
    expect(await loadDates(context, preset)).toEqual(['2026-05-01', '2026-06-10']);
  });

  test('is overwritten by an update', async () => {
    const { context, preset, listPresets } = await createPreset();
    await saveChartPreset(context, { ...preset, rangeDays: 90 }, 'Hikes', preset.id);
    expect(await listPresets()).toEqual([{ ...preset, rangeDays: 90, name: 'Hikes' }]);
  });

  test('is restored by undoing an update', async () => {
    const { context, preset, listPresets } = await createPreset();
    const { undo } = await saveChartPreset(context, { ...preset, rangeDays: 90 }, '', preset.id);
    await undo();
    expect(await listPresets()).toEqual([preset]);
  });

  test('is unchanged when a copy of it is saved', async () => {
    const { context, preset, listPresets } = await createPreset();
    context.services.clock.setNow('2026-06-12T12:00:00+02:00');
    await saveChartPreset(context, preset, 'Copy', null);
    expect(await listPresets()).toMatchObject([{ name: 'Copy' }, preset]);
  });

  test('is restored without a parameter that was deleted meanwhile', async () => {
    const { context, preset, listPresets } = await createPreset();
    const undo = await deleteChartPreset(context, preset.id);
    await deleteParameter(context, 'steps');
    await undo();
    expect(await listPresets()).toEqual([
      { ...preset, parameterIds: ['mood'], colors: ['#8DC28A'] },
    ]);
  });

  test('with a name of more than 40 characters is refused', async () => {
    const context = await createTestContext(OPTIONS);
    await expect(saveChartPreset(context, CONFIG, 'x'.repeat(41), null)).rejects.toMatchObject({
      field: 'name',
      violation: { code: 'textTooLong' },
    });
  });
});
