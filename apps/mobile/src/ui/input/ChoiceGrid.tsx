import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '../layout/Box';
import { useIsLargeText } from '../theme/theme-context';

/** A radio group of `ChoiceChip` children in two equal columns, or in one at a large font size. */
export function ChoiceGrid({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Row role="radiogroup" gap="sm" align="stretch" isWrapping>
      {Children.map(children, (chip) => (
        <Column style={{ flexGrow: 1, flexBasis }}>{chip}</Column>
      ))}
    </Row>
  );
}
