import { getCurrentRevision, getProjectScopeId, listMaterialMoves, type LogEntry } from '@logbook/domain';
import type { RecordPatch } from '../../../sync/rebuild-record';

function listMoveCreations(entry: LogEntry, scopeId: string): RecordPatch[] {
  return listMaterialMoves(entry).map((move) => ({
    type: 'materialMove',
    id: move.id,
    scopeId,
    operation: 'create',
    data: move,
  }));
}

export function listNewEntryPatches(entry: LogEntry): RecordPatch[] {
  const scopeId = getProjectScopeId(entry.projectId);
  return [
    { type: 'logEntry', id: entry.id, scopeId, operation: 'create', data: entry },
    ...listMoveCreations(entry, scopeId),
  ];
}

/** Replaces the revision and the material moves of `entry` with those of `revisedEntry`. */
export function listRevisionPatches(entry: LogEntry, revisedEntry: LogEntry): RecordPatch[] {
  const scopeId = getProjectScopeId(entry.projectId);
  const data = { ...getCurrentRevision(revisedEntry), earlierRevisions: revisedEntry.earlierRevisions };
  return [
    { type: 'logEntry', id: entry.id, scopeId, operation: 'update', data },
    ...listMaterialMoves(entry).map(({ id }): RecordPatch => ({
      type: 'materialMove',
      id,
      scopeId,
      operation: 'delete',
      data: null,
    })),
    ...listMoveCreations(revisedEntry, scopeId),
  ];
}
