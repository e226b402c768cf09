import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useIsCompactHeight } from '../theme/theme-context';
import { Column } from './Box';
import { Separator } from './Separator';
import { useBottomPadding } from './use-bottom-padding';

interface ActionBarProps {
  children: ReactNode;
  /** `surface` adds a separator, for screens whose list runs under the bar. */
  fill?: 'background' | 'surface';
  /** Adds a separator too. Set it where the content can run under the bar. */
  isUnderLongContent?: boolean;
}

/** The screen's main actions, docked in the thumb zone. */
export function ActionBar({ children, fill = 'background', isUnderLongContent = false }: ActionBarProps): ReactElement {
  const bottomPadding = useBottomPadding();
  // In a compact window most content overflows, and the buttons would read as a part of it.
  const hasSeparator = useIsCompactHeight() || fill === 'surface' || isUnderLongContent;
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;

  return (
    <Column fill={fill}>
      <ToastAnchor />
      {hasSeparator && <Separator />}
      <Column
        gap="sm"
        paddingX="gutter"
        style={{ paddingTop: SPACING.md, paddingBottom: isAboveTabBar ? SPACING.md : bottomPadding }}
      >
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </Column>
    </Column>
  );
}
