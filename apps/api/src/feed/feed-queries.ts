import {
  type FeedFilter,
  filterFromQuery,
  type FilterQuery,
  withInterests,
} from '@investor-network/contract/feed-filter';
import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import type { QueryResultRow } from 'pg';
import { Clock, DAY } from '../common/clock';
import { Database } from '../database/database';
import { plainWords } from './search-terms';
import type { FeedStatement, Parameters } from './statement';
import { bitsOf, placesOfFilter } from './tag-bits';

const NEW_FOR = 30 * DAY;
const INTERESTS = { name: 'feed-interests', text: 'SELECT industries, regions FROM members WHERE id = $1' };

/** A filter as the statements and the stored views take it. */
export const filterParameters = (filter: FeedFilter) => ({
  ...bitsOf(placesOfFilter(filter)),
  words: plainWords(filter.search),
});

/** Runs the feed's statements for a member. */
@Injectable()
export class FeedQueries {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async filterOf(memberId: string, query: FilterQuery): Promise<FeedFilter> {
    const filter = filterFromQuery(query);
    if (query.scope !== 'for-you') return filter;
    return withInterests(filter, await this.database.one<Omit<Tags, 'topics'>>(INTERESTS, [memberId]));
  }

  rows<Row extends QueryResultRow>(statement: FeedStatement, member: string, given: Parameters = {}) {
    const now = this.clock.now();
    const all = { member, now, new_from: new Date(now.getTime() - NEW_FOR), ...given };
    return this.database.rows<Row>(statement.sql, statement.values(all));
  }

  /** For a statement that always gives a row. */
  async one<Row extends QueryResultRow>(statement: FeedStatement, member: string, given: Parameters) {
    const [row] = await this.rows<Row>(statement, member, given);
    if (!row) throw new Error(`${statement.sql.name} gave no row`);
    return row;
  }
}
