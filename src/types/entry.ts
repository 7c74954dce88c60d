import type { DayNumber, Timestamp } from './time';

/** Choice and text parameters use `textValue`; the other types use `numValue`. */
export interface EntryValue {
  /** At most 4 decimals and 9 integer digits, which a double represents without loss. */
  numValue: number | null;
  textValue: string | null;
}

export interface EntryRecord extends EntryValue, Timestamp {
  id: string;
  parameterId: string;
  /** The source had a date and no time: the entry ignores the day start and has no hour. */
  dateOnly: boolean;
  note: string | null;
  createdAt: number;
  updatedAt: number;
}

/** An `EntryRecord` with the fields that the database derives. */
export interface Entry extends EntryRecord {
  /** The day that the entry counts towards under the current day start. */
  day: DayNumber;
  /** Insertion order; it breaks ties between equal instants. */
  sequence: number;
}
