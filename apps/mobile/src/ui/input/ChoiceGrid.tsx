import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '../layout/Box';
import { useIsLargeText } from '../theme/theme-context';

interface ChoiceGridProps {
  children: ReactNode;
  /** Puts the chips in one row, or in two columns at a large font size. */
  hasShortLabels?: boolean;
}

/** A radio group of `ChoiceChip` children in two equal columns, or in one at a large font size. */
export function ChoiceGrid({ children, hasShortLabels = false }: ChoiceGridProps): ReactElement {
  const regularBasis = hasShortLabels ? 'auto' : '40%';
  const largeTextBasis = hasShortLabels ? '40%' : '100%';
  const flexBasis = useIsLargeText() ? largeTextBasis : regularBasis;
  return (
    <Row role="radiogroup" gap="sm" align="stretch" isWrapping>
      {Children.map(children, (chip) => (
        <Column style={{ flexGrow: 1, flexBasis }}>{chip}</Column>
      ))}
    </Row>
  );
}
