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

/** The scrolling body of a screen, inside the gutters. */
export function ScrollContent({ children, refresh }: { children: ReactNode; refresh?: RefreshProps }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
  );
}
