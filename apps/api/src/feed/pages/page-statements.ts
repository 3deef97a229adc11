import { PAGE_SIZE } from '@investor-network/contract/paging';
import { hiddenFromSql, memberRowsSql, memberSummarySql } from '../../members/member-sql';
import { MARKER_SQL, mutedBySql } from '../visibility-sql';
import { PERIOD_MARK } from './period-condition';
import { statement } from './statement';

// Each statement chooses (time, id) pairs, newest first, and `rowsOf` turns them into a page's rows.
// `OFFSET 0` keeps a subquery apart, so that it is read through the index that it was written for.

/** Testing this many items one by one costs about as much as asking the term index for a period. */
export const TESTED_IN_ORDER = 600;
/** Likewise for a company's items. Asking for many names at once costs more. */
export const TESTED_MENTIONS = 1000;

const NEWEST_FIRST = 'ORDER BY 1 DESC, 2 DESC';
const BEFORE_CURSOR = '(published_at, id) < (:before_time, :before_id)';
const IS_LIVE = '(expires_at IS NULL OR expires_at > :now)';
const IS_REACHABLE = 'origin_ids[1] NOT IN (TABLE hidden_members)';
const IS_MUTED = 'origin_ids <@ ARRAY(TABLE muted_sources)';
const IS_SHOWN = `${IS_LIVE} AND ${IS_REACHABLE} AND NOT ${IS_MUTED}`;

// The planner cannot see `:limit`. The constant tells it that few rows are wanted.
const firstRows = (query: string) => `SELECT * FROM (${query} LIMIT ${PAGE_SIZE.max + 1}) few LIMIT :limit`;

const newest = (columns: string) =>
  `SELECT ${columns} FROM feed_index WHERE ${BEFORE_CURSOR} ORDER BY published_at DESC, id DESC`;

/** Most projects in the index have ended, and the live ones are in the last few periods. */
const OLDEST_PERIOD = `(SELECT CASE WHEN :only_projects
  THEN (SELECT min(feed_period(published_at)) FROM feed_index WHERE expires_at > :now) ELSE (SELECT feed_period(min(published_at)) FROM feed_index) END)`;

/**
 * Tests the newest items in order, which fills the page for all but rare conditions. Then it asks the term index for
 * the older ones, a period at a time, and stops when the page is full.
 */
export const MATCHING = firstRows(`
  WITH RECURSIVE last_tested AS (${newest('published_at, id')} OFFSET ${TESTED_IN_ORDER - 1} LIMIT 1),
  periods (period) AS (
    SELECT feed_period(published_at) FROM last_tested
    UNION ALL
    SELECT (SELECT feed_period(max(published_at)) FROM feed_index WHERE published_at < feed_period_start(period))
    FROM periods WHERE period > ${OLDEST_PERIOD}
  )
  SELECT published_at, id FROM (${newest('*')} LIMIT ${TESTED_IN_ORDER}) tested
  WHERE terms @@ :condition AND ${IS_SHOWN}
  UNION ALL
  SELECT older.* FROM periods, LATERAL (
    SELECT published_at, id FROM (
      SELECT * FROM feed_index WHERE feed_terms_in(feed_period(published_at), terms)
        @@ replace(:period_condition, '${PERIOD_MARK}', period || ':')::tsquery OFFSET 0
    ) found
    WHERE (published_at, id) < (TABLE last_tested) AND terms @@ :condition AND ${IS_SHOWN}
    ${NEWEST_FIRST} LIMIT ${PAGE_SIZE.max + 1}
  ) older`);

/** Reads the companies' own lists in ever longer spans of time, so that famous and obscure ones are both cheap. */
const MENTIONS = `
  SELECT named.* FROM (
    SELECT least(:before_time, :now) - days * interval '1 day' AS span_start,
      coalesce(least(:before_time, :now) - lag(days) OVER () * interval '1 day', 'infinity') AS span_end
    FROM unnest('{1, 8, 64, 1000000}'::int[]) days
  ) spans, LATERAL (
    SELECT DISTINCT published_at, id FROM feed_names
    WHERE key = ANY (:name_keys::text[]) AND published_at >= span_start AND published_at < span_end
      AND published_at <= :before_time AND ${BEFORE_CURSOR}
    ${NEWEST_FIRST}
  ) named`;

