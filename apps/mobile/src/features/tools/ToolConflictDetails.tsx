import type { ReactElement } from 'react';
import { FailureDetails, type FailureDetailsProps } from '../profile/FailureDetails';
import { useTool } from './tool-queries';
import { useStatusText } from './use-status-text';

/** The failure of a conflicting move. Its error text names the tool's current holder or status. */
export function ToolConflictDetails({
  toolId,
  ...failureProps
}: FailureDetailsProps & { toolId: string }): ReactElement {
  const { data: tool } = useTool(toolId);
  const statusText = useStatusText(tool);
  return <FailureDetails {...failureProps} errorText={tool ? statusText : undefined} />;
}
