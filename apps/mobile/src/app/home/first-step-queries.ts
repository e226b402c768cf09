import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';
import { findLocalValue } from '../../database/local-values';
import { hasRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listMembers } from '../../features/members/member-queries';

export const STEP_NAMES = ['company', 'project', 'invite', 'entry'] as const;

export type StepName = (typeof STEP_NAMES)[number];

async function getStepCompletion(database: Database): Promise<Record<StepName, boolean>> {
  const hasColleagues = (await listMembers(database)).length > 1;
  return {
    company: true,
    project: await hasRecords(database, 'project'),
    invite: hasColleagues || (await findLocalValue(database, 'isInviteStepDone')) === true,
    entry: await hasRecords(database, 'logEntry'),
  };
}

export function useStepCompletion(): UseQueryResult<Record<StepName, boolean>> {
  return useLocalQuery({
    key: ['stepCompletion'],
    topics: ['member', 'project', 'logEntry', 'localValue'],
    read: getStepCompletion,
  });
}
