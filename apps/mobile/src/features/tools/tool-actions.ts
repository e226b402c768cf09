import {
  ApiError,
  applyToolMove,
  createStoredTool,
  getCompanyScopeId,
  type Tool,
  type ToolFields,
  type ToolMoveKind,
} from '@logbook/domain';
import { findRecord } from '../../database/record-queries';
import type { MemberRuntime } from '../../sync/member-runtime';
import { pickChangedFields } from '../../sync/pick-changed-fields';
import { listProjects } from '../projects/project-queries';
import { findRecipientProject } from './recipient-projects';

export interface ToolMoveRequest {
  kind: ToolMoveKind;
  /** Required for a handover. */
  recipientUid?: string;
}

/** Returns the id of the new tool. */
export async function createTool(runtime: MemberRuntime, fields: ToolFields): Promise<string> {
  const input = { ...fields, id: runtime.services.createId(), companyId: runtime.companyId };
  const scopeId = getCompanyScopeId(runtime.companyId);

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'createTool',
      input,
      patches: [{ type: 'tool', id: input.id, scopeId, operation: 'create', data: createStoredTool(input) }],
    }),
  );
  return input.id;
}

/** Sends only the differences from `original`, the version that the user saw. */
export async function updateTool(runtime: MemberRuntime, original: Tool, fields: Partial<ToolFields>): Promise<void> {
  const { id, companyId } = original;
  const changedFields = pickChangedFields(original, fields);
  if (Object.keys(changedFields).length === 0) return;

  await runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateTool',
      input: { id, companyId, ...changedFields },
      patches: [{ type: 'tool', id, scopeId: getCompanyScopeId(companyId), operation: 'update', data: changedFields }],
    }),
  );
}

/** `shownTool` is the version that the user saw. The move is refused if its holder has changed since. */
export function moveTool(
  runtime: MemberRuntime,
  shownTool: Pick<Tool, 'id' | 'holderUid'>,
  { kind, recipientUid }: ToolMoveRequest,
): Promise<void> {
  const { companyId, uid, services } = runtime;
  const scopeId = getCompanyScopeId(companyId);
  const toUid = kind === 'take' ? uid : (recipientUid ?? null);

  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const actor = await findRecord(transaction, 'member', uid);
    const tool = await findRecord(transaction, 'tool', shownTool.id);
    if (!actor || !tool) throw new ApiError('not_found', `member ${uid} or tool ${shownTool.id} does not exist`);

    const projects = await listProjects(transaction);
    const project =
      toUid === null ? undefined : await findRecipientProject(transaction, { tool, uid: toUid, projects });
    const input = {
      companyId,
      id: services.createId(),
      toolId: tool.id,
      kind,
      fromUid: shownTool.holderUid,
      toUid,
      projectId: project?.id ?? null,
      at: services.clock.getNow(),
    };
    const { move, state } = applyToolMove(actor, tool, input);

    await enqueueCommand({
      name: 'moveTool',
      input,
      patches: [
        { type: 'tool', id: tool.id, scopeId, operation: 'update', data: state },
        { type: 'toolMove', id: move.id, scopeId, operation: 'create', data: move },
      ],
    });
  });
}
