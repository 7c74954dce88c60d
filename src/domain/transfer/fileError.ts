export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_FILE_MEGABYTES = 500;

export type RecordKind =
  | 'parameters'
  | 'groups'
  | 'tags'
  | 'parameterTags'
  | 'entries'
  | 'goals'
  | 'reminders'
  | 'dashboardCards'
  | 'chartPresets'
  | 'widgetConfigs'
  | 'settings';

export type RecordFault =
  | 'notRecord'
  | 'missingField'
  | 'invalidField'
  | 'invalidDate'
  | 'missingOffset'
  | 'textTooLong'
  | 'wrongValueType'
  | 'repeatedId'
  | 'danglingReference';

/** Each `code` and `fault` has a message under the same key in the `backup` strings. */
export type FileProblem =
  | { code: 'tooLarge' | 'backupTooLarge'; maxMegabytes: number }
  | { code: 'unreadable' | 'notUtf8' | 'empty' | 'truncated' | 'malformed' }
  | { code: 'spreadsheet' | 'notBackup' | 'newerVersion' }
  | { code: 'missingSection'; section: string }
  | { code: 'invalidRecord'; kind: RecordKind; index: number; fault: RecordFault; field: string };

/** A file that cannot be imported or exported. Nothing was changed. */
export class FileError extends Error {
  constructor(
    readonly problem: FileProblem,
    options?: ErrorOptions,
  ) {
    super(`File refused: ${JSON.stringify(problem)}`, options);
    this.name = 'FileError';
  }
}
