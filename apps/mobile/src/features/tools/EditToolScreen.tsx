import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { ToolForm } from './editor/ToolForm';
import { updateTool } from './tool-actions';

/** The route holds the version that the editor opened with, so that a change synced meanwhile is not reverted. */
export function EditToolScreen({ route, navigation }: ScreenProps<'EditTool'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { tool } = route.params;
  const { name, serial, rented, rentalEnd, projectId } = tool;

  return (
    <ToolForm
      title={t('tools.edit')}
      initialValues={{ name, serial: serial ?? '', rented, rentalEnd, projectId }}
      saveTool={(fields) => updateTool(runtime, tool, fields)}
      onSaved={() => navigation.goBack()}
    />
  );
}
