import type { ReactElement } from 'react';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { ShiftProjectRow, type ShiftProjectRowProps } from './ShiftProjectRow';
import { ShiftTimer } from './ShiftTimer';

/** The project, position and timer of a running shift, on the `panel` fill. */
export function OpenShiftSummary({ shift, trailing }: ShiftProjectRowProps): ReactElement {
  return (
    <Column style={{ paddingBottom: SPACING.sm }}>
      <ShiftProjectRow shift={shift} trailing={trailing} />
      <Column paddingX="md">
        <ShiftTimer shift={shift} />
      </Column>
    </Column>
  );
}
