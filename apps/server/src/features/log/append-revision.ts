import {
  ApiError,
  findEntryLockError,
  hasRevision,
  type LogEntryEdit,
  type LogRevisionKey,
  reviseLogEntry,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { getWritableProject } from '../projects/get-writable-project';
import { listProjectSignatures } from './day-signature-queries';
import { listLogEntriesByIds, updateCurrentRevision } from './log-entry-queries';
import { recordRevision } from './record-revision';

/** Of two offline edits, the one received last becomes current and both stay in the history. A `null` `edit` deletes. */
export async function appendRevision(
  context: WriteContext,
  { projectId, day, id, revisionId }: LogRevisionKey,
  edit: LogEntryEdit | null,
): Promise<void> {
  const { database, caller } = context;
  const project = await getWritableProject(context, projectId);
  const [entry] = await listLogEntriesByIds(database, caller.companyId, [id]);
  if (entry?.projectId !== projectId || entry.day !== day) {
    throw new ApiError('not_found', `log entry ${id} does not exist on ${day}`);
  }
  if (hasRevision(entry, revisionId)) return;

  const lockError = findEntryLockError(entry, await listProjectSignatures(database, project, { from: day, to: day }));
  if (lockError) throw new ApiError(lockError, `log entry ${id} is locked by a signature`);

  const revisedEntry = reviseLogEntry(entry, { revisionId, editedAt: context.recordedAt, editedBy: caller.uid, edit });
  await updateCurrentRevision(database, caller.companyId, revisedEntry);
  await recordRevision(context, revisedEntry);
}
