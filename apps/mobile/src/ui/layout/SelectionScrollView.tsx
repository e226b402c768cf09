import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, useWindowDimensions } from 'react-native';

interface SelectionScrollViewProps extends ScrollViewProps {
  selectedIndex: number;
  /** At least 2. */
  itemCount: number;
}

/** A horizontal list as wide as the window, which scrolls its selected item into view. */
export function SelectionScrollView({
  selectedIndex,
  itemCount,
  ...scrollViewProps
}: SelectionScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  // The list is less than two windows wide, so its start, middle or end shows any item whole.
  const side = Math.sign(selectedIndex - (itemCount - 1) / 2);
  const offset = (Math.max(0, contentWidth - windowWidth) * (side + 1)) / 2;

  useEffect(() => scrollViewRef.current?.scrollTo({ x: offset }), [offset, contentWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setContentWidth(width)}
      {...scrollViewProps}
    />
  );
}
