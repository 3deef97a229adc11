import { draftsOf } from '@/services/drafts';
import { locationOf, type FeedParams } from './location';
import { isFixedPage, selectionOf } from './selection';
import { prefetchFeedList } from './use-feed-list';
import { openingLink, REMEMBERED, type Remembered } from './use-feed-location';
import { LAST_VISIT, markerIn } from './use-visit';

/** Loads the list that a link to the feed will show. A view's list must wait for the views. */
export async function prefetchFeed(memberId: string, link: FeedParams) {
  const drafts = draftsOf(memberId);
  const [stored, visit] = await Promise.all([drafts.read<Remembered>(REMEMBERED), drafts.read(LAST_VISIT)]);
  const location = locationOf(openingLink(link, stored));
  if (isFixedPage(location.page)) await prefetchFeedList(selectionOf(location, []), markerIn(visit));
}
