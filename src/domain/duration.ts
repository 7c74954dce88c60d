import { Fraction } from 'fraction.js';
import { type NumberMarks, parseTypedNumber, splitSign } from './numberInput';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
const CLOCK_NOTATION = /^(\d{0,9}):([0-5]\d)(?::([0-5]\d))?$/;

/** Parses `h:mm`, `h:mm:ss` or a number of hours into seconds, or returns `null`. */
export function parseTypedDuration(text: string, marks: NumberMarks): Fraction | null {
  const { isNegative, unsignedText } = splitSign(text);
  const match = CLOCK_NOTATION.exec(unsignedText);
  if (!match) {
    return parseTypedNumber(text, marks)?.mul(SECONDS_PER_HOUR) ?? null;
  }
  const [, hours, minutes, seconds = '0'] = match;
  const totalSeconds = Number(hours) * SECONDS_PER_HOUR + Number(minutes) * 60 + Number(seconds);
  return new Fraction(isNegative ? -totalSeconds : totalSeconds);
}

/** Formats whole seconds as `h:mm`, or as `h:mm:ss` when seconds remain or `includeSeconds` is set. */
export function formatDuration(
  totalSeconds: number,
  includeSeconds = totalSeconds % 60 !== 0,
): string {
  const magnitude = Math.abs(totalSeconds);
  const hours = Math.floor(magnitude / SECONDS_PER_HOUR);
  const minutes = String(Math.floor(magnitude / 60) % 60).padStart(2, '0');
  const seconds = includeSeconds ? `:${String(magnitude % 60).padStart(2, '0')}` : '';
  return `${totalSeconds < 0 ? '-' : ''}${hours}:${minutes}${seconds}`;
}
