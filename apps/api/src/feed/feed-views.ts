import type { FeedFilter } from '@investor-network/contract/feed-filter';
import {
  type FeedView,
  VIEW_LIMITS,
  type ViewChange,
  type ViewForm,
} from '@investor-network/contract/feed-views';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, conflict, notFound } from '../common/errors';
import { Database } from '../database/database';
import { violates } from '../database/database-errors';
import { AccountData } from '../members/account-data';
import { MARKER } from './conditions';
import { countOfNew } from './count-statements';
import { FeedQueries, filterParameters } from './feed-queries';
import { statement } from './statement';

const VIEWS = statement(
  'views',
  `SELECT id, name, filter, alert, false AS "alertOnNews", seen_marker AS "seenMarker", ${countOfNew('view.seen_marker', 'view.')} AS "newCount"
   FROM feed_views view WHERE member_id = :member AND id = coalesce(:view, id) ORDER BY position`,
);

const FILTER_COLUMNS = 'filter, kind_bits, industry_bits, region_bits, topic_bits, words';
const filterFrom = (parameter: string) =>
  `SELECT ${FILTER_COLUMNS} FROM json_populate_record(NULL::feed_views, ${parameter})`;
const storedFilter = (filter: FeedFilter) => JSON.stringify({ filter, ...filterParameters(filter) });

function explainTakenName(error: unknown): never {
  const message = 'You already have a view with this name';
  throw violates(error, 'feed_views_by_name')
    ? new ApiError(409, 'conflict', message, { name: message })
    : error;
}

/** A member's named filters. */
@Injectable()
export class FeedViews implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly queries: FeedQueries,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.accountData.register({ name: 'views', download: (memberId) => this.list(memberId) });
  }

  list(memberId: string): Promise<FeedView[]> {
    return this.queries.rows(VIEWS, memberId);
  }

  async create(memberId: string, { name, filter, alert }: ViewForm): Promise<FeedView> {
    const created = await this.database
      .transaction(async () => {
        // Requests take turns, so that they cannot pass the limit together.
        await this.database.rows('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [memberId]);
        return this.database.first<{ id: string }>(
          `INSERT INTO feed_views (member_id, name, alert, seen_marker, ${FILTER_COLUMNS})
           SELECT $1, $2, $3, ${MARKER}, * FROM (${filterFrom('$4')}) given
           WHERE (SELECT count(*) FROM feed_views WHERE member_id = $1) < $5 RETURNING id`,
          [memberId, name, alert, storedFilter(filter), VIEW_LIMITS.perMember],
        );
      })
      .catch(explainTakenName);
    if (!created)
      throw conflict(`You can keep ${VIEW_LIMITS.perMember} views. Delete one first`, 'too_many_views');
    return this.find(memberId, created.id);
  }

  async change(
    memberId: string,
    id: string,
    { name, filter, alert, seenMarker }: ViewChange,
  ): Promise<FeedView> {
    await this.database
      .rows(
        `UPDATE feed_views SET name = coalesce($3, name), alert = coalesce($4, alert),
           seen_marker = greatest(seen_marker, least($5::bigint, ${MARKER}))
           ${filter ? `, (${FILTER_COLUMNS}) = (${filterFrom('$6')})` : ''}
         WHERE member_id = $1 AND id = $2`,
        [memberId, id, name, alert, seenMarker ?? 0, ...(filter ? [storedFilter(filter)] : [])],
      )
      .catch(explainTakenName);
    return this.find(memberId, id);
  }

  async delete(memberId: string, id: string): Promise<void> {
    await this.database.rows('DELETE FROM feed_views WHERE member_id = $1 AND id = $2', [memberId, id]);
  }

  private async find(memberId: string, id: string): Promise<FeedView> {
    const [view] = await this.queries.rows<FeedView>(VIEWS, memberId, { view: id });
    if (!view) throw notFound('view');
    return view;
  }
}
