import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useToday } from '../../data/use-now';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/layout/Screen';
import { createEmptyFormValues } from './editor/project-form';
import { ProjectForm } from './editor/ProjectForm';
import { createProject } from './project-actions';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();

  return (
    <Screen>
      <ProjectForm
        title={t('projects.new')}
        initialValues={createEmptyFormValues(today)}
        saveProject={(values) => createProject(runtime, values)}
        onSaved={(projectId) => navigation.replace('Project', { projectId })}
      />
    </Screen>
  );
}
