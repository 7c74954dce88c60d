/** The share of `items` that satisfy `predicate`; 0 when there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(item => predicate(item)).length / items.length;
}

const SAMPLE_SIZE = 300;

/** Up to SAMPLE_SIZE items, spread evenly from the first to the last. */
export function sampleEvenly<Item>(items: readonly Item[]): Item[] {
  const step = Math.max(1, items.length / SAMPLE_SIZE);
  return Array.from(
    { length: Math.min(items.length, SAMPLE_SIZE) },
    (_, index) => items[Math.floor(index * step)] as Item,
  );
}
