/** Lets the UI run between batches of work, and rejects once that work is cancelled. */
export type Checkpoint = () => Promise<void>;

/** A `Checkpoint` that also reports the completed share of the work, from 0 to 1. */
export type ProgressCheckpoint = (ratio: number) => Promise<void>;

const BATCH_SIZE = 2000;

export async function forEachInBatches<Item>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    items
      .slice(startIndex, startIndex + BATCH_SIZE)
      .forEach((item, offset) => visit(item, startIndex + offset));
    await checkpoint();
  }
}
