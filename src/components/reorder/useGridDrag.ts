import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Animated, ScrollView } from 'react-native';
import { useServices } from '../../context/services';
import {
  clampOrigin,
  getCellOrigin,
  getEdgeScrollStep,
  getGridHeight,
  getNearestIndex,
  type GridLayout,
  type Point,
} from './gridGeometry';

interface DragSession {
  fromIndex: number;
  toIndex: number;
  cellPosition: Animated.ValueXY;
  startScrollY: number;
  translation: Point;
}

export interface DragHandlers {
  /** The drag moves `cellPosition` until it ends. */
  startDrag(fromIndex: number, cellPosition: Animated.ValueXY): void;
  updateDrag(translation: Point): void;
  endDrag(isCancelled: boolean): void;
}

interface GridDragOptions {
  layout: GridLayout;
  scrollView: RefObject<ScrollView | null>;
  viewport: RefObject<{ scrollY: number; height: number }>;
  onDrop(fromIndex: number, toIndex: number): void;
}

/** Tracks one dragged cell and scrolls while it is at an edge. `move` is `null` between drags. */
export function useGridDrag({ layout, scrollView, viewport, onDrop }: GridDragOptions) {
  const { haptics } = useServices();
  const sessionRef = useRef<DragSession | null>(null);
  const [move, setMove] = useState<Pick<DragSession, 'fromIndex' | 'toIndex'> | null>(null);

  function getDraggedOrigin({ fromIndex, translation, startScrollY }: DragSession): Point {
    const { x, y } = getCellOrigin(layout, fromIndex);
    const scrollDistance = viewport.current.scrollY - startScrollY;
    return clampOrigin(layout, { x: x + translation.x, y: y + translation.y + scrollDistance });
  }

  function followPointer(session: DragSession): void {
    const origin = getDraggedOrigin(session);
    const toIndex = getNearestIndex(layout, origin);
    session.cellPosition.setValue(origin);
    if (toIndex !== session.toIndex) {
      session.toIndex = toIndex;
      haptics?.trigger('selection');
      setMove({ fromIndex: session.fromIndex, toIndex });
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const session = sessionRef.current;
    if (!session) {
      return;
    }
    const { scrollY, height } = viewport.current;
    const top = getDraggedOrigin(session).y - scrollY;
    const bounds = { top, bottom: top + layout.cellHeight, translationY: session.translation.y };
    const maxScrollY = Math.max(scrollY, getGridHeight(layout) + layout.gap - height);
    const y = Math.min(Math.max(0, scrollY + getEdgeScrollStep(bounds, height)), maxScrollY);
    if (y !== scrollY) {
      scrollView.current?.scrollTo({ y, animated: false });
    }
    followPointer(session);
  });

  const isDragging = move !== null;
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function runFrame() {
      scrollAtEdge();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const handlers: DragHandlers = {
    startDrag(fromIndex, cellPosition) {
      const indexes = { fromIndex, toIndex: fromIndex };
      const startScrollY = viewport.current.scrollY;
      sessionRef.current = { ...indexes, cellPosition, startScrollY, translation: { x: 0, y: 0 } };
      haptics?.trigger('selection');
      setMove(indexes);
    },
    updateDrag(translation) {
      if (sessionRef.current) {
        sessionRef.current.translation = translation;
        followPointer(sessionRef.current);
      }
    },
    endDrag(isCancelled) {
      const session = sessionRef.current;
      sessionRef.current = null;
      setMove(null);
      if (session && !isCancelled && session.toIndex !== session.fromIndex) {
        onDrop(session.fromIndex, session.toIndex);
      }
    },
  };

  return { move, handlers };
}
