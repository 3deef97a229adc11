import { useMemo } from 'react';
import { NOTICES_CHANGED } from '@investor-network/contract/notices';
import { postRoutes, type Comment } from '@investor-network/contract/posts';
import { usePagedRoute, type Paged } from '@/hooks/use-paged-query';
import { useServerChange } from '@/hooks/use-socket-event';
import { commentsKey, refreshDiscussion } from './queries';

/** The latest comments, in the order in which they were written. Earlier ones are added above on request. */
export function useComments(postId: string) {
  const paged = usePagedRoute(postRoutes.listComments, {
    queryKey: commentsKey(postId),
    params: { id: postId },
    saved: true,
  });
  const refresh = () => refreshDiscussion(postId);
  useServerChange(NOTICES_CHANGED, refresh);

  const items = useMemo(() => paged.items?.slice().reverse(), [paged.items]);
  const list: Paged<Comment> = {
    ...paged,
    items,
    refresh,
    hasMore: false,
    hasFailedMore: false,
    loadMore: () => undefined,
  };
  return { list, loadEarlier: paged.hasMore ? paged.loadMore : undefined };
}
