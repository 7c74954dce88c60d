import { type Ref, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps } from 'react-native';

interface BodyScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolls a screen or sheet. It is a tab stop while it overflows, so that a keyboard can scroll it. */
export function BodyScrollView({ onLayout, ...scrollProps }: BodyScrollViewProps) {
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  function handleLayout(event: LayoutChangeEvent): void {
    setVisibleHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      tabIndex={contentHeight > visibleHeight ? 0 : undefined}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    />
  );
}
