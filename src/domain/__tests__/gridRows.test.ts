import { packGridRows } from '../gridRows';

test.each([
  {
    columnCount: 2,
    minSpans: [1, 1, 1, 1],
    expectedSpans: [
      [1, 1],
      [1, 1],
    ],
  },
  { columnCount: 2, minSpans: [1, 2, 1], expectedSpans: [[2], [2], [2]] },
  {
    columnCount: 3,
    minSpans: [1, 1, 2, 1],
    expectedSpans: [
      [1, 2],
      [2, 1],
    ],
  },
  { columnCount: 4, minSpans: [1], expectedSpans: [[2]] },
  { columnCount: 1, minSpans: [2, 1], expectedSpans: [[1], [1]] },
])(
  'packs spans $minSpans into $columnCount columns',
  ({ columnCount, minSpans, expectedSpans }) => {
    const rows = packGridRows(minSpans, columnCount, minSpan => minSpan);
    expect(rows.map(row => row.map(cell => cell.span))).toEqual(expectedSpans);
  },
);
