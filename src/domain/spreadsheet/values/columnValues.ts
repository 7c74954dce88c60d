import { MAX_DECIMALS } from '../../decimal';
import { memoize } from '../../memoize';
import { getNameKey, sanitizeText, TEXT_LIMITS, truncateText } from '../../text';
import { isPlaceholder } from '../cells/words';
import { forEachInBatches } from '../checkpoint';
import type {
  Adjustment,
  LineProblem,
  PlannedEntry,
  ProblemCause,
  RowTime,
  SheetColumn,
  SheetRow,
  ValueKind,
} from '../types';
import type { CellReader, ReaderContext } from './cellReader';
import { createDurationReader } from './durationReader';
import { createNumberReader } from './numberReader';
import { parseBooleanCell, parseRatingCell } from './valueKind';

export interface ValueContext extends ReaderContext {
  rows: readonly SheetRow[];
  rowTimes: readonly (RowTime | LineProblem)[];
  /** The note for an entry of the row at `rowIndex`. */
  consumeNote(rowIndex: number): string | null;
}

export interface ColumnValues {
  entries: PlannedEntry[];
  /** The most that any cell is written with, up to MAX_DECIMALS. */
  decimals: number;
  problems: LineProblem[];
  adjustments: Adjustment[];
}

const readText: CellReader = text => {
  const fullText = sanitizeText(text);
  const value = truncateText(fullText, TEXT_LIMITS.entryText).trimEnd();
  return value === '' ? null : { value, adjustment: value !== fullText && 'shortened' };
};

/** Each value takes the spelling of the first one, or of the option, that equals it in any case. */
function createChoiceReader(options: readonly string[]): CellReader {
  const spellings = new Map(options.map(option => [getNameKey(option), option]));
  return text => {
    const spelling = spellings.get(getNameKey(text)) ?? text;
    spellings.set(getNameKey(text), spelling);
    return readText(spelling);
  };
}

function createCodeReader(parse: (text: string) => number | null, cause: ProblemCause): CellReader {
  return text => {
    const value = parse(text);
    return value === null ? { cause } : { value };
  };
}

function skipPlaceholders(readCell: CellReader): CellReader {
  return text => (isPlaceholder(text) ? null : readCell(text));
}

async function createCellReader(
  column: SheetColumn,
  kind: ValueKind,
  options: readonly string[],
  context: ReaderContext,
): Promise<CellReader> {
  switch (kind) {
    case 'number':
      return skipPlaceholders(await createNumberReader(column, context));
    case 'duration':
      return skipPlaceholders(await createDurationReader(column, context));
    case 'boolean':
      return skipPlaceholders(createCodeReader(parseBooleanCell, 'invalidBoolean'));
    case 'rating':
      return skipPlaceholders(createCodeReader(parseRatingCell, 'invalidRating'));
    case 'choice':
      return column.isVerbatim ? readText : createChoiceReader(options);
    case 'text':
      return readText;
  }
}

/** Reads the cells of `column` as `kind`. `options` are those of an existing choice parameter. */
export async function readColumnValues(
  column: SheetColumn,
  kind: ValueKind,
  options: readonly string[],
  context: ValueContext,
): Promise<ColumnValues> {
  const readCell = memoize(await createCellReader(column, kind, options, context));
  const columnTitle = column.title;
  const entries: PlannedEntry[] = [];
  const problems: LineProblem[] = [];
  const adjustmentCounts = new Map<Adjustment['type'], number>();
  let decimals = 0;

  await forEachInBatches(column.rowIndexes, context.checkpoint, (rowIndex, cellIndex) => {
    const text = column.texts[cellIndex] ?? '';
    const time = context.rowTimes[rowIndex];
    const reading = readCell(text);
    if (!reading || !time) {
      return;
    }
    if ('cause' in time) {
      problems.push(time);
    } else if ('cause' in reading) {
      const lineNumber = context.rows[rowIndex]?.lineNumber ?? 0;
      problems.push({ lineNumber, cause: reading.cause, text, columnTitle });
    } else {
      const { value, adjustment } = reading;
      const note = context.consumeNote(rowIndex);
      entries.push({
        time,
        numValue: typeof value === 'number' ? value : null,
        textValue: typeof value === 'string' ? value : null,
        note: note === value && !column.isVerbatim ? null : note,
      });
      decimals = Math.max(decimals, reading.decimals ?? 0);
      if (adjustment) {
        adjustmentCounts.set(adjustment, (adjustmentCounts.get(adjustment) ?? 0) + 1);
      }
    }
  });
  return {
    entries,
    decimals: Math.min(decimals, MAX_DECIMALS),
    problems,
    adjustments: [...adjustmentCounts].map(([type, count]) => ({ type, columnTitle, count })),
  };
}
