import { greatest, least } from 'd3-array';
import type { Aggregation, Bucket, Parameter, Summary } from '../types';
import { getAggregate, getNumericAggregation } from './aggregation';

export const SHADE_LEVELS = [1, 2, 3, 4] as const;
export type ShadeLevel = (typeof SHADE_LEVELS)[number];
/** `no` is a yes/no period whose result is "No"; `empty` is a period without entries. */
export type Shade = ShadeLevel | 'no' | 'empty';

/** The level of every bucket when all have the same value. */
export const UNIFORM_SHADE_LEVEL: ShadeLevel = 3;
const MAX_SHADE_LEVEL: ShadeLevel = 4;

export interface ShadedBucket extends Bucket {
  shade: Shade;
}

export interface Shading {
  buckets: ShadedBucket[];
  /** The summaries at the two ends of the scale; `null` unless the values differ. */
  scale: { lowest: Summary; highest: Summary } | null;
}

/** A count cannot distinguish "No" from "Yes", so a counted yes/no parameter is shaded by its sum. */
export function getShadeAggregation(parameter: Parameter): Aggregation {
  return parameter.type === 'boolean' && parameter.aggregation === 'count'
    ? 'sum'
    : getNumericAggregation(parameter);
}

/** Divides the span from the lowest to the highest bucket into equal shade levels. */
export function shadeBuckets(parameter: Parameter, buckets: readonly Bucket[]): Shading {
  const aggregation = getShadeAggregation(parameter);
  const points = buckets.map(bucket => {
    const value = getAggregate(bucket.summary, aggregation)?.valueOf() ?? NaN;
    return { bucket, value, isNo: parameter.type === 'boolean' && value === 0 };
  });
  const scaledPoints = points.filter(point => point.bucket.summary && !point.isNo);
  const minPoint = least(scaledPoints, point => point.value);
  const maxPoint = greatest(scaledPoints, point => point.value);
  const minValue = minPoint?.value ?? 0;
  const span = (maxPoint?.value ?? 0) - minValue;

  function getShade({ bucket, value, isNo }: (typeof points)[number]): Shade {
    if (bucket.summary === null) {
      return 'empty';
    }
    if (isNo) {
      return 'no';
    }
    if (span === 0) {
      return UNIFORM_SHADE_LEVEL;
    }
    const levelIndex = Math.floor(((value - minValue) / span) * SHADE_LEVELS.length);
    return SHADE_LEVELS[levelIndex] ?? MAX_SHADE_LEVEL;
  }

  const lowest = minPoint?.bucket.summary;
  const highest = maxPoint?.bucket.summary;
  return {
    buckets: points.map(point => ({ ...point.bucket, shade: getShade(point) })),
    scale: lowest && highest && span > 0 ? { lowest, highest } : null,
  };
}
