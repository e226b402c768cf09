import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { ToolForm } from './editor/ToolForm';
import { createTool } from './tool-actions';

export function NewToolScreen({ navigation }: ScreenProps<'NewTool'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (
    <ToolForm
      title={t('tools.new')}
      initialValues={{ name: '', serial: '', rented: false, rentalEnd: null, projectId: null }}
      saveTool={(fields) => createTool(runtime, fields)}
      onSaved={(toolId) => navigation.replace('Tool', { toolId })}
    />
  );
}
