import {
  ApiError,
  applyToolMove,
  createStoredTool,
  type toolCommands,
  type ToolFields,
  type ToolInput,
  type ToolMoveInput,
  type ToolUpdateInput,
} from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { getMember } from '../members/member-queries';
import { listProjects } from '../projects/project-queries';
import { getTool, insertTool, insertToolMove, updateToolFields } from './tool-queries';
import { createToolChange } from './tool-records';

/** Returns `null` for an unknown project, so that deleting a project rejects no tool command recorded offline. */
async function resolveProjectId(context: WriteContext, projectId: string | null): Promise<string | null> {
  if (projectId === null) return null;
  await assertNoForeignIds(context, 'projects', [projectId]);
  const [project] = await listProjects(context.database, context.caller.companyId, [projectId]);
  return project?.id ?? null;
}

async function normalizeFields(context: WriteContext, fields: ToolFields): Promise<ToolFields> {
  const { name, serial, rented } = fields;
  const projectId = await resolveProjectId(context, fields.projectId);
  return { name, serial, rented, rentalEnd: rented ? fields.rentalEnd : null, projectId };
}

async function assertActiveRecipient({ database, caller }: WriteContext, uid: string): Promise<void> {
  const member = await getMember(database, caller.companyId, uid);
  if (!member.active) throw new ApiError('tool_recipient_inactive', `member ${uid} is deactivated`);
}

async function createTool(context: WriteContext, input: ToolInput): Promise<void> {
  const tool = createStoredTool({ ...input, ...(await normalizeFields(context, input)) });
  await insertTool(context.database, tool);
  context.recordChange(createToolChange('tool', tool));
}

async function updateTool(context: WriteContext, input: ToolUpdateInput): Promise<void> {
  const tool = await getTool(context.database, context.caller.companyId, input.id);
  await updateToolFields(context.database, tool, await normalizeFields(context, { ...tool, ...input }));
  context.recordChange(createToolChange('tool', tool));
}

async function moveTool(context: WriteContext, input: ToolMoveInput): Promise<void> {
  const { database, caller } = context;
  const tool = await getTool(database, caller.companyId, input.toolId);
  const projectId = await resolveProjectId(context, input.projectId);
  const { move, state } = applyToolMove(caller, tool, { ...input, projectId });
  if (move.toUid !== null) await assertActiveRecipient(context, move.toUid);

  await updateToolFields(database, tool, state);
  await insertToolMove(database, caller.companyId, move);
  context.recordChange(createToolChange('tool', tool));
  context.recordChange(createToolChange('toolMove', input));
}

export const toolCommandHandlers: CommandHandlers<typeof toolCommands> = { createTool, updateTool, moveTool };
