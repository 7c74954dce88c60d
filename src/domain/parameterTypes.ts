import {
  type Aggregation,
  AGGREGATIONS,
  type ChartType,
  type Parameter,
  type ParameterType,
} from '../types';

export type ValueType = Pick<Parameter, 'type' | 'duration'>;

interface TypeCapabilities {
  /** Values are in `numValue`, and the type has the six statistics and goals. */
  isNumeric: boolean;
  /** The default comes first. */
  aggregations: readonly [Aggregation, ...Aggregation[]];
  /** The default comes first. */
  chartTypes: readonly ChartType[];
}

export const TYPE_CAPABILITIES: Record<ParameterType, TypeCapabilities> = {
  number: { isNumeric: true, aggregations: AGGREGATIONS, chartTypes: ['line', 'bar', 'timeOfDay'] },
  rating: {
    isNumeric: true,
    aggregations: AGGREGATIONS,
    chartTypes: ['line', 'pie', 'bar', 'timeOfDay'],
  },
  boolean: {
    isNumeric: true,
    aggregations: ['sum', 'avg', 'min', 'max', 'last', 'count'],
    chartTypes: ['line', 'pie', 'bar', 'timeOfDay'],
  },
  choice: {
    isNumeric: false,
    aggregations: ['count', 'last'],
    chartTypes: ['pie', 'line', 'bar', 'timeOfDay'],
  },
  text: { isNumeric: false, aggregations: ['count', 'last'], chartTypes: [] },
};

export function isChartable({ type }: Parameter): boolean {
  return TYPE_CAPABILITIES[type].chartTypes.length > 0;
}

/** Only a quantity has a median, a standard deviation and a trend. */
export function isQuantity({ type }: Pick<Parameter, 'type'>): boolean {
  return type === 'number' || type === 'rating';
}

/** Whether a stored value or target means the same for both parameters. */
export function hasSameValueType(a: ValueType, b: ValueType): boolean {
  return a.type === b.type && a.duration === b.duration;
}
