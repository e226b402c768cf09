import { Children, type ReactElement, type ReactNode } from 'react';
import { useIsLargeText } from '../theme/theme-context';
import { Column } from './Box';

interface ControlRowProps {
  children: ReactNode;
  /** The relative width of each child; 1 by default. A child with 0 keeps its own width. */
  weights?: number[];
  isStacked?: boolean;
}

/** Places controls side by side, and stacks them at a large font size or with `isStacked`. */
export function ControlRow({ children, weights = [], isStacked = false }: ControlRowProps): ReactElement {
  const isRow = !useIsLargeText() && !isStacked;

  // Both layouts have the same tree, so that a resized window keeps the controls' state.
  return (
    <Column gap="sm" style={isRow && { flexDirection: 'row', alignItems: 'flex-start' }}>
      {Children.map(children, (child, index) => {
        const weight = weights[index] ?? 1;
        return child && <Column style={isRow && weight > 0 && { flex: weight }}>{child}</Column>;
      })}
    </Column>
  );
}
