import { sanitizeText } from './text';

export const MAX_SEARCH_LENGTH = 100;

// Matches that toLowerCase and toUpperCase do not give in both directions, and the two apostrophes.
const EQUIVALENT_CHARACTERS = ['σςΣ', 'ßẞ', 'iIıİ', "'’"];
const GLOB_WILDCARDS = '*?[';

function createCharacterPattern(character: string): string {
  const forms =
    EQUIVALENT_CHARACTERS.find(group => group.includes(character)) ??
    [character, character.toLowerCase(), character.toUpperCase()].filter(
      form => form.length === character.length,
    );
  const members = [...new Set(forms)];
  // GLOB has no escape character; a wildcard is literal inside a character class.
  return members.length > 1 || GLOB_WILDCARDS.includes(character)
    ? `[${members.join('')}]`
    : character;
}

/** The forms of `word` that differ in length: composed and decomposed accents, "ß" and "ss". */
function listSpellings(word: string): string[] {
  return [word, word.replace(/[ßẞ]/g, 'ss'), word.replace(/ss/gi, 'ß')].flatMap(spelling => [
    spelling.normalize('NFC'),
    spelling.normalize('NFD'),
  ]);
}

/**
 * One list of GLOB patterns per word of `searchText`; a text must match one pattern of every list.
 * LIKE is not used because it ignores case for ASCII letters only.
 */
export function createSearchPatterns(searchText: string): string[][] {
  const words = sanitizeText(searchText).split(/\s+/).filter(Boolean);
  return words.map(word => {
    const patterns = listSpellings(word).map(
      spelling => `*${Array.from(spelling, createCharacterPattern).join('')}*`,
    );
    return [...new Set(patterns)];
  });
}
