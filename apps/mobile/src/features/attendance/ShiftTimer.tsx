import { calculateMinutesBetween, formatDuration, formatTime, type Shift, splitDuration } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TickProgressBar } from '../../ui/feedback/TickProgressBar';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { useElapsedMin } from './use-elapsed-min';
import { useOvertimeStart } from './use-overtime-start';

/** Keeps the scale readable in a shift that starts when the standard day is almost over. */
const MIN_SCALE_MIN = 60;
const MIN_WINDOW_HEIGHT_FOR_TAPE = 700;

function formatTickLabel(minutes: number): string {
  return String(minutes / 60);
}

function TimerPart({ value, unit }: { value: number; unit: string }): ReactElement {
  return (
    <>
      <Text variant="timer" color="onPanel" isTabular>
        {value}
      </Text>
      <Text variant="title" color="onPanelSecondary" maxFontSizeMultiplier={1.3} style={{ marginRight: SPACING.sm }}>
        {unit}
      </Text>
    </>
  );
}

function CheckInTime({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const texts = (
    <>
      <Text variant="caption" color="onPanelSecondary">
        {t('attendance.checkInLabel')}
      </Text>
      <Text variant="headline" color="onPanel">
        {formatTime(shift.inAt)}
      </Text>
    </>
  );

  if (useIsLargeText())
    return (
      <Row gap="sm" align="baseline">
        {texts}
      </Row>
    );
  return (
    <Column align="flex-end" paddingY="xs">
      {texts}
    </Column>
  );
}

export function ShiftTimer({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const elapsedMin = useElapsedMin(shift);
  const { hours, minutes } = splitDuration(elapsedMin);
  const { breakMinutes, breakAfterMinutes } = shift.rules;
  const overtimeStart = useOvertimeStart(shift);
  const { height } = useWindowDimensions();
  // At a large font size the timer scrolls, so it takes no room from Home's lists.
  const hasTape = useIsLargeText() || height >= MIN_WINDOW_HEIGHT_FOR_TAPE;

  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-end" isWrapping>
        <Row accessible role="timer" aria-label={formatDuration(elapsedMin)} align="baseline" gap="xs">
          <TimerPart value={hours} unit="h" />
          <TimerPart value={minutes} unit="min" />
        </Row>
        <CheckInTime shift={shift} />
      </Row>
      {hasTape && (
        <TickProgressBar
          value={elapsedMin}
          maximum={Math.max(MIN_SCALE_MIN, calculateMinutesBetween(shift.inAt, overtimeStart))}
          minorStep={15}
          majorStep={60}
          formatLabel={formatTickLabel}
        />
      )}
      <Row justify="space-between" isWrapping style={{ columnGap: SPACING.md }}>
        <Text variant="detail" color="onPanelSecondary">
          {breakMinutes > 0 &&
            t('attendance.breakRule', {
              duration: formatDuration(breakMinutes),
              after: formatDuration(breakAfterMinutes),
            })}
        </Text>
        <Text variant="detail" color="onPanelSecondary">
          {t('attendance.overtimeFrom', { time: formatTime(overtimeStart) })}
        </Text>
      </Row>
    </Column>
  );
}
