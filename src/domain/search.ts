import { sanitizeText } from './text';

export const MAX_SEARCH_LENGTH = 100;

// Matches that toLowerCase and toUpperCase do not give in both directions, and the two apostrophes.
const EQUIVALENT_CHARACTERS = ['σςΣ', 'ßẞ', 'iIıİ', "'’"];
const GLOB_WILDCARDS = '*?[';
// LIKE equates only the two cases of an ASCII letter, and "i" has further forms.
const LIKE_UNSUPPORTED_CHARACTERS = /[^a-hj-zA-HJ-Z0-9]/gu;

export interface SearchPattern {
  glob: string;
  /** Matches a superset of `glob`, and rejects other text several times faster. */
  like: string;
}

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

function createPattern(spelling: string): SearchPattern {
  return {
    glob: `*${Array.from(spelling, createCharacterPattern).join('')}*`,
    like: `%${spelling.replace(LIKE_UNSUPPORTED_CHARACTERS, '_')}%`,
  };
}

/** One list of patterns per word of `searchText`; a text must match one pattern of every list. */
export function createSearchPatterns(searchText: string): SearchPattern[][] {
  const words = sanitizeText(searchText).split(/\s+/).filter(Boolean);
  return words.map(word => [...new Set(listSpellings(word))].map(createPattern));
}
