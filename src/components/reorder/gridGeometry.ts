const EDGE_ZONE_HEIGHT = 24;
const MAX_SCROLL_STEP = 24;
const SCROLL_STEP_PER_POINT = 0.3;

export interface Point {
  x: number;
  y: number;
}

export interface GridLayout {
  itemCount: number;
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  gap: number;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getCellOrigin(
  { columnCount, cellWidth, cellHeight, gap }: GridLayout,
  index: number,
): Point {
  return {
    x: (index % columnCount) * (cellWidth + gap),
    y: Math.floor(index / columnCount) * (cellHeight + gap),
  };
}

export function getGridHeight(layout: GridLayout): number {
  return Math.max(0, getCellOrigin(layout, layout.itemCount - 1).y + layout.cellHeight);
}

/** Moves `origin` so that its cell lies inside the grid. */
export function clampOrigin(layout: GridLayout, origin: Point): Point {
  return {
    x: clampNumber(origin.x, 0, getCellOrigin(layout, layout.columnCount - 1).x),
    y: clampNumber(origin.y, 0, getCellOrigin(layout, layout.itemCount - 1).y),
  };
}

/** The index of the cell whose origin is nearest to the clamped `origin`. */
export function getNearestIndex(layout: GridLayout, origin: Point): number {
  const column = Math.round(origin.x / (layout.cellWidth + layout.gap));
  const row = Math.round(origin.y / (layout.cellHeight + layout.gap));
  return Math.min(row * layout.columnCount + column, layout.itemCount - 1);
}

interface DraggedBounds {
  /** Both are relative to the top of the viewport. */
  top: number;
  bottom: number;
  translationY: number;
}

/** The scroll distance for one frame. Only the edge that the cell was dragged towards scrolls. */
export function getEdgeScrollStep(
  { top, bottom, translationY }: DraggedBounds,
  viewportHeight: number,
): number {
  const overlap =
    translationY < 0
      ? clampNumber(top - EDGE_ZONE_HEIGHT, translationY, 0)
      : clampNumber(bottom + EDGE_ZONE_HEIGHT - viewportHeight, 0, translationY);
  return clampNumber(
    Math.round(overlap * SCROLL_STEP_PER_POINT),
    -MAX_SCROLL_STEP,
    MAX_SCROLL_STEP,
  );
}
