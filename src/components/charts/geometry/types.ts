import type { Interval, SeriesPoint } from '../../../domain/series';

export interface AxisTick {
  value: number;
  label: string;
}

export interface HorizontalAxis {
  domain: Interval;
  /** Alternative tick sets, densest first; the first that fits is drawn. At most `maxCount` can fit. */
  listTickSets(maxCount: number): AxisTick[][];
  formatInterval(interval: Interval): string;
}

export interface ValueScale {
  /** Series with equal keys share an axis. */
  key: string;
  kind: 'decimal' | 'integer' | 'duration' | 'percent' | 'yesNo' | 'rating';
  unit: string | null;
  /** Sums and counts, whose axis starts at zero. */
  isTotal: boolean;
  formatTicks(values: readonly number[]): AxisTick[];
  formatValue(value: SeriesPoint['value']): string;
}

export interface ChartSeries {
  id: string;
  name: string;
  /** A stored colour; it is adjusted for the theme. */
  color: string;
  scale: ValueScale;
  /** In ascending order of midpoint. */
  points: readonly SeriesPoint[];
  /** Drawn as the main line, over a thin line of `points`. */
  trend?: readonly SeriesPoint[];
  /** Drawn as a dashed horizontal line. */
  target?: number;
}

export interface ChartSpec {
  /** `stackedBar` requires non-negative values on one scale. */
  mark: 'line' | 'bar' | 'stackedBar' | 'scatter';
  xAxis: HorizontalAxis;
  series: readonly ChartSeries[];
}

export interface RingSlice {
  name: string;
  count: number;
  /** A stored colour; it is adjusted for the theme. */
  color: string;
  opacity: number;
}

export interface Position {
  x: number;
  y: number;
}

/** The fields are SVG attributes. Caps and joins are round, and `fill` defaults to none. */
export interface PathShape {
  kind: 'path';
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

/** An area whose `color` fades out from top to bottom. */
interface GradientShape {
  kind: 'gradient';
  d: string;
  color: string;
}

/** `y` is the baseline. `text` may be a user's text, so markup must escape it. */
export interface TextShape extends Position {
  kind: 'text';
  text: string;
  textAnchor: 'start' | 'middle' | 'end';
  fontSize: number;
  fill: string;
}

/** A drawing is a list of shapes in paint order, which any SVG renderer can output. */
export type Shape = PathShape | GradientShape | TextShape;
