import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/metrics';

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

interface ScrollContentProps {
  children: ReactNode;
  refresh?: RefreshProps;
  contentStyle?: ViewStyle;
}

/** The scrolling body of a screen, inside the gutters. */
export function ScrollContent({ children, refresh, contentStyle }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[SCROLL_CONTENT_STYLE, contentStyle]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
  );
}
