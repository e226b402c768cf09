import type { Shift } from '@logbook/domain';
import type { ReactElement } from 'react';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Row } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { useShiftStatuses } from './use-shift-statuses';

export function ShiftStatusList({ shift }: { shift: Shift }): ReactElement {
  const { listStatuses } = useShiftStatuses();
  return (
    <Row isWrapping style={{ columnGap: SPACING.md, flexShrink: 1 }}>
      {listStatuses(shift).map(({ tone, icon, text }) => (
        <StatusLabel key={text} color={tone} icon={icon} text={text} />
      ))}
    </Row>
  );
}
