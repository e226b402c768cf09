import { addDays, type Day, getCompanyScopeId, type Tool, type ToolMove } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useRecord } from '../../data/use-record';
import { listRecords, type Local, readEntities, selectField, selectRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listOutboxEntries, type OutboxEntry } from '../../sync/outbox';

/** Returns all tools in Slovak order, archived ones included. */
export function listTools(database: Database, companyId: string): Promise<Local<Tool>[]> {
  return listRecords(database, 'tool', { scopeId: getCompanyScopeId(companyId) });
}

export function useTools(): UseQueryResult<Local<Tool>[]> {
  const { companyId } = useRuntime();
  return useLocalQuery({ key: ['tools'], topics: ['tool'], read: (database) => listTools(database, companyId) });
}

/** Returns the tools that member `uid` holds. */
export function useMemberTools(uid: string): UseQueryResult<Local<Tool>[]> {
  return useLocalQuery({
    key: ['memberTools', uid],
    topics: ['tool'],
    read: (database) => listRecords(database, 'tool', { fields: { holderUid: uid } }),
  });
}

/** The data is `null` when the phone has no such tool. */
export function useTool(toolId: string): UseQueryResult<Local<Tool> | null> {
  return useRecord('tool', toolId);
}

/** Returns the newest `limit` moves of a tool, newest first. */
export function listToolMoves(database: Database, toolId: string, limit: number): Promise<Local<ToolMove>[]> {
  const moves = selectRecords(database, 'toolMove', { fields: { toolId } });
  return readEntities<ToolMove>(moves.orderBy(selectField('sequence'), 'desc').limit(limit));
}

export function useToolMoves(toolId: string, limit: number): UseQueryResult<Local<ToolMove>[]> {
  return useLocalQuery({
    key: ['toolMoves', toolId, limit],
    topics: ['toolMove'],
    read: (database) => listToolMoves(database, toolId, limit),
    keepsPreviousResult: true,
  });
}

/** Returns the tools whose rental ends tomorrow or earlier and that are not archived, the earliest end first. */
export function listEndingRentals(database: Database, today: Day): Promise<Tool[]> {
  return readEntities<Tool>(
    selectRecords(database, 'tool')
      .where(selectField<number>('archived'), '=', 0)
      .where(selectField('rentalEnd'), '<=', addDays(today, 1))
      .orderBy(selectField('rentalEnd')),
  );
}

export function useEndingRentals(today: Day): UseQueryResult<Tool[]> {
  return useLocalQuery({
    key: ['endingRentals', today],
    topics: ['tool'],
    read: (database) => listEndingRentals(database, today),
  });
}

export type ToolMoveEntry = Extract<OutboxEntry, { name: 'moveTool' }>;

export function isToolConflict(entry: OutboxEntry): entry is ToolMoveEntry {
  return (
    entry.name === 'moveTool' &&
    (entry.errorCode === 'tool_holder_changed' || entry.errorCode === 'tool_status_changed')
  );
}

/** Returns the moves that the server rejected because another phone had moved the tool first. */
export function useToolConflicts(): UseQueryResult<ToolMoveEntry[]> {
  return useLocalQuery({
    key: ['toolConflicts'],
    topics: ['outbox'],
    read: async (database) => (await listOutboxEntries(database, ['rejected'])).filter(isToolConflict),
  });
}
