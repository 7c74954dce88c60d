import { type ReactNode, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';
import { SPACE } from '../../theme';
import { BodyScrollView } from '../BodyScrollView';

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
    <BodyScrollView ref={scrollRef} alwaysBounceVertical={false} onLayout={revealActiveInput}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </BodyScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
