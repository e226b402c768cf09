import { hasRole } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { useMembers } from '../../features/members/member-queries';
import { useProjects } from '../../features/projects/project-queries';
import { StateMessage } from '../../ui/feedback/StateView';
import { Column } from '../../ui/layout/Box';
import { useIsLargeText } from '../../ui/theme/theme-context';

/** Tells a worker without an active project whom to ask. */
export function WorkerNoProjectState(): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const managers = useMembers().data?.filter((member) => member.active && hasRole(member, 'manager')) ?? [];
  const { data: projects } = useProjects();
  if (!hasSynced || !projects) return null;

  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      <StateMessage
        isInsideGutters
        illustration="empty"
        isCompact={isLargeText}
        title={t(projects.length === 0 ? 'projects.emptyTitle' : 'home.noActiveProject')}
        hint={t('home.askForProject', { names: managers.map((member) => member.displayName).join(', ') })}
      />
    </Column>
  );
}
