import type { ReactElement, ReactNode } from 'react';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useColors } from '../theme/theme-context';
import { Column } from './Box';

/** The dark card docked above the tab bar. Its outline separates it from a dark card that scrolls behind it. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();

  return (
    <Column>
      <ToastAnchor />
      <Column
        fill="panel"
        radius="panel"
        padding="sm"
        gap="sm"
        style={{ marginHorizontal: SPACING.sm, marginBottom: SPACING.sm, boxShadow: `0 0 0 2px ${colors.background}` }}
      >
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </Column>
    </Column>
  );
}
