import type { DayRange, ErrorCode } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useLocalQuery } from '../../../data/use-local-query';
import type { Database } from '../../../database/tables';
import { findLogRange } from '../../reports/full-ranges';
import { findDeletionError } from './lifecycle-actions';

interface DeletionStatus {
  errorCode: ErrorCode | undefined;
  logRange: DayRange | undefined;
}

async function getDeletionStatus(database: Database, projectId: string): Promise<DeletionStatus> {
  return {
    errorCode: await findDeletionError(database, projectId),
    logRange: await findLogRange(database, projectId),
  };
}

/** Each mount has its own cache entry, so that a refusal from before the project was closed never reappears. */
export function useDeletionStatus(projectId: string): UseQueryResult<DeletionStatus> {
  return useLocalQuery({
    key: ['deletionStatus', projectId, useId()],
    topics: ['project', 'logEntry', 'photo', 'daySignature'],
    read: (database) => getDeletionStatus(database, projectId),
  });
}
