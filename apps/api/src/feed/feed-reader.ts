import type { FeedItem } from '@investor-network/contract/feed';
import { filterFromQuery, type FeedQuery } from '@investor-network/contract/feed-filter';
import { filterCondition } from '@investor-network/contract/feed-terms';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage, type Position } from '../common/paging';
import type { JsonText } from '../common/route';
import { Database } from '../database/database';
import { toTsQuery } from '../search/text-search';
import { Arrivals } from './counts/arrivals';
import type { CountedItem } from './counts/item-set';
import { conditionIn, FeedScopes, filterIn, keysIn, type Scope } from './feed-scopes';
import { itemJson, type ItemRow } from './pages/item-json';
import { PAGE_STATEMENTS, TESTED_MENTIONS } from './pages/page-statements';
import { periodCondition } from './pages/period-condition';
import type { FeedStatement, Parameters } from './pages/statement';

interface Rows {
  marker: number;
  rows: ItemRow[];
}

const newestFirst = (one: Position, other: Position) =>
  other.at.getTime() - one.at.getTime() || Number(one.id < other.id) - Number(one.id > other.id);

const idsOfPage = (items: CountedItem[], before: Position, limit: number) =>
  items
    .map(({ id, publishedAt }) => ({ id, at: new Date(publishedAt) }))
    .filter((position) => newestFirst(before, position) < 0)
    .sort(newestFirst)
    .slice(0, limit)
    .map(({ id }) => id);

@Injectable()
export class FeedReader {
  constructor(
    private readonly database: Database,
    private readonly scopes: FeedScopes,
    private readonly arrivals: Arrivals,
    private readonly clock: Clock,
  ) {}

  /** A `FeedPage`. */
  async page(memberId: string, query: FeedQuery): Promise<JsonText> {
    const scope = await this.scopes.of(memberId, query);
    const { marker, rows } = await this.rowsOfPage(memberId, query, scope);
    const keys = new Set(rows.flatMap((row) => row.name_keys ?? []));
    const companies = scope.companies?.filter((company) => company.keys.some((key) => keys.has(key)));
    const { items, nextCursor } = toPage(
      rows,
      query.limit,
      ({ time, id }) => ({ at: new Date(time), id }),
      (row) => itemJson(row, { companies }),
    );
    return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)},"marker":${marker}}` as JsonText;
  }

  /** Those that the member may open, newest first. Mutes do not count here. */
  async items(memberId: string, ids: string[], { withEnded = false } = {}): Promise<FeedItem[]> {
    const { rows } = await this.read(PAGE_STATEMENTS.byId, { member: memberId, ids });
    const items = rows.map((row) => JSON.parse(itemJson(row)) as FeedItem);
    return items.filter((item) => withEnded || item.kind !== 'project' || !item.ended);
  }

  async item(memberId: string, id: string, options?: { withEnded: boolean }): Promise<FeedItem | undefined> {
    return (await this.items(memberId, [id], options))[0];
  }

  /** One row more than the page holds, if there is one. */
  private async rowsOfPage(member: string, query: FeedQuery, scope: Scope): Promise<Rows> {
    const before = positionOf(query.cursor);
    const keys = keysIn(scope);
    const page = {
      member,
      limit: query.limit + 1,
      before_time: before.at,
      before_id: before.id,
      name_keys: keys,
    };
    const filter = filterFromQuery(query);
    if (keys && query.scope !== 'saved' && query.since === undefined) {
      const chips = toTsQuery(filterCondition(filterIn(scope, filter)));
      const named = await this.read(PAGE_STATEMENTS.naming, { ...page, condition: chips });
      if (named.rows.length === page.limit || (await this.wereAllTested(keys, before))) return named;
    }

    const condition = conditionIn(scope, filter);
    if (query.scope === 'saved')
      return this.read(PAGE_STATEMENTS.saved, { ...page, condition: toTsQuery(condition) });

    if (query.since !== undefined) {
      const arrived = await this.arrivals.for(member);
      const ids = idsOfPage(arrived.since(query.since, condition), before, page.limit);
      return { ...(await this.read(PAGE_STATEMENTS.byId, { ...page, ids })), marker: arrived.marker };
    }

    const conditions = { condition: toTsQuery(condition), period_condition: periodCondition(condition) };
    const onlyProjects = String(filter.kinds) === 'project';
    return this.read(PAGE_STATEMENTS.matching, { ...page, ...conditions, only_projects: onlyProjects });
  }

  private async wereAllTested(keys: string[], before: Position): Promise<boolean> {
    const sql = `SELECT FROM feed_names WHERE key = ANY($1) AND published_at <= $2 OFFSET ${TESTED_MENTIONS} LIMIT 1`;
    return !(await this.database.first(sql, [keys, before.at]));
  }

  private async read(statement: FeedStatement, given: Parameters): Promise<Rows> {
    const values = statement.values({ now: this.clock.now(), ...given });
    const rows = await this.database.rows<ItemRow | { marker: number; id: null }>(statement.sql, values);
    return { marker: rows[0]?.marker ?? 0, rows: rows.filter((row) => row.id !== null) };
  }
}
