import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useLanguage } from '../../i18n/use-language';
import { hasEntryFailed, type OutboxEntry } from '../../sync/outbox';
import { discardOutboxEntry, retryOutboxEntry } from '../../sync/outbox-actions';
import { UnsentLabel } from '../../ui/feedback/UnsentLabel';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useMemberNameLookup } from '../members/use-member-name-lookup';
import { useProjects } from '../projects/project-queries';
import { QueuedTaskTitle } from '../tasks/QueuedTaskTitle';
import { QueuedToolMove } from '../tools/QueuedToolMove';
import { isToolConflict } from '../tools/tool-queries';
import { ToolConflictDetails } from '../tools/ToolConflictDetails';
import { FailureDetails } from './FailureDetails';
import { formatCommandContent } from './format-command-content';
import { UnsentItemCard } from './UnsentItemCard';
import { UnsentPhoto } from './UnsentPhoto';

function findProjectId({ name, input }: OutboxEntry): string | undefined {
  if (name === 'updateProject' || name === 'closeProject' || name === 'reopenProject') return input.id;
  return 'projectId' in input && input.projectId ? input.projectId : undefined;
}

function OutboxFailure({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const failureProps = {
    title: t(`commands.${entry.name}`),
    recordedAt: entry.recordedAt,
    projectId: findProjectId(entry),
    errorCode: entry.errorCode,
    onRetry: () => retryOutboxEntry(runtime, entry),
    onDiscard: () => discardOutboxEntry(runtime, entry),
  };

  if (isToolConflict(entry)) return <ToolConflictDetails {...failureProps} toolId={entry.input.toolId} />;
  return <FailureDetails {...failureProps} />;
}

/** An unsent write with its content, which stays readable and copyable after a rejection. */
export function OutboxItem({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNameLookup();
  const { data: projects } = useProjects();
  const findProjectName = (projectId: string): string | undefined => projects?.find(({ id }) => id === projectId)?.name;
  const content = formatCommandContent(entry, useLanguage(), { t, getMemberName, findProjectName });
  const projectId = findProjectId(entry);
  const projectName = projectId === undefined ? undefined : findProjectName(projectId);

  return (
    <UnsentItemCard title={t(`commands.${entry.name}`)} recordedAt={entry.recordedAt}>
      <Column gap="xs">
        {entry.name === 'createPhoto' && <UnsentPhoto photoId={entry.input.id} projectName={projectName} />}
        {entry.name === 'changeTaskStatus' && <QueuedTaskTitle taskId={entry.input.id} />}
        {content !== '' && <Text selectable>{content}</Text>}
        {entry.name === 'moveTool' && <QueuedToolMove input={entry.input} />}
        {entry.name !== 'createPhoto' && projectName !== undefined && !content.includes(projectName) && (
          <Text variant="detail" color="textSecondary">
            {projectName}
          </Text>
        )}
      </Column>
      {hasEntryFailed(entry) ? <OutboxFailure key={entry.idempotencyKey} entry={entry} /> : <UnsentLabel />}
    </UnsentItemCard>
  );
}
