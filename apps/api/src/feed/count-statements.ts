import { NEW_COUNT_MAX } from '@investor-network/contract/feed';
import { arrivedSince, MARKER, searchFor, shares, visible } from './conditions';
import { statement } from './statement';
import { PACKED_TAGS } from './tally';

const [INDUSTRY, REGION, TOPIC] = ['industry', 'region', 'topic'].map((mask) => shares('item', mask));
const FITS_TWO_FACETS = `CASE WHEN ${INDUSTRY} THEN ${REGION} OR ${TOPIC} ELSE ${REGION} AND ${TOPIC} END`;

/** The tags of the items that miss at most one facet of the filter. Counting them in SQL costs several times more. */
const tagsOf = (name: string, items: string) =>
  statement(
    name,
    `SELECT encode(string_agg(int8send(${PACKED_TAGS}), ''), 'base64') AS tags FROM (${items}) item
     WHERE ${FITS_TWO_FACETS} AND ${shares('item', 'kind')} AND ${visible('item')}`,
  );

export const COUNT_STATEMENTS = {
  // With both ends given, the planner expects few rows and stays in the index.
  recent: tagsOf(
    'count-recent',
    `SELECT * FROM feed_items WHERE published_at > :from AND published_at < :now + interval '1 day'`,
  ),
  search: tagsOf(
    'count-search',
    `SELECT * FROM (
       SELECT id, published_at, kind_bits, industry_bits, region_bits, topic_bits, is_shared, origin_id, expires_at
       FROM feed_items WHERE search @@ :span AND search @@ ${searchFor()} OFFSET 0
     ) hit
     WHERE published_at > :from AND numnode(${searchFor()}) > 0`,
  ),
  saved: tagsOf(
    'count-saved',
    `SELECT kept.* FROM feed_saves JOIN feed_items kept ON kept.id = item_id
     WHERE member_id = :member AND (:words = '' OR search @@ ${searchFor()})`,
  ),
};

export const countOfNew = (marker: string, filter?: string) =>
  `(SELECT count(*)::int FROM (${arrivedSince(marker, filter)} LIMIT ${NEW_COUNT_MAX}) counted)`;

export const NEW_COUNT = statement(
  'count-new',
  `SELECT ${countOfNew(':since')} AS count, ${MARKER} AS marker`,
);
