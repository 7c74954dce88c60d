import type { IsoDate, Period } from './time';

export const CHART_TYPES = ['line', 'pie', 'bar', 'timeOfDay'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const LEGEND_POSITIONS = ['top', 'bottom', 'left', 'right', 'hidden'] as const;
export type LegendPosition = (typeof LEGEND_POSITIONS)[number];

export const HOURLY_METRICS = ['count', 'avg'] as const;
export type HourlyMetric = (typeof HOURLY_METRICS)[number];

export interface ChartPreset {
  id: string;
  name: string | null;
  parameterIds: string[];
  /** Parallel to `parameterIds`. */
  colors: string[];
  chartType: ChartType;
  /** The number of days up to and including today; 0 is the whole history. */
  rangeDays: number;
  /** When both are set they replace `rangeDays`. */
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  /** `null` selects the bucket from the length of the range. */
  bucket: Period | null;
  hourlyMetric: HourlyMetric;
  legendPosition: LegendPosition;
  updatedAt: number;
}
