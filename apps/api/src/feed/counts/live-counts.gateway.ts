import { NEW_COUNT_MAX } from '@investor-network/contract/feed';
import type { NewCountQuery } from '@investor-network/contract/feed-filter';
import {
  FEED_COUNTS,
  FEED_WATCH,
  feedWatchSchema,
  type LiveCounts,
} from '@investor-network/contract/feed-live';
import type { Condition } from '@investor-network/contract/search-condition';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pLimit from 'p-limit';
import { asyncScheduler, Subject, Subscription, throttleTime } from 'rxjs';
import { inSlices } from '../../common/in-slices';
import { causeOf } from '../../common/operator-error';
import { Broadcast } from '../../common/realtime/broadcast';
import type { Connection } from '../../common/realtime/connection';
import { Sockets } from '../../common/realtime/sockets';
import { ACCESS_CHANGED, BLOCK_CHANGED } from '../../members/member-events';
import { CHOICES_CHANGED, INDEX_CHANGED } from '../feed-events';
import { FeedViews } from '../feed-views';
import { Arrivals } from './arrivals';
import { FeedCounter } from './feed-counter';
import type { ItemSet } from './item-set';
import { RecentItems, type Change } from './recent-items';

/** A burst of changes is read once a second. */
const PAUSE = 1000;
/** Thousands of apps reconnect at once after an outage. They wait here, and leave the database's connections to pages. */
const COUNTING_AT_ONCE = 4;
/** A count that has passed the most that is shown is not known exactly, so it stays there. */
const TOO_MANY = NEW_COUNT_MAX + 1;

interface Count {
  group: keyof LiveCounts;
  name: string;
  condition: Condition;
  since: number;
  value: number;
}

/** What one open app asked for. Each recount makes a new one, so that work under way for the old one is dropped. */
interface Watch {
  connection: Connection;
  lists: Record<string, NewCountQuery>;
  counted: Promise<void>;
  /** Missing until they are taken. */
  counts?: Count[];
  /** The same as the app is sent them. */
  shown: LiveCounts;
}

/** Without prototypes, V8 keeps the groups as hash tables, and does not make a class for each member's view ids. */
const noCounts = (): LiveCounts => ({
  lists: Object.create(null) as LiveCounts['lists'],
  views: Object.create(null) as LiveCounts['views'],
});

function show({ shown }: Watch, { group, name, value }: Count): void {
  shown[group][name] = Math.min(value, NEW_COUNT_MAX);
}

