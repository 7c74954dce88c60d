import { extent, group, pairs, range as listIntegers, sort } from 'd3-array';
import type { DayNumber, DaySummary, Parameter } from '../../types';
import { getAggregate, isTotalAggregation } from '../aggregation';
import type { DailyValueCount } from '../distribution';
import { TYPE_CAPABILITIES } from '../parameterTypes';

/** After a longer gap without any entry, the days in the gap stay unknown. */
const MAX_FILLED_GAP_DAYS = 14;
/** A scale that is logged on a larger share of days is a daily habit, whose gaps are lapses. */
const MAX_EPISODIC_DAY_SHARE = 0.5;

/** Parallel arrays in ascending order of day. A day that is absent is unknown. */
interface DailySeries {
  days: DayNumber[];
  values: number[];
}

export interface ParameterHistory extends DailySeries {
  parameter: Parameter;
  /** Empty unless `parameter` is a choice. */
  choiceCounts: DailyValueCount[];
}

export interface Variable extends DailySeries {
  parameter: Parameter;
  /** Set for one option of a choice, which is compared with the days of its other options. */
  option: string | null;
  isBinary: boolean;
}

export function canBeOutcome({ type }: Parameter): boolean {
  return TYPE_CAPABILITIES[type].isNumeric;
}

export function canBeFactor({ type, archived }: Parameter): boolean {
  return type !== 'text' && !archived;
}

/** A yes/no parameter is 1 on a day with any yes, and a choice is 1 on every logged day. */
export function getDailyValue(parameter: Parameter, summary: DaySummary): number {
  if (parameter.type === 'choice') {
    return 1;
  }
  return Number(
    getAggregate(summary, parameter.type === 'boolean' ? 'max' : parameter.aggregation),
  );
}

function isBinaryType({ type }: Parameter): boolean {
  return type === 'boolean' || type === 'choice';
}

/** A bounded scale such as pain from 0 to 10. Readings such as blood pressure have a unit. */
function isScaleFromZero({ min, max, unit, duration }: Parameter): boolean {
  return min === 0 && max !== null && unit === null && !duration;
}

/** Whether an unlogged day can mean "no" or 0. It cannot for a level such as weight. */
export function canFillWithZeros(parameter: Parameter): boolean {
  const isTotal = parameter.type === 'number' && isTotalAggregation(parameter.aggregation);
  const isSeverity = parameter.type === 'rating' || isScaleFromZero(parameter);
  return isBinaryType(parameter) || isTotal || isSeverity;
}

/** True where no entry says "no" or 0, so that unlogged days are the only days to compare with. */
function isFilledByDefault({ parameter, days, values }: ParameterHistory): boolean {
  const [firstDay = 0, lastDay = 0] = extent(days);
  const isEpisodic =
    isScaleFromZero(parameter) && days.length <= (lastDay - firstDay) * MAX_EPISODIC_DAY_SHARE;
  return (isBinaryType(parameter) || isEpisodic) && !values.includes(0);
}

/** The parameters whose unlogged days count as "no" or 0; `overrides` are the user's choices. */
export function listZeroFilledIds(
  histories: readonly ParameterHistory[],
  overrides: Readonly<Record<string, boolean>>,
): string[] {
  return histories
    .filter(({ parameter }) => canFillWithZeros(parameter))
    .filter(history => overrides[history.parameter.id] ?? isFilledByDefault(history))
    .map(({ parameter }) => parameter.id);
}

/** Every day from the first to the last entry of any parameter, except for long gaps. */
function listTrackedDays(histories: readonly ParameterHistory[]): DayNumber[] {
  const loggedDays = sort(new Set(histories.flatMap(({ days }) => days)));
  const gapDays = pairs(loggedDays).flatMap(([day, nextDay]) =>
    nextDay - day - 1 <= MAX_FILLED_GAP_DAYS ? listIntegers(day + 1, nextDay) : [],
  );
  return sort([...loggedDays, ...gapDays]);
}

function fillWithZeros({ days, values }: DailySeries, trackedDays: DayNumber[]): DailySeries {
  const valuesByDay = new Map(days.map((day, index) => [day, values[index]]));
  const filledDays = trackedDays.filter(day => day >= (days[0] ?? Infinity));
  return { days: filledDays, values: filledDays.map(day => valuesByDay.get(day) ?? 0) };
}

function listOptionVariables({ parameter, days, choiceCounts }: ParameterHistory): Variable[] {
  const countsByOption = sort(
    group(choiceCounts, ({ value }) => String(value)),
    ([, counts]) => counts.length,
  );
  // Two options that never share a day are complements, and would give the same finding twice.
  const areComplements = countsByOption.length === 2 && choiceCounts.length === days.length;
  return countsByOption.slice(0, areComplements ? 1 : undefined).map(([option, counts]) => {
    const optionDays = new Set(counts.map(({ day }) => day));
    const values = days.map(day => Number(optionDays.has(day)));
    return { parameter, option, isBinary: true, days, values };
  });
}

/** One variable per parameter and per choice option. Unlogged days are 0 for `zeroFilledIds`. */
export function listVariables(
  histories: readonly ParameterHistory[],
  zeroFilledIds: readonly string[],
): Variable[] {
  const trackedDays = listTrackedDays(histories);
  return histories.flatMap(history => {
    const { parameter } = history;
    const isFilled = zeroFilledIds.includes(parameter.id);
    const { days, values } = isFilled ? fillWithZeros(history, trackedDays) : history;
    return [
      { parameter, option: null, isBinary: isBinaryType(parameter), days, values },
      ...listOptionVariables(history),
    ];
  });
}
