import { ApiError, findEntryLockError, type LogEntry, type LogEntryEdit, reviseLogEntry } from '@logbook/domain';
import type { Database } from '../../../database/tables';
import type { ActionWrite, MemberRuntime } from '../../../sync/member-runtime';
import { linkEntryPhotos } from '../../photos/photo-actions';
import type { EntryChanges } from '../editor/entry-form';
import { findEntryDetail } from '../log-queries';
import { listRevisionPatches } from './entry-patches';

async function getUnlockedEntry(database: Database, entryId: string): Promise<LogEntry> {
  const detail = await findEntryDetail(database, entryId);
  if (!detail) throw new ApiError('not_found', `log entry ${entryId} does not exist`);
  const lockError = findEntryLockError(detail.entry, detail.signatures);
  if (lockError) throw new ApiError(lockError, `log entry ${entryId} is locked by a signature`);
  return detail.entry;
}

function enqueueRevision(
  { services, uid }: MemberRuntime,
  write: ActionWrite,
  entry: LogEntry,
  edit: LogEntryEdit | null,
): Promise<void> {
  const revisionId = services.createId();
  const key = { projectId: entry.projectId, day: entry.day, id: entry.id, revisionId };
  const revisedEntry = reviseLogEntry(entry, { revisionId, editedAt: services.clock.getNow(), editedBy: uid, edit });
  const patches = listRevisionPatches(entry, revisedEntry);
  return write.enqueueCommand(
    edit
      ? { name: 'updateLogEntry', input: { ...key, ...edit }, patches }
      : { name: 'deleteLogEntry', input: key, patches },
  );
}

export function updateLogEntry(
  runtime: MemberRuntime,
  entryId: string,
  { edit, photoIds }: EntryChanges,
): Promise<void> {
  return runtime.runAction(async (write) => {
    const entry = await getUnlockedEntry(write.transaction, entryId);
    if (edit) await enqueueRevision(runtime, write, entry, edit);
    if (photoIds) await linkEntryPhotos(write, entry, photoIds);
  });
}

export function deleteLogEntry(runtime: MemberRuntime, entryId: string): Promise<void> {
  return runtime.runAction(async (write) => {
    const entry = await getUnlockedEntry(write.transaction, entryId);
    if (entry.isDeleted) return;
    await enqueueRevision(runtime, write, entry, null);
    await linkEntryPhotos(write, entry, []);
  });
}
