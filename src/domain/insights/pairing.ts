import { rank, sum } from 'jstat';
import type { DayNumber } from '../../types';
import { removeTrendAndWeekdays } from './adjustment';
import type { Variable } from './variables';

export const MIN_PAIRED_DAYS = 21;
export const MIN_GROUP_DAYS = 5;

interface Observation {
  /** The index in the variable's `days` and `values`. */
  index: number;
  value: number;
  /** The rank of `value` without its trend and weekday mean. Tests use this. */
  score: number;
}

export type Observations = Map<DayNumber, Observation>;

export interface DayPair {
  /** The day of the outcome. */
  day: DayNumber;
  factor: Observation;
  outcome: Observation;
}

export function createObservations({ days, values }: Variable): Observations {
  const scores = removeTrendAndWeekdays(days, rank(values));
  return new Map(
    days.map((day, index) => [
      day,
      { index, value: values[index] ?? 0, score: scores[index] ?? 0 },
    ]),
  );
}

/** The days on which the outcome is known and the factor was known `lagDays` earlier. */
export function pairDays(
  factors: Observations,
  outcomes: Observations,
  lagDays: number,
): DayPair[] {
  const dayPairs: DayPair[] = [];
  outcomes.forEach((outcome, day) => {
    const factor = factors.get(day - lagDays);
    if (factor) {
      dayPairs.push({ day, factor, outcome });
    }
  });
  return dayPairs;
}

function countMissingGroupDays(events: number[]): number {
  const eventCount = sum(events);
  return sum(
    [eventCount, events.length - eventCount].map(count => Math.max(0, MIN_GROUP_DAYS - count)),
  );
}

/** The fewest further days after which `dayPairs` can be tested; 0 when they can be now. */
export function countMissingDays(dayPairs: DayPair[], factor: Variable, outcome: Variable): number {
  return Math.max(
    MIN_PAIRED_DAYS - dayPairs.length,
    factor.isBinary ? countMissingGroupDays(dayPairs.map(pair => pair.factor.value)) : 0,
    outcome.isBinary ? countMissingGroupDays(dayPairs.map(pair => pair.outcome.value)) : 0,
  );
}
