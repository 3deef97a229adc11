import { queryOptions, useQuery, type InfiniteData } from '@tanstack/react-query';
import type { Chat } from '@investor-network/contract/chat';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import type { Page } from '@investor-network/contract/paging';
import { useHasLazyParts } from '@/hooks/use-has-lazy-parts';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';

const CHATS_KEY = ['chats'];
export const CHAT_LIST_KEY = [...CHATS_KEY, 'list'];

export const useChatList = () => usePagedRoute(chatRoutes.list, { queryKey: CHAT_LIST_KEY, saved: true });

export const useChatSummary = () =>
  useQuery({
    queryKey: [...CHATS_KEY, 'summary'],
    queryFn: ({ signal }) => call(chatRoutes.summary, { signal }),
    // The socket says when it changes.
    staleTime: Infinity,
    enabled: useHasLazyParts(),
  }).data;

export const useUnreadMessages = () => useChatSummary()?.unreadCount ?? 0;

const listedChats = () =>
  queryClient
    .getQueriesData<InfiniteData<Page<Chat>>>({ queryKey: CHAT_LIST_KEY })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);

/** It starts from the list's copy, so a room opens at once, and offline. */
export const chatQuery = (roomId: string) =>
  queryOptions({
    queryKey: [...CHATS_KEY, 'detail', roomId],
    queryFn: ({ signal }) => call(chatRoutes.read, { params: { roomId }, signal }),
    initialData: () => listedChats().find((chat) => chat.roomId === roomId),
    initialDataUpdatedAt: 0,
    meta: { saved: true },
  });

export const refreshChats = () => refreshQueries(CHATS_KEY);

export function showChangedChat(chat: Chat) {
  queryClient.setQueryData(chatQuery(chat.roomId).queryKey, chat);
  void refreshQueries(CHAT_LIST_KEY);
}

export const openDirectChat = (memberId: string) => call(chatRoutes.openDirect, { body: { memberId } });
