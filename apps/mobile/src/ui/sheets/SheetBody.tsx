import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  View,
  type ViewInstance,
  type ViewProps,
} from 'react-native';
import { ScrollIntoViewContext, type ViewRef } from '../input/scroll-into-view-context';
import { SPACING } from '../theme/metrics';

/** The scrolling part of a sheet. It keeps the focused field or a new error visible when the keyboard shrinks it. */
export function SheetBody({ children, style }: { children: ReactNode; style: ViewProps['style'] }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const latestTargetRef = useRef<ViewRef>(null);

  /** Calls `onMeasure` with the scroll offset at which the view of `viewRef` ends at the bottom of the viewport. */
  function measureTargetOffset(viewRef: ViewRef, onMeasure: (targetOffset: number) => void): void {
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      onMeasure(Math.max(0, top + height + SPACING.xs - viewportHeightRef.current));
    });
  }

  function scrollIntoView(viewRef: ViewRef): void {
    latestTargetRef.current = viewRef;
    measureTargetOffset(viewRef, (targetOffset) => scrollViewRef.current?.scrollTo({ y: targetOffset }));
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    if (!latestTargetRef.current) return;
    measureTargetOffset(latestTargetRef.current, (targetOffset) => {
      // Scrolling up could hide a focused field below the error.
      if (targetOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: targetOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={style}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
