// How other features read the feed's tables. Each takes SQL (a column or a placeholder), never a member's input.

/** Every save, as `member_id`, `item_id` and `saved_at`. It is indexed by member and by item. */
export const SAVES_SQL = '(SELECT member_id, item_id, saved_at FROM feed_saves)';

export const savedBySql = (memberId: string, itemId: string) =>
  `EXISTS (SELECT FROM feed_saves WHERE member_id = ${memberId} AND item_id = ${itemId})`;

/** The item's `id` if it is in the feed. Its removal then waits for the current transaction. */
export const lockedItemSql = (itemId: string) =>
  `(SELECT id FROM feed_items WHERE id = ${itemId} FOR KEY SHARE)`;

export const isInFeedSql = (itemId: string) => `EXISTS (SELECT FROM feed_items WHERE id = ${itemId})`;

/** A member's follows as a JSON array of `name` and `keys`. */
export const followsJsonSql = (memberId: string) =>
  `to_json(ARRAY(SELECT json_build_object('name', name, 'keys', keys) FROM feed_follows
    WHERE member_id = ${memberId} ORDER BY keys[1], id))`;

/** A member's views as a JSON array of `name` and the stored `filter`, which `wholeFilter` completes. */
export const viewsJsonSql = (memberId: string) =>
  `to_json(ARRAY(SELECT json_build_object('name', name, 'filter', filter) FROM feed_views
    WHERE member_id = ${memberId} ORDER BY position))`;
