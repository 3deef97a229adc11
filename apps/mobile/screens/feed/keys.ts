/** Invalidate this after writing something that belongs in the feed, such as a post. */
export const FEED_KEY = ['feed'];

/** Every loaded list, each under its request's parameters. */
export const FEED_LISTS_KEY = [...FEED_KEY, 'list'];

/** Saved keeps a project that has ended: `dropRow(id, { keepIn: [SAVED_LISTS_KEY] })`. */
export const SAVED_LISTS_KEY = [...FEED_LISTS_KEY, { scope: 'saved' }];

export const FEED_COUNTS_KEY = [...FEED_KEY, 'counts'];
export const FEED_NEW_KEY = [...FEED_KEY, 'new'];
export const FEED_VIEWS_KEY = [...FEED_KEY, 'views'];
export const FEED_FOLLOWS_KEY = [...FEED_KEY, 'follows'];
export const FEED_BRIEF_KEY = [...FEED_KEY, 'brief'];
export const FEED_MUTES_KEY = [...FEED_KEY, 'mutes'];

/** News details, by id. */
export const STORIES_KEY = ['news'];
