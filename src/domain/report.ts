import { groups, sort, sum } from 'd3-array';
import type { Fraction } from 'fraction.js';
import type { DaySummary, Entry, Parameter } from '../types';
import { compareEntries, getAverage, isMeasurement } from './aggregation';
import type { HourTotal } from './series';
import { getModulo, MS_PER_MINUTE } from './time';

/** A report with more entries omits its table, which would run to about a thousand pages. */
export const MAX_TABLE_ENTRIES = 50_000;
const MOMENT_WINDOW_MS = 2 * MS_PER_MINUTE;

/** `endHour` is exclusive. */
const DAY_PARTS = [
  { name: 'morning', startHour: 4, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 4 },
] as const;

export type DayPartAverage = (typeof DAY_PARTS)[number] & { count: number; average: Fraction };

/** Entries of different parameters that were logged together; the first gives the time. */
export type Moment = [Entry, ...Entry[]];

export function hasRepeatedReadings(parameter: Parameter, days: readonly DaySummary[]): boolean {
  return isMeasurement(parameter) && days.some(day => day.count > 1);
}

/** Omits the parts of the day that have no entries. */
export function listDayPartAverages(hourTotals: readonly HourTotal[]): DayPartAverage[] {
  return DAY_PARTS.flatMap(part => {
    const hourCount = getModulo(part.endHour - part.startHour, 24);
    const totals = hourTotals.filter(
      ({ hour }) => getModulo(hour - part.startHour, 24) < hourCount,
    );
    const count = sum(totals, total => total.count);
    const scaledSum = totals.reduce((result, total) => result + total.scaledSum, 0n);
    return count === 0 ? [] : { ...part, count, average: getAverage({ scaledSum, count }) };
  });
}

/** Among entries with one instant, the Nth entry of each parameter belongs to the Nth moment. */
function splitSimultaneousEntries(entries: readonly Entry[]): Moment[] {
  const moments: Moment[] = [];
  for (const [, parameterEntries] of groups(entries, entry => entry.parameterId)) {
    parameterEntries.forEach((entry, index) => {
      const moment = moments[index];
      if (moment) {
        moment.push(entry);
      } else {
        moments.push([entry]);
      }
    });
  }
  return moments;
}

function canMergeMoments(earlier: Moment, later: Moment): boolean {
  return (
    later[0].instantMs - earlier[0].instantMs <= MOMENT_WINDOW_MS &&
    later[0].dateOnly === earlier[0].dateOnly &&
    later.every(entry => earlier.every(other => other.parameterId !== entry.parameterId))
  );
}

/** Oldest first. Values that were saved one after the other within two minutes share a moment. */
export function groupIntoMoments(entries: readonly Entry[]): Moment[] {
  const sortedEntries = sort(entries, compareEntries);
  const exactMoments = groups(sortedEntries, entry => entry.instantMs).flatMap(
    ([, simultaneousEntries]) => splitSimultaneousEntries(simultaneousEntries),
  );
  const moments: Moment[] = [];
  for (const moment of exactMoments) {
    const previousMoment = moments.at(-1);
    if (previousMoment && canMergeMoments(previousMoment, moment)) {
      previousMoment.push(...moment);
    } else {
      moments.push(moment);
    }
  }
  return moments;
}
