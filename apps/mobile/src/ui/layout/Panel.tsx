import type { ReactElement, ReactNode } from 'react';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext } from '../theme/theme-context';
import { Column } from './Box';

/** The dark card docked above the tab bar. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column>
      <ToastAnchor />
      <Column
        fill="panel"
        radius="panel"
        padding="sm"
        gap="sm"
        style={{ marginHorizontal: SPACING.sm, marginBottom: SPACING.sm }}
      >
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </Column>
    </Column>
  );
}
