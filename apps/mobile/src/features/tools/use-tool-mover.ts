import { canMoveTool, type Tool, type ToolMoveKind } from '@logbook/domain';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { usePlatform } from '../../platform/platform-context';
import { useCurrentMember } from '../members/current-member';
import { useIsSoleTrader } from '../members/member-queries';
import { moveTool, type ToolMoveRequest } from './tool-actions';

interface ToolMover {
  /** A sole trader has nobody to hand a tool to. */
  canMove: (kind: ToolMoveKind) => boolean;
  /** Ignored while the previous move is being stored, as after a double tap. */
  submitMove: (request: ToolMoveRequest) => void;
}

export function useToolMover(tool: Tool): ToolMover {
  const runtime = useRuntime();
  const { haptics } = usePlatform();
  const { member } = useCurrentMember();
  const isSoleTrader = useIsSoleTrader();
  const saveMove = useAction(async (request: ToolMoveRequest) => {
    await moveTool(runtime, tool, request);
    haptics.playFeedback('success');
  });

  return {
    canMove: (kind) => canMoveTool(member, tool, kind) && !(kind === 'handover' && isSoleTrader),
    submitMove(request) {
      if (!saveMove.isPending) saveMove.mutate(request);
    },
  };
}
