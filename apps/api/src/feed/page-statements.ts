import { PAGE_SIZE } from '@investor-network/contract/paging';
import { memberSummarySql } from '../members/member-sql';
import {
  arrivedSince,
  fits,
  fitsTags,
  HIDDEN_MEMBERS,
  MARKER,
  MUTED_SOURCES,
  reachable,
  searchFor,
  shares,
  visible,
} from './conditions';
import { statement } from './statement';

const NEWEST_FIRST = 'ORDER BY 1 DESC, 2 DESC';
const beforeCursor = (time: string, id: string) => `(${time}, ${id}) < (:before_time, :before_id)`;
const onPage = (row: string) => `${beforeCursor(`${row}.published_at`, `${row}.id`)} AND ${visible(row)}`;

// The planner cannot see `:limit`. The constant tells it that few rows are wanted.
const firstRows = (query: string) => `SELECT * FROM (${query} LIMIT ${PAGE_SIZE.max + 1}) few LIMIT :limit`;

const LIST = (combination: string) =>
  firstRows(`
    SELECT entry.published_at, entry.id FROM feed_entries entry
    WHERE entry.combination = ${combination} AND ${shares('entry', 'kind')} AND ${onPage('entry')}
    ${NEWEST_FIRST}`);

const MERGED_LISTS = firstRows(`
  SELECT DISTINCT list.* FROM unnest(:upper_halves) upper_half, unnest(:lower_halves) lower_half,
    LATERAL (${LIST('(upper_half | lower_half)')}) list ${NEWEST_FIRST}`);

const AMONG_NEWEST = firstRows(`
  SELECT newest.published_at, newest.id FROM (
    SELECT * FROM feed_items WHERE ${beforeCursor('published_at', 'id')}
    ORDER BY published_at DESC, id DESC LIMIT :tries
  ) newest
  WHERE ${fitsTags('newest')} AND ${visible('newest')} ${NEWEST_FIRST}`);

const MANY_LISTS = `
  WITH tried AS MATERIALIZED (${AMONG_NEWEST})
  SELECT * FROM tried WHERE (SELECT count(*) FROM tried) = :limit
  UNION ALL SELECT * FROM (${MERGED_LISTS}) merged WHERE (SELECT count(*) FROM tried) < :limit`;

const SEARCHED = `coalesce(${searchFor()} && :tag_words, ${searchFor()})`;

/** The index steps through what meets its first condition, and tries the second only on that. */
const hits = (first: string, second: string) => `
  SELECT hit.published_at, hit.id FROM (
    SELECT * FROM feed_items WHERE search @@ ${first} AND search @@ ${second} OFFSET 0
  ) hit
  WHERE ${onPage('hit')} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE.max + 1}`;

// The windows come newest first and are opened only until the page is full. Words that have not filled it
// by the last one are rarer than the older items, so there they lead.
const SEARCH = firstRows(`
  SELECT * FROM (
    SELECT found.* FROM unnest(:windows) period, LATERAL (${hits('period', SEARCHED)}) found
    UNION ALL (${hits(SEARCHED, ':older')})
  ) in_turn
  WHERE numnode(${searchFor()}) > 0`);

const SAVED = firstRows(`
  SELECT save.saved_at, save.item_id FROM feed_saves save JOIN feed_items kept ON kept.id = save.item_id
  WHERE save.member_id = :member AND ${beforeCursor('save.saved_at', 'save.item_id')}
    AND ${fits('kept')} AND ${visible('kept')}
  ${NEWEST_FIRST}`);

const NEW = firstRows(
  `${arrivedSince(':since')} AND ${beforeCursor('fresh.published_at', 'fresh.id')} ${NEWEST_FIRST}`,
);

const marked = (table: string) =>
  `(SELECT true FROM ${table} WHERE item_id = item.id AND member_id = :member) IS NOT NULL`;

const HIDDEN_COMMENTS = `
  SELECT coalesce(sum(comment_count), 0) FROM feed_commenters
  WHERE item_id = item.id AND (member_id IN (${HIDDEN_MEMBERS})) IS TRUE`;

/** Rows for the chosen (time, id) pairs, in one snapshot with the marker. An empty page is one row of nulls. */
const rowsOf = (name: string, chosen: string) =>
  statement(
    name,
    `SELECT ${MARKER} AS marker, page.* FROM (SELECT) always LEFT JOIN (
      SELECT
        chosen.id,
        (date_part('epoch', chosen.time) * 1000)::bigint AS time,
        CASE WHEN NOT item.is_shared THEN item.cards[1] ELSE (
          SELECT card FROM unnest(item.cards, item.source_ids) WITH ORDINALITY report (card, source_id, rank)
          ORDER BY source_id = ANY (ARRAY(${MUTED_SOURCES})), rank LIMIT 1
        ) END AS card,
        (SELECT arrival FROM feed_batches WHERE id = item.batch_id) AS arrival,
        ${marked('feed_saves')} AS saved,
        item.like_count > 0 AND ${marked('feed_likes')} AS liked,
        item.kind_bits, item.like_count,
        CASE WHEN item.comment_count = 0 THEN 0 ELSE item.comment_count - (${HIDDEN_COMMENTS}) END AS comment_count,
        CASE WHEN item.source_ids = '{}' THEN (
          SELECT ${memberSummarySql('members')}::text FROM members WHERE id = item.origin_id
        ) END AS member
      FROM (${chosen}) chosen (time, id), LATERAL (SELECT * FROM feed_items WHERE id = chosen.id OFFSET 0) item
    ) page ON true
    ORDER BY page.time DESC, page.id DESC`,
  );

export const PAGE_STATEMENTS = {
  oneList: rowsOf('one-list', LIST('((:upper_halves)[1] | (:lower_halves)[1])')),
  manyLists: rowsOf('many-lists', MANY_LISTS),
  search: rowsOf('search', SEARCH),
  saved: rowsOf('saved', SAVED),
  arrived: rowsOf('arrived', NEW),
  items: rowsOf(
    'items',
    `SELECT published_at, id FROM feed_items one WHERE id = ANY (:items::uuid[]) AND ${reachable('one')}`,
  ),
};
