import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { filterCondition } from '@investor-network/contract/feed-terms';
import { isolated } from '@investor-network/contract/isolated';
import type { Condition } from '@investor-network/contract/search-condition';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { inSlices } from '../common/in-slices';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { Arrivals } from './counts/arrivals';
import type { CountedItem } from './counts/item-set';
import { RecentItems } from './counts/recent-items';
import { wholeFilter } from './feed-views';
import type { IndexItem } from './index-item';

const ALERT = defineJob<{ ids: string[] }>('feed.alerts');
const ITEMS_A_JOB = 64;
/** An older item is no longer news, however late it arrives. */
const OLDEST = 2 * DAY;
const FOLD = { key: 'alerts', noun: 'more alerts', afterPerHour: 5 };

const keyOf = (itemId: string) => `alert ${itemId}`;

interface AlertingView {
  memberId: string;
  name: string;
  alertOnNews: boolean;
}

/** Views with the same filter, which is tested once for all of them. */
interface ViewGroup {
  condition: Condition;
  views: AlertingView[];
}

interface Candidate {
  slot: number;
  item: CountedItem;
  /** The title of each member's notice. A follow comes before a view. */
  titles: Map<string, string>;
}

const isProject = ({ item }: Candidate) => item.expiresAt !== null;

/** Tells members when a story or a newly listed project fits one of their follows or views. */
@Injectable()
export class FeedAlerts implements OnModuleInit {
  private loadedViews?: { revisions: string; groups: ViewGroup[] };

  constructor(
    private readonly database: Database,
    private readonly recent: RecentItems,
    private readonly arrivals: Arrivals,
    private readonly notices: NoticesService,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(ALERT, ({ ids }) => this.match(ids));
  }

  /** A story alerts each member once, however often it is raised. A project's earlier listing makes way. */
  async raise(items: IndexItem[]): Promise<void> {
    const due = items.filter(({ publishedAt }) => publishedAt > this.clock.fromNow(-OLDEST));
    await this.withdraw(due.filter(({ kind }) => kind === 'project').map(({ id }) => id));
    const ids = due.sort((one, other) => +one.publishedAt - +other.publishedAt).map(({ id }) => id);
    for (let start = 0; start < ids.length; start += ITEMS_A_JOB)
      await this.jobs.enqueue(ALERT, { ids: ids.slice(start, start + ITEMS_A_JOB) });
  }

  async withdraw(ids: string[]): Promise<void> {
    if (ids.length > 0) await this.notices.withdraw(ids.map(keyOf));
  }

  private async match(ids: string[]): Promise<void> {
    const follows = await this.database.rows<{ id: string; memberId: string; name: string }>(
      `SELECT item.id, member_id AS "memberId", name FROM feed_index item, LATERAL (
         SELECT * FROM feed_follows WHERE alert AND keys && feed_name_keys(terms) OFFSET 0
       ) follow WHERE item.id = ANY($1) ORDER BY name`,
      [ids],
    );
    const groups = await this.viewGroups();
    if (follows.length + groups.length === 0) return;

    const { items } = await this.recent.current();
    const slots = ids.map((id) => items.slotOf(id)).filter((slot) => slot !== undefined);
    const candidates = slots.map((slot): Candidate => ({ slot, item: items.at(slot), titles: new Map() }));
    const canBeNew = await this.arrivals.audienceOf(candidates.map(({ item }) => item));
    const offer = ({ item, titles }: Candidate, memberId: string, title: string) => {
      if (!titles.has(memberId) && canBeNew(item, memberId)) titles.set(memberId, title);
    };

    const byId = new Map(candidates.map((candidate) => [candidate.item.id, candidate]));
    await inSlices(follows, ({ id, memberId, name }) => {
      const candidate = byId.get(id);
      if (candidate)
        offer(
          candidate,
          memberId,
          `${isProject(candidate) ? 'New project' : 'News'} about ${isolated(name)}`,
        );
    });
    const meeting = items.matcher(candidates);
    await inSlices(groups, ({ condition, views }) => {
      for (const candidate of meeting(condition)) {
        for (const { memberId, name, alertOnNews } of views) {
          if (isProject(candidate)) offer(candidate, memberId, `New project in ${isolated(name)}`);
          else if (alertOnNews) offer(candidate, memberId, `News in ${isolated(name)}`);
        }
      }
    });
    for (const candidate of candidates) if (candidate.titles.size > 0) await this.send(candidate);
  }

  /** One item at a time across all instances, so that each member's alerts of the hour are counted right. */
  private send(candidate: Candidate): Promise<void> {
    const { item, titles } = candidate;
    return this.database.lock('feed alerts', async () => {
      // The row's lock makes a removal wait, so that it finds these notices to withdraw.
      const stored = await this.database.first<{ card: { headline?: string; title?: string } }>(
        'SELECT cards[1]::json AS card FROM feed_items JOIN feed_index USING (id) WHERE id = $1 FOR KEY SHARE OF feed_items',
        [item.id],
      );
      if (!stored) return;
      await this.notices.send([...titles.keys()], {
        key: keyOf(item.id),
        kind: 'alert',
        title: (memberId) => titles.get(memberId) ?? '',
        body: stored.card.headline ?? stored.card.title ?? '',
        path: `/${isProject(candidate) ? 'projects' : 'news'}/${item.id}`,
        aboutMemberId: isProject(candidate) ? item.originIds[0] : undefined,
        fold: FOLD,
      });
    });
  }

  /** Read again only when one has been added, changed or deleted. */
  private async viewGroups(): Promise<ViewGroup[]> {
    const { revisions } = await this.database.one<{ revisions: string }>(
      `SELECT concat(count(*), ' ', sum(revision)) AS revisions FROM feed_views WHERE alert`,
    );
    if (this.loadedViews?.revisions === revisions) return this.loadedViews.groups;
    const rows = await this.database.rows<{ filter: Partial<FeedFilter>; views: AlertingView[] }>(
      `SELECT filter::jsonb,
         json_agg(json_build_object('memberId', member_id, 'name', name, 'alertOnNews', alert_on_news) ORDER BY name) AS views
       FROM feed_views WHERE alert GROUP BY 1 ORDER BY min(name)`,
    );
    const groups: ViewGroup[] = [];
    await inSlices(rows, ({ filter, views }) =>
      groups.push({ condition: filterCondition(wholeFilter(filter)), views }),
    );
    this.loadedViews = { revisions, groups };
    return groups;
  }
}
