import { createContext, type ReactNode, useContext, useState } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_WIDE_WIDTH = 720;
const MIN_TWO_COLUMN_TEXT_WIDTH = 280;

const WidthContext = createContext(0);

/** Measures the app's own root, which is narrower than the window beside the dev panel. */
export function LayoutProvider({ children }: { children: ReactNode }) {
  const [width, setWidth] = useState(() => Dimensions.get('window').width);
  return (
    <View style={styles.root} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <WidthContext value={width}>{children}</WidthContext>
    </View>
  );
}

/** `isWide` is true from tablet width: a side rail, two panes and centred dialogs. */
export function useLayout(): { width: number; isWide: boolean } {
  const width = useContext(WidthContext);
  return { width, isWide: width >= MIN_WIDE_WIDTH };
}

/** True when the text is too large for two columns of it to share the screen's width. */
export function useHasLargeText(): boolean {
  return useContext(WidthContext) / useWindowDimensions().fontScale < MIN_TWO_COLUMN_TEXT_WIDTH;
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
