import type { Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { getFormValues } from './editor/project-form';
import { ProjectForm } from './editor/ProjectForm';
import { updateProject } from './project-actions';
import { ProjectGate } from './ProjectGate';

function ProjectEditor({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  // Comparing with a version synced during editing would send a colleague's change back as this user's revert.
  const [originalProject] = useState(project);

  return (
    <ProjectForm
      title={t('projects.edit')}
      initialValues={getFormValues(originalProject)}
      saveProject={(values) => updateProject(runtime, originalProject, values)}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>{(project) => <ProjectEditor project={project} />}</ProjectGate>
  );
}
