import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** The width of the view that receives the returned props; 0 until it is measured. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const measurementProps = useMemo(() => {
    function updateWidth(newWidth = 0): void {
      // A covered screen measures 0 in a browser; keeping the width avoids a redraw on return.
      if (newWidth > 0) {
        setWidth(Math.round(newWidth));
      }
    }
    return {
      // Measuring on mount draws the content in the view's first frame. `onLayout` comes after it.
      ref: (view: View | null) => updateWidth(view?.offsetWidth),
      onLayout: (event: LayoutChangeEvent) => updateWidth(event.nativeEvent.layout.width),
    };
  }, []);
  return [width, measurementProps] as const;
}
