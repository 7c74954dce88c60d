import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useMotion } from '../../context/motion';
import { createThemedStyles } from '../../context/theme';
import { RADIUS } from '../../theme';
import { getCellOrigin, type GridLayout } from './gridGeometry';
import type { DragHandlers } from './useGridDrag';

interface CellControls extends Omit<DragHandlers, 'startDrag'> {
  startDrag(): void;
  openMoveSheet(): void;
}

export const CellContext = createContext<CellControls | null>(null);

interface ReorderCellProps {
  layout: GridLayout;
  index: number;
  isDragged: boolean;
  handlers: DragHandlers;
  children: ReactNode;
  onOpenMoveSheet(): void;
}

/** Slides to the position of `index`, except while a drag moves it. */
export function ReorderCell({
  layout,
  index,
  isDragged,
  handlers,
  children,
  onOpenMoveSheet,
}: ReorderCellProps) {
  const styles = useStyles();
  const motion = useMotion();
  const { x, y } = getCellOrigin(layout, index);
  const [position] = useState(() => new Animated.ValueXY({ x, y }));

  const slideToOrigin = useCallback(
    () => Animated.timing(position, { ...motion, toValue: { x, y } }).start(),
    [motion, position, x, y],
  );

  useEffect(() => {
    if (!isDragged) {
      slideToOrigin();
    }
  }, [isDragged, slideToOrigin]);

  const controls: CellControls = {
    startDrag: () => handlers.startDrag(index, position),
    updateDrag: handlers.updateDrag,
    endDrag(isCancelled) {
      // A drag that ends before React renders its start never changes `isDragged`.
      slideToOrigin();
      handlers.endDrag(isCancelled);
    },
    openMoveSheet: onOpenMoveSheet,
  };
  const frame = {
    width: layout.cellWidth,
    height: layout.cellHeight,
    transform: position.getTranslateTransform(),
  };
  return (
    <Animated.View style={[styles.cell, isDragged && styles.draggedCell, frame]}>
      <CellContext value={controls}>{children}</CellContext>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  cell: { position: 'absolute', top: 0, left: 0, borderRadius: RADIUS.card },
  draggedCell: {
    zIndex: 1,
    boxShadow: `0 0 0 2px ${palette.action}, 0 10px 28px ${palette.shadow}`,
  },
}));
