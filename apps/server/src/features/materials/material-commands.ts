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

/** Returns whether the move exists. Throws for a move that belongs to a log entry. */
async function hasEditableMove(context: WriteContext, { projectId, id }: MaterialMoveKey): Promise<boolean> {
  await getWritableProject(context, projectId);
  const [move] = await listMaterialMovesByIds(context.database, context.caller.companyId, [id]);
  if (move?.projectId !== projectId) return false;
  if (move.source === 'log') {
    throw new ApiError('forbidden', `material move ${id} changes only with log entry ${move.logEntryId}`);
  }
  return true;
}

async function createMaterialMove(context: WriteContext, input: MaterialMoveInput): Promise<void> {
  const { database, caller } = context;
  await getWritableProject(context, input.projectId);
  assertDayHasStarted(context, input.day);

  await insertMaterialMoves(database, caller.companyId, [createManualMove(input, caller.uid)]);
  context.recordChange(createProjectContentChange('materialMove', input));
}

async function updateMaterialMove(context: WriteContext, input: MaterialMoveUpdateInput): Promise<void> {
  if (!(await hasEditableMove(context, input))) {
    throw new ApiError('not_found', `project ${input.projectId} has no material move ${input.id}`);
  }
  assertDayHasStarted(context, input.day);

  await updateMoveFields(context.database, context.caller.companyId, input);
  context.recordChange(createProjectContentChange('materialMove', input));
}

/** Succeeds for a move that is already deleted, because two offline phones can delete the same one. */
async function deleteMaterialMove(context: WriteContext, key: MaterialMoveKey): Promise<void> {
  if (!(await hasEditableMove(context, key))) return;

  await deleteMove(context.database, context.caller.companyId, key.id);
  context.recordChange(createProjectContentChange('materialMove', key));
}

export const materialCommandHandlers: CommandHandlers<typeof materialCommands> = {
  createMaterialMove,
  updateMaterialMove,
  deleteMaterialMove,
};
