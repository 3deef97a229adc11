import type { Page } from '@investor-network/contract/paging';
import type { ProjectCard } from '@investor-network/contract/project-card';
import type { BrowseQuery, ListedProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { savedBySql } from '../feed/feed-sql';
import { eachFittingSql, passedBySql } from '../investors/investor-sql';
import { hiddenFromSql, memberRowsSql, memberSummarySql } from '../members/member-sql';
import { searchQueryOf } from '../search/text-search';
import { isLiveSql, projectCardSql } from './project-sql';

type Row = Omit<ListedProject, keyof ProjectCard | 'publishedAt' | 'expiresAt'> & {
  card: ProjectCard;
  publishedAt: Date;
  expiresAt: Date;
};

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
  `SELECT p.id, p.owner_id AS "ownerId", p.state, p.industry, p.sector, p.region, p.country,
     p.published_at AS "publishedAt", p.expires_at AS "expiresAt", ${projectCardSql('p')} AS card,
     ${savedBySql('$1', 'p.id')} AS saved,
     (SELECT ${memberSummarySql('m')} FROM ${memberRowsSql} m WHERE m.id = p.owner_id) AS owner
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

  async list(viewerId: string, query: BrowseQuery): Promise<Page<ListedProject>> {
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
    return toPage(
      rows,
      query.limit,
      ({ publishedAt, id }) => ({ at: publishedAt, id }),
      ({ card, publishedAt, expiresAt, ...row }) => ({
        ...row,
        ...card,
        publishedAt: publishedAt.toISOString(),
        expiresAt: expiresAt.toISOString(),
      }),
    );
  }
}