const NAMING = firstRows(`
  SELECT * FROM (${MENTIONS} LIMIT ${TESTED_MENTIONS}) tested
  WHERE (SELECT terms @@ :condition AND ${IS_SHOWN} FROM feed_index WHERE id = tested.id)`);

const SAVED = firstRows(`
  SELECT saved_at, item_id FROM feed_saves
  WHERE member_id = :member AND (saved_at, item_id) < (:before_time, :before_id)
    AND (SELECT terms @@ :condition AND ${IS_REACHABLE} FROM feed_index WHERE id = item_id)
  ${NEWEST_FIRST}`);

const BY_ID = `SELECT published_at, id FROM feed_index WHERE id = ANY (:ids::uuid[]) AND ${IS_REACHABLE}`;

const CARD = `CASE
  WHEN NOT ${IS_LIVE} THEN cards[2]
  WHEN cardinality(origin_ids) = 1 THEN cards[1]
  ELSE (
    SELECT card FROM unnest(cards, origin_ids) WITH ORDINALITY report (card, source_id, rank)
    ORDER BY source_id = ANY (ARRAY(TABLE muted_sources)), rank LIMIT 1
  ) END`;

const isMarkedIn = (table: string) =>
  `(SELECT true FROM ${table} WHERE item_id = chosen.id AND member_id = :member) IS NOT NULL`;

const HIDDEN_COMMENTS = `
  SELECT coalesce(sum(comment_count), 0) + (SELECT comments FROM blocked_remote_comments(:member, chosen.id))
  FROM feed_commenters WHERE item_id = chosen.id AND (member_id IN (TABLE hidden_members)) IS TRUE`;

/** In one snapshot with the marker. An empty page is one row of nulls. */
const rowsOf = (name: string, chosen: string) =>
  statement(
    name,
    `WITH hidden_members (id) AS MATERIALIZED (${hiddenFromSql(':member')}),
      muted_sources (id) AS MATERIALIZED (${mutedBySql(':member')})
    SELECT ${MARKER_SQL} AS marker, page.* FROM (SELECT) always LEFT JOIN (
      SELECT
        chosen.id, kind, like_count,
        (date_part('epoch', chosen.time) * 1000)::bigint AS time,
        ${CARD} AS card,
        (SELECT arrival FROM feed_batches WHERE id = batch_id) AS arrival,
        ${isMarkedIn('feed_saves')} AS saved,
        like_count > 0 AND ${isMarkedIn('feed_likes')} AS liked,
        ${IS_MUTED} AS muted,
        CASE WHEN comment_count = 0 THEN 0 ELSE comment_count - (${HIDDEN_COMMENTS}) END AS comment_count,
        CASE WHEN kind <> 'news' THEN (
          SELECT ${memberSummarySql('member')}::text FROM ${memberRowsSql} member
          WHERE id = coalesce(author_id, owner_id)
        ) END AS member,
        CASE WHEN :name_keys IS NOT NULL THEN feed_name_keys(terms) END AS name_keys
      FROM (${chosen}) chosen (time, id),
        LATERAL (SELECT * FROM feed_items WHERE id = chosen.id OFFSET 0) item,
        LATERAL (SELECT * FROM feed_index WHERE id = chosen.id OFFSET 0) indexed
    ) page ON true
    ORDER BY page.time DESC, page.id DESC`,
  );

export const PAGE_STATEMENTS = {
  matching: rowsOf('matching', MATCHING),
  naming: rowsOf('naming', NAMING),
  saved: rowsOf('saved', SAVED),
  byId: rowsOf('by-id', BY_ID),
};
