import type { ToolMoveInput } from '@logbook/domain';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MoveParties } from './MoveParties';
import { useTool } from './tool-queries';
import { useStatusText } from './use-status-text';

/** The content of a `moveTool` command on the Sync screen. After a rejection it also says who has the tool. */
export function QueuedToolMove({ input, isRejected }: { input: ToolMoveInput; isRejected: boolean }): ReactElement {
  const { data: tool } = useTool(input.toolId);
  const statusText = useStatusText(tool);

  return (
    <Column gap="xs">
      {tool && <Text weight="semiBold">{tool.name}</Text>}
      <MoveParties move={input} />
      {isRejected && <Text>{statusText}</Text>}
    </Column>
  );
}
