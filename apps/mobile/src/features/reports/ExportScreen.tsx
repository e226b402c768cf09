import {
  type DayRange,
  findDayRangeError,
  OPTIONS_BY_REPORT_TYPE,
  type Project,
  type ReportFormat,
  type ReportType,
} from '@logbook/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { SyncBanner } from '../../data/SyncBanner';
import { useToday } from '../../data/use-now';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { SegmentedControl } from '../../ui/input/SegmentedControl';
import { Column } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { ShiftSheet } from '../attendance/editor/ShiftSheet';
import { useAttentionCandidates } from '../attendance/shift-queries';
import { useProjects } from '../projects/project-queries';
import { AttendanceReportPreview } from './AttendanceReportPreview';
import { ExportActions } from './ExportActions';
import { FormatField } from './FormatField';
import { LogReportPreview } from './LogReportPreview';
import { OfflineNotice } from './OfflineNotice';
import { getReportWeek, PeriodFields } from './PeriodFields';
import { ReportProjectRow } from './ReportProjectRow';
import { UnresolvedShiftsNotice } from './UnresolvedShiftsNotice';
import { UnsentLogNotice } from './UnsentLogNotice';
import { UnsignedDaysNotice } from './UnsignedDaysNotice';

interface ExportFormProps {
  projects: Project[];
  initialType: ReportType;
  initialProjectId: string | undefined;
  initialRange: DayRange | undefined;
}

function ExportForm({ projects, initialType, initialProjectId, initialRange }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSyncState((state) => state.status === 'offline');
  const today = useToday();
  const [type, setType] = useState(initialType);
  const [range, setRange] = useState(initialRange ?? getReportWeek(today));
  const [projectId, setProjectId] = useState(initialProjectId);
  const [chosenFormat, setChosenFormat] = useState<ReportFormat>();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const selectedShift = useAttentionCandidates().find(({ id }) => id === selectedShiftId);

  const { formats, maxDayCount } = OPTIONS_BY_REPORT_TYPE[type];
  const format = formats.find((candidate) => candidate === chosenFormat) ?? formats[0];
  const rangeError = findDayRangeError(range, maxDayCount);
  const isLog = type === 'log';
  const project = projects.find(({ id }) => id === projectId) ?? (isLog ? projects[0] : undefined);
  const typeControl = (
    <SegmentedControl
      options={[
        { value: 'log', label: t('reports.types.log.name'), icon: NotebookPen },
        { value: 'attendance', label: t('reports.types.attendance.name'), icon: Clock },
      ]}
      value={type}
      onChange={setType}
    />
  );

  if (isLog && !project) {
    return (
      <>
        <Column paddingX="gutter" paddingY="sm">
          {typeControl}
        </Column>
        <StateView
          illustration="empty"
          title={t('errors.nothing_to_export')}
          hint={t('reports.noProjectHint')}
          action={{
            label: t('projects.createFirst'),
            icon: Plus,
            onPress: () => navigation.dispatch(StackActions.replace('NewProject')),
          }}
        />
      </>
    );
  }

  const warnings = (
    <>
      {!rangeError && isLog && project && <UnsignedDaysNotice projectId={project.id} range={range} />}
      {isLog && project && <UnsentLogNotice projectId={project.id} />}
      {!rangeError && !isLog && (
        <UnresolvedShiftsNotice project={project} range={range} onOpenShift={({ id }) => setSelectedShiftId(id)} />
      )}
    </>
  );
  const actions = (
    <ExportActions
      notices={isOffline ? <OfflineNotice /> : warnings}
      label={t('reports.createAndShare')}
      request={{ type, format, project, range }}
      isDisabled={isOffline || rangeError !== undefined}
    />
  );

  return (
    <FormBody actions={actions}>
      <ReportProjectRow projects={projects} value={project} isProjectRequired={isLog} onChange={setProjectId} />
      <SectionHeader title={t('reports.type')} />
      {typeControl}
      <PeriodFields
        range={range}
        error={rangeError && t(rangeError === 'reversed' ? 'reports.reversedRange' : `reports.types.${type}.tooLong`)}
        onChange={setRange}
      />
      <FormatField type={type} value={format} onChange={setChosenFormat} />
      {!rangeError && isLog && project && <LogReportPreview projectId={project.id} range={range} format={format} />}
      {!rangeError && !isLog && <AttendanceReportPreview project={project} range={range} format={format} />}
      {selectedShift && <ShiftSheet shift={selectedShift} onClose={() => setSelectedShiftId(undefined)} />}
    </FormBody>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const projectsQuery = useProjects();
  const { type = 'log', projectId, range } = route.params ?? {};

  return (
    <Screen>
      <NavigationBar title={t('reports.title')} leaveAction="close" />
      <SyncBanner isOfflineHidden />
      <QueryView query={projectsQuery}>
        {(projects) => (
          <ExportForm projects={projects} initialType={type} initialProjectId={projectId} initialRange={range} />
        )}
      </QueryView>
    </Screen>
  );
}
