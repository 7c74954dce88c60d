import { type ReactNode, type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { SPACE } from '../../theme';

export interface SheetBodyProps {
  /** An input among `children` that stays in view when the keyboard shrinks the sheet. */
  activeInputRef?: RefObject<TextInput | null>;
  children?: ReactNode;
}

export function SheetBody({ activeInputRef, children }: SheetBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealActiveInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (contentRef.current) {
      activeInputRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.max(0, top + height + SPACE.xs - visibleHeight);
        scrollRef.current?.scrollTo({ y, animated: false });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealActiveInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
