import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import { useIsInForeground } from '../../data/use-is-in-foreground';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import type { ProjectTabProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/platform-context';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { ActionBar } from '../../ui/layout/ActionBar';
import { BottomInset } from '../../ui/layout/BottomInset';
import { Column } from '../../ui/layout/Box';
import { useBottomPadding } from '../../ui/layout/use-bottom-padding';
import { SPACING } from '../../ui/theme/metrics';
import { useFirstPermissionRequest } from '../alerts/use-first-permission-request';
import { useMessagePages } from './chat-queries';
import { getDraftText } from './chat-table';
import { MessageComposer } from './composer/MessageComposer';
import { MessageList } from './list/MessageList';
import { MessageListSkeleton } from './list/MessageListSkeleton';

export function ChatTab({ project }: ProjectTabProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const bottomPadding = useBottomPadding();
  const isInForeground = useIsInForeground();
  const isVisible = useIsFocused() && isInForeground;
  const pagesQuery = useMessagePages(project.id);
  const draftQuery = useLocalSnapshot((database) => getDraftText(database, project.id));
  const isActive = project.status === 'active';

  useFirstPermissionRequest();
  useEffect(
    () => (isVisible ? notifications.muteAlerts({ kind: 'chat', projectId: project.id }) : undefined),
    [notifications, isVisible, project.id],
  );

  const emptyState = (
    <InitialSyncGate subject="chat" skeleton={<MessageListSkeleton />} isErrorCompact>
      <StateView
        illustration="empty"
        isCompact
        title={t(isActive ? 'chat.emptyTitle' : 'chat.emptyClosedTitle')}
        hint={t(isActive ? 'chat.emptyHint' : 'chat.emptyClosedHint')}
      />
    </InitialSyncGate>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={SPACING.md - bottomPadding}
      style={{ flex: 1 }}
    >
      <Column isFlexible>
        <QueryView query={pagesQuery} skeleton={<MessageListSkeleton />} isErrorCompact>
          {({ pages }) =>
            pages.some((page) => page.messages.length + page.outboxEntries.length > 0) ? (
              <MessageList
                projectId={project.id}
                pages={pages}
                isVisible={isVisible}
                onOldestReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })}
              />
            ) : (
              emptyState
            )
          }
        </QueryView>
      </Column>
      {isActive ? (
        <ActionBar fill="surface">
          {!draftQuery.isPending && <MessageComposer projectId={project.id} initialText={draftQuery.data ?? ''} />}
        </ActionBar>
      ) : (
        <BottomInset />
      )}
    </KeyboardAvoidingView>
  );
}
