import { isolated } from '@investor-network/contract/isolated';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { inSlices } from '../common/in-slices';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import type { Occasion } from '../notices/new-notice';
import { NoticesService } from '../notices/notices.service';
import { AlertingViews } from './alerting-views';
import { Arrivals } from './counts/arrivals';
import type { CountedItem } from './counts/item-set';
import { RecentItems } from './counts/recent-items';
import type { IndexItem } from './index-item';

const ALERT = defineJob<{ ids: string[] }>('feed.alerts', 'alerts');
const ITEMS_A_JOB = 64;
const NOTICES_A_COMMIT = 2000;
/** An older item is no longer news, however late it arrives. */
const OLDEST = 2 * DAY;
const FOLD = { key: 'alerts', noun: 'more alerts', afterPerHour: 5 };

const keyOf = (itemId: string) => `alert ${itemId}`;

/** The row's lock makes a removal wait, so that it finds the notices to withdraw. */
const ORIGIN_CARDS = `
  SELECT id, card::json, to_json(ARRAY(SELECT member_id FROM feed_mutes WHERE source_id = origin_id)) AS "mutedBy"
  FROM feed_items JOIN feed_index USING (id), unnest(cards, origin_ids) WITH ORDINALITY report (card, origin_id, rank)
  WHERE id = ANY($1) AND origin_id IS NOT NULL ORDER BY id, rank FOR KEY SHARE OF feed_items`;

interface OriginCard {
  id: string;
  card: { headline?: string; title?: string };
  mutedBy: string[];
}

interface Candidate {
  slot: number;
  item: CountedItem;
  /** The title of each member's notice. A follow comes before a view. */
  titles: Map<string, string>;
}

const isProject = ({ item }: Candidate) => item.expiresAt !== null;

/** Each member is told in the words of the first source that they have not muted, as their feed shows it. */
function occasionsOf(candidate: Candidate, cards: OriginCard[], told: string[]): Occasion[] {
  const { item } = candidate;
  const settled = new Set(told);
  return cards.flatMap(({ card, mutedBy }) => {
    const muting = new Set(mutedBy);
    const titles = new Map([...candidate.titles].filter(([id]) => !settled.has(id) && !muting.has(id)));
    if (titles.size === 0) return [];
    for (const memberId of titles.keys()) settled.add(memberId);
    return {
      key: keyOf(item.id),
      titles,
      body: card.headline ?? card.title ?? '',
      path: `/${isProject(candidate) ? 'projects' : 'news'}/${item.id}`,
      aboutMemberId: isProject(candidate) ? item.originIds[0] : undefined,
    };
  });
}

/** Splits the candidates into runs that stop soon after `NOTICES_A_COMMIT`, and leaves out those for nobody. */
function* runsOf(candidates: Candidate[]): Generator<Candidate[]> {
  let run: Candidate[] = [];
  for (const candidate of candidates.filter(({ titles }) => titles.size > 0)) {
    run.push(candidate);
    if (run.reduce((sum, { titles }) => sum + titles.size, 0) < NOTICES_A_COMMIT) continue;
    yield run;
    run = [];
  }
  if (run.length > 0) yield run;
}

/** Tells members when a story or a newly listed project fits one of their follows or views. */
@Injectable()
export class FeedAlerts implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly recent: RecentItems,
    private readonly arrivals: Arrivals,
    private readonly views: AlertingViews,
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
    const views = await this.views.current();
    if (follows.length + views.size === 0) return;

    const { items } = await this.recent.current();
    // After an outage the job may have waited for days.
    const oldest = this.clock.fromNow(-OLDEST).getTime();
    const slots = ids
      .flatMap((id) => items.slotOf(id) ?? [])
      .filter((slot) => items.at(slot).publishedAt > oldest);
    const possible = views.candidates(slots.map((slot) => items.tagsAt(slot)));
    if (follows.length + possible.length === 0) return;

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
    possible.sort((one, other) => (one.name < other.name ? -1 : 1));
    await inSlices(possible, ({ condition, memberId, name, alertOnNews }) => {
      for (const candidate of meeting(condition)) {
        if (isProject(candidate)) offer(candidate, memberId, `New project in ${isolated(name)}`);
        else if (alertOnNews) offer(candidate, memberId, `News in ${isolated(name)}`);
      }
    });
    for (const run of runsOf(candidates)) await this.send(run);
  }

  /** Under one lock for all instances, so that each member's alerts of the hour are counted right. */
  private send(candidates: Candidate[]): Promise<void> {
    const ids = candidates.map(({ item }) => item.id);
    return this.database.lock('feed alerts', async () => {
      const cards = await this.database.rows<OriginCard>(ORIGIN_CARDS, [ids]);
      const told = await this.notices.recipientsOf(ids.map(keyOf));
      const occasions = candidates.flatMap((candidate) =>
        occasionsOf(
          candidate,
          cards.filter(({ id }) => id === candidate.item.id),
          told.find(({ key }) => key === keyOf(candidate.item.id))?.memberIds ?? [],
        ),
      );
      if (occasions.length > 0) await this.notices.sendAll({ kind: 'alert', fold: FOLD }, occasions);
    });
  }
}