/** Keeps the counts of new items in open apps current. They are taken once, and then moved by each change. */
@Injectable()
export class LiveCountsGateway implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Feed');
  private readonly watches = new Map<Connection, Watch>();
  private readonly indexChanges = new Subject<void>();
  private readonly subscriptions = new Subscription();
  private readonly counting = pLimit(COUNTING_AT_ONCE);
  private readonly deliveryLock = pLimit(1);

  constructor(
    private readonly sockets: Sockets,
    private readonly broadcast: Broadcast,
    private readonly recent: RecentItems,
    private readonly arrivals: Arrivals,
    private readonly counter: FeedCounter,
    private readonly views: FeedViews,
  ) {}

  onModuleInit(): void {
    this.sockets.on(FEED_WATCH, feedWatchSchema, ({ lists }, connection) => {
      if (!this.watches.has(connection)) connection.onClose(() => this.watches.delete(connection));
      return this.watch(connection, lists).counted.then(() => this.latestCounts(connection));
    });
    for (const channel of [CHOICES_CHANGED, ACCESS_CHANGED])
      this.broadcast.on(channel, ({ memberId }) => this.recount(this.sockets.connectionsOf(memberId)));
    this.broadcast.on(BLOCK_CHANGED, ({ memberIds }) =>
      this.recount(memberIds.flatMap((memberId) => this.sockets.connectionsOf(memberId))),
    );
    this.broadcast.on(INDEX_CHANGED, () => this.indexChanges.next());
    this.broadcast.onGap(() => this.indexChanges.next());

    const throttled = this.indexChanges.pipe(
      throttleTime(PAUSE, asyncScheduler, { leading: true, trailing: true }),
    );
    this.subscriptions.add(
      throttled.subscribe(() => this.watches.size > 0 && this.inBackground(this.recent.current())),
    );
    this.subscriptions.add(
      this.recent.changed.subscribe(({ items, changes }) => {
        // Counts that are taken from here on include these changes.
        const counted = [...this.watches.values()].filter(({ counts }) => counts);
        const recountAll = () => this.recount(counted.map(({ connection }) => connection));
        if (!changes) recountAll();
        else if (counted.length > 0)
          this.inBackground(
            this.deliveryLock(() => this.deliver(items, changes, counted)),
            recountAll,
          );
      }),
    );
  }

  onModuleDestroy(): void {
    this.subscriptions.unsubscribe();
    this.counting.clearQueue();
  }

  /** Replaces the connection's watch, and takes its counts. */
  private watch(connection: Connection, lists: Watch['lists']): Watch {
    const watch: Watch = {
      connection,
      lists,
      shown: noCounts(),
      counted: this.counting(() => this.count(watch)),
    };
    this.watches.set(connection, watch);
    return watch;
  }

  private async count(watch: Watch): Promise<void> {
    if (!this.isCurrent(watch)) return;
    const memberId = watch.connection.caller.id;
    const wanted: Omit<Count, 'value'>[] = [];
    for (const [name, query] of Object.entries(watch.lists)) {
      const condition = await this.counter.conditionOfNew(memberId, query);
      wanted.push({ group: 'lists', name, condition, since: query.since });
    }
    for (const { id, condition, seenMarker } of await this.views.conditions(memberId))
      wanted.push({ group: 'views', name: id, condition, since: seenMarker });
    const arrived = await this.arrivals.for(memberId);
    watch.counts = wanted.map(({ group, name, condition, since }) => {
      const value = arrived.count(since, condition, TOO_MANY);
      return { group, name, condition, since, value };
    });
    for (const count of watch.counts) show(watch, count);
  }

  /** Those of the connection's last watch, so that the answer to an earlier one cannot undo them. */
  private async latestCounts(connection: Connection): Promise<LiveCounts> {
    const watch = this.watches.get(connection);
    await watch?.counted;
    return watch && !this.isCurrent(watch) ? this.latestCounts(connection) : (watch?.shown ?? noCounts());
  }

  private isCurrent(watch: Watch): boolean {
    return this.watches.get(watch.connection) === watch;
  }

  private recount(connections: Connection[]): void {
    for (const connection of connections) {
      const lists = this.watches.get(connection)?.lists;
      if (!lists) continue;
      const watch = this.watch(connection, lists);
      this.inBackground(watch.counted.then(() => this.send(watch)));
    }
  }

  private async deliver(items: ItemSet, changes: Change[], watches: Watch[]): Promise<void> {
    const changed = changes.map((change) => ({ ...change, item: items.at(change.slot) }));
    const canBeNew = await this.arrivals.audienceOf(changed.map(({ item }) => item));
    const meeting = items.matcher(changed);
    await inSlices(watches, (watch) => {
      let hasMoved = false;
      for (const count of watch.counts ?? []) {
        if (count.value >= TOO_MANY) continue;
        const before = count.value;
        for (const { item, step } of meeting(count.condition))
          if (item.arrival > count.since && canBeNew(item, watch.connection.caller.id)) count.value += step;
        count.value = Math.max(0, count.value);
        if (count.value === before) continue;
        show(watch, count);
        hasMoved = true;
      }
      if (hasMoved) this.send(watch);
    });
  }

  private send(watch: Watch): void {
    if (watch.counts && this.isCurrent(watch))
      watch.connection.send({ event: FEED_COUNTS, data: watch.shown });
  }

  private inBackground(work: Promise<unknown>, afterFailure?: () => void): void {
    work.catch((error: unknown) => {
      this.logger.warn(`Live counts: ${causeOf(error)}`);
      afterFailure?.();
    });
  }
}
