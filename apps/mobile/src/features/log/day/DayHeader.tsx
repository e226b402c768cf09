import { type Day, formatDay, isSameYear, omitDeletedEntries, type Project } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { StatusBadge } from '../../../ui/feedback/StatusBadge';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { Touchable } from '../../../ui/input/Touchable';
import { Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { LogCalendarSheet } from '../calendar/LogCalendarSheet';
import type { DayLog } from '../log-queries';
import { SignOffSheet } from '../signing/SignOffSheet';

export interface DayViewProps {
  project: Project;
  dayLog: DayLog;
  onSelectDay: (day: Day) => void;
}

/** The average for a date in the title size. */
const TITLE_CHARACTER_WIDTH = 10.5;

const GUTTERS_AND_CHEVRON_WIDTH = 58;
const SIGNING_CONTROL_WIDTHS = { regular: 132, narrow: 118 };

/** The day's name, which opens the calendar, and its lock or the button that signs it. */
export function DayHeader({ project, dayLog, onSelectDay }: DayViewProps): ReactElement {
  const { t } = useTranslation();
  const { day, entries, signatures } = dayLog;
  const isThisYear = isSameYear(day, useToday());
  const language = useLanguage();
  const dayText = formatDay(day, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear', language);
  const shortDayText = formatDay(day, isThisYear ? 'shortWeekdayDayMonth' : 'numeric', language);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // A snapshot, so that an entry which syncs while the sheet covers the list is not signed unseen.
  const [dayLogToSign, setDayLogToSign] = useState<DayLog | null>(null);
  const isSigned = signatures.length > 0;
  const canSign = !isSigned && project.status === 'active' && omitDeletedEntries(entries).length > 0;
  const controlWidth = SIGNING_CONTROL_WIDTHS[isNarrow ? 'narrow' : 'regular'] * fontScale;
  const availableWidth = width - GUTTERS_AND_CHEVRON_WIDTH - (isSigned || canSign ? controlWidth : 0);
  // At a large font size the row wraps instead.
  const isShortened = !isLargeText && dayText.length * TITLE_CHARACTER_WIDTH * fontScale > availableWidth;

  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping={isLargeText}>
        <Touchable
          label={`${t('log.chooseDay')}, ${dayText}`}
          style={{ flexShrink: 1 }}
          onPress={() => setIsCalendarOpen(true)}
        >
          <Row gap="xs" style={{ minHeight: MIN_TOUCH_SIZE }}>
            <Text variant={isLargeText ? 'headline' : 'title'}>{isShortened ? shortDayText : dayText}</Text>
            <Icon icon={ChevronDown} size={22} color="textSecondary" />
          </Row>
        </Touchable>
        {isSigned && <StatusBadge tone="success" icon={Lock} text={t('signing.locked')} />}
        {canSign && (
          <Button
            label={t('signing.sign')}
            icon={isNarrow ? undefined : Signature}
            variant="neutral"
            size="small"
            onPress={() => setDayLogToSign(dayLog)}
          />
        )}
      </Row>
      {isCalendarOpen && (
        <LogCalendarSheet
          projectId={project.id}
          selectedDay={day}
          onSelect={onSelectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {dayLogToSign && <SignOffSheet project={project} dayLog={dayLogToSign} onClose={() => setDayLogToSign(null)} />}
    </>
  );
}
