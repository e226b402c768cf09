import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  View,
  type ViewInstance,
  type ViewProps,
} from 'react-native';
import { ScrollIntoViewContext, type ViewRef } from '../input/scroll-into-view-context';
import { Separator } from '../layout/Separator';
import { useScrollEdge } from '../layout/use-scroll-edge';
import { SPACING } from '../theme/metrics';

interface SheetBodyProps {
  children: ReactNode;
  style: ViewProps['style'];
}

/** The scrolling part of a sheet. It keeps the focused field or a new error visible when the keyboard shrinks it. */
export function SheetBody({ children, style }: SheetBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const latestTargetRef = useRef<ViewRef>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const { edgeLine, handleScroll } = useScrollEdge();
  const isOverflowing = contentHeight > viewportHeight + SPACING.sm;

  /** Scrolls no further than needed, so that a visible field does not move under the finger. */
  function scrollIntoView(viewRef: ViewRef): void {
    latestTargetRef.current = viewRef;
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.xs - viewportHeightRef.current;
      const offset = Math.max(minOffset, Math.min(scrollOffsetRef.current, top));
      if (offset !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    setViewportHeight(viewportHeightRef.current);
    if (latestTargetRef.current) scrollIntoView(latestTargetRef.current);
  }

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  return (
    <>
      {edgeLine}
      <ScrollView
        ref={scrollViewRef}
        testID="sheet-body"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        persistentScrollbar
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          handleScroll(event);
        }}
      >
        <View ref={contentRef} collapsable={false} style={style}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
      {isOverflowing && <Separator />}
    </>
  );
}
