import { ApiError } from '../api/errors';
import type { Member } from '../members/member';
import { hasRole } from '../members/permissions';
import type { Instant } from '../time/local-time';
import type { Tool } from './tool';

export const TOOL_MOVE_KINDS = ['take', 'handover', 'return', 'lost', 'found', 'archive', 'restore'] as const;

export type ToolMoveKind = (typeof TOOL_MOVE_KINDS)[number];

export interface ToolMove {
  id: string;
  toolId: string;
  /** Orders the moves of one tool from 1, because `at` comes from the clocks of different phones. */
  sequence: number;
  kind: ToolMoveKind;
  fromUid: string | null;
  toUid: string | null;
  /** The member who recorded the move. */
  byUid: string;
  at: Instant;
}

export interface ToolMoveInput extends Omit<ToolMove, 'sequence' | 'byUid'> {
  companyId: string;
  /** The project on which `toUid` uses the tool. */
  projectId: string | null;
}

type Actor = Pick<Member, 'uid' | 'role'>;

type ToolState = Pick<Tool, 'holderUid' | 'projectId' | 'status' | 'archived' | 'moveCount'>;

function listPossibleKinds(tool: Tool): ToolMoveKind[] {
  if (tool.archived) return ['restore'];
  if (tool.status === 'lost') return ['found', 'archive'];
  if (tool.status === 'in_store') return ['take', 'handover', 'lost', 'archive'];
  return ['take', 'handover', 'return', 'lost', 'archive'];
}

/** A worker takes tools from the store, and returns or hands on their own. */
function hasMovePermission(actor: Actor, tool: Tool, kind: ToolMoveKind): boolean {
  if (hasRole(actor, 'manager')) return true;
  if (kind === 'take') return tool.holderUid === null;
  return (kind === 'return' || kind === 'handover') && tool.holderUid === actor.uid;
}

export function canMoveTool(actor: Actor, tool: Tool, kind: ToolMoveKind): boolean {
  if (kind === 'take' && tool.holderUid === actor.uid) return false;
  return listPossibleKinds(tool).includes(kind) && hasMovePermission(actor, tool, kind);
}

function assertMoveAllowed(actor: Actor, tool: Tool, { kind, fromUid, toUid }: ToolMoveInput): void {
  // Two offline phones can submit a move of the same tool; the first to commit wins.
  if (tool.holderUid !== fromUid) {
    throw new ApiError(
      'tool_holder_changed',
      `tool ${tool.id}: expected holderUid ${fromUid}, found ${tool.holderUid}`,
    );
  }
  if (!listPossibleKinds(tool).includes(kind)) {
    const state = tool.archived ? 'archived' : tool.status;
    throw new ApiError('tool_status_changed', `tool ${tool.id} is ${state} and allows no move of kind ${kind}`);
  }
  if (!hasMovePermission(actor, tool, kind)) {
    throw new ApiError('forbidden', `member ${actor.uid} may not make a move of kind ${kind} with tool ${tool.id}`);
  }
  if (kind === 'take' && toUid !== actor.uid) {
    throw new ApiError('invalid_input', '"toUid" must be the caller when "kind" is take');
  }
}

function getStatusAfter({ kind, toUid }: ToolMoveInput): Tool['status'] {
  if (kind === 'lost') return 'lost';
  return toUid === null ? 'in_store' : 'issued';
}

/** Returns the move to store and the state of `tool` after it. Throws an `ApiError` when `actor` cannot make it. */
export function applyToolMove(actor: Actor, tool: Tool, input: ToolMoveInput): { move: ToolMove; state: ToolState } {
  assertMoveAllowed(actor, tool, input);

  const { companyId, projectId, ...moveFields } = input;
  const sequence = tool.moveCount + 1;
  return {
    move: { ...moveFields, sequence, byUid: actor.uid },
    state: {
      holderUid: input.toUid,
      projectId: input.toUid === null ? null : projectId,
      status: getStatusAfter(input),
      archived: input.kind === 'archive',
      moveCount: sequence,
    },
  };
}
