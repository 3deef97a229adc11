import { z } from 'zod';
import { newCountQuerySchema } from './feed-filter';

export const MOST_WATCHED_LISTS = 4;

/**
 * Socket request, answered with `LiveCounts`. From then on `FEED_COUNTS` comes whenever one of them changes. A new
 * request replaces the last. Send it on every `ready`, and when the list or its marker changes.
 */
export const FEED_WATCH = 'feed.watch';

/** Socket event, with `LiveCounts`. Changes of the member's views, follows, mutes, blocks and profile also bring one. */
export const FEED_COUNTS = 'feed.counts';

export const feedWatchSchema = z.object({
  /** Queries as for `GET /feed/new`, under names of the app's choosing. */
  lists: z
    .record(z.string().max(500), newCountQuerySchema)
    .refine(
      (lists) => Object.keys(lists).length <= MOST_WATCHED_LISTS,
      `Watch at most ${MOST_WATCHED_LISTS} lists`,
    )
    .default({}),
});
export type FeedWatch = z.input<typeof feedWatchSchema>;

/** How many items are new: for each watched list by its name, and for each of the member's views by its id. */
export interface LiveCounts {
  lists: Record<string, number>;
  views: Record<string, number>;
}
