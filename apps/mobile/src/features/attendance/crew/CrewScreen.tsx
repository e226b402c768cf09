import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { ProjectGate } from '../../projects/ProjectGate';
import { useWorkStatus } from '../work-status';
import { ProjectField } from '../ProjectField';
import { CrewForm } from './CrewForm';

export function CrewScreen({ route }: ScreenProps<'Crew'>): ReactElement {
  const { t } = useTranslation();
  const { direction } = route.params;
  const [projectId, setProjectId] = useState(route.params.projectId);
  const activeProjects = useWorkStatus().data?.activeProjects ?? [];

  return (
    <ProjectGate projectId={route.params.projectId}>
      {(initialProject) => {
        const project = activeProjects.find(({ id }) => id === projectId) ?? initialProject;
        return (
          <>
            <NavigationBar title={t(`attendance.crew.${direction}.title`)} leaveAction="close" />
            <CrewForm
              direction={direction}
              project={project}
              projectField={<ProjectField projects={activeProjects} value={project} onChange={setProjectId} />}
            />
          </>
        );
      }}
    </ProjectGate>
  );
}
