import { Fraction } from 'fraction.js';

// A stored value is a `number` with at most MAX_DECIMALS places. Anything computed from several
// values is a `Fraction`, so that totals, averages and comparisons are exact.

export const MAX_DECIMALS = 4;
export const MAX_ABSOLUTE_VALUE = 999_999_999;
/** The database holds each value multiplied by this factor, as an integer. */
export const VALUE_SCALE = 10 ** MAX_DECIMALS;
const COMPUTED_DECIMALS = 10;

export function scaleValue(value: number): number {
  return Math.round(value * VALUE_SCALE);
}

export function unscaleToFraction(scaledValue: bigint): Fraction {
  return new Fraction(scaledValue, BigInt(VALUE_SCALE));
}

/** Exact for stored values. A computed double keeps enough places to be rounded once, for display. */
export function convertToFraction(value: number | Fraction): Fraction {
  if (typeof value !== 'number') {
    return value;
  }
  const scaledValue = scaleValue(value);
  return scaledValue / VALUE_SCALE === value
    ? unscaleToFraction(BigInt(scaledValue))
    : new Fraction(value.toFixed(COMPUTED_DECIMALS));
}

export function roundHalfAwayFromZero(value: Fraction, decimals: number): Fraction {
  const magnitude = value.abs().round(decimals);
  return value.lt(0) ? magnitude.neg() : magnitude;
}
