import type { ToolMoveInput } from '@logbook/domain';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MoveParties } from './MoveParties';
import { useTool } from './tool-queries';

/** The content of a `moveTool` command on the Sync screen. */
export function QueuedToolMove({ input }: { input: ToolMoveInput }): ReactElement {
  const { data: tool } = useTool(input.toolId);

  return (
    <Column gap="xs">
      {tool && <Text>{tool.name}</Text>}
      <MoveParties move={input} variant="detail" />
    </Column>
  );
}
