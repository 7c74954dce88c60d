import { sum } from 'd3-array';

const MAX_FINAL_SPAN = 2;

export interface GridCell<Item> {
  item: Item;
  /** The number of columns that the cell covers. */
  span: number;
}

/** Widens the last cell of `row` by the unused columns, up to `maxSpan`. */
function fillRow<Item>(
  row: GridCell<Item>[],
  columnCount: number,
  maxSpan: number,
): GridCell<Item>[] {
  const freeColumnCount = columnCount - sum(row, cell => cell.span);
  return row.map((cell, index) =>
    index < row.length - 1
      ? cell
      : { ...cell, span: Math.min(cell.span + freeColumnCount, maxSpan) },
  );
}

/** Distributes `items` over rows in order and without holes. Only the last row can be incomplete. */
export function packGridRows<Item>(
  items: readonly Item[],
  columnCount: number,
  getMinSpan: (item: Item) => 1 | 2,
): GridCell<Item>[][] {
  const rows: GridCell<Item>[][] = [];
  for (const item of items) {
    const cell = { item, span: Math.min(getMinSpan(item), columnCount) };
    const row = rows.at(-1);
    if (row && sum([...row, cell], ({ span }) => span) <= columnCount) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows.map(row =>
    fillRow(row, columnCount, row === rows.at(-1) ? MAX_FINAL_SPAN : columnCount),
  );
}
