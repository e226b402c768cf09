import { hasRole } from '@logbook/domain';
import { use } from 'react';
import { useUnsentItems } from '../../data/use-unsent-items';
import { CurrentMemberContext } from '../members/current-member';
import { useProjects } from '../projects/project-queries';

type ClosureState = 'canReopen' | 'needsManager' | 'reopeningPending' | 'notClosed';

/** Returns whether the project `projectId` is closed, and who can reopen it. */
export function useClosureState(projectId: string | undefined): ClosureState {
  // The Sync screen also opens after access has ended, without a current member.
  const member = use(CurrentMemberContext)?.member;
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const isReopeningPending = useUnsentItems().data?.some(
    (item) =>
      item.type === 'command' &&
      item.entry.status === 'pending' &&
      item.entry.name === 'reopenProject' &&
      item.entry.input.id === projectId,
  );

  if (isReopeningPending) return 'reopeningPending';
  if (project?.status !== 'closed') return 'notClosed';
  return member && hasRole(member, 'manager') ? 'canReopen' : 'needsManager';
}
