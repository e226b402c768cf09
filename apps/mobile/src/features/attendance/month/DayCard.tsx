import {
  type Absence,
  type Day,
  type DayRange,
  formatDay,
  formatDayRange,
  formatUnbrokenDuration,
  type Instant,
} from '@logbook/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { IconTile } from '../../../ui/feedback/IconTile';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { ICON_BY_ABSENCE_KIND } from '../absences/absence-icons';
import type { CalendarDay } from './member-month';
import { ShiftDetail } from './ShiftDetail';

interface DayCardProps {
  calendarDay: CalendarDay;
  /** Extends the card over the following days of the same absence. */
  lastDay?: Day;
  now: Instant;
}

/** States the absence's own range only where it differs from `cardRange`, which the heading shows. */
function AbsenceDetail({ absence, cardRange }: { absence: Absence; cardRange: DayRange }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const hasOtherRange = absence.from !== cardRange.from || absence.to !== cardRange.to;
  const detail = joinDetails([hasOtherRange && formatDayRange(absence, language), absence.note]);

  return (
    <Row gap="md">
      {!isLargeText && <IconTile icon={ICON_BY_ABSENCE_KIND[absence.kind]} />}
      <Column isFlexible>
        <Text variant="label">{t(`absences.kinds.${absence.kind}`)}</Text>
        {detail !== '' && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DayCard({ calendarDay, lastDay = calendarDay.day, now }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { day, shifts, absence, workedMin } = calendarDay;
  const Heading = isLargeText ? Column : Row;
  const range = { from: day, to: lastDay };

  return (
    <Column fill="surface" radius="button" paddingX="gutter" paddingY="md" gap="xs">
      <Heading
        justify="space-between"
        style={isLargeText ? { paddingBottom: SPACING.sm } : { columnGap: SPACING.sm, flexWrap: 'wrap' }}
      >
        <Text variant="headline" role="heading">
          {day === lastDay ? formatDay(day, 'weekdayDayMonth', language) : formatDayRange(range, language)}
        </Text>
        {workedMin > 0 && (
          <Text variant={isLargeText ? 'label' : 'headline'}>
            {isLargeText && <Text variant="detail" color="textSecondary">{`${t('attendance.worked')} `}</Text>}
            {formatUnbrokenDuration(workedMin)}
          </Text>
        )}
      </Heading>
      <Column gap="md">
        {shifts.map((shift, index) => (
          <Fragment key={shift.id}>
            {index > 0 && <Separator />}
            <ShiftDetail shift={shift} now={now} />
          </Fragment>
        ))}
        {absence && <AbsenceDetail absence={absence} cardRange={range} />}
        {shifts.length === 0 && !absence && <Text color="textSecondary">{t('attendance.noEntry')}</Text>}
      </Column>
    </Column>
  );
}
