import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectGate } from '../projects/ProjectGate';
import { MaterialMoveForm } from './editor/MaterialMoveForm';
import { formatQuantityInput } from './quantity-value';

export function EditMaterialMoveScreen({ route }: ScreenProps<'EditMaterialMove'>): ReactElement {
  const { move } = route.params;
  const { name, direction, day, qty, unit } = move;
  const initialValues = { name, direction, day, quantity: { qtyText: formatQuantityInput(qty), unit } };

  return (
    <ProjectGate projectId={move.projectId}>
      {(project) => <MaterialMoveForm project={project} initialValues={initialValues} storedMove={move} />}
    </ProjectGate>
  );
}
