import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useRequiredContext } from '../../context/useRequiredContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { CellContext } from './ReorderCell';

// Shorter than the distance at which a scroll view takes over the touch.
const IMMEDIATE_ACTIVATION = { minDistance: 5 };
// A browser takes over a vertical touch within this distance, and a mouse needs no long press.
const SCROLL_SAFE_ACTIVATION =
  Platform.OS === 'web' ? { minDistance: 24 } : { activateAfterLongPress: 250 };

interface DragSurfaceProps {
  label: string;
  /** A drag starts at once, so a touch here cannot scroll the grid. */
  isHandle?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}

/** A button inside a `ReorderGrid` item that also drags the item. */
export function DragSurface({ label, isHandle, style, children, onPress }: DragSurfaceProps) {
  const cell = useRequiredContext(CellContext);
  const pointerStart = useRef({ x: 0, y: 0 });
  const isDragging = useRef(false);
  const gesture = usePanGesture({
    ...(isHandle ? IMMEDIATE_ACTIVATION : SCROLL_SAFE_ACTIVATION),
    disableReanimated: true,
    onBegin: event => {
      isDragging.current = false;
      pointerStart.current = { x: event.absoluteX, y: event.absoluteY };
    },
    onActivate: () => {
      isDragging.current = true;
      cell.startDrag();
    },
    // The event's own translation omits the distance travelled before activation.
    onUpdate: event =>
      cell.updateDrag({
        x: event.absoluteX - pointerStart.current.x,
        y: event.absoluteY - pointerStart.current.y,
      }),
    onDeactivate: event => {
      cell.endDrag(event.canceled);
      // A browser sends a click directly after the pointer is released.
      setTimeout(() => (isDragging.current = false), 0);
    },
  });

  function pressUnlessDragged(): void {
    if (!isDragging.current) {
      onPress();
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isHandle ? 'none' : 'pan-y'}>
      <Touchable label={label} style={style} onPress={pressUnlessDragged}>
        {children}
      </Touchable>
    </GestureDetector>
  );
}

/** Drags its item. A press opens buttons that move the item without dragging. */
export function DragHandle({ name }: { name: string }) {
  const { t } = useTranslation();
  const { openMoveSheet } = useRequiredContext(CellContext);
  return (
    <DragSurface
      isHandle
      label={t('organize.move.label', { name })}
      style={styles.handle}
      onPress={openMoveSheet}
    >
      <Icon name="dragHandle" tone="quiet" />
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
