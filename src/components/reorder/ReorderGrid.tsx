import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ActionContext } from '../../actions/actionContext';
import { useRunAction } from '../../context/useRunAction';
import { moveItem } from '../../domain/ordering';
import { SPACE } from '../../theme';
import { SheetPortal } from '../sheets/SheetPortal';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { getCellOrigin, getGridHeight, type GridLayout } from './gridGeometry';
import { MoveSheet } from './MoveSheet';
import { ReorderCell } from './ReorderCell';
import { useGridDrag } from './useGridDrag';

/** The set of mounted cells is updated each time the grid has scrolled this far. */
const RENDER_WINDOW_STEP = 400;

interface ReorderGridProps<Item> {
  /** Must keep its identity until its content changes. */
  items: readonly Item[];
  columnCount?: number;
  /** At the default text size. */
  cellHeight: number;
  gap?: number;
  /** Scrolls below the cells. */
  footer?: ReactNode;
  getName(item: Item): string;
  /** The result should contain a `DragHandle`. */
  renderItem(item: Item): ReactNode;
  onReorder(context: ActionContext, orderedIds: string[]): Promise<void>;
}

/** A scrolling, virtualized grid or list of equal cells that the user can reorder. */
export function ReorderGrid<Item extends { id: string }>({
  items,
  columnCount = 1,
  cellHeight,
  gap = SPACE.sm,
  footer,
  getName,
  renderItem,
  onReorder,
}: ReorderGridProps<Item>) {
  const runAction = useRunAction();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [width, measurementProps] = useMeasuredWidth();
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ scrollY: 0, height: 0 });
  const [windowTop, setWindowTop] = useState(0);
  const [moveSheetId, setMoveSheetId] = useState<string | null>(null);
  // Shown from a drop until `items` arrives in the stored order.
  const [optimisticOrder, setOptimisticOrder] = useState<{
    source: readonly Item[];
    ids: string[];
  } | null>(null);

  const ids = optimisticOrder?.source === items ? optimisticOrder.ids : items.map(item => item.id);
  const layout: GridLayout = {
    itemCount: items.length,
    columnCount,
    cellWidth: (width + gap) / columnCount - gap,
    cellHeight: cellHeight * Math.max(1, fontScale),
    gap,
  };
  const { move, handlers } = useGridDrag({ layout, scrollView, viewport, onDrop: saveMove });
  const displayedIds = move ? moveItem(ids, move.fromIndex, move.toIndex) : ids;
  const indexesById = new Map(displayedIds.map((id, index) => [id, index]));
  const moveSheetItem = items.find(item => item.id === moveSheetId);

  function saveMove(fromIndex: number, toIndex: number): void {
    const movedIds = moveItem(ids, fromIndex, toIndex);
    setOptimisticOrder({ source: items, ids: movedIds });
    runAction(context =>
      onReorder(context, movedIds).catch(error => {
        setOptimisticOrder(null);
        throw error;
      }),
    );
  }

  function trackScroll(scrollY: number): void {
    viewport.current.scrollY = scrollY;
    setWindowTop(Math.floor(scrollY / RENDER_WINDOW_STEP) * RENDER_WINDOW_STEP);
  }

  // Cells stay in the order of `items`, because moving a view in the tree would end its gesture.
  function renderCell(item: Item): ReactNode {
    const index = indexesById.get(item.id) ?? 0;
    const isDragged = index === move?.toIndex;
    const offset = getCellOrigin(layout, index).y - windowTop;
    const isNearViewport =
      offset > -2 * RENDER_WINDOW_STEP && offset < windowHeight + 2 * RENDER_WINDOW_STEP;
    return (
      (isDragged || isNearViewport) && (
        <ReorderCell
          key={item.id}
          layout={layout}
          index={index}
          isDragged={isDragged}
          handlers={handlers}
          onOpenMoveSheet={() => setMoveSheetId(item.id)}
        >
          {renderItem(item)}
        </ReorderCell>
      )
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      scrollEventThrottle={1}
      contentContainerStyle={styles.content}
      onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
      onScroll={event => trackScroll(event.nativeEvent.contentOffset.y)}
    >
      <View {...measurementProps} style={{ height: getGridHeight(layout) }}>
        {width > 0 && items.map(renderCell)}
      </View>
      {footer}
      {moveSheetItem && (
        <SheetPortal>
          <MoveSheet
            name={getName(moveSheetItem)}
            index={ids.indexOf(moveSheetItem.id)}
            itemCount={ids.length}
            onMove={toIndex => saveMove(ids.indexOf(moveSheetItem.id), toIndex)}
            onClose={() => setMoveSheetId(null)}
          />
        </SheetPortal>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingTop: 2,
    paddingBottom: 2 * SPACE.xxl,
  },
});
