export interface MergeCounts {
  added: number;
  updated: number;
  skipped: number;
}

export interface ImportResult {
  entries: MergeCounts;
  parameters: MergeCounts;
  /** Groups, tags, goals, reminders, cards, saved charts and widget setups. */
  otherRecords?: MergeCounts;
  /** The parameters that arrived archived because of the free limit. */
  archivedNames: string[];
  /** The parameters that got a suffix because their name was in use. */
  renames: { oldName: string; newName: string }[];
}
