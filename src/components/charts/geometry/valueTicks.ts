import { extent, range } from 'd3-array';
import { VALUE_SCALE } from '../../../domain/decimal';
import { SECONDS_PER_HOUR } from '../../../domain/duration';
import type { ValueScale } from './types';

type ScaleKind = ValueScale['kind'];

interface TickOptions {
  includesZero: boolean;
  /** At least 2. */
  maxIntervalCount: number;
  /** Continues an unbounded axis upwards, so that two axes can share their grid lines. */
  minIntervalCount?: number;
}

function listRoundSteps(minExponent: number): number[] {
  return range(minExponent, 17).flatMap(exponent =>
    (exponent === minExponent ? [1, 2, 5] : [1, 2, 2.5, 5]).map(factor =>
      Number(`${factor}e${exponent}`),
    ),
  );
}

const DECIMAL_STEPS = listRoundSteps(-4);
const INTEGER_STEPS = listRoundSteps(0);
const CLOCK_STEPS = [1, 2, 5, 10, 15, 30];
const DURATION_STEPS = [
  ...CLOCK_STEPS,
  ...CLOCK_STEPS.map(minutes => minutes * 60),
  ...INTEGER_STEPS.map(hours => hours * SECONDS_PER_HOUR),
];
const STEPS = { decimal: DECIMAL_STEPS, integer: INTEGER_STEPS, duration: DURATION_STEPS };

// Limits a label to about ten significant digits.
const MIN_RELATIVE_STEP = 1e-9;
// Absorbs the error of dividing doubles, such as 0.3 / 0.1 = 2.9999999999999996.
const DIVISION_TOLERANCE = 1e-6;

function isUnbounded(kind: ScaleKind): kind is keyof typeof STEPS {
  return kind in STEPS;
}

function listBoundedTicks(
  kind: ScaleKind,
  { includesZero, maxIntervalCount }: TickOptions,
): number[] {
  const isCompact = maxIntervalCount < 4;
  if (kind === 'percent') {
    return isCompact ? [0, 0.5, 1] : [0, 0.25, 0.5, 0.75, 1];
  }
  if (kind === 'rating' && includesZero) {
    return isCompact ? [0, 5] : [0, 1, 2, 3, 4, 5];
  }
  if (kind === 'rating') {
    return isCompact ? [1, 3, 5] : [1, 2, 3, 4, 5];
  }
  return [0, 1];
}

/** A series of equal values gets an axis around that value. */
function getFlatDomain(value: number, kind: ScaleKind): [number, number] {
  if (value === 0) {
    return [0, kind === 'duration' ? SECONDS_PER_HOUR : 1];
  }
  const minPadding = kind === 'decimal' ? 1 / VALUE_SCALE : 1;
  const padding = Math.max(minPadding, 10 ** (Math.floor(Math.log10(Math.abs(value))) - 1));
  return [value - padding, value + padding];
}

function roundTick(value: number): number {
  return Number(value.toPrecision(13));
}

/** At least two round, evenly spaced values that enclose `values`, in ascending order. */
export function listValueTicks(
  values: readonly number[],
  kind: ScaleKind,
  options: TickOptions,
): number[] {
  if (!isUnbounded(kind)) {
    // Insights can count the unlogged days of a rating as 0.
    const includesZero = options.includesZero || values.includes(0);
    return listBoundedTicks(kind, { ...options, includesZero });
  }
  const [minValue = 0, maxValue = 0] = extent(options.includesZero ? [0, ...values] : values);
  const minStep = Math.max(-minValue, maxValue, 1) * MIN_RELATIVE_STEP;
  const [min, max] =
    maxValue - minValue < minStep ? getFlatDomain(minValue, kind) : [minValue, maxValue];
  for (const step of STEPS[kind].filter(candidate => candidate >= minStep)) {
    const firstIndex = Math.floor(min / step + DIVISION_TOLERANCE);
    const lastIndex = Math.ceil(max / step - DIVISION_TOLERANCE);
    if (lastIndex - firstIndex <= options.maxIntervalCount) {
      const endIndex = Math.max(lastIndex, firstIndex + (options.minIntervalCount ?? 1));
      return range(firstIndex, endIndex + 1).map(index => roundTick(index * step));
    }
  }
  throw new RangeError(`No tick step covers the values from ${min} to ${max}`);
}
