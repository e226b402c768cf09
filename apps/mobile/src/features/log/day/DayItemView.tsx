import { type DayAttendance, formatDuration, formatWorkingHours, sumCrewMinutes, type Weather } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { formatWeather } from '../weather/weather-text';
import type { DayItem } from './day-items';
import { DayPhotosItem } from './DayPhotosItem';
import { DraftItem } from './DraftItem';
import { LogEntryItem } from './LogEntryItem';

function SectionHeading({ section }: { section: 'addenda' | 'signed' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="heading" fill="surfaceInset" paddingX="gutter" paddingY="sm">
      <StatusLabel icon={section === 'signed' ? Lock : NotebookPen} text={t(`signing.sections.${section}`)} />
    </Row>
  );
}

function LaterSummary({
  attendance,
  weather,
}: {
  attendance: DayAttendance | null;
  weather: Weather | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const joinDetails = useDetailJoin();
  const attendanceParts = attendance && [
    t('members.count', { count: attendance.crew.length }),
    formatWorkingHours(attendance, language),
    formatDuration(sumCrewMinutes(attendance.crew)),
  ];
  return (
    <Column accessible gap="xs" paddingX="gutter" paddingY="md">
      <StatusLabel color="info" icon={NotebookPen} text={t('signing.laterSummary')} />
      {attendanceParts && <Text>{joinDetails(attendanceParts)}</Text>}
      {weather && <Text>{formatWeather(weather, t, language)}</Text>}
    </Column>
  );
}

/** With `isReadOnly`, nothing in the item opens another screen. */
export function DayItemView({ item, isReadOnly }: { item: DayItem; isReadOnly?: boolean }): ReactElement {
  switch (item.type) {
    case 'entry':
      return (
        <LogEntryItem entry={item.entry} photos={item.photos} isAddendum={item.isAddendum} isReadOnly={isReadOnly} />
      );
    case 'draft':
      return <DraftItem draft={item.draft} />;
    case 'photos':
      return <DayPhotosItem photos={item.photos} isReadOnly={isReadOnly} />;
    case 'heading':
      return <SectionHeading section={item.section} />;
    case 'laterSummary':
      return <LaterSummary attendance={item.attendance} weather={item.weather} />;
  }
}
