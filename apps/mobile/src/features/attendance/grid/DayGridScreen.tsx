import type { Absence, Day } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../../data/SyncBanner';
import { useDayParameter } from '../../../data/use-day-parameter';
import { useCurrentMinute, useToday } from '../../../data/use-now';
import type { BottomTabProps } from '../../../navigation/routes';
import { IconTile } from '../../../ui/feedback/IconTile';
import { QueryView } from '../../../ui/feedback/QueryView';
import { DayPicker } from '../../../ui/input/SystemPicker';
import { ListRow } from '../../../ui/layout/ListRow';
import { Screen } from '../../../ui/layout/Screen';
import { OPTION_LEADING_SIZE } from '../../../ui/sheets/OptionSheet';
import { useIsSoleTrader } from '../../members/member-queries';
import { useProjects } from '../../projects/project-queries';
import { ProjectFilterSheet } from '../../projects/ProjectFilterSheet';
import { AbsenceSheet } from '../absences/AbsenceSheet';
import { CrewActions } from '../crew/CrewActions';
import { ShiftSheet } from '../editor/ShiftSheet';
import { useWorkStatus } from '../work-status';
import { createDayGrid, useDayEntries } from './day-grid';
import { DayPager } from './DayPager';
import { GridList } from './GridList';
import { GridToolbar } from './GridToolbar';
import { useEntryActions } from './use-entry-actions';

/** The day and the open shift are route parameters, so that Home can link to a shift. */
export function DayGridScreen({ route, navigation }: BottomTabProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = useToday();
  const isSoleTrader = useIsSoleTrader();
  const { data: projects = [] } = useProjects();
  const currentProject = useWorkStatus().data?.currentProject;
  const [projectId, setProjectId] = useState<string>();
  const [selectedAbsence, setSelectedAbsence] = useState<Absence>();
  const [openPicker, setOpenPicker] = useState<'day' | 'dayAndProject'>();

  const day = useDayParameter({ route, navigation });
  const entriesQuery = useDayEntries(day);
  const selectedShift = entriesQuery.data?.shifts.find(({ id }) => id === route.params?.shiftId);
  const project = projects.find(({ id }) => id === projectId);
  const targetProject = project ?? currentProject ?? projects[0];
  const activeProjectId = targetProject?.status === 'active' ? targetProject.id : undefined;
  const entryActions = useEntryActions(day, targetProject);
  const selectShift = (id?: string): void => navigation.setParams({ shiftId: id });
  const selectDay = (newDay: Day): void => navigation.setParams({ day: newDay });
  const closePicker = (): void => setOpenPicker(undefined);

  function openDayPicker(): void {
    closePicker();
    // iOS presents the picker only after the sheet is dismissed.
    requestAnimationFrame(() => setOpenPicker('day'));
  }

  function openMemberMonth(uid: string): void {
    selectShift();
    navigation.navigate('MemberMonth', { uid, day });
  }

  return (
    <Screen>
      <GridToolbar projectId={project?.id} entryActions={entryActions} />
      <SyncBanner />
      <QueryView query={entriesQuery}>
        {(entries) => (
          <GridList
            grid={createDayGrid(entries, project, now)}
            now={now}
            isPastDay={day < today}
            pager={
              <DayPager
                day={day}
                project={project}
                onDayChange={selectDay}
                onPress={() => setOpenPicker('dayAndProject')}
              />
            }
            entryActions={entryActions}
            crewActions={
              day === today && !isSoleTrader && activeProjectId !== undefined ? (
                <CrewActions projectId={activeProjectId} isProjectFixed={project !== undefined} />
              ) : null
            }
            onShiftPress={selectShift}
            onAbsencePress={setSelectedAbsence}
          />
        )}
      </QueryView>
      {openPicker === 'day' && (
        <DayPicker title={t('attendance.day')} value={day} onSelect={selectDay} onClose={closePicker} />
      )}
      {openPicker === 'dayAndProject' && (
        <ProjectFilterSheet
          title={t('attendance.dayAndProject')}
          firstRow={
            <ListRow
              title={t('attendance.otherDay')}
              leading={<IconTile icon={Calendar} size={OPTION_LEADING_SIZE} />}
              onPress={openDayPicker}
            />
          }
          projects={projects}
          value={project?.id}
          onSelect={setProjectId}
          onClose={closePicker}
        />
      )}
      {selectedShift && (
        <ShiftSheet
          shift={selectedShift}
          onOpenMonth={() => openMemberMonth(selectedShift.uid)}
          onClose={() => selectShift()}
        />
      )}
      {selectedAbsence && <AbsenceSheet absence={selectedAbsence} onClose={() => setSelectedAbsence(undefined)} />}
    </Screen>
  );
}
