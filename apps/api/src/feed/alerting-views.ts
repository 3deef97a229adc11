import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { filterCondition } from '@investor-network/contract/feed-terms';
import type { Condition } from '@investor-network/contract/search-condition';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import pLimit from 'p-limit';
import { inSlices } from '../common/in-slices';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { ConditionIndex } from './counts/condition-index';
import { CHOICES_CHANGED } from './feed-events';
import { wholeFilter } from './feed-views';

export interface AlertingView {
  memberId: string;
  name: string;
  alertOnNews: boolean;
  condition: Condition;
}

type StoredView = Omit<AlertingView, 'condition'> & { filter: Partial<FeedFilter> };

interface Loaded {
  index: ConditionIndex<AlertingView>;
  byMember: Map<string, AlertingView[]>;
  /** The members whose views must be read again. */
  stale: Set<string>;
}

/** This instance's copy of all members' alerting views. It is loaded on first use. */
@Injectable()
export class AlertingViews implements OnModuleInit {
  private readonly lock = pLimit(1);
  private loaded?: Loaded;

  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(CHOICES_CHANGED, ({ memberId }) => this.loaded?.stale.add(memberId));
    this.broadcast.onGap(() => (this.loaded = undefined));
  }

  current(): Promise<ConditionIndex<AlertingView>> {
    return this.lock(async () => {
      const memberIds = this.loaded ? [...this.loaded.stale] : null;
      const loaded = (this.loaded ??= { index: new ConditionIndex(), byMember: new Map(), stale: new Set() });
      loaded.stale.clear();
      try {
        if (memberIds?.length !== 0) await this.read(loaded, memberIds);
      } catch (error) {
        this.loaded = undefined;
        throw error;
      }
      return loaded.index;
    });
  }

  /** The views of these members, or of all. */
  private async read({ index, byMember }: Loaded, memberIds: string[] | null): Promise<void> {
    const stored = await this.database.rows<StoredView>(
      `SELECT member_id AS "memberId", name, alert_on_news AS "alertOnNews", filter
       FROM feed_views WHERE alert AND ($1::uuid[] IS NULL OR member_id = ANY($1))`,
      [memberIds],
    );
    for (const memberId of memberIds ?? []) {
      for (const view of byMember.get(memberId) ?? []) index.delete(view);
      byMember.delete(memberId);
    }
    await inSlices(stored, ({ memberId, name, alertOnNews, filter }) => {
      const view = { memberId, name, alertOnNews, condition: filterCondition(wholeFilter(filter)) };
      index.add(view);
      byMember.set(memberId, [...(byMember.get(memberId) ?? []), view]);
    });
  }
}
