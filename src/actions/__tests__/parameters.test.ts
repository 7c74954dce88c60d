import { countEntries, listEntries } from '../../db/entries';
import { listParameterTags } from '../../db/parameterTags';
import {
  chartPresetTable,
  dashboardCardTable,
  goalTable,
  groupTable,
  parameterTable,
  reminderTable,
  widgetConfigTable,
} from '../../db/tables';
import { createParameterDraft } from '../../domain/parameterDraft';
import { createTestContext } from '../../test-utils/testContext';
import {
  createParameter,
  createParameterGroup,
  deleteParameter,
  reorderParameters,
  setParameterArchived,
  updateParameter,
} from '../parameters';

const DAILY_GOAL = { comparison: 'atLeast', target: 8, period: 'day' };
const WEIGHT = { name: 'Weight', entries: [['2027-01-20T07:00', 72.46]] };
const WORKOUT = {
  name: 'Workout',
  type: 'choice',
  options: ['Run', 'Bike'],
  entries: [
    ['2027-01-20T18:00', 'Run'],
    ['2027-01-19T18:00', 'Bike'],
  ],
};

const buildDraft = name => createParameterDraft({ name, color: '#8DC28A' });
const buildSeeds = count => Array.from({ length: count }, (_, index) => ({ name: `P${index}` }));

async function listNames({ store }) {
  return (await store.read(parameterTable.list)).map(parameter => parameter.name);
}

async function listValues({ store }, parameterId) {
  const entries = await store.read(db => listEntries(db, parameterId, { limit: 10 }));
  return entries.map(entry => entry.textValue ?? entry.numValue);
}

async function changeParameter(context, parameterId, changes) {
  const stored = await context.store.read(db => parameterTable.find(db, parameterId));
  return updateParameter(context, parameterId, { ...stored, ...changes });
}

test('a new parameter gets a card after the existing ones', async () => {
  const context = await createTestContext({ parameters: [WEIGHT] });
  const { id } = await createParameter(context, buildDraft('Pulse'));
  const cards = await context.store.read(dashboardCardTable.list);
  expect(cards.map(card => card.parameterId)).toEqual(['weight', id]);
});

test('the name of an archived parameter is in use', async () => {
  const context = await createTestContext({ parameters: [{ ...WEIGHT, archived: true }] });
  await expect(createParameter(context, buildDraft('weight'))).rejects.toThrow('nameTaken');
});

