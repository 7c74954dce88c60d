export const TEXT_LIMITS = { parameterName: 40, groupName: 30, tagName: 20, entryText: 500 };

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /\0|[\uD800-\uDFFF]/gu;

/** The phone's SQLite driver truncates text at U+0000 and cannot encode unpaired surrogates. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function sanitizeText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return text.length <= maxCodePoints ? text : Array.from(text).slice(0, maxCodePoints).join('');
}

/** Names with equal keys are duplicates. SQLite's NOCASE folds ASCII only. */
export function getNameKey(name: string): string {
  // toLowerCase gives the final sigma at the end of a partial word, which would then not match.
  return name.trim().toUpperCase().toLowerCase().replace(/ς/g, 'σ').normalize('NFC');
}

export function matchesName(name: string, searchText: string): boolean {
  return getNameKey(name).includes(getNameKey(searchText));
}
