import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { listUnreadChats, type UnreadChat } from './chat-table';
import { getMessagePage, type MessagePage } from './message-pages';

export function useMessagePages(projectId: string): UseInfiniteQueryResult<InfiniteData<MessagePage>> {
  const { store, uid } = useRuntime();
  return useInfiniteQuery({
    queryKey: [uid, 'messagePages', projectId],
    queryFn: ({ pageParam }) => getMessagePage(store.database, projectId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    // A reopened chat would otherwise read again every page that was scrolled through.
    gcTime: 0,
    meta: { topics: ['message', 'outbox'] },
  });
}

export function useUnreadChats(): UseQueryResult<UnreadChat[]> {
  const { uid } = useRuntime();
  return useLocalQuery({
    key: ['unreadChats'],
    topics: ['message', 'chat'],
    read: (database) => listUnreadChats(database, uid),
  });
}

export function useUnreadCount(projectId: string): number {
  return useUnreadChats().data?.find((chat) => chat.newestMessage.projectId === projectId)?.unreadCount ?? 0;
}
