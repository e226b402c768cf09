import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureDetails, type FailureDetailsProps } from '../profile/FailureDetails';
import { useTool } from './tool-queries';
import { useStatusText } from './use-status-text';

/** The failure of a conflicting move. Its error text names the tool's current holder or status. */
export function ToolConflictDetails({
  toolId,
  ...failureProps
}: FailureDetailsProps & { toolId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: tool } = useTool(toolId);
  const statusText = useStatusText(tool);
  return <FailureDetails {...failureProps} errorText={tool ? statusText : undefined} hint={t('tools.conflictHint')} />;
}
