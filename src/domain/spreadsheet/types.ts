import type { DayRange, EntryRecord } from '../../types';
import type { ParameterDraft } from '../parameterDraft';
import type { Answers, Question } from './questions';

export const VALUE_KINDS = ['number', 'duration', 'boolean', 'rating', 'choice', 'text'] as const;
/** A parameter type, with durations apart from other numbers. */
export type ValueKind = (typeof VALUE_KINDS)[number];

export type PresetId =
  'daynotch' | 'trackAndGraph' | 'loop' | 'daylio' | 'nomie' | 'nomieDaily' | 'openScale';

/** A column of the file or, in a file with a row per entry, the values that share a name. */
export interface ColumnSpec {
  /** Unique in the file, and independent of the user's choices. */
  key: string;
  /** The index of the file column that holds the values. */
  index: number;
  /** The header as written. */
  title: string;
  name: string;
  unit: string | null;
  defaultRole: 'value' | 'note' | 'ignored';
  /** Set when the exporting app fixes the kind. */
  kind?: ValueKind;
  /** The exporting app writes decimal points and no thousands marks. */
  hasPlainNumbers?: boolean;
  /** Text is taken as written: "NA" is a value, and "Run" differs from "run". */
  isVerbatim?: boolean;
}

/** The non-empty cells of a column. `rowIndexes[i]` is the `SheetRow` of `texts[i]`. */
export interface SheetColumn extends ColumnSpec {
  rowIndexes: number[];
  texts: string[];
}

/** Each cause has a message under the same key in the `spreadsheet.causes` strings. */
export type ProblemCause =
  | ('unbalancedQuote' | 'otherDelimiter' | 'extraCells' | 'summaryRow')
  | ('missingDate' | 'invalidDate' | 'invalidTime')
  | ('invalidNumber' | 'invalidDuration' | 'invalidBoolean' | 'invalidRating')
  | ('numberTooLarge' | 'otherUnit');

export interface LineProblem {
  lineNumber: number;
  cause: ProblemCause;
  /** The cell that cannot be read. */
  text: string;
  /** Set when only this column's cell is left out, and not the whole line. */
  columnTitle?: string;
}

export interface SheetRow {
  lineNumber: number;
  dateText: string;
  timeText: string;
  hasValues: boolean;
  problem: LineProblem | null;
}

export interface NewParameterTarget {
  role: 'new';
  name: string;
  kind: ValueKind;
  unit: string | null;
}

export type ColumnTarget =
  NewParameterTarget | { role: 'existing'; parameterId: string } | { role: 'note' | 'ignored' };

/** What the user has decided in the preview. `targets` is keyed by `ColumnSpec.key`. */
export interface ImportChoices {
  answers: Answers;
  targets: Readonly<Record<string, ColumnTarget>>;
}

export interface RowTime extends Pick<EntryRecord, 'instantMs' | 'offsetMinutes' | 'dateOnly'> {
  /** The file fixes the instant. Otherwise it gives a wall clock, and the device's zone applies. */
  isAbsolute: boolean;
}

export interface PlannedEntry extends Pick<EntryRecord, 'numValue' | 'textValue' | 'note'> {
  time: RowTime;
}

export interface ColumnPlan {
  key: string;
  title: string;
  target: ColumnTarget;
  /** The target that the column gets when it is included without a further choice. */
  includedTarget: ColumnTarget;
  /** The parameter that the column would create if its target were new. */
  suggestion: NewParameterTarget;
  /** `null` for notes and for a column that is left out. */
  parameter: ParameterDraft | null;
  /** The first cells as written. */
  sampleTexts: string[];
  entries: PlannedEntry[];
  /** The values depend on a question that has no answer yet. */
  isUndecided: boolean;
}

/** Something that is changed or dropped to fit; `count` is the number of cells. */
export interface Adjustment {
  type: 'rounded' | 'roundedToSeconds' | 'shortened' | 'nameShortened' | 'noteWithoutValue';
  columnTitle: string;
  count: number;
}

export interface ImportPlan {
  presetId: PresetId | null;
  questions: Question[];
  columns: ColumnPlan[];
  /** In the order of the file. */
  problems: LineProblem[];
  adjustments: Adjustment[];
  /** The calendar dates of all entries; `null` when there are none. */
  dayRange: DayRange | null;
}
