import type { ReactElement } from 'react';
import { Column } from './Box';

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  return <Column fill="separator" style={{ height: 1, marginLeft: inset }} />;
}

export function VerticalSeparator(): ReactElement {
  return <Column fill="separator" style={{ width: 1, alignSelf: 'stretch' }} />;
}
