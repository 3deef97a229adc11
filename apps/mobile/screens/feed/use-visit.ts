import { useRef } from 'react';
import { markerSchema } from '@investor-network/contract/feed';
import type { FeedView } from '@investor-network/contract/feed-views';
import { useDraft } from '@/hooks/use-draft';
import { updateView } from './views';

export const LAST_VISIT = 'feed-last-visit';

export const markerIn = (stored: unknown) => markerSchema.safeParse(stored).data;

/** How far the member has read: on this device for the feed, and on the server for each view. */
export function useVisit() {
  const { isLoaded, draft, save } = useDraft<unknown>(LAST_VISIT);
  const lastVisit = markerIn(draft);
  const reached = useRef(0);

  function noteShown(marker: number, view: FeedView | undefined) {
    reached.current = Math.max(reached.current, lastVisit ?? 0, marker);
    save(reached.current);
    // If this fails the view's count stays, and the next visit tries again.
    if (view && marker > view.seenMarker) updateView(view.id, { seenMarker: marker }).catch(() => {});
  }

  return { isLoaded, lastVisit, noteShown };
}
