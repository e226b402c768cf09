import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { CountBadge } from '../../../ui/feedback/CountBadge';
import { IconButton } from '../../../ui/input/IconButton';
import { Column } from '../../../ui/layout/Box';
import { FLOATING_SHADOW, SPACING } from '../../../ui/theme/metrics';
import { markChatRead } from '../chat-actions';
import { useUnreadCount } from '../chat-queries';
import type { MessagePage } from '../message-pages';
import { type ChatRow, listChatRows } from './chat-rows';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  projectId: string;
  pages: MessagePage[];
  /** Whether the user can see the list. Only then do its messages become read. */
  isVisible: boolean;
  onOldestReached: () => void;
}

/** Within this scroll offset the list follows new messages. */
const FOLLOW_THRESHOLD = 120;

/** Keeps the floating button from flashing while the list scrolls to a tall new message. */
const BUTTON_DELAY_MS = 300;

function renderRow({ item }: { item: ChatRow }): ReactElement {
  return <MessageRow {...item} />;
}

/** The list is inverted: offset 0 is the newest message, at the bottom of the screen. */
export function MessageList({ projectId, pages, isVisible, onOldestReached }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const unreadCount = useUnreadCount(projectId);
  const rows = useMemo(() => listChatRows(pages, runtime.uid), [pages, runtime.uid]);
  const newestRowId = rows[0]?.id;
  const newestSequence = pages[0]?.messages[0]?.sequence;
  const { mutate: markRead } = useAction((sequence: number) => markChatRead(runtime, projectId, sequence));

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  const followNewestRow = useEffectEvent(() => {
    // In this frame FlashList still measures the new row and corrects the offset, which would interrupt the scroll.
    if (isAtNewest || rows[0]?.isOwn) requestAnimationFrame(scrollToNewest);
  });
  useEffect(() => followNewestRow(), [newestRowId]);

  useEffect(() => {
    if (isVisible && isAtNewest && newestSequence !== undefined) markRead(newestSequence);
  }, [isVisible, isAtNewest, newestSequence, markRead]);

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.photoId === null ? 'text' : 'photo')}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: FOLLOW_THRESHOLD }}
        onScroll={(event) => setIsAtNewest(event.nativeEvent.contentOffset.y <= FOLLOW_THRESHOLD)}
        onEndReached={onOldestReached}
        onEndReachedThreshold={1}
      />
      {!isAtNewest && (
        <Animated.View entering={FadeIn.delay(BUTTON_DELAY_MS)} style={styles.floatingButton}>
          <Column fill="border" radius="round" style={styles.outline}>
            <IconButton
              icon={ArrowDown}
              fill="surface"
              label={t(unreadCount > 0 ? 'chat.newMessages' : 'chat.newest')}
              onPress={scrollToNewest}
            />
          </Column>
          <Column aria-hidden style={styles.unreadBadge}>
            <CountBadge count={unreadCount} />
          </Column>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.md },
  floatingButton: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.md },
  outline: { padding: 1, boxShadow: FLOATING_SHADOW },
  unreadBadge: { position: 'absolute', top: -SPACING.sm, right: -SPACING.xs, pointerEvents: 'none' },
});
