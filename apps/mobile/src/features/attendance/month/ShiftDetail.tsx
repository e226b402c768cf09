import {
  formatCheckOutTime,
  formatOptionalDuration,
  formatTime,
  type Instant,
  isResolutionNeeded,
  type Shift,
} from '@logbook/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../../data/PendingLabel';
import type { Local } from '../../../database/record-queries';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { Button } from '../../../ui/input/Button';
import { Column, Row } from '../../../ui/layout/Box';
import { StatRow } from '../../../ui/layout/StatRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useHasRole } from '../../members/current-member';
import { CorrectionHistory } from '../CorrectionHistory';
import { ShiftSheet } from '../editor/ShiftSheet';
import { getOvertimeColor } from '../overtime-color';
import { ShiftStatusList } from '../ShiftStatusList';

export function ShiftDetail({ shift, now }: { shift: Local<Shift>; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useHasRole('manager') && shift.status !== 'discarded';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping style={{ columnGap: SPACING.md }}>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {applyDisplaySpacing(shift.projectName)}
        </Text>
        <ShiftStatusList shift={shift} />
      </Row>
      <StatRow
        stats={[
          { label: t('attendance.columns.in'), value: formatTime(shift.inAt) },
          { label: t('attendance.columns.out'), value: formatCheckOutTime(shift) ?? '–' },
          { label: t('attendance.break'), value: formatOptionalDuration(shift.breakMin) },
          {
            label: t('attendance.overtime'),
            value: formatOptionalDuration(shift.overtimeMin),
            color: getOvertimeColor(shift.overtimeMin),
          },
        ]}
      />
      {isResolutionNeeded(shift, now) && (
        <Text variant="detail" weight="semiBold" color="danger">
          {t('attendance.unresolvedHint')}
        </Text>
      )}
      {shift.isPending && <PendingLabel />}
      <CorrectionHistory corrections={shift.corrections} />
      {canEdit && (
        <Button
          label={t('attendance.correctShift')}
          icon={Pencil}
          variant="neutral"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ShiftSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}
