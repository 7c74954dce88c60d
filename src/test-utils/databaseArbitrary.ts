import fc from 'fast-check';
import { upsertEntries } from '../db/entryWrites';
import { insertParameterTag } from '../db/parameterTags';
import { updateSettings } from '../db/settings';
import * as tables from '../db/tables';
import { TYPE_CAPABILITIES } from '../domain/parameterTypes';
import * as types from '../types';

const pickOne = values => fc.constantFrom(...values);
const instant = fc.integer({ min: -2_000_000_000_000, max: 4_000_000_000_000 });
const decimal = fc
  .integer({ min: -9_999_999_990_000, max: 9_999_999_990_000 })
  .map(scaled => scaled / 10_000);
const color = pickOne(['#8DC28A', '#5b9bf0']);
const sortKey = fc.integer({ min: -5, max: 5 });
const text = fc
  .string({ unit: pickOne([...'aÉ ,;"\\\n=\u2028\uFFFD😀']), maxLength: 12 })
  .map(content => `[${content}]`);

const VALUES = {
  number: { numValue: decimal },
  rating: { numValue: fc.integer({ min: 1, max: 5 }) },
  boolean: { numValue: pickOne([0, 1]) },
  choice: { textValue: text },
  text: { textValue: text },
};

/** Like `fc.record`, but a field may be a plain value. */
function generateRecord(fields) {
  const entries = Object.entries({ updatedAt: instant, ...fields }).map(([name, value]) => [
    name,
    value instanceof fc.Arbitrary ? value : fc.constant(value),
  ]);
  return fc.record(Object.fromEntries(entries));
}

function generateNamedRecord(id, fields = {}) {
  return generateRecord({
    id,
    name: text.map(name => id + name),
    color,
    sortOrder: sortKey,
    ...fields,
  });
}

function generateParameter(type) {
  return generateNamedRecord(type, {
    type,
    unit: fc.option(text),
    min: fc.option(pickOne([-5.25, 0])),
    max: fc.option(pickOne([0, 999_999_999])),
    decimals: fc.nat(4),
    duration: type === 'number' && fc.boolean(),
    options: type === 'choice' ? fc.uniqueArray(text, { minLength: 1 }) : null,
    aggregation: pickOne(TYPE_CAPABILITIES[type].aggregations),
    groupId: pickOne([null, 'group']),
    archived: fc.boolean(),
    createdAt: instant,
  });
}

function generateEntry(type) {
  return generateRecord({
    id: fc.uuid(),
    parameterId: type,
    // The constant makes equal instants, whose order must survive too.
    instantMs: fc.oneof(instant, fc.constant(1_700_000_000_000)),
    offsetMinutes: pickOne([-720, -210, 0, 60, 345, 840]),
    dateOnly: fc.boolean(),
    numValue: null,
    textValue: null,
    ...VALUES[type],
    note: fc.option(text),
    createdAt: instant,
  });
}

function generateReminder(parameterId, groupId) {
  return generateRecord({
    id: `reminder-${parameterId ?? groupId}`,
    parameterId,
    groupId,
    time: pickOne(['00:00', '23:59']),
    weekdays: fc.subarray([...types.WEEKDAYS]),
    enabled: fc.boolean(),
    notificationIds: [],
  });
}

/** Content for every table, with one parameter of each type whose id is that type. */
export const databaseArbitrary = fc.record({
  groupTable: fc.tuple(generateNamedRecord('group')),
  tagTable: fc.tuple(generateNamedRecord('tag')),
  parameterTable: fc.tuple(...types.PARAMETER_TYPES.map(generateParameter)),
  goalTable: fc.tuple(
    generateRecord({
      id: 'goal',
      parameterId: pickOne(['number', 'boolean', 'rating']),
      comparison: pickOne(types.GOAL_COMPARISONS),
      target: decimal.filter(target => target > 0),
      period: pickOne(types.PERIODS),
      startDate: '2024-02-29',
      endDate: pickOne([null, '2030-12-31']),
      active: fc.boolean(),
    }),
  ),
  reminderTable: fc.tuple(generateReminder('text', null), generateReminder(null, 'group')),
  dashboardCardTable: fc.tuple(
    generateRecord({
      id: 'card',
      parameterId: 'rating',
      kind: pickOne(types.CARD_KINDS),
      period: pickOne(types.PERIODS),
      position: sortKey,
    }),
  ),
  chartPresetTable: fc.tuple(
    generateRecord({
      id: 'preset',
      name: fc.option(text),
      parameterIds: ['rating', 'number'],
      colors: fc.tuple(color, color),
      chartType: pickOne(types.CHART_TYPES),
      rangeDays: fc.nat(365),
      startDate: pickOne([null, '2024-02-29']),
      endDate: pickOne([null, '2030-12-31']),
      bucket: fc.option(pickOne(types.PERIODS)),
      hourlyMetric: pickOne(types.HOURLY_METRICS),
      legendPosition: pickOne(types.LEGEND_POSITIONS),
    }),
  ),
  widgetConfigTable: fc.tuple(
    generateRecord({
      id: 'widget',
      parameterId: 'number',
      display: pickOne(types.WIDGET_DISPLAYS),
    }),
  ),
  entries: fc.uniqueArray(fc.oneof(...types.PARAMETER_TYPES.map(generateEntry)), {
    minLength: 1,
    selector: entry => entry.id,
  }),
  settings: generateRecord({
    theme: pickOne(types.THEME_PREFERENCES),
    weekStart: pickOne(types.WEEKDAYS),
    dayStartHour: fc.nat(23),
  }),
});

/** Writes a value of `databaseArbitrary`. */
export function writeGeneratedContent({ store }, { entries, settings, ...recordsByTable }) {
  return store.write(async db => {
    await updateSettings(db, settings);
    for (const [tableName, records] of Object.entries(recordsByTable)) {
      for (const record of records) {
        await tables[tableName].upsert(db, record);
      }
    }
    await insertParameterTag(db, { parameterId: 'number', tagId: 'tag' });
    await upsertEntries(db, entries);
  });
}
