import { sanitizeText, TEXT_LIMITS, truncateText } from '../../text';
import { type Checkpoint, forEachInBatches } from '../checkpoint';
import type { Adjustment, SheetColumn } from '../types';

/** Joins the cells of `noteColumns` into one note per row, and tracks which ones reach an entry. */
export async function collectNotes(noteColumns: readonly SheetColumn[], checkpoint: Checkpoint) {
  const notesByRow = new Map<number, string>();
  for (const { rowIndexes, texts } of noteColumns) {
    await forEachInBatches(rowIndexes, checkpoint, (rowIndex, cellIndex) => {
      const parts = [notesByRow.get(rowIndex), sanitizeText(texts[cellIndex] ?? '')];
      notesByRow.set(rowIndex, parts.filter(Boolean).join('\n'));
    });
  }
  const usedRows = new Set<number>();
  const shortenedRows = new Set<number>();

  return {
    consumeNote(rowIndex: number): string | null {
      const fullNote = notesByRow.get(rowIndex);
      if (!fullNote) {
        return null;
      }
      const note = truncateText(fullNote, TEXT_LIMITS.entryText).trimEnd();
      usedRows.add(rowIndex);
      if (note !== fullNote) {
        shortenedRows.add(rowIndex);
      }
      return note;
    },

    /** Call it after the last `consumeNote`. */
    listAdjustments(): Adjustment[] {
      const columnTitle = noteColumns.map(column => column.title).join(', ');
      const adjustments: Adjustment[] = [
        { type: 'shortened', columnTitle, count: shortenedRows.size },
        { type: 'noteWithoutValue', columnTitle, count: notesByRow.size - usedRows.size },
      ];
      return adjustments.filter(({ count }) => count > 0);
    },
  };
}
