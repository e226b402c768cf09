import type { ReactElement } from 'react';
import { useToday } from '../../data/use-now';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectGate } from '../projects/ProjectGate';
import { MaterialMoveForm } from './editor/MaterialMoveForm';

export function NewMaterialMoveScreen({ route }: ScreenProps<'NewMaterialMove'>): ReactElement {
  const { projectId, direction, name = '', unit = null } = route.params;
  const initialValues = { name, direction, day: useToday(), quantity: { qtyText: '', unit } };

  return (
    <ProjectGate projectId={projectId}>
      {(project) => <MaterialMoveForm project={project} initialValues={initialValues} />}
    </ProjectGate>
  );
}
