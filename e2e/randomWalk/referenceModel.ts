// What the app should show, computed without any of its code. A value is a whole number of
// hundredths, and a time is the wall clock in milliseconds, encoded as if it were UTC.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

interface ReferenceEntry {
  parameterName: string;
  wallClockMs: number;
  hundredths: number;
}

export interface ReferenceModel {
  nowMs: number;
  weekStart: number;
  dayStartHour: number;
  parameters: { name: string; type: string; aggregation: string }[];
  entries: ReferenceEntry[];
}

/** The date that `wallClockMs` counts towards, as `yyyy-MM-dd`. */
export function getDate(model: ReferenceModel, wallClockMs: number): string {
  return new Date(wallClockMs - model.dayStartHour * 60 * MINUTE_MS).toISOString().slice(0, 10);
}

/** Equal for all times within one period. */
function getPeriodKey(model: ReferenceModel, wallClockMs: number, period: string) {
  const date = getDate(model, wallClockMs);
  const daysIntoWeek = (new Date(date).getUTCDay() - model.weekStart + 7) % 7;
  return {
    Day: date,
    Week: getDate(model, wallClockMs - daysIntoWeek * DAY_MS),
    Month: date.slice(0, 7),
    All: '',
  }[period];
}

/** The entries of the current `period`, newest first. */
export function listEntries(model: ReferenceModel, parameterName: string, period: string) {
  const currentKey = getPeriodKey(model, model.nowMs, period);
  return model.entries
    .filter(entry => entry.parameterName === parameterName)
    .filter(entry => getPeriodKey(model, entry.wallClockMs, period) === currentKey)
    .sort((a, b) => a.wallClockMs - b.wallClockMs)
    .reverse();
}

/** Rounds half away from zero, and never returns -0. */
export function divideRounded(dividend: number, divisor: number): number {
  return Math.sign(dividend) * Math.round(Math.abs(dividend) / divisor) || 0;
}

function formatHundredths(hundredths: number): string {
  return (hundredths / 100).toLocaleString('en-GB').replace('-', '−');
}

/** The text of each statistic of the current `period`, keyed by aggregation. */
export function computeStatistics(model: ReferenceModel, { name, type }, period: string) {
  const values = listEntries(model, name, period).map(entry => entry.hundredths);
  if (values.length === 0) {
    return { count: '—', sum: '—', avg: '—', min: '—', max: '—', last: '—' };
  }
  const isBoolean = type === 'boolean';
  const formatValue = isBoolean ? value => (value === 0 ? 'No' : 'Yes') : formatHundredths;
  const sum = values.reduce((total, value) => total + value);
  const average = divideRounded(sum, values.length);
  return {
    count: String(values.length),
    sum: formatHundredths(sum),
    avg: isBoolean ? `${average}%` : formatHundredths(average),
    min: formatValue(Math.min(...values)),
    max: formatValue(Math.max(...values)),
    last: formatValue(values[0]),
  };
}
