import type { Fraction } from 'fraction.js';
import { convertToFraction, MAX_DECIMALS, roundHalfAwayFromZero } from '../domain/decimal';
import { formatDuration } from '../domain/duration';
import { memoize } from '../domain/memoize';
import type { NumberMarks } from '../domain/numberInput';

const MINUS_SIGN = '−';

export function createNumberFormatter(languageTag: string, regionMarks?: NumberMarks) {
  const localeFormat = new Intl.NumberFormat(languageTag, { numberingSystem: 'latn' });
  // Hermes on iOS has no formatToParts, so the marks come from a formatted sample.
  const sampleMarks = localeFormat.format(11111.1).replace(/\p{Nd}/gu, '');
  // Arabic and Persian regions report the marks of their own digits, which cannot be typed here.
  const hasLatinMarks = regionMarks?.decimalMark === '.' || regionMarks?.decimalMark === ',';
  const marks: NumberMarks = hasLatinMarks
    ? regionMarks
    : { groupMark: sampleMarks.slice(0, -1), decimalMark: sampleMarks.slice(-1) };

  // Intl supplies only the grouping, such as "#,##,###". The digits stay Latin like the keypad's,
  // although Hermes on iOS ignores `numberingSystem`, and no number costs a call into Java.
  const getIntegerPattern = memoize((digitCount: number) =>
    localeFormat
      .format(Number('1'.repeat(digitCount)))
      .replace(/\P{Nd}/gu, marks.groupMark)
      .replace(/\p{Nd}/gu, '#'),
  );

  /** Rounds half away from zero and omits trailing zeros. */
  function formatNumber(value: number | Fraction, maxDecimals = MAX_DECIMALS): string {
    const rounded = roundHalfAwayFromZero(convertToFraction(value), maxDecimals);
    const [integerDigits = '', fractionDigits] = rounded.abs().toString().split('.');
    const sign = rounded.lt(0) ? MINUS_SIGN : '';
    const fractionPart = fractionDigits ? marks.decimalMark + fractionDigits : '';
    const integerPart = [...integerDigits].reduce(
      (pattern, digit) => pattern.replace('#', digit),
      getIntegerPattern(integerDigits.length),
    );
    return sign + integerPart + fractionPart;
  }

  /** Formats a number, or seconds as `h:mm` or `h:mm:ss`. */
  function formatQuantity(
    value: number | Fraction,
    isDuration: boolean,
    maxDecimals = MAX_DECIMALS,
  ): string {
    if (!isDuration) {
      return formatNumber(value, maxDecimals);
    }
    const seconds = roundHalfAwayFromZero(convertToFraction(value), 0).valueOf();
    return formatDuration(seconds).replace('-', MINUS_SIGN);
  }

  return {
    marks,
    formatNumber,
    formatQuantity,
    /** `ratio` 0.75 gives "75%". */
    formatPercent: (ratio: number | Fraction) =>
      `${formatNumber(convertToFraction(ratio).mul(100), 0)}%`,
    /** Editable text for a stored value: no grouping and an ASCII minus. */
    formatForInput: (value: number, isDuration: boolean) =>
      isDuration ? formatDuration(value) : String(value).replace('.', marks.decimalMark),
  };
}

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;
