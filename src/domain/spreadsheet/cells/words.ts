/** Lower case without diacritics, for comparison with word lists. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F\uFE0F]/g, '')
    .normalize('NFC');
}

/** Converts the full-width digits and signs of East Asian keyboards, as in "７２．５", to ASCII. */
export function convertFullWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]+/g, characters => characters.normalize('NFKC'));
}

/** `words` are separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(foldText(words).trim().split(/\s+/));
}

const PLACEHOLDER = /^(?:n\.?\/?a\.?|#n\/a|#nv|null|\(null\)|nan|\\n|[-–—−]+|[?.]|--:--(?::--)?)$/i;

/** Whether `text` stands for "no value". "None" is a real answer in a column of words. */
export function isPlaceholder(text: string, isTextColumn = false): boolean {
  return PLACEHOLDER.test(text) || (!isTextColumn && /^none$/i.test(text));
}

const YES_WORDS = createWordSet(`yes y true t done x ✓ ✔ ✅ ☑ ja j wahr waar oui vrai sí sim
  verdadero verdadeiro vero tak да はい 是`);
const NO_WORDS = createWordSet(`no n false f ✗ ✘ ❌ ☐ nein falsch nee onwaar nej nei non faux não
  falso nie нет いいえ 否`);

/** 1 for a word that means yes, 0 for one that means no, otherwise `null`. */
export function parseYesNoWord(text: string): number | null {
  const word = foldText(text);
  if (YES_WORDS.has(word)) {
    return 1;
  }
  return NO_WORDS.has(word) ? 0 : null;
}

const SUMMARY_WORDS = createWordSet(`total totals subtotal sum average avg mean median min max
  minimum maximum summe gesamt durchschnitt mittelwert somme moyenne suma promedio média totale
  totaal gemiddelde razem итого`);

/** Whether `text` labels a row of totals or averages. */
export function isSummaryLabel(text: string): boolean {
  return (
    !/\d/.test(text) &&
    foldText(text)
      .split(/[\s.:]+/)
      .some(word => SUMMARY_WORDS.has(word))
  );
}
