import { type Absence, formatDay, formatDayRange, formatDuration, type Instant } from '@logbook/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { IconTile } from '../../../ui/feedback/IconTile';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { Text } from '../../../ui/Text';
import { ICON_BY_ABSENCE_KIND } from '../absences/absence-icons';
import type { CalendarDay } from './member-month';
import { ShiftDetail } from './ShiftDetail';

function AbsenceDetail({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row gap="md">
      <IconTile icon={ICON_BY_ABSENCE_KIND[absence.kind]} />
      <Column isFlexible>
        <Text variant="label">{t(`absences.kinds.${absence.kind}`)}</Text>
        <Text variant="detail" color="textSecondary">
          {[formatDayRange(absence, language), absence.note].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function DayCard({ calendarDay, now }: { calendarDay: CalendarDay; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day, shifts, absence, workedMin } = calendarDay;

  return (
    <Column fill="surface" radius="button" paddingX="gutter" paddingY="md" gap="xs">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="headline" role="heading">
          {formatDay(day, 'weekdayDayMonth', language)}
        </Text>
        {workedMin > 0 && <Text variant="headline">{formatDuration(workedMin)}</Text>}
      </Row>
      <Column gap="md">
        {shifts.map((shift, index) => (
          <Fragment key={shift.id}>
            {index > 0 && <Separator />}
            <ShiftDetail shift={shift} now={now} />
          </Fragment>
        ))}
        {absence && <AbsenceDetail absence={absence} />}
        {shifts.length === 0 && !absence && <Text color="textSecondary">{t('attendance.noEntry')}</Text>}
      </Column>
    </Column>
  );
}
