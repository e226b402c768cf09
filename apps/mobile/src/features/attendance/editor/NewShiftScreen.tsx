import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { ProjectGate } from '../../projects/ProjectGate';
import { NewShiftForm } from './NewShiftForm';

export function NewShiftScreen({ route: { params } }: ScreenProps<'NewShift'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectGate projectId={params.projectId}>
      {(project) => (
        <>
          <NavigationBar title={t('corrections.add.title')} leaveAction="close" />
          <NewShiftForm initialDay={params.day} initialProject={project} />
        </>
      )}
    </ProjectGate>
  );
}
