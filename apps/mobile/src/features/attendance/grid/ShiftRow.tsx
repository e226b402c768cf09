import {
  formatCheckOutTime,
  formatDuration,
  formatOptionalDuration,
  formatShiftTimes,
  formatTime,
  type Instant,
  isResolutionNeeded,
  isShiftCounted,
  type Shift,
} from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingLabel } from '../../../data/PendingLabel';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { useShiftStatuses } from '../use-shift-statuses';
import type { GridEntry } from './day-grid';
import { GridColumns, OvertimeLine, useIsStacked } from './GridColumns';

interface ShiftRowProps {
  shift: GridEntry<Shift>;
  now: Instant;
  onPress: () => void;
}

/** Looks like a button, but the whole row is the control. */
function ResolveMark(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();

  return (
    <Column
      fill="selected"
      radius="field"
      paddingX="md"
      paddingY="sm"
      align="center"
      justify="center"
      style={[styles.resolveMark, isStacked && styles.stackedResolveMark]}
    >
      <Text variant="label" color="onSelected" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('attendance.resolve')}
      </Text>
    </Column>
  );
}

function WorkedCell({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  if (shift.status === 'open')
    return (
      <Text variant="detail" color="textSecondary" style={styles.firstLineOffset}>
        {t('attendance.running')}
      </Text>
    );

  return (
    <>
      {isStacked && (
        <Text variant="detail" color="textSecondary">
          {t('attendance.worked')}
        </Text>
      )}
      <Text variant="label" weight="bold">
        {formatOptionalDuration(shift.workedMin)}
      </Text>
      {shift.overtimeMin > 0 && (
        <OvertimeLine text={t('attendance.overtimeValue', { duration: formatDuration(shift.overtimeMin) })} />
      )}
    </>
  );
}

export function ShiftRow({ shift, now, onPress }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const status = useShiftStatuses().getPrimaryStatus(shift);
  const isUnresolved = isResolutionNeeded(shift, now);
  const isCheckOutMissing = isUnresolved && shift.outAt === null;

  const formatLabelledDuration = (label: string, durationMin: number): string | false =>
    durationMin > 0 && `${label} ${formatDuration(durationMin)}`;
  const labelledBreak = formatLabelledDuration(t('attendance.break'), shift.breakMin);
  const columnBreak = isShiftCounted(shift) && formatOptionalDuration(shift.breakMin);
  const breakText = isStacked ? labelledBreak : columnBreak;
  // A stacked row reads `7:12 – at work` on one line.
  const isRunningLabelInline = isStacked && shift.status === 'open';
  const hasRangeDash = isRunningLabelInline || (isStacked && shift.outAt !== null);
  const labelParts = [
    shift.memberName,
    status.text,
    formatShiftTimes(shift, language),
    labelledBreak,
    formatLabelledDuration(t('attendance.worked'), shift.workedMin),
    formatLabelledDuration(t('attendance.overtime'), shift.overtimeMin),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      fill={isUnresolved ? 'dangerMuted' : 'surface'}
      onPress={onPress}
    >
      <GridColumns
        member={
          <>
            <Text variant="label" color={shift.status === 'discarded' ? 'textSecondary' : 'text'} numberOfLines={2}>
              {shift.memberName}
            </Text>
            <Row style={styles.secondLineOffset}>
              <StatusLabel color={status.tone} icon={status.icon} text={status.text} />
            </Row>
          </>
        }
        times={
          <>
            <Text variant="label" isTabular>
              {hasRangeDash ? `${formatTime(shift.inAt)} –` : formatTime(shift.inAt)}
            </Text>
            {isCheckOutMissing ? (
              <Text variant="control" color="danger" style={styles.secondLineOffset}>
                {t('attendance.missing')}
              </Text>
            ) : (
              <Text variant="label" weight="medium" color="textSecondary" isTabular>
                {formatCheckOutTime(shift) ?? (isRunningLabelInline ? t('attendance.running') : '–')}
              </Text>
            )}
          </>
        }
        breakTime={
          breakText && (
            <Text variant="detail" color="textSecondary" style={styles.firstLineOffset}>
              {breakText}
            </Text>
          )
        }
        footer={shift.isPending && <PendingLabel />}
        worked={isUnresolved ? <ResolveMark /> : !isRunningLabelInline && <WorkedCell shift={shift} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  resolveMark: { minWidth: 72, minHeight: 44 },
  stackedResolveMark: { flexGrow: 1, marginVertical: SPACING.xs },
  // These lower smaller text to the baseline of the `label` text in the next column.
  firstLineOffset: { marginTop: 1 },
  secondLineOffset: { marginTop: 2 },
});
