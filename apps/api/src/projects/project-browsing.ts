import type { BrowseQuery } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage, type Position } from '../common/paging';
import type { JsonText } from '../common/route';
import { Database } from '../database/database';
import { instantSql } from '../database/instant-sql';
import { savedBySql } from '../feed/feed-sql';
import { eachFittingSql, passedBySql } from '../investors/investor-sql';
import { hiddenFromSql, memberRowsSql, memberSummarySql } from '../members/member-sql';
import { searchQueryOf } from '../search/text-search';
import { cardFieldsSql, isLiveSql } from './project-sql';

/** `item` is a `ListedProject` as JSON. Taking it apart and writing it again would cost as much as the query. */
type Row = Position & { item: string };

/** Adds a value to the statement, and gives its placeholder. */
type Bind = (value: unknown) => string;

/** A search first tries this many of the newest projects, among which a common word fills a page. */
const NEWEST = 1000;

const AMONG_NEWEST = `p.published_at >= (SELECT min(published_at) FROM (
  SELECT published_at FROM projects WHERE state = 'active' AND (published_at, id) < ($3, $4)
  ORDER BY published_at DESC LIMIT ${NEWEST}) newest)`;

/** The viewer is `$1`. The page is chosen first, so that passing over projects reads only an index. */
function chosenSql(conditions: string[], onlyFits = false, time = 'p.published_at'): string {
  const newestWhere = (...more: string[]) =>
    `SELECT p.id, p.published_at FROM projects p
     WHERE p.owner_id NOT IN (${hiddenFromSql('$1')}) AND ${[...conditions, ...more].join(' AND ')}
     ORDER BY ${time} DESC, p.id DESC LIMIT $5`;
  return onlyFits
    ? `${eachFittingSql('$1', 'p', newestWhere)} ORDER BY published_at DESC, id DESC LIMIT $5`
    : newestWhere();
}

const pageSql = (...choice: Parameters<typeof chosenSql>) =>
  `SELECT p.id, p.published_at AS at, json_build_object(
     'id', p.id, 'ownerId', p.owner_id, 'state', p.state, ${cardFieldsSql('p')},
     'industry', p.industry, 'sector', p.sector, 'region', p.region, 'country', p.country,
     'publishedAt', ${instantSql('p.published_at')}, 'expiresAt', ${instantSql('p.expires_at')},
     'saved', ${savedBySql('$1', 'p.id')},
     'owner', (SELECT ${memberSummarySql('m')} FROM ${memberRowsSql} m WHERE m.id = p.owner_id))::text AS item
   FROM (${chosenSql(...choice)}) page JOIN projects p USING (id) ORDER BY p.published_at DESC, p.id DESC`;

/** Within a group, any chosen value matches. */
const FACETS = [['industry', 'sector'], ['region', 'country'], ['stage']] as const;

function filtersOf(query: BrowseQuery, bind: Bind): string[] {
  const conditions = FACETS.map((columns) =>
    // A list of one becomes `=`, which, unlike `= ANY`, lets an index give the order.
    columns
      .filter((name) => query[name].length > 0)
      .map((name) => `p.${name} IN (${query[name].map(bind).join()})`),
  )
    .filter((alternatives) => alternatives.length > 0)
    .map((alternatives) => `(${alternatives.join(' OR ')})`);
  if (query.need.length > 0) conditions.push(`p.needs && ${bind(query.need)}`);
  // Amounts are never compared across currencies, so such a project stays.
  if (query.ticket)
    conditions.push(
      `(p.minimum_ticket IS NULL OR p.minimum_ticket <= ${bind(query.ticket)} OR p.currency <> ${bind(query.currency)})`,
    );
  if (query.ownerId) conditions.push(`p.owner_id = ${bind(query.ownerId)}`);
  else conditions.push(`p.id NOT IN (${passedBySql('$1')})`);
  if (query.q) conditions.push(`p.words @@ ${bind(searchQueryOf(query.q))}::tsquery`);
  return conditions;
}

/** Browse: the live projects, newest first. */
@Injectable()
export class ProjectBrowsing {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async pageAsJson(viewerId: string, query: BrowseQuery): Promise<JsonText> {
    const before = positionOf(query.cursor);
    const values: unknown[] = [viewerId, this.clock.now(), before.at, before.id, query.limit + 1];
    const unfilteredCount = values.length;
    const bind: Bind = (value) => `$${values.push(value)}`;
    const conditions = [isLiveSql('p', '$2'), '(p.published_at, p.id) < ($3, $4)', ...filtersOf(query, bind)];

    const text = pageSql(query.q ? [...conditions, AMONG_NEWEST] : conditions, query.fits);
    // Without filters, Fits me is always the same statement, and planning it costs as much as running it.
    const isPlainFits = query.fits && values.length === unfilteredCount;
    let rows = await this.database.rows<Row>(isPlainFits ? { name: 'browse-fits', text } : text, values);
    // PostgreSQL takes every prefix for a common one. An order that no index gives makes it use the word index.
    if (query.q && rows.length <= query.limit)
      rows = await this.database.rows<Row>(
        pageSql(conditions, query.fits, `p.published_at + interval '0'`),
        values,
      );
    const { items, nextCursor } = toPage(
      rows,
      query.limit,
      (row) => row,
      ({ item }) => item,
    );
    return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}` as JsonText;
  }
}
