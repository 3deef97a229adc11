import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Subject } from 'rxjs';
import { Clock, DAY } from '../../common/clock';
import { Database } from '../../database/database';
import { MARKER_SQL } from '../visibility-sql';
import { ITEMS_WITH_TERMS_SQL, ItemSet, type ItemWithTerms } from './item-set';

/** Nothing that arrived earlier counts as new. */
export const NEW_FOR = 30 * DAY;
const MOST_ITEMS = 100_000;
/** Slots are never reused. Once this many more are taken, or a day has passed, the items are loaded afresh. */
const SPARE_SLOTS = 20_000;
/** Few enough that adding them does not hold up other requests. */
const ITEMS_A_READ = 100;

/** The items in memory, with all that arrived up to the marker and nothing later. */
export interface Recent {
  items: ItemSet;
  marker: number;
}

/** A version of an item that came (1) or went (-1). */
export interface Change {
  slot: number;
  step: 1 | -1;
}

interface Loaded extends Recent {
  /** The transactions whose changes are in. */
  snapshot: string;
  usableUntil: Date;
  mostSlots: number;
}

interface Reading {
  snapshot: string;
  marker: number;
  ids: string[];
}

const reading = (name: string, ids: string) => ({
  name,
  text: `SELECT pg_current_snapshot()::text AS snapshot, ${MARKER_SQL} AS marker, to_json(ARRAY(${ids})) AS ids`,
});

const RECENT = reading(
  'feed-recent',
  `SELECT item.id FROM feed_batches batch JOIN feed_items item ON batch_id = batch.id
   WHERE arrived_at > $1 ORDER BY arrival DESC LIMIT ${MOST_ITEMS}`,
);

// Transactions commit in any order, so this also asks for those that were still open at the last reading.
// The upper bound leaves out the ids that a backup brought from another server.
const CHANGED = reading(
  'feed-changed',
  `SELECT DISTINCT item_id FROM feed_changes
   WHERE transaction_id BETWEEN pg_snapshot_xmin($1) AND pg_snapshot_xmax(pg_current_snapshot())
     AND NOT pg_visible_in_snapshot(transaction_id, $1)`,
);

/** This instance's copy of the last 30 days' arrivals, in which all counting is done. It is loaded on first use. */
@Injectable()
export class RecentItems {
  /** As soon as they are made. Without `changes`, everything was loaded afresh. */
  readonly changed = new Subject<{ items: ItemSet; changes?: Change[] }>();
  private readonly lock = pLimit(1);
  private waiting?: Promise<Recent>;
  private loaded?: Loaded;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** With all that was committed before the call. Callers share the work, so do not call it in a transaction. */
  current(): Promise<Recent> {
    this.waiting ??= this.lock(() => {
      this.waiting = undefined;
      return this.catchUp();
    });
    return this.waiting;
  }

  private async catchUp(): Promise<Recent> {
    const { loaded } = this;
    if (!loaded || loaded.usableUntil < this.clock.now()) return this.load();
    const { snapshot, marker, ids } = await this.database.one<Reading>(CHANGED, [loaded.snapshot]);
    const { items } = loaded;
    if (items.slotCount + ids.length > loaded.mostSlots) return this.load();

    // All are read before any is applied, so that no count sees half of a batch.
    const rows: ItemWithTerms[] = [];
    for await (const row of this.read(ids, marker)) rows.push(row);
    const gone = ids.map((id) => items.remove(id)).filter((slot) => slot !== undefined);
    const changes = [
      ...gone.map((slot): Change => ({ slot, step: -1 })),
      ...rows.map((row): Change => ({ slot: items.add(row), step: 1 })),
    ];
    Object.assign(loaded, { snapshot, marker });
    if (changes.length > 0) this.changed.next({ items, changes });
    return loaded;
  }

  private async load(): Promise<Recent> {
    this.loaded = undefined;
    const { snapshot, marker, ids } = await this.database.one<Reading>(RECENT, [
      this.clock.fromNow(-NEW_FOR),
    ]);
    const usableUntil = this.clock.fromNow(DAY);
    const items = new ItemSet(usableUntil.getTime() - NEW_FOR);
    for await (const row of this.read(ids.reverse(), marker)) items.add(row);
    this.loaded = { items, marker, snapshot, usableUntil, mostSlots: items.slotCount + SPARE_SLOTS };
    this.changed.next({ items });
    return this.loaded;
  }

  /** An item that has arrived again since the marker is left for the next reading. */
  private async *read(ids: string[], marker: number): AsyncGenerator<ItemWithTerms> {
    for (let start = 0; start < ids.length; start += ITEMS_A_READ) {
      yield* await this.database.rows<ItemWithTerms>(
        `${ITEMS_WITH_TERMS_SQL} WHERE id = ANY($1) AND arrival <= $2 AND arrived_at > $3 ORDER BY arrival`,
        [ids.slice(start, start + ITEMS_A_READ), marker, this.clock.fromNow(-NEW_FOR)],
      );
    }
  }
}
