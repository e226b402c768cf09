import type { ReactElement, ReactNode } from 'react';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { SPACING } from '../theme/metrics';
import { Column } from './Box';

/** The dark card docked above the tab bar. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column
      fill="panel"
      radius="panel"
      padding="sm"
      gap="sm"
      style={{ marginHorizontal: SPACING.sm, marginBottom: SPACING.sm }}
    >
      <ToastAnchor />
      {children}
    </Column>
  );
}
