import { getCurrentRevision, listMaterialMoves, type LogEntry } from '@logbook/domain';
import { getProjectRecordKey, type RecordPatch } from '../../../sync/rebuild-record';

function listMoveCreations(entry: LogEntry): RecordPatch[] {
  return listMaterialMoves(entry).map((move) => ({
    ...getProjectRecordKey('materialMove', move),
    operation: 'create',
    data: move,
  }));
}

function listMoveDeletions(entry: LogEntry): RecordPatch[] {
  return listMaterialMoves(entry).map((move) => ({
    ...getProjectRecordKey('materialMove', move),
    operation: 'delete',
    data: null,
  }));
}

export function listNewEntryPatches(entry: LogEntry): RecordPatch[] {
  return [{ ...getProjectRecordKey('logEntry', entry), operation: 'create', data: entry }, ...listMoveCreations(entry)];
}

/** Replaces the revision and the material moves of `entry` with those of `revisedEntry`. */
export function listRevisionPatches(entry: LogEntry, revisedEntry: LogEntry): RecordPatch[] {
  const data = { ...getCurrentRevision(revisedEntry), earlierRevisions: revisedEntry.earlierRevisions };
  return [
    { ...getProjectRecordKey('logEntry', entry), operation: 'update', data },
    ...listMoveDeletions(entry),
    ...listMoveCreations(revisedEntry),
  ];
}
