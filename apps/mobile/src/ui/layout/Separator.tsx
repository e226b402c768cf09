import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Column } from './Box';

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  return <Column fill="separator" style={{ height: 1, marginLeft: inset }} />;
}

export function VerticalSeparator({ color = 'separator' }: { color?: ColorName }): ReactElement {
  return <Column fill={color} style={{ width: 1, alignSelf: 'stretch' }} />;
}
