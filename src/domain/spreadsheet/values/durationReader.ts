import type { Fraction } from 'fraction.js';
import { MAX_ABSOLUTE_VALUE } from '../../decimal';
import {
  type DurationUnit,
  isTwoPartDuration,
  parseDurationCell,
  SECONDS_PER_UNIT,
} from '../cells/durationCell';
import { convertLiteralToFraction, roundFraction } from '../cells/numberCell';
import { findDurationUnit } from '../headers';
import type { SheetColumn } from '../types';
import type { CellReader, ReaderContext } from './cellReader';
import { createLiteralParser } from './numberReader';

// Spreadsheet programs take a typed 25:10 for hours, and save it as 25:10:00.
const PADDED_DURATION = /^([1-5]\d:\d\d):00$/;

/** Restores the two parts, if durations of a day or more suggest that the column was padded. */
function createPaddingRemover(column: SheetColumn): (text: string) => string {
  const isAppExport = column.isVerbatim || column.hasPlainNumbers;
  const isPadded =
    !isAppExport &&
    column.texts.some(text => PADDED_DURATION.test(text) && parseInt(text, 10) >= 24);
  return text => (isPadded ? text.replace(PADDED_DURATION, '$1') : text);
}

export async function createDurationReader(
  column: SheetColumn,
  context: ReaderContext,
): Promise<CellReader> {
  const parseLiteral = await createLiteralParser(column, context);
  const removePadding = createPaddingRemover(column);

  function parseSeconds(text: string, leadingUnit: DurationUnit): Fraction | null {
    const cell = parseLiteral(text);
    const unit = cell?.unit ? findDurationUnit(cell.unit) : leadingUnit;
    return cell && unit
      ? convertLiteralToFraction(cell.literal).mul(SECONDS_PER_UNIT[unit])
      : parseDurationCell(removePadding(text), leadingUnit);
  }

  function chooseLeadingUnit(): DurationUnit {
    const isPlainNumber = (text: string) => parseLiteral(text)?.unit === null && /[1-9]/.test(text);
    const twoPartText = column.texts.find(text => isTwoPartDuration(removePadding(text)));
    const example = twoPartText ?? column.texts.find(isPlainNumber);
    if (example === undefined) {
      return 'hours';
    }
    const units: DurationUnit[] = twoPartText
      ? ['hours', 'minutes']
      : ['hours', 'minutes', 'seconds'];
    const headerUnit = findDurationUnit(column.unit ?? '') ?? findDurationUnit(column.title);
    return context.questionnaire.resolveQuestion({
      id: `durationUnit:${column.key}`,
      topic: 'durationUnit',
      columnTitle: column.title,
      example,
      options: units.map(unit => {
        const seconds = parseSeconds(example, unit)?.abs().valueOf() ?? 0;
        const value = Math.min(Math.round(seconds), MAX_ABSOLUTE_VALUE);
        return { value: unit, reading: { type: 'duration', value } };
      }),
      inferredAnswer: units.find(unit => unit === headerUnit) ?? null,
    });
  }

  const leadingUnit = chooseLeadingUnit();
  return text => {
    const seconds = parseSeconds(text, leadingUnit);
    if (!seconds) {
      return { cause: 'invalidDuration' };
    }
    if (seconds.abs().gt(MAX_ABSOLUTE_VALUE)) {
      return { cause: 'numberTooLarge' };
    }
    const { value, isRounded } = roundFraction(seconds, 0);
    return { value, adjustment: isRounded && 'roundedToSeconds' };
  };
}
