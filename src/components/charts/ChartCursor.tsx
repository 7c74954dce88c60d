import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, type PointerEvent, StyleSheet, View } from 'react-native';
import type { Position } from './geometry/types';

const MIN_DRAG_DISTANCE = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Gesture {
  pageX: number;
  pageY: number;
  /** The direction of the first movement decides it. */
  kind: 'tap' | 'drag' | 'scroll';
}

interface Selection {
  index: number;
  /** A hover ends when the pointer leaves the chart; any other selection stays. */
  isHover: boolean;
}

/** The selected one of `items`. The selection is dropped when `items` change. */
export function useChartCursor<Item>(items: readonly Item[]) {
  const [state, setState] = useState<(Selection & { items: readonly Item[] }) | null>(null);
  const selection: Selection | null = state?.items === items ? state : null;
  return {
    itemCount: items.length,
    selection,
    selectedItem: selection ? items[selection.index] : undefined,
    selectIndex(index: number, isHover = false): void {
      if (index !== selection?.index || (selection.isHover && !isHover)) {
        setState({ items, index: Math.max(0, Math.min(index, items.length - 1)), isHover });
      }
    },
    clearSelection: () => setState(null),
    endHover: () => setState(previous => (previous?.isHover ? null : previous)),
  };
}

interface ChartCursorProps {
  cursor: ReturnType<typeof useChartCursor>;
  /** What a screen reader speaks for the selected item. */
  valueText: string | undefined;
  findIndex(position: Position): number;
}

/** Covers a drawing and selects its items by tap, horizontal drag, hover, key or screen reader. */
export function ChartCursor({ cursor, valueText, findIndex }: ChartCursorProps) {
  const { t } = useTranslation();
  const { itemCount, selection, selectIndex, clearSelection } = cursor;
  const gesture = useRef<Gesture>({ pageX: 0, pageY: 0, kind: 'tap' });

  const findTouchedIndex = ({ nativeEvent }: GestureResponderEvent) =>
    findIndex({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  const selectNext = () => selectIndex(selection ? selection.index + 1 : 0);
  const selectPrevious = () => selectIndex((selection?.index ?? itemCount) - 1);

  // Nothing is selected yet and the native responder is not blocked, so a vertical drag scrolls.
  function startGesture({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    gesture.current = { pageX, pageY, kind: 'tap' };
  }

  function continueGesture(event: GestureResponderEvent): void {
    const distanceX = Math.abs(event.nativeEvent.pageX - gesture.current.pageX);
    const distanceY = Math.abs(event.nativeEvent.pageY - gesture.current.pageY);
    if (gesture.current.kind === 'tap' && Math.max(distanceX, distanceY) > MIN_DRAG_DISTANCE) {
      gesture.current.kind = distanceX > distanceY ? 'drag' : 'scroll';
    }
    if (gesture.current.kind === 'drag') {
      selectIndex(findTouchedIndex(event));
    }
  }

  function endGesture(event: GestureResponderEvent): void {
    if (gesture.current.kind !== 'tap') {
      return;
    }
    const index = findTouchedIndex(event);
    if (index === selection?.index && !selection.isHover) {
      clearSelection();
    } else {
      selectIndex(index);
    }
  }

  function handlePointerMove({ nativeEvent }: PointerEvent): void {
    if (nativeEvent.pointerType === 'mouse') {
      selectIndex(findIndex({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }), true);
    }
  }

  const keyActions: Record<string, () => void> = {
    ArrowRight: selectNext,
    ArrowLeft: selectPrevious,
    Home: () => selectIndex(0),
    End: () => selectIndex(itemCount - 1),
    Escape: clearSelection,
  };
  // View supports onKeyDown, but React Native's TypeScript declarations omit it.
  const keyboardProps = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
      const action = keyActions[event.nativeEvent.key];
      if (action) {
        event.preventDefault();
        action();
      }
    },
  };

  return (
    <View
      {...keyboardProps}
      accessible
      tabIndex={0}
      // On iOS, role="slider" does not give the trait that VoiceOver's swipe actions need.
      accessibilityRole="adjustable"
      aria-label={t('chart.cursor')}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={selection ? selection.index + 1 : 0}
      aria-valuetext={valueText ?? t('chart.noSelection')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? selectNext() : selectPrevious()
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={continueGesture}
      onResponderRelease={endGesture}
      onResponderTerminationRequest={() => gesture.current.kind !== 'drag'}
      onPointerMove={handlePointerMove}
      style={styles.surface}
    />
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute', inset: 0 } });
