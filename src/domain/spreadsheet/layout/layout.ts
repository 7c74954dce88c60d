import { getNameKey } from '../../text';
import type { DateOrder } from '../cells/dateCell';
import { splitHeader } from '../headers';
import type { Questionnaire } from '../questions';
import type { ColumnSpec } from '../types';

export type CellGetter = (cells: readonly string[]) => string;

/** Passes the values of one row to their columns. An empty `text` is dropped. */
export type CellSource = (
  cells: readonly string[],
  addCell: (column: ColumnSpec, text: string) => void,
) => void;

/** Where each row keeps its date, its time and the values that belong to them. */
export interface Layout {
  getDateText: CellGetter;
  getTimeText?: CellGetter;
  sources: CellSource[];
  /** Set when the exporting app fixes the order. */
  dateOrder?: DateOrder;
  /** `Z` is the entry's own offset, and 00:00 is a real time of day. */
  hasExactTimestamps?: boolean;
}

export interface LayoutContext {
  questionnaire: Questionnaire;
  /** The name of a column without a header, counted from 1. */
  getUntitledName(columnNumber: number): string;
}

/** A row that is too short, or an `index` of -1, gives an empty cell. */
export function createCellGetter(index: number): CellGetter {
  return cells => cells[index] ?? '';
}

/** The spec of the file column at `index`. A repeated title gets a key of its own. */
export function describeColumn(
  titles: readonly string[],
  index: number,
  overrides: Partial<ColumnSpec> = {},
): ColumnSpec {
  const title = titles[index] ?? '';
  const occurrence = titles
    .slice(0, index)
    .filter(other => getNameKey(other) === getNameKey(title)).length;
  return {
    key: `column:${occurrence}:${getNameKey(title)}`,
    index,
    title,
    ...splitHeader(title),
    defaultRole: 'value',
    ...overrides,
  };
}

/** The spec of the values at `index` whose rows name the measure `title`. */
export function describeMeasure(
  title: string,
  index: number,
  overrides: Partial<ColumnSpec> = {},
): ColumnSpec {
  return {
    key: `measure:${getNameKey(title)}`,
    index,
    title,
    name: title,
    unit: null,
    defaultRole: 'value',
    ...overrides,
  };
}

export function createColumnSource(
  column: ColumnSpec,
  convertText: (text: string) => string = text => text,
): CellSource {
  return (cells, addCell) => addCell(column, convertText(cells[column.index] ?? ''));
}
