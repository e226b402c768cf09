import { capitalizeText, findEntryLockError, formatDay, listEntryVersions, type LogEntry } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../data/SyncBanner';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { Icon } from '../../ui/Icon';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useProject, useProjects } from '../projects/project-queries';
import { LogEntryItem } from './day/LogEntryItem';
import { EntryActions } from './entry/EntryActions';
import { EntryHistory } from './entry/EntryHistory';
import { MissingEntryView } from './entry/MissingEntryView';
import { type EntryDetail, useEntryDetail } from './log-queries';
import { TranscriptQuote } from './TranscriptQuote';
import { getWeatherIcon } from './weather/weather-icons';
import { formatWeather, formatWeatherDetail } from './weather/weather-text';
import { WeatherAttribution } from './weather/WeatherAttribution';

function EntryFacts({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { projectId, day, weather } = entry;

  return (
    <>
      <ListGroup leadingWidth={24}>
        <ListRow
          title={weather ? formatWeather(weather, t, language) : t('weather.dayUnavailable')}
          subtitle={weather && weather.source !== 'climate' ? formatWeatherDetail(weather, t, language) : undefined}
          leading={<Icon icon={getWeatherIcon(weather)} color="textSecondary" />}
        />
        <ListRow
          title={capitalizeText(formatDay(day, 'full', language))}
          subtitle={t('entry.openDay')}
          leading={<Icon icon={CalendarDays} color="textSecondary" />}
          onPress={() => navigation.navigate('Project', { projectId, screen: 'Log', params: { day } }, { pop: true })}
        />
      </ListGroup>
      <WeatherAttribution readings={listEntryVersions(entry).map((version) => version.weather)} />
    </>
  );
}

function EntryView({ entry, photos, signatures }: EntryDetail): ReactElement {
  const { t } = useTranslation();
  const isProjectClosed = useProject(entry.projectId).data?.status === 'closed';

  function findReadOnlyReason(): string | undefined {
    const lockError = findEntryLockError(entry, signatures);
    if (lockError) return t(`errors.${lockError}`);
    if (entry.isDeleted) return t('entry.deletedHint');
    return isProjectClosed ? t('errors.project_closed') : undefined;
  }
  const readOnlyReason = findReadOnlyReason();

  return (
    <>
      <ScrollContent>
        <Column fill="surface" radius="button">
          <LogEntryItem entry={entry} photos={[]} isReadOnly />
        </Column>
        <PhotoStrip photos={photos} />
        <EntryFacts entry={entry} />
        <EntryHistory entry={entry} signatures={signatures} />
        {entry.rawTranscript !== '' && (
          <>
            <SectionHeader title={t('log.rawTranscript')} />
            <TranscriptQuote transcript={entry.rawTranscript} />
          </>
        )}
      </ScrollContent>
      {readOnlyReason === undefined ? (
        <EntryActions entry={entry} />
      ) : (
        <ActionBar isUnderLongContent>
          <Notice icon={Lock} text={readOnlyReason} />
        </ActionBar>
      )}
    </>
  );
}

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useEntryDetail(route.params.entryId);
  const project = useProjects().data?.find(({ id }) => id === detailQuery.data?.entry.projectId);
  return (
    <Screen>
      <NavigationBar title={t('entry.title')} subtitle={project?.name} />
      <SyncBanner />
      <QueryView query={detailQuery}>
        {(detail) => (detail ? <EntryView {...detail} /> : <MissingEntryView />)}
      </QueryView>
    </Screen>
  );
}
