import { Fraction } from 'fraction.js';
import * as v from 'valibot';
import {
  MAX_ABSOLUTE_VALUE,
  MAX_DECIMALS,
  roundHalfAwayFromZero,
  scaleValue,
  VALUE_SCALE,
} from '../decimal';
import { tryParseIsoTimestamp } from '../isoTimestamp';
import { removeUnstorableCharacters, sanitizeText, TEXT_LIMITS, truncateText } from '../text';
import { tryParseIsoDate } from '../time';
import type { RecordFault } from '../transfer/fileError';

// The message of an issue is its `RecordFault`. Without one the fault is `invalidField`.

const MAX_ID_LENGTH = 100;
// An export writes instants in UTC, where the year must have four digits.
const MIN_INSTANT_MS = Date.parse('0000-01-01T00:00:00Z');
const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z');

function getTimestampFault(text: string): RecordFault {
  const isLocalTime = tryParseIsoTimestamp(`${text}Z`) !== null || tryParseIsoDate(text) !== null;
  return isLocalTime ? 'missingOffset' : 'invalidDate';
}

/** Rounds the decimal that the file spells, which can differ from the nearest double. */
function roundToStoredDecimals(value: number): number {
  if (scaleValue(value) / VALUE_SCALE === value) {
    return value;
  }
  // Within the value range, only a magnitude below 1e-6 has an exponent.
  const digits = String(value);
  return digits.includes('e')
    ? 0
    : roundHalfAwayFromZero(new Fraction(digits), MAX_DECIMALS).valueOf();
}

export const IdSchema = v.pipe(
  v.string(),
  v.check(id => id !== '' && id.length <= MAX_ID_LENGTH && id === removeUnstorableCharacters(id)),
);

export const IntegerSchema = v.pipe(v.number(), v.safeInteger());

export function createIntegerSchema(maxValue: number) {
  return v.pipe(IntegerSchema, v.minValue(0), v.maxValue(maxValue));
}

export const DecimalSchema = v.pipe(
  v.number(),
  v.check(value => Math.abs(value) <= MAX_ABSOLUTE_VALUE),
  v.transform(roundToStoredDecimals),
);

export const ColorSchema = v.pipe(v.string(), v.hexColor());

function createTextSchema(maxCodePoints: number) {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    // A code point has at most two code units, so a huge text is refused without splitting it.
    v.maxLength(2 * maxCodePoints, 'textTooLong'),
    v.check(text => truncateText(text, maxCodePoints) === text, 'textTooLong'),
  );
}

export function createRequiredTextSchema(maxCodePoints: number) {
  return v.pipe(createTextSchema(maxCodePoints), v.nonEmpty('missingField'));
}

/** Blank text gives `null`. */
export const OptionalTextSchema = v.nullish(
  v.pipe(
    createTextSchema(TEXT_LIMITS.entryText),
    v.transform(text => text || null),
  ),
  null,
);

export const DateSchema = v.pipe(
  v.string(),
  v.check(text => tryParseIsoDate(text) !== null, 'invalidDate'),
);

export const TimestampSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const timestamp = tryParseIsoTimestamp(dataset.value);
    if (timestamp === null) {
      addIssue({ message: getTimestampFault(dataset.value) });
    }
    return timestamp ?? NEVER;
  }),
);

export const InstantSchema = v.pipe(
  TimestampSchema,
  v.transform(timestamp => timestamp.instantMs),
  v.check(instantMs => instantMs >= MIN_INSTANT_MS && instantMs <= MAX_INSTANT_MS, 'invalidDate'),
);
