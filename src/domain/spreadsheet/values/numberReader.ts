import { greatest, group } from 'd3-array';
import { MAX_ABSOLUTE_VALUE } from '../../decimal';
import {
  countDecimals,
  type MarkRole,
  type NumberCell,
  type NumberMark,
  parseNumberCell,
  resolveLiteral,
  roundLiteral,
} from '../cells/numberCell';
import { forEachInBatches } from '../checkpoint';
import { getUnitKey, isKnownUnit } from '../headers';
import type { Questionnaire } from '../questions';
import type { SheetColumn } from '../types';
import type { CellReader, ReaderContext } from './cellReader';
import { sampleTexts } from './valueKind';

// One mistyped "9,80" among many step counts such as "12,480" must not turn them all into decimals.
const MAX_AMBIGUOUS_CELLS_PER_PROOF = 4;

/** The unit that most cells state, as in "72.5 kg", or else the header's. */
export function findColumnUnit(column: SheetColumn): string | null {
  const cells = sampleTexts(column).flatMap(text => parseNumberCell(text) ?? []);
  const units = cells.flatMap(cell => cell.unit ?? []);
  const spellings = greatest(group(units, getUnitKey).values(), same => same.length) ?? [];
  const [unit = null] = spellings;
  // The "k" of "8k" among plain step counts is no unit.
  const isUnit = unit !== null && (isKnownUnit(unit) || units.length === cells.length);
  return isUnit && (column.unit === null || spellings.length * 2 > cells.length)
    ? unit
    : column.unit;
}

function inferMarkRole(cells: NumberCell[], mark: NumberMark): MarkRole | null {
  const countProofs = (role: MarkRole) =>
    cells.filter(cell => cell.provenRoles[mark] === role).length;
  const decimalProofCount = countProofs('decimal');
  if (countProofs('thousands') > 0) {
    return decimalProofCount === 0 ? 'thousands' : null;
  }
  const ambiguousCount = cells.filter(cell => cell.ambiguousMark === mark).length;
  return ambiguousCount <= decimalProofCount * MAX_AMBIGUOUS_CELLS_PER_PROOF ? 'decimal' : null;
}

/** Decides what `mark` means before exactly three digits. */
function chooseMarkRole(
  column: SheetColumn,
  cellsByText: ReadonlyMap<string, NumberCell>,
  mark: NumberMark,
  questionnaire: Questionnaire,
): MarkRole {
  const [example, cell] = [...cellsByText].find(([, other]) => other.ambiguousMark === mark) ?? [];
  if (!cell || (column.hasPlainNumbers && mark === '.')) {
    return 'decimal';
  }
  return questionnaire.resolveQuestion({
    id: `${mark}${column.key}`,
    topic: mark === ',' ? 'comma' : 'point',
    columnTitle: column.title,
    example,
    options: (['thousands', 'decimal'] as const).map(role => ({
      value: role,
      reading: { type: 'number', value: Number(resolveLiteral(cell, { ',': role, '.': role })) },
    })),
    inferredAnswer: inferMarkRole([...cellsByText.values()], mark),
  });
}

/** Returns a parser that reads each number of `column` with the marks of the whole column. */
export async function createLiteralParser(
  column: SheetColumn,
  { questionnaire, checkpoint }: ReaderContext,
): Promise<(text: string) => { literal: string; unit: string | null } | null> {
  const cellsByText = new Map<string, NumberCell>();
  await forEachInBatches(column.texts, checkpoint, text => {
    const cell = !cellsByText.has(text) && parseNumberCell(text);
    if (cell) {
      cellsByText.set(text, cell);
    }
  });
  const roles = {
    ',': chooseMarkRole(column, cellsByText, ',', questionnaire),
    '.': chooseMarkRole(column, cellsByText, '.', questionnaire),
  };
  return text => {
    const cell = cellsByText.get(text);
    return cell ? { literal: resolveLiteral(cell, roles), unit: cell.unit } : null;
  };
}

export async function createNumberReader(
  column: SheetColumn,
  context: ReaderContext,
): Promise<CellReader> {
  const parseLiteral = await createLiteralParser(column, context);
  const unitKey = getUnitKey(findColumnUnit(column) ?? '');
  return text => {
    const cell = parseLiteral(text);
    if (!cell) {
      return { cause: 'invalidNumber' };
    }
    if (cell.unit !== null && getUnitKey(cell.unit) !== unitKey) {
      return { cause: 'otherUnit' };
    }
    const { value, isRounded } = roundLiteral(cell.literal);
    return Math.abs(value) > MAX_ABSOLUTE_VALUE
      ? { cause: 'numberTooLarge' }
      : { value, adjustment: isRounded && 'rounded', decimals: countDecimals(cell.literal) };
  };
}
