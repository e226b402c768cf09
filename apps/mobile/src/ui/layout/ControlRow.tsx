import { Children, type ReactElement, type ReactNode } from 'react';
import { useIsLargeText } from '../theme/theme-context';
import { Column, Row } from './Box';

interface ControlRowProps {
  children: ReactNode;
  /** The relative width of each child; 1 by default. A child with 0 keeps its own width. */
  weights?: number[];
  isStacked?: boolean;
}

/** Places controls side by side, and stacks them at a large font size or with `isStacked`. */
export function ControlRow({ children, weights = [], isStacked = false }: ControlRowProps): ReactElement {
  if (useIsLargeText() || isStacked) return <Column gap="sm">{children}</Column>;

  return (
    <Row gap="sm" align="flex-start">
      {Children.map(children, (child, index) => {
        const weight = weights[index] ?? 1;
        return child && <Column style={weight > 0 && { flex: weight }}>{child}</Column>;
      })}
    </Row>
  );
}
