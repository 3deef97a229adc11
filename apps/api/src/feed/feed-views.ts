import { NEW_COUNT_MAX } from '@investor-network/contract/feed';
import { NO_FILTER, type FeedFilter } from '@investor-network/contract/feed-filter';
import { filterCondition } from '@investor-network/contract/feed-terms';
import {
  type FeedView,
  VIEW_LIMITS,
  type ViewChange,
  type ViewForm,
} from '@investor-network/contract/feed-views';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, conflict, notFound } from '../common/errors';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { violates } from '../database/database-errors';
import { AccountData } from '../members/account-data';
import { Arrivals } from './counts/arrivals';
import { CHOICES_CHANGED } from './feed-events';
import { MARKER_SQL } from './visibility-sql';

type StoredView = Omit<FeedView, 'newCount'>;

const VIEWS = {
  name: 'feed-views',
  text: `SELECT id, name, filter, alert, alert_on_news AS "alertOnNews", seen_marker AS "seenMarker"
    FROM feed_views WHERE member_id = $1 ORDER BY position`,
};

/** A stored filter lacks the lists that were added after it was saved. */
export const wholeFilter = (stored: Partial<FeedFilter>): FeedFilter => ({ ...NO_FILTER, ...stored });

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
    private readonly arrivals: Arrivals,
    private readonly broadcast: Broadcast,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.accountData.register({ name: 'views', download: (memberId) => this.stored(memberId) });
  }

  async list(memberId: string): Promise<FeedView[]> {
    return this.withCounts(memberId, await this.stored(memberId));
  }

  /** Each view with what an item must meet to be in it. */
  async conditions(memberId: string) {
    return (await this.stored(memberId)).map((view) => ({
      ...view,
      condition: filterCondition(view.filter),
    }));
  }

  async create(memberId: string, { name, filter, alert, alertOnNews }: ViewForm): Promise<FeedView> {
    const created = await this.lockViews(memberId, () =>
      this.database.first<{ id: string }>(
        `INSERT INTO feed_views (member_id, name, filter, alert, alert_on_news, seen_marker)
         SELECT $1, $2, $3, $4, $5, ${MARKER_SQL}
         WHERE (SELECT count(*) FROM feed_views WHERE member_id = $1) < $6 RETURNING id`,
        [memberId, name, filter, alert, alertOnNews, VIEW_LIMITS.perMember],
      ),
    );
    if (!created)
      throw conflict(`You can keep ${VIEW_LIMITS.perMember} views. Delete one first`, 'too_many_views');
    return this.get(memberId, created.id);
  }

  async change(memberId: string, id: string, { seenMarker = 0, ...change }: ViewChange): Promise<FeedView> {
    await this.lockViews(memberId, () =>
      this.database.rows(
        `UPDATE feed_views SET name = coalesce($3, name), filter = coalesce($4, filter), alert = coalesce($5, alert),
           alert_on_news = coalesce($6, alert_on_news),
           seen_marker = greatest(seen_marker, least($7::bigint, ${MARKER_SQL}))
         WHERE member_id = $1 AND id = $2`,
        [memberId, id, change.name, change.filter, change.alert, change.alertOnNews, seenMarker],
      ),
    );
    return this.get(memberId, id);
  }

  async delete(memberId: string, id: string): Promise<void> {
    await this.lockViews(memberId, () =>
      this.database.rows('DELETE FROM feed_views WHERE member_id = $1 AND id = $2', [memberId, id]),
    );
  }

  /** Alerts and live counts hear of the change in the same commit. */
  private lockViews<Result>(memberId: string, change: () => Promise<Result>): Promise<Result> {
    return this.database
      .lock(`views of ${memberId}`, async () => {
        await this.broadcast.send(CHOICES_CHANGED, { memberId });
        return change();
      })
      .catch(explainTakenName);
  }

  private async get(memberId: string, id: string): Promise<FeedView> {
    const stored = (await this.stored(memberId)).filter((view) => view.id === id);
    const [view] = await this.withCounts(memberId, stored);
    if (!view) throw notFound('view');
    return view;
  }

  private async stored(memberId: string): Promise<StoredView[]> {
    const views = await this.database.rows<StoredView>(VIEWS, [memberId]);
    return views.map((view) => ({ ...view, filter: wholeFilter(view.filter) }));
  }

  private async withCounts(memberId: string, views: StoredView[]): Promise<FeedView[]> {
    if (views.length === 0) return [];
    const arrived = await this.arrivals.for(memberId);
    return views.map((view) => ({
      ...view,
      newCount: arrived.count(view.seenMarker, filterCondition(view.filter), NEW_COUNT_MAX),
    }));
  }
}
