/** A `sortOrder` or `position` that sorts after all of `sortKeys`. */
export function getNextSortKey(sortKeys: readonly number[]): number {
  return Math.max(-1, ...sortKeys) + 1;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Puts the records named in `orderedIds` in that order. The other records keep their indexes. */
export function applyOrder<Entity extends { id: string }>(
  records: readonly Entity[],
  orderedIds: readonly string[],
): Entity[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const orderedRecords = new Set(orderedIds.flatMap(id => recordsById.get(id) ?? []));
  const iterator = orderedRecords.values();
  return records.map(record =>
    orderedRecords.has(record) ? (iterator.next().value ?? record) : record,
  );
}
