import type { Day } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayParameter } from '../../data/use-day-parameter';
import type { ProjectTabProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { Column } from '../../ui/layout/Box';
import { Separator } from '../../ui/layout/Separator';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { WeekStrip } from './calendar/WeekStrip';
import { DayActionBar } from './day/DayActionBar';
import { DayEntryList } from './day/DayEntryList';
import { EntryListSkeleton } from './day/EntryListSkeleton';
import { useDayLog } from './log-queries';

export function LogTab({ project, route, navigation }: ProjectTabProps<'Log'>): ReactElement {
  const { t } = useTranslation();
  const day = useDayParameter({ route, navigation });
  const dayLogQuery = useDayLog({ projectId: project.id, day });
  const isLargeText = useIsLargeText();
  const isSigned = (dayLogQuery.data?.signatures.length ?? 0) > 0;
  const selectDay = (selectedDay: Day): void => navigation.setParams({ day: selectedDay });
  const weekStrip = (
    <Column fill="background">
      <WeekStrip projectId={project.id} selectedDay={day} onSelect={selectDay} />
      <Separator />
    </Column>
  );

  return (
    <>
      {!isLargeText && weekStrip}
      <Column isFlexible fill="surface">
        <QueryView
          query={dayLogQuery}
          skeleton={<EntryListSkeleton hasDayHeading />}
          errorTitle={t('sync.loadFailures.log')}
          isErrorCompact
        >
          {(dayLog) => (
            <DayEntryList
              project={project}
              dayLog={dayLog}
              leading={isLargeText && weekStrip}
              onSelectDay={selectDay}
            />
          )}
        </QueryView>
      </Column>
      <DayActionBar project={project} day={day} isSigned={isSigned} />
    </>
  );
}
