import { type DayRange, findReportRangeError, type Project } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useToday } from '../../data/use-now';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { useProjects } from '../projects/project-queries';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';
import { ExportActions } from './ExportActions';
import { LogReportPreview } from './LogReportPreview';
import { getWeekToDate, PeriodFields } from './PeriodFields';
import { shareLogReport } from './share-report';

function ExportForm({
  projects,
  initialProjectId,
  initialRange,
}: {
  projects: Project[];
  initialProjectId: string | undefined;
  initialRange: DayRange | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const [range, setRange] = useState(initialRange ?? getWeekToDate(today));
  const [projectId, setProjectId] = useState(initialProjectId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const isRangeValid = findReportRangeError(range) === undefined;
  if (!project)
    return <StateView illustration="empty" title={t('errors.nothing_to_export')} hint={t('reports.noProjectHint')} />;

  return (
    <>
      <ScrollContent>
        <ListGroup>
          <ListRow
            title={project.name}
            subtitle={t('projects.project')}
            leading={<ProjectThumbnail projectId={project.id} size={44} />}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
        <PeriodFields range={range} onChange={setRange} />
        {isRangeValid && <LogReportPreview projectId={project.id} range={range} />}
      </ScrollContent>
      <ExportActions
        isDisabled={!isRangeValid}
        shareReport={(signal) => shareLogReport(runtime, { project, range }, signal)}
      />
      {isPickerOpen && (
        <ProjectPickerSheet
          projects={projects}
          value={project.id}
          onSelect={setProjectId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const projectsQuery = useProjects();

  return (
    <Screen>
      <NavigationBar title={t('reports.title')} leaveAction="close" />
      <QueryView query={projectsQuery}>
        {(projects) => (
          <ExportForm
            projects={projects}
            initialProjectId={route.params?.projectId}
            initialRange={route.params?.range}
          />
        )}
      </QueryView>
    </Screen>
  );
}
