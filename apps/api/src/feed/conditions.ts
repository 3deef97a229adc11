import { hiddenFromSql } from '../members/member-sql';

// The pieces of SQL that every read shares. `row` is the alias of a `feed_items` or `feed_entries` row.

/** Begins every read, so that each list is looked up once however often the statement uses it. */
export const WITH_UNWANTED = `WITH
  hidden_members (id) AS MATERIALIZED (${hiddenFromSql(':member')}),
  muted_sources (id) AS MATERIALIZED (SELECT source_id FROM feed_mutes WHERE member_id = :member)`;

export const HIDDEN_MEMBERS = 'TABLE hidden_members';
export const MUTED_SOURCES = 'TABLE muted_sources';

const unexpired = (row: string) => `(${row}.expires_at IS NULL OR ${row}.expires_at > :now)`;

/** What the member may open: mutes only thin out lists. */
export const reachable = (row: string) => `${unexpired(row)} AND ${row}.origin_id NOT IN (${HIDDEN_MEMBERS})`;

/** What the member's lists show. A story stays while any of its sources is not muted. */
export const visible = (row: string) => `
  ${unexpired(row)} AND (
    ${row}.origin_id NOT IN (${HIDDEN_MEMBERS} UNION ALL ${MUTED_SOURCES})
    OR ${row}.is_shared
      AND (SELECT NOT story.source_ids <@ ARRAY(${MUTED_SOURCES}) FROM feed_items story WHERE story.id = ${row}.id)
  )`;

/** `filter` is the prefix of the filter's masks: `:` for parameters, or a view's alias and a dot. */
export const shares = (row: string, mask: string, filter = ':') =>
  `(${row}.${mask}_bits & ${filter}${mask}_bits <> 0)`;

export const fitsTags = (row: string, filter = ':') =>
  ['industry', 'region', 'topic', 'kind'].map((mask) => shares(row, mask, filter)).join(' AND ');

export const searchFor = (filter = ':') => `(SELECT plainto_tsquery('english', ${filter}words))`;

/** The whole filter, row by row. The text is fetched only when there is a search, so scans stay in the index. */
export const fits = (row: string, filter = ':') => `
  ${fitsTags(row, filter)} AND (
    ${filter}words = ''
    OR (SELECT searched.search @@ ${searchFor(filter)} FROM feed_items searched WHERE searched.id = ${row}.id)
  )`;

export const MARKER = '(SELECT coalesce(max(arrival), 0) FROM feed_batches)';

/** Others' items that fit the filter and arrived after the marker, looking back no further than `:new_from`. */
export const arrivedSince = (marker: string, filter = ':') => `
  SELECT fresh.published_at, fresh.id
  FROM feed_batches batch, LATERAL (
    SELECT * FROM feed_items WHERE batch_id = batch.id OFFSET 0
  ) fresh
  WHERE batch.arrival > greatest(
      ${marker},
      (SELECT arrival FROM feed_batches WHERE arrived_at < :new_from ORDER BY arrived_at DESC LIMIT 1)
    )
    AND fresh.origin_id <> :member AND ${fits('fresh', filter)} AND ${visible('fresh')}`;
