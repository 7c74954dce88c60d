const MAX_TEXT_LENGTH = 16;
const MINUS_PREFIX = /^[-−]/;

/** The text of a value field, with its caret or selected range. */
export interface ValueDraft {
  text: string;
  selection: { start: number; end: number };
}

export type KeypadKey =
  | { kind: 'digit' | 'decimalMark' | 'colon'; character: string }
  | { kind: 'sign' | 'backspace' | 'clear' };

/** Selects all of `text`, so that the first key replaces it. */
export function createValueDraft(text: string): ValueDraft {
  return { text, selection: { start: 0, end: text.length } };
}

function joinAtCaret(prefix: string, suffix: string): ValueDraft {
  return { text: prefix + suffix, selection: { start: prefix.length, end: prefix.length } };
}

/** A caret at the end stays there, because a paste may arrive without a selection event. */
export function replaceDraftText(draft: ValueDraft, text: string): ValueDraft {
  return draft.selection.end >= draft.text.length ? joinAtCaret(text, '') : { ...draft, text };
}

/** Returns `draft` itself when `key` does not apply. */
export function applyKeypadKey(draft: ValueDraft, key: KeypadKey): ValueDraft {
  const { text, selection } = draft;
  const prefix = text.slice(0, selection.start);
  const suffix = text.slice(selection.end);
  const unselectedText = prefix + suffix;
  const insertText = (insertion: string) =>
    unselectedText.length < MAX_TEXT_LENGTH ? joinAtCaret(prefix + insertion, suffix) : draft;
  const insertSeparator = (separator: string) =>
    insertText(/\d/.test(prefix) ? separator : `0${separator}`);

  switch (key.kind) {
    case 'digit':
      return insertText(key.character);
    case 'decimalMark':
      return unselectedText.includes(key.character) ? draft : insertSeparator(key.character);
    case 'colon':
      return prefix.endsWith(':') || /:.*:/.test(unselectedText) ? draft : insertSeparator(':');
    case 'sign':
      return joinAtCaret(MINUS_PREFIX.test(text) ? text.slice(1) : `-${text}`, '');
    case 'backspace':
      return joinAtCaret(unselectedText === text ? prefix.slice(0, -1) : prefix, suffix);
    case 'clear':
      return createValueDraft('');
  }
}
