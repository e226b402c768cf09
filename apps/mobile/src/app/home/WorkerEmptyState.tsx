import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { useUnreadChats } from '../../features/chat/chat-queries';
import { useTodayTasks } from '../../features/tasks/task-queries';
import { IconTile } from '../../ui/feedback/IconTile';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';

/** Fills a worker's Home while they have neither a task for today nor an unread message. */
export function WorkerEmptyState(): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const { data: tasks } = useTodayTasks();
  const { data: chats } = useUnreadChats();
  if (!hasSynced || tasks?.length !== 0 || chats?.length !== 0) return null;

  return (
    <Column align="center" justify="center" gap="md" paddingX="lg" paddingY="sm" style={{ flexGrow: 1 }}>
      {!isCompactHeight && (
        <Column testID="no-tasks-icon">
          <IconTile icon={Check} tone="success" size={64} />
        </Column>
      )}
      <Column gap="xs">
        <Text variant={isLargeText ? 'label' : 'headline'} weight="bold" role="heading" align="center">
          {t('home.emptyTitle')}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {t('home.emptyHint')}
        </Text>
      </Column>
    </Column>
  );
}
