import * as v from 'valibot';
import {
  AGGREGATIONS,
  CARD_KINDS,
  CHART_TYPES,
  GOAL_COMPARISONS,
  HOURLY_METRICS,
  LEGEND_POSITIONS,
  PARAMETER_TYPES,
  PERIODS,
  THEME_PREFERENCES,
  WEEKDAYS,
  WIDGET_DISPLAYS,
} from '../../types';
import { MAX_CHART_PARAMETERS } from '../chartConfig';
import { getPresetColor } from '../colors';
import { MAX_DECIMALS } from '../decimal';
import { TYPE_CAPABILITIES } from '../parameterTypes';
import { TEXT_LIMITS } from '../text';
import {
  ColorSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  DateSchema,
  DecimalSchema,
  IdSchema,
  InstantSchema,
  IntegerSchema,
  OptionalTextSchema,
  TimestampSchema,
} from './fieldSchemas';

const MAX_PRESET_DAY_COUNT = 36_600;

// The epoch is not newer than any local record, which therefore stays.
const UpdatedAtSchema = v.nullish(InstantSchema, '1970-01-01T00:00:00Z');

export const GroupSchema = v.object({
  id: IdSchema,
  name: createRequiredTextSchema(TEXT_LIMITS.groupName),
  color: ColorSchema,
  sortOrder: IntegerSchema,
  updatedAt: UpdatedAtSchema,
});

export const TagSchema = v.object({
  id: IdSchema,
  name: createRequiredTextSchema(TEXT_LIMITS.tagName),
  color: v.nullish(ColorSchema, getPresetColor(0)),
  sortOrder: v.nullish(IntegerSchema, 0),
  updatedAt: UpdatedAtSchema,
});

export const ParameterSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: createRequiredTextSchema(TEXT_LIMITS.parameterName),
    type: v.picklist(PARAMETER_TYPES),
    unit: OptionalTextSchema,
    min: v.nullish(DecimalSchema, null),
    max: v.nullish(DecimalSchema, null),
    decimals: createIntegerSchema(MAX_DECIMALS),
    duration: v.nullish(v.boolean(), false),
    options: v.nullish(v.array(createRequiredTextSchema(TEXT_LIMITS.entryText)), null),
    aggregation: v.picklist(AGGREGATIONS),
    color: ColorSchema,
    groupId: v.nullish(IdSchema, null),
    archived: v.boolean(),
    sortOrder: IntegerSchema,
    createdAt: InstantSchema,
    updatedAt: v.nullish(InstantSchema),
  }),
  v.forward(
    v.check(({ min, max }) => min === null || max === null || min <= max),
    ['max'],
  ),
  v.transform(parameter => {
    const { aggregations } = TYPE_CAPABILITIES[parameter.type];
    return {
      ...parameter,
      duration: parameter.duration && parameter.type === 'number',
      options: parameter.options && [...new Set(parameter.options)],
      aggregation: aggregations.find(name => name === parameter.aggregation) ?? aggregations[0],
      updatedAt: parameter.updatedAt ?? parameter.createdAt,
    };
  }),
);

export const ParameterTagSchema = v.object({ parameterId: IdSchema, tagId: IdSchema });

export const EntrySchema = v.object({
  id: IdSchema,
  parameterId: v.string(),
  timestamp: TimestampSchema,
  dateOnly: v.nullish(v.boolean(), false),
  numValue: v.nullish(DecimalSchema, null),
  textValue: OptionalTextSchema,
  note: OptionalTextSchema,
  createdAt: InstantSchema,
  updatedAt: v.nullish(InstantSchema),
});

export const GoalSchema = v.pipe(
  v.object({
    id: IdSchema,
    parameterId: IdSchema,
    comparison: v.picklist(GOAL_COMPARISONS),
    target: DecimalSchema,
    period: v.picklist(PERIODS),
    startDate: DateSchema,
    endDate: v.nullish(DateSchema, null),
    active: v.boolean(),
    updatedAt: UpdatedAtSchema,
  }),
  v.forward(
    v.check(({ comparison, target }) => comparison === 'atMost' || target > 0),
    ['target'],
  ),
  v.forward(
    v.check(({ startDate, endDate }) => endDate === null || endDate >= startDate),
    ['endDate'],
  ),
);

export const ReminderSchema = v.pipe(
  v.object({
    id: IdSchema,
    parameterId: v.nullish(IdSchema, null),
    groupId: v.nullish(IdSchema, null),
    time: v.pipe(v.string(), v.isoTime()),
    weekdays: v.array(v.picklist(WEEKDAYS)),
    enabled: v.boolean(),
    updatedAt: UpdatedAtSchema,
  }),
  v.forward(
    v.check(({ parameterId, groupId }) => (parameterId === null) !== (groupId === null)),
    ['parameterId'],
  ),
  v.transform(reminder => ({
    ...reminder,
    weekdays: [...new Set(reminder.weekdays)],
    notificationIds: [] as string[],
  })),
);

export const DashboardCardSchema = v.object({
  id: IdSchema,
  parameterId: IdSchema,
  kind: v.picklist(CARD_KINDS),
  period: v.picklist(PERIODS),
  position: IntegerSchema,
  updatedAt: UpdatedAtSchema,
});

export const ChartPresetSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: OptionalTextSchema,
    parameterIds: v.pipe(
      v.array(IdSchema),
      v.maxLength(MAX_CHART_PARAMETERS),
      v.check(ids => new Set(ids).size === ids.length),
    ),
    colors: v.array(ColorSchema),
    chartType: v.picklist(CHART_TYPES),
    rangeDays: createIntegerSchema(MAX_PRESET_DAY_COUNT),
    startDate: v.nullish(DateSchema, null),
    endDate: v.nullish(DateSchema, null),
    bucket: v.nullish(v.picklist(PERIODS), null),
    hourlyMetric: v.nullish(v.picklist(HOURLY_METRICS), 'count'),
    legendPosition: v.picklist(LEGEND_POSITIONS),
    updatedAt: UpdatedAtSchema,
  }),
  v.forward(
    v.check(({ startDate, endDate }) => !startDate || !endDate || endDate >= startDate),
    ['endDate'],
  ),
  v.transform(preset => ({
    ...preset,
    colors: preset.parameterIds.map((_, index) => preset.colors[index] ?? getPresetColor(index)),
  })),
);

export const WidgetConfigSchema = v.object({
  id: IdSchema,
  parameterId: IdSchema,
  display: v.picklist(WIDGET_DISPLAYS),
  updatedAt: UpdatedAtSchema,
});

/** The purchase state is not a field, so a file can neither grant nor remove Pro. */
export const SettingsSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  weekStart: v.picklist(WEEKDAYS),
  dayStartHour: v.nullish(createIntegerSchema(23), 0),
  updatedAt: v.nullish(InstantSchema, null),
});
