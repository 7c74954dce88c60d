import type { Parameter } from '../../../types';
import { RATINGS } from '../../entryValue';
import { getNameKey } from '../../text';
import { parseDurationCell } from '../cells/durationCell';
import { parseNumberCell } from '../cells/numberCell';
import { isPlaceholder, parseYesNoWord } from '../cells/words';
import { hasHeaderWord } from '../headers';
import { getShare, sampleEvenly } from '../sampling';
import type { SheetColumn, ValueKind } from '../types';

// A stray word among numbers is a mistake, whereas a third word beside yes and no is an option.
const MIN_NUMERIC_SHARE = 0.5;
const MIN_READABLE_SHARE = 0.8;
const MIN_DURATION_SHARE = 0.2;
const MAX_INFERRED_OPTION_COUNT = 20;
const MAX_INFERRED_OPTION_LENGTH = 30;

export function getValueKind({ type, duration }: Pick<Parameter, 'type' | 'duration'>): ValueKind {
  return duration ? 'duration' : type;
}

export function parseBooleanCell(text: string): number | null {
  return /^[01](?:[.,]00?)?$/.test(text) ? Number(text[0]) : parseYesNoWord(text);
}

/** Parses "4", "4.0", "4/5" or "★★★★☆". */
export function parseRatingCell(text: string): number | null {
  const [, digit, stars] = /^(?:(\d)(?:[.,]00?)?(?:\s?\/\s?5)?|([★⭐]+)☆*)$/.exec(text) ?? [];
  const rating = stars?.length ?? Number(digit);
  return RATINGS.includes(rating) ? rating : null;
}

const isNumber = (text: string) => parseNumberCell(text) !== null;
const isDuration = (text: string) => parseDurationCell(text, 'hours') !== null;

const CELL_PREDICATES: Record<ValueKind, (text: string) => boolean> = {
  number: isNumber,
  duration: text => isNumber(text) || isDuration(text),
  boolean: text => parseBooleanCell(text) !== null,
  rating: text => parseRatingCell(text) !== null,
  choice: () => true,
  text: () => true,
};

export function sampleTexts(column: SheetColumn): string[] {
  return sampleEvenly(column.texts).filter(text => !isPlaceholder(text));
}

export function isReadableAs(kind: ValueKind, column: SheetColumn): boolean {
  return getShare(sampleTexts(column), CELL_PREDICATES[kind]) >= MIN_READABLE_SHARE;
}

function inferTextKind(sample: string[]): ValueKind {
  const optionCount = new Set(sample.map(getNameKey)).size;
  const isChoice =
    optionCount <= Math.min(MAX_INFERRED_OPTION_COUNT, (sample.length * 2) / 3) &&
    sample.every(text => text.length <= MAX_INFERRED_OPTION_LENGTH);
  return isChoice ? 'choice' : 'text';
}

function inferNumberKind({ title, unit, texts }: SheetColumn): ValueKind {
  const isRating = hasHeaderWord('rating', title) || /^1\s?[-–]\s?5$/.test(unit ?? '');
  if (isRating && !title.includes('10') && texts.every(CELL_PREDICATES.rating)) {
    return 'rating';
  }
  const hasOnlyBits = unit === null && texts.every(text => text === '0' || text === '1');
  return hasOnlyBits && texts.includes('1') ? 'boolean' : 'number';
}

export function inferValueKind(column: SheetColumn): ValueKind {
  if (column.kind) {
    return column.kind;
  }
  const sample = sampleTexts(column);
  if (sample.some(text => parseYesNoWord(text) !== null) && isReadableAs('boolean', column)) {
    return 'boolean';
  }
  const minNumericShare = column.isVerbatim ? MIN_READABLE_SHARE : MIN_NUMERIC_SHARE;
  // Distinct texts count too, since one word such as "rest" may fill most rows of a number column.
  const isNumeric = [sample, [...new Set(sample)]].some(
    texts => getShare(texts, CELL_PREDICATES.duration) >= minNumericShare,
  );
  if (!isNumeric) {
    return isReadableAs('rating', column) ? 'rating' : inferTextKind(sampleEvenly(column.texts));
  }
  const durationShare = getShare(sample, text => !isNumber(text) && isDuration(text));
  return durationShare >= MIN_DURATION_SHARE ? 'duration' : inferNumberKind(column);
}
