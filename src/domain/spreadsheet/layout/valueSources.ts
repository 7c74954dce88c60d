import { greatest } from 'd3-array';
import { memoize } from '../../memoize';
import { parseNumberCell } from '../cells/numberCell';
import { getShare } from '../sampling';
import { getUnitKey, hasHeaderWord, isHeaderOf, splitHeader } from '../headers';
import type { ColumnSpec } from '../types';
import {
  type CellSource,
  createColumnSource,
  describeColumn,
  describeMeasure,
  type LayoutContext,
} from './layout';
import type { Section } from './sections';

const BLOOD_PRESSURE = /^(\d{2,3})\s*\/\s*(\d{2,3})(?:\s*mmHg|\s*\/\s*(\d{2,3}))?$/i;
// The abbreviations on the display of a blood pressure monitor, in every language.
const PRESSURE_PART_NAMES = ['SYS', 'DIA', 'PUL'];

function getDefaultRole(
  { headers, samples }: Section,
  index: number,
  isDateColumn: boolean,
): ColumnSpec['defaultRole'] {
  const header = headers[index] ?? '';
  if (isHeaderOf('note', header) || /\b(?:notes?|comments?|description)$/i.test(header)) {
    return 'note';
  }
  const isMetadata = isHeaderOf('metadata', header) || /^(?:#|no\.)$|[\s_]id$/i.test(header);
  // Data frames are saved with their row numbers in an untitled first column.
  const isRowNumber = index === 0 && header === '' && /^[01]$/.test(samples[0]?.[0] ?? '');
  return isDateColumn || isMetadata || isRowNumber ? 'ignored' : 'value';
}

function isBloodPressure(cell: string): boolean {
  const [, systolic, diastolic] = BLOOD_PRESSURE.exec(cell) ?? [];
  return Number(systolic) > Number(diastolic);
}

/** Splits "120/80" or "120/80/60" into columns. Any other cell stays in the first, which reports it. */
function createPressureSources(column: ColumnSpec): CellSource[] {
  return PRESSURE_PART_NAMES.map((partName, partIndex) =>
    createColumnSource(
      { ...column, key: `${partName}:${column.key}`, name: `${column.name} ${partName}` },
      text => BLOOD_PRESSURE.exec(text)?.[partIndex + 1] ?? (partIndex === 0 ? text : ''),
    ),
  );
}

/** Values in different units stay apart, even under one name. */
function createMeasureSource(
  valueColumn: ColumnSpec,
  nameIndex: number,
  unitIndex: number,
): CellSource {
  const getMeasuresOfName = memoize((name: string) =>
    memoize((unit: string) => {
      const title = name || valueColumn.title;
      const measure = describeMeasure(title, valueColumn.index, splitHeader(title));
      return unit
        ? { ...measure, key: `${measure.key}:${getUnitKey(unit)}`, unit }
        : { ...measure, unit: measure.unit ?? valueColumn.unit };
    }),
  );
  return (cells, addCell) =>
    addCell(
      getMeasuresOfName(cells[nameIndex] ?? '')(cells[unitIndex] ?? ''),
      cells[valueColumn.index] ?? '',
    );
}

/** The columns that name and hold the values of a file with a row per entry. */
function findEntryColumns(
  { samples, headers }: Section,
  columns: ColumnSpec[],
  { questionnaire }: LayoutContext,
): { nameColumn: ColumnSpec; valueColumn: ColumnSpec } | null {
  const isTextColumn = ({ index }: ColumnSpec) =>
    getShare(samples[index] ?? [], cell => /\p{L}/u.test(cell) && !parseNumberCell(cell)) > 0.5;
  const titledValueColumn = columns.find(column => isHeaderOf('value', column.title));
  const valueColumn = titledValueColumn ?? (columns.length === 2 ? columns[1] : undefined);
  const textColumns = columns.filter(column => column !== valueColumn && isTextColumn(column));
  const titledNameColumn = textColumns.find(column => hasHeaderWord('name', column.title));
  // Of "Category" and "Item", the one with fewer values would merge different measures.
  const finestNameColumn = greatest(
    textColumns.filter(column => isHeaderOf('name', column.title)),
    ({ index }) => new Set(samples[index]).size,
  );
  const nameColumn =
    textColumns.find(column => isHeaderOf('measure', column.title)) ??
    finestNameColumn ??
    titledNameColumn ??
    textColumns[0];
  if (!valueColumn || !nameColumn) {
    return null;
  }
  const isRowPerEntry = titledValueColumn && (titledNameColumn || columns.length === 2);
  const shape = questionnaire.resolveQuestion({
    id: `shape:${nameColumn.index}:${headers.join()}`,
    topic: 'shape',
    columnTitle: nameColumn.title,
    options: [{ value: 'rowPerEntry' }, { value: 'columnPerMeasure' }],
    inferredAnswer: isRowPerEntry ? 'rowPerEntry' : 'columnPerMeasure',
  });
  return shape === 'rowPerEntry' ? { nameColumn, valueColumn } : null;
}

/** The sources of the columns at `indexes`, which hold neither the row's date nor its time. */
export function createValueSources(
  section: Section,
  indexes: number[],
  dateIndexes: number[],
  context: LayoutContext,
): CellSource[] {
  const titles = section.headers.map(
    (header, index) => header || context.getUntitledName(index + 1),
  );
  const columns = indexes.map(index =>
    describeColumn(titles, index, {
      defaultRole: getDefaultRole(section, index, dateIndexes.includes(index)),
    }),
  );
  const unitColumn = columns.find(column => isHeaderOf('unit', column.title));
  const valueColumns = columns.filter(
    column =>
      column.defaultRole === 'value' &&
      column !== unitColumn &&
      section.samples[column.index]?.length,
  );

  const entryColumns = findEntryColumns(section, valueColumns, context);
  const valueColumn =
    entryColumns?.valueColumn ?? valueColumns.find(({ index }) => index + 1 === unitColumn?.index);
  const nameColumn = entryColumns?.nameColumn;
  return columns.flatMap(column => {
    if (column === valueColumn) {
      return createMeasureSource(column, nameColumn?.index ?? -1, unitColumn?.index ?? -1);
    }
    if (valueColumn && (column === nameColumn || column === unitColumn)) {
      return [];
    }
    if (nameColumn && column.defaultRole === 'value') {
      return createColumnSource({ ...column, defaultRole: 'ignored' });
    }
    return getShare(section.samples[column.index] ?? [], isBloodPressure) > 0.5
      ? createPressureSources(column)
      : createColumnSource(column);
  });
}
