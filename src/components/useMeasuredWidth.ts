import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives the returned `onLayout` handler; 0 until it is measured. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen measures 0 in a browser; keeping the width avoids a redraw on return.
    if (nativeEvent.layout.width > 0) {
      setWidth(Math.floor(nativeEvent.layout.width));
    }
  }
  return [width, updateWidth];
}
