export const PARAMETER_TYPES = ['number', 'boolean', 'rating', 'choice', 'text'] as const;
export type ParameterType = (typeof PARAMETER_TYPES)[number];

export const AGGREGATIONS = ['avg', 'sum', 'min', 'max', 'last', 'count'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

/** `createdAt` and `updatedAt` are epoch milliseconds in every entity. */
export interface Parameter {
  id: string;
  name: string;
  type: ParameterType;
  unit: string | null;
  min: number | null;
  max: number | null;
  decimals: number;
  /** When true, values, `min` and `max` are whole seconds. */
  duration: boolean;
  options: string[] | null;
  aggregation: Aggregation;
  color: string;
  groupId: string | null;
  archived: boolean;
  sortOrder: number;
  createdAt: number;
  updatedAt: number;
}

export interface Group {
  id: string;
  name: string;
  color: string;
  sortOrder: number;
  updatedAt: number;
}

export type Tag = Group;

export interface ParameterTag {
  parameterId: string;
  tagId: string;
}
