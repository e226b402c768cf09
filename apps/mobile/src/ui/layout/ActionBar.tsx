import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { SPACING } from '../theme/metrics';
import { Column } from './Box';
import { Separator } from './Separator';

/** Returns the padding that keeps controls at the bottom of the display clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

interface ActionBarProps {
  children: ReactNode;
  /** `surface` adds a separator, for screens whose list runs under the bar. */
  fill?: 'background' | 'surface';
}

/** The screen's main actions, docked in the thumb zone. */
export function ActionBar({ children, fill = 'background' }: ActionBarProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;

  return (
    <Column fill={fill}>
      <ToastAnchor />
      {fill === 'surface' && <Separator />}
      <Column
        gap="sm"
        paddingX="gutter"
        style={{ paddingTop: SPACING.md, paddingBottom: isAboveTabBar ? SPACING.md : bottomPadding }}
      >
        {children}
      </Column>
    </Column>
  );
}
