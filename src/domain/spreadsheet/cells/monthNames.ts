import { greatest, range } from 'd3-array';
import { foldText } from './words';

// Czech, Croatian and Finnish are absent: their names abbreviate like other months of these.
const LANGUAGES = 'en de fr es it pt nl sv da nb pl ro hu tr id ru uk'.split(' ');
const MIN_ABBREVIATION_LENGTH = 3;
const CONTRACTIONS: [string, number][] = [
  ['mrz', 3],
  ['mrt', 3],
];

let monthsByWord: Map<string, number | null> | undefined;

export function listWords(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

/** The names of the twelve months, alone and as they are inflected after a day. */
function listMonthNames(language: string): { name: string; month: number }[] {
  return ([undefined, 'numeric'] as const).flatMap(day => {
    const format = new Intl.DateTimeFormat(language, { day, month: 'long', timeZone: 'UTC' });
    return range(12).map(monthIndex => {
      const words = listWords(foldText(format.format(Date.UTC(2001, monthIndex, 15))));
      return { name: greatest(words, word => word.length) ?? '', month: monthIndex + 1 };
    });
  });
}

/** Maps each name and each of its prefixes to its month, or to `null` if two months share it. */
function indexMonthNames(): Map<string, number | null> {
  const index = new Map<string, number | null>(CONTRACTIONS);
  for (const { name, month } of LANGUAGES.flatMap(listMonthNames)) {
    for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
      const prefix = name.slice(0, length);
      index.set(prefix, index.has(prefix) && index.get(prefix) !== month ? null : month);
    }
  }
  return index;
}

/** The month from 1 to 12 that the folded `word` names or abbreviates, or `null`. */
export function findMonth(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) {
    return null;
  }
  monthsByWord ??= indexMonthNames();
  return monthsByWord.get(word) ?? null;
}