describe('the free limit', () => {
  test('admits only one of two concurrent parameters to the last slot', async () => {
    const context = await createTestContext({ parameters: buildSeeds(9) });
    const results = await Promise.allSettled(
      ['A', 'B'].map(name => createParameter(context, buildDraft(name))),
    );
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  test('does not count archived parameters', async () => {
    const context = await createTestContext({ parameters: buildSeeds(10) });
    await setParameterArchived(context, 'p0', true);
    await createParameter(context, buildDraft('Pulse'));
    expect(await listNames(context)).toHaveLength(11);
  });

  test('blocks unarchiving', async () => {
    const context = await createTestContext({
      parameters: [...buildSeeds(10), { ...WEIGHT, archived: true }],
    });
    await expect(setParameterArchived(context, 'weight', false)).rejects.toThrow('parameterLimit');
  });

  test('does not apply to Pro', async () => {
    const context = await createTestContext({ parameters: buildSeeds(10), isPro: true });
    await createParameter(context, buildDraft('Pulse'));
    expect(await listNames(context)).toHaveLength(11);
  });

  test('does not block editing after Pro lapses', async () => {
    const context = await createTestContext({ parameters: buildSeeds(12) });
    await changeParameter(context, 'p11', { name: 'Pulse' });
    expect(await listNames(context)).toContain('Pulse');
  });

  test('rolls back a whole group that does not fit', async () => {
    const context = await createTestContext({ parameters: buildSeeds(8) });
    const group = { name: 'Blood pressure', color: '#E0697E' };
    await expect(
      createParameterGroup(context, group, ['A', 'B', 'C'].map(buildDraft)),
    ).rejects.toThrow('parameterLimit');
    expect(await listNames(context)).toHaveLength(8);
    expect(await context.store.read(groupTable.list)).toEqual([]);
  });
});

describe('editing', () => {
  test.each([{ type: 'rating' }, { duration: true }])(
    'rejects %j once entries exist',
    async changes => {
      const context = await createTestContext({ parameters: [WEIGHT] });
      await expect(changeParameter(context, 'weight', changes)).rejects.toThrow('typeLocked');
    },
  );

  test('the type of a parameter without entries deletes its goals', async () => {
    const context = await createTestContext({
      parameters: [{ name: 'Sleep', goals: [DAILY_GOAL] }],
    });
    await changeParameter(context, 'sleep', { duration: true });
    expect(await context.store.read(goalTable.list)).toEqual([]);
  });

  test.each([
    { type: 'boolean', aggregation: 'avg', expectedActive: false },
    { type: 'number', aggregation: 'count', expectedActive: false },
    { type: 'number', aggregation: 'avg', expectedActive: true },
  ])(
    'a $type from sum to $aggregation leaves its goal active: $expectedActive',
    async ({ type, aggregation, expectedActive }) => {
      const context = await createTestContext({
        parameters: [{ name: 'Gym', type, aggregation: 'sum', goals: [DAILY_GOAL] }],
      });
      await changeParameter(context, 'gym', { aggregation });
      expect(await context.store.read(goalTable.list)).toMatchObject([{ active: expectedActive }]);
    },
  );

  test('the range and decimals leaves stored values unchanged', async () => {
    const context = await createTestContext({ parameters: [WEIGHT] });
    await changeParameter(context, 'weight', { decimals: 0, max: 10 });
    expect(await listValues(context, 'weight')).toEqual([72.46]);
  });

  test.each([
    { newNames: ['Jog ', 'Bike'], expectedValues: ['Jog', 'Bike'] },
    { newNames: ['Bike', 'Run'], expectedValues: ['Bike', 'Run'] },
    { newNames: ['', '5'], expectedValues: ['Run', '5'] },
  ])(
    'the options Run and Bike to $newNames gives the entries $expectedValues',
    async ({ newNames, expectedValues }) => {
      const context = await createTestContext({
        parameters: [WORKOUT, { ...WORKOUT, name: 'Commute' }],
      });
      await changeParameter(context, 'workout', {
        options: newNames,
        optionRenames: WORKOUT.options.map((oldName, index) => ({
          oldName,
          newName: newNames[index],
        })),
      });
      expect(await listValues(context, 'workout')).toEqual(expectedValues);
      expect(await listValues(context, 'commute')).toEqual(['Run', 'Bike']);
    },
  );
});

describe('deleting', () => {
  test('removes every record that belongs to the parameter', async () => {
    const context = await createTestContext({
      parameters: [{ ...WEIGHT, tags: ['morning'], goals: [DAILY_GOAL] }],
    });
    const owned = { id: 'record', parameterId: 'weight', updatedAt: 0 };
    await context.store.write(async db => {
      await widgetConfigTable.upsert(db, { ...owned, display: 'latest' });
      await reminderTable.upsert(db, {
        ...owned,
        groupId: null,
        time: '08:00',
        weekdays: [1],
        enabled: true,
        notificationIds: [],
      });
    });
    await deleteParameter(context, 'weight');
    for (const table of [goalTable, reminderTable, dashboardCardTable, widgetConfigTable]) {
      expect(await context.store.read(table.list)).toEqual([]);
    }
    expect(await context.store.read(listParameterTags)).toEqual([]);
    expect(await context.store.read(countEntries)).toBe(0);
  });

  test('removes the parameter from chart presets, and a preset that becomes empty', async () => {
    const context = await createTestContext({ parameters: [WEIGHT, WORKOUT] });
    const preset = {
      name: null,
      chartType: 'line',
      rangeDays: 30,
      startDate: null,
      endDate: null,
      bucket: null,
      hourlyMetric: 'count',
      legendPosition: 'top',
      updatedAt: 0,
    };
    await context.store.write(async db => {
      await chartPresetTable.upsert(db, {
        ...preset,
        id: 'single',
        parameterIds: ['weight'],
        colors: ['#111111'],
      });
      await chartPresetTable.upsert(db, {
        ...preset,
        id: 'pair',
        parameterIds: ['weight', 'workout'],
        colors: ['#111111', '#222222'],
      });
    });
    await deleteParameter(context, 'weight');
    expect(await context.store.read(chartPresetTable.list)).toMatchObject([
      { id: 'pair', parameterIds: ['workout'], colors: ['#222222'] },
    ]);
  });
});

test('reordering some parameters keeps the index of the others', async () => {
  const context = await createTestContext({ parameters: buildSeeds(4) });
  await reorderParameters(context, ['p3', 'deleted', 'p0', 'p2']);
  expect(await listNames(context)).toEqual(['P3', 'P1', 'P0', 'P2']);
});
