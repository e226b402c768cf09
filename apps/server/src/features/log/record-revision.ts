import { listMaterialMoves, type LogEntry } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { deleteEntryMoves, insertMaterialMoves } from '../materials/material-move-queries';
import { createProjectContentChange } from '../projects/project-records';
import { insertLogEntryRevision } from './log-entry-queries';

/** Appends the current revision of the stored `entry` to its history, and makes its material moves match. */
export async function recordRevision(context: WriteContext, entry: LogEntry): Promise<void> {
  const { database, caller } = context;
  await insertLogEntryRevision(context, entry);
  context.recordChange(createProjectContentChange('logEntry', entry));

  const isNewEntry = entry.earlierRevisions.length === 0;
  const deletedMoves = isNewEntry ? [] : await deleteEntryMoves(database, caller.companyId, entry.id);
  const moves = listMaterialMoves(entry);
  await insertMaterialMoves(database, caller.companyId, moves);
  for (const id of new Set([...deletedMoves, ...moves].map((move) => move.id))) {
    context.recordChange(createProjectContentChange('materialMove', { id, projectId: entry.projectId }));
  }
}
