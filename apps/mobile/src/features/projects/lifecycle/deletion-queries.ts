import { type DayRange, type ErrorCode, getProjectScopeId } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useLocalQuery } from '../../../data/use-local-query';
import { listRecords } from '../../../database/record-queries';
import type { Database } from '../../../database/tables';
import { findDeletionError } from './lifecycle-actions';

interface DeletionStatus {
  errorCode: ErrorCode | undefined;
  /** From the first to the last log entry. */
  logRange: DayRange | undefined;
}

async function getDeletionStatus(database: Database, projectId: string): Promise<DeletionStatus> {
  const scopeId = getProjectScopeId(projectId);
  const [firstEntry] = await listRecords(database, 'logEntry', { scopeId, limit: 1 });
  const [lastEntry] = await listRecords(database, 'logEntry', { scopeId, limit: 1, order: 'desc' });
  return {
    errorCode: await findDeletionError(database, projectId),
    logRange: firstEntry && lastEntry && { from: firstEntry.day, to: lastEntry.day },
  };
}

/** Each mount has its own cache entry, so that a refusal from before the project was closed never reappears. */
export function useDeletionStatus(projectId: string): UseQueryResult<DeletionStatus> {
  return useLocalQuery({
    key: ['deletionStatus', projectId, useId()],
    topics: ['project', 'logEntry', 'daySignature'],
    read: (database) => getDeletionStatus(database, projectId),
  });
}
