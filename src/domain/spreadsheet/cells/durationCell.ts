import { Fraction } from 'fraction.js';
import { SECONDS_PER_HOUR } from '../../duration';
import { splitSign } from '../../numberInput';

/** The unit of a plain number, and of the first part of a duration such as "19:59". */
export type DurationUnit = 'hours' | 'minutes' | 'seconds';

export const SECONDS_PER_UNIT: Record<DurationUnit, number> = {
  hours: SECONDS_PER_HOUR,
  minutes: 60,
  seconds: 1,
};

const TWO_PARTS = /^(\d{1,6}):([0-5]\d)$/;
// In each notation the groups are hours, minutes and seconds.
const UNAMBIGUOUS_NOTATIONS = [
  /^(\d{1,6}):([0-5]\d):([0-5]\d(?:[.,]\d{1,9})?)$/,
  /^(\d{1,6})\s*[:h]\s*([0-5]\d)()\s*(?:h|hrs?|std\.?)$/i,
  /^(\d{1,6})\s*h\s*([0-5]\d)()$/i,
  /^()(\d{1,6}):([0-5]\d[.,]\d{1,9})$/,
  /^()(\d{1,6}):([0-5]\d)\s*(?:min|(?:min)?\s?\/\s?(?:km|mi))$/i,
  /^(?=\d)(?:(\d{1,6})\s*(?:h|hrs?|hours?|std\.?)\s*)?(?:(\d{1,6})\s*(?:m|mins?\.?|minutes?)\s*)?(?:(\d{1,6})\s*(?:s|secs?|seconds?))?$/i,
];

/** Whether `text` can mean hours and minutes as well as minutes and seconds. */
export function isTwoPartDuration(text: string): boolean {
  return TWO_PARTS.test(splitSign(text).unsignedText);
}

function splitDuration(text: string, leadingUnit: DurationUnit): (string | undefined)[] | null {
  const twoParts = TWO_PARTS.exec(text)?.slice(1);
  if (twoParts) {
    return leadingUnit === 'hours' ? twoParts : ['0', ...twoParts];
  }
  const notation = UNAMBIGUOUS_NOTATIONS.find(pattern => pattern.test(text));
  return notation?.exec(text)?.slice(1) ?? null;
}

/** The exact seconds of `7:30`, `0:47:30.5` or `1h 30m`, otherwise `null`. */
export function parseDurationCell(text: string, leadingUnit: DurationUnit): Fraction | null {
  const { isNegative, unsignedText } = splitSign(text);
  const parts = splitDuration(unsignedText, leadingUnit);
  if (!parts) {
    return null;
  }
  const [hours, minutes, seconds] = parts;
  const wholeSeconds = Number(hours || 0) * SECONDS_PER_HOUR + Number(minutes || 0) * 60;
  const magnitude = new Fraction(seconds ? seconds.replace(',', '.') : 0).add(wholeSeconds);
  return isNegative ? magnitude.neg() : magnitude;
}
