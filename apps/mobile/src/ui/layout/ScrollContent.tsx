import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useScrollEdge } from './use-scroll-edge';

export interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

export const SCROLL_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.sm,
  paddingTop: SPACING.sm,
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.gutter,
};

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
  refresh?: RefreshProps;
}

/** The scrolling body of a screen, inside the gutters. */
export function ScrollContent({ children, refresh, onScroll }: ScrollContentProps): ReactElement {
  const { edgeLine, handleScroll } = useScrollEdge();

  return (
    <>
      {edgeLine}
      <ScrollView
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
        scrollEventThrottle={16}
        onScroll={(event) => {
          handleScroll(event);
          onScroll?.(event);
        }}
      >
        {children}
      </ScrollView>
    </>
  );
}
