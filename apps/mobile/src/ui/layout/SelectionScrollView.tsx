import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

interface SelectionScrollViewProps extends ScrollViewProps {
  selectedIndex: number;
  /** At least 2. */
  itemCount: number;
}

/** Assumes that the items on each side of the middle one fit in the viewport. */
function getScrollFraction(selectedIndex: number, itemCount: number): number {
  const middleIndex = (itemCount - 1) / 2;
  if (selectedIndex === middleIndex) return 0.5;
  return selectedIndex < middleIndex ? 0 : 1;
}

/** A horizontal list that scrolls its selected item into view. */
export function SelectionScrollView({
  selectedIndex,
  itemCount,
  ...scrollViewProps
}: SelectionScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const offset = Math.max(0, contentWidth - viewportWidth) * getScrollFraction(selectedIndex, itemCount);

  useEffect(() => scrollViewRef.current?.scrollTo({ x: offset }), [offset, contentWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      {...scrollViewProps}
    />
  );
}
