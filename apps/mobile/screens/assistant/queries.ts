import { queryOptions, useQuery, type InfiniteData } from '@tanstack/react-query';
import {
  assistantRoutes,
  LONGEST_ANSWER_SECONDS,
  type AssistantMessage,
  type AssistantReply,
  type AssistantStatus,
  type NewPrompt,
  type Thread,
} from '@investor-network/contract/assistant';
import type { Page } from '@investor-network/contract/paging';
import { useMe } from '@/context/me';
import { changePagedItems, usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';

const MINUTE = 60_000;
const STATUS_KEY = ['assistant', 'status'];
const LIST_KEY = ['assistant', 'list'];
const threadKey = (id: string) => ['assistant', 'thread', id];
const messagesKey = (id: string) => [...threadKey(id), 'messages'];

export function useAssistantStatus() {
  const { isPremium } = useMe();
  return useQuery({
    queryKey: [...STATUS_KEY, { isPremium }],
    queryFn: ({ signal }) => call(assistantRoutes.status, { signal }),
    // A spent quota comes back by itself.
    refetchInterval: ({ state }) => state.data?.remaining === 0 && MINUTE,
  }).data;
}

export const useThreads = () => usePagedRoute(assistantRoutes.listThreads, { queryKey: LIST_KEY });

export const threadQuery = (id: string) =>
  queryOptions({
    queryKey: threadKey(id),
    queryFn: ({ signal }) => call(assistantRoutes.readThread, { params: { id }, signal }),
  });

export const useMessages = (id: string) =>
  usePagedRoute(assistantRoutes.listMessages, { queryKey: messagesKey(id), params: { id } });

function showReply({ thread, prompt, answer, limit, remaining, resetsAt }: AssistantReply) {
  queryClient.setQueriesData<AssistantStatus>(
    { queryKey: STATUS_KEY, type: 'active' },
    { isAvailable: true, limit, remaining, resetsAt },
  );
  queryClient.setQueryData(threadKey(thread.id), thread);
  queryClient.setQueryData<InfiniteData<Page<AssistantMessage>>>(
    [...messagesKey(thread.id), {}],
    (loaded) => {
      const [newest = { items: [], nextCursor: null }, ...older] = loaded?.pages ?? [];
      // The answer to a retry may be on the screen already.
      if (newest.items.some(({ id }) => id === answer.id)) return loaded;
      return {
        pages: [{ ...newest, items: [answer, prompt, ...newest.items] }, ...older],
        pageParams: loaded?.pageParams ?? [null],
      };
    },
  );
}

export async function sendPrompt(prompt: NewPrompt): Promise<AssistantReply> {
  try {
    const timeout = LONGEST_ANSWER_SECONDS * 1000 + MINUTE;
    const reply = await call(assistantRoutes.ask, { body: prompt, timeout });
    showReply(reply);
    return reply;
  } catch (error) {
    void refreshQueries(STATUS_KEY);
    throw error;
  } finally {
    void refreshQueries(LIST_KEY);
  }
}

export async function deleteThread(id: string) {
  await call(assistantRoutes.deleteThread, { params: { id } });
  changePagedItems<Thread>(LIST_KEY, (thread) => (thread.id === id ? null : thread));
  queryClient.removeQueries({ queryKey: threadKey(id) });
}
