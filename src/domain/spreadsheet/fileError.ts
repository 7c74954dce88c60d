// The preview holds about 100 bytes per cell in memory. A million exported entries have four
// million cells and take about 50 MB.
export const MAX_SPREADSHEET_MEGABYTES = 100;
export const MAX_CELL_COUNT = 5_000_000;
export const MAX_COLUMN_COUNT = 250;

const SIGNATURE_LENGTH = 16;

/** Each reason has a message under the same key in the `spreadsheet.fileErrors` strings. */
type FileErrorReason =
  | 'empty'
  | 'workbook'
  | 'archive'
  | 'json'
  | 'otherFormat'
  | 'notUtf8'
  | 'oneColumn'
  | 'noDateColumn'
  | 'datesInHeader'
  | 'noValues'
  | 'misalignedHeader'
  | 'tooManyCells'
  | 'tooManyColumns';

/** The file as a whole cannot be imported. */
export class SpreadsheetFileError extends Error {
  constructor(readonly reason: FileErrorReason) {
    super(`Cannot read the spreadsheet: ${reason}`);
    this.name = 'SpreadsheetFileError';
  }
}

/** The error for a file whose bytes are not UTF-8 text. */
export function createBinaryFileError(fileName: string): SpreadsheetFileError {
  if (/\.(?:xls[xmb]?|ods|numbers)$/i.test(fileName)) {
    return new SpreadsheetFileError('workbook');
  }
  if (/\.(?:zip|gz|tgz|7z|rar)$/i.test(fileName)) {
    return new SpreadsheetFileError('archive');
  }
  const isOtherFormat = /\.(?:pdf|docx?|png|jpe?g|heic|webp|fit|db|daylio)$/i.test(fileName);
  return new SpreadsheetFileError(isOtherFormat ? 'otherFormat' : 'notUtf8');
}

/** Rejects a file that is valid UTF-8 but no CSV. */
export function assertDelimitedText(text: string): void {
  const prefix = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (/^(?:\{\s*"|\[\s*[[{])/.test(prefix)) {
    throw new SpreadsheetFileError('json');
  }
  if (prefix.includes('\0') || /^(?:%PDF|<\?xml|<!doctype|<html|<table|\{\\rtf)/i.test(prefix)) {
    throw new SpreadsheetFileError('otherFormat');
  }
}
