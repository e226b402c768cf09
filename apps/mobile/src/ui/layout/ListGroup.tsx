import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { Column } from './Box';
import { Separator } from './Separator';

interface ListGroupProps {
  children: ReactNode;
  /** The width of the rows' leading element; separators start where the text does. */
  leadingWidth?: number;
}

/** A rounded surface with a separator between its children. */
export function ListGroup({ children, leadingWidth }: ListGroupProps): ReactElement {
  const isLargeText = useIsLargeText();
  const separatorInset = SPACING.gutter + (leadingWidth === undefined || isLargeText ? 0 : leadingWidth + SPACING.md);

  return (
    <Column fill="surface" radius="button" style={{ overflow: 'hidden' }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator inset={separatorInset} />}
            {child}
          </Fragment>
        ))}
    </Column>
  );
}
