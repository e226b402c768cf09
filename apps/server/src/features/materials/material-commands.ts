import {
  ApiError,
  createManualMove,
  type materialCommands,
  type MaterialMoveInput,
  type MaterialMoveKey,
  type MaterialMoveUpdateInput,
} from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertDayHasStarted } from '../../errors/assert-day-has-started';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { deleteMove, insertMaterialMoves, listMaterialMovesByIds, updateMoveFields } from './material-move-queries';

async function assertMoveEditable(context: WriteContext, { projectId, id }: MaterialMoveKey): Promise<void> {
  await getWritableProject(context, projectId);
  const [move] = await listMaterialMovesByIds(context.database, context.caller.companyId, [id]);
  if (move?.projectId !== projectId) throw new ApiError('not_found', `project ${projectId} has no material move ${id}`);
  if (move.source === 'log') {
    throw new ApiError('forbidden', `material move ${id} changes only with log entry ${move.logEntryId}`);
  }
}

async function createMaterialMove(context: WriteContext, input: MaterialMoveInput): Promise<void> {
  const { database, caller } = context;
  await getWritableProject(context, input.projectId);
  assertDayHasStarted(context, input.day);

  await insertMaterialMoves(database, caller.companyId, [createManualMove(input, caller.uid)]);
  context.recordChange(createProjectContentChange('materialMove', input));
}

async function updateMaterialMove(context: WriteContext, input: MaterialMoveUpdateInput): Promise<void> {
  await assertMoveEditable(context, input);
  assertDayHasStarted(context, input.day);

  await updateMoveFields(context.database, context.caller.companyId, input);
  context.recordChange(createProjectContentChange('materialMove', input));
}

async function deleteMaterialMove(context: WriteContext, key: MaterialMoveKey): Promise<void> {
  await assertMoveEditable(context, key);

  await deleteMove(context.database, context.caller.companyId, key.id);
  context.recordChange(createProjectContentChange('materialMove', key));
}

export const materialCommandHandlers: CommandHandlers<typeof materialCommands> = {
  createMaterialMove,
  updateMaterialMove,
  deleteMaterialMove,
};
