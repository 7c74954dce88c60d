export interface GridCell<Item> {
  item: Item;
  /** The number of columns that the cell covers. */
  span: number;
}

/**
 * Fills rows with `items` in order. When an item does not fit, the cell before it grows to close
 * the row, so only the last row can be incomplete.
 */
export function packGridRows<Item>(
  items: readonly Item[],
  columnCount: number,
  getMinSpan: (item: Item) => number,
): GridCell<Item>[][] {
  const rows: GridCell<Item>[][] = [];
  let freeColumnCount = 0;
  for (const item of items) {
    const span = Math.min(getMinSpan(item), columnCount);
    if (span > freeColumnCount) {
      const lastCell = rows.at(-1)?.at(-1);
      if (lastCell) {
        lastCell.span += freeColumnCount;
      }
      rows.push([]);
      freeColumnCount = columnCount;
    }
    rows.at(-1)?.push({ item, span });
    freeColumnCount -= span;
  }
  return rows;
}
