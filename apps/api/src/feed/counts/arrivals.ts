import type { Condition } from '@investor-network/contract/search-condition';
import { Injectable } from '@nestjs/common';
import type { TypedFastBitSet } from 'typedfastbitset';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { blockedFromSql, hiddenByBlockSql, INVISIBLE_SQL, memberRowsSql } from '../../members/member-sql';
import { mutedBySql, unwantedBySql } from '../visibility-sql';
import type { CountedItem, ItemSet } from './item-set';
import { NEW_FOR, RecentItems, type Recent } from './recent-items';

const UNWANTED = { name: 'feed-unwanted', text: `SELECT to_json(ARRAY(${unwantedBySql('$1')})) AS ids` };
/** Those whom nobody may read are listed once, under a null id. */
const UNWANTED_BY_EACH = `
  SELECT reader.id, to_json(ARRAY(${hiddenByBlockSql('reader.id')} UNION ALL ${mutedBySql('reader.id')})) AS ids
  FROM unnest($1::uuid[]) reader (id)
  UNION ALL SELECT NULL, to_json(ARRAY(${INVISIBLE_SQL}))`;

/** For each source or member, who is not shown their items. Null stands for everyone. */
const UNWANTED_BY_WHOM = `
  SELECT source_id AS origin, json_agg(member_id) AS "memberIds" FROM feed_mutes WHERE source_id = ANY($1) GROUP BY 1
  UNION ALL
  SELECT member.id, CASE WHEN is_visible THEN to_json(ARRAY(${blockedFromSql('member.id')})) END
  FROM ${memberRowsSql} member WHERE id = ANY($1)`;

const isShown = (item: CountedItem, now: number, isUnwanted: (origin: string) => boolean) =>
  (item.expiresAt === null || item.expiresAt > now) && !item.originIds.every(isUnwanted);

const isNewTo = (memberId: string, item: CountedItem, now: number) =>
  item.originIds[0] !== memberId && item.arrivedAt > now - NEW_FOR;

/** The recent items as one member sees them. Use it at once: the items go on changing. */
export interface MemberArrivals {
  items: ItemSet;
  marker: number;
  isShown: (item: CountedItem) => boolean;
  /** Others' items that meet the condition and arrived after the marker, in about the order of their arrival. */
  since(marker: number, condition: Condition): CountedItem[];
  /** How many those are, up to `most`. */
  count(marker: number, condition: Condition, most: number): number;
}

/** What is new to whom. Counts, lists of new items and alerts all ask here. Do not call it in a transaction. */
@Injectable()
export class Arrivals {
  constructor(
    private readonly database: Database,
    private readonly recent: RecentItems,
    private readonly clock: Clock,
  ) {}

  /** For one member and many items. */
  async for(memberId: string): Promise<MemberArrivals> {
    const unwanted = new Set((await this.database.one<{ ids: string[] }>(UNWANTED, [memberId])).ids);
    return this.seenBy(memberId, (origin) => unwanted.has(origin), await this.recent.current());
  }

  /** The same for each of several members. */
  async forEach(memberIds: string[]): Promise<(memberId: string) => MemberArrivals> {
    const rows = await this.database.rows<{ id: string | null; ids: string[] }>(UNWANTED_BY_EACH, [
      memberIds,
    ]);
    const unwanted = new Map(rows.map(({ id, ids }) => [id, new Set(ids)]));
    const recent = await this.recent.current();
    return (memberId) => {
      const sets = [unwanted.get(memberId), unwanted.get(null)];
      return this.seenBy(memberId, (origin) => sets.some((set) => set?.has(origin)), recent);
    };
  }

  /** For a few items and many members: whether an item can be new to a member. */
  async audienceOf(items: CountedItem[]): Promise<(item: CountedItem, memberId: string) => boolean> {
    const rows = await this.database.rows<{ origin: string; memberIds: string[] | null }>(UNWANTED_BY_WHOM, [
      [...new Set(items.flatMap(({ originIds }) => originIds))],
    ]);
    const unwantedBy = new Map(
      rows.map(({ origin, memberIds }) => [origin, memberIds && new Set(memberIds)]),
    );
    const now = this.clock.now().getTime();
    return (item, memberId) =>
      isNewTo(memberId, item, now) &&
      isShown(item, now, (origin) => {
        const members = unwantedBy.get(origin);
        return members === null || members?.has(memberId) === true;
      });
  }

  private seenBy(
    memberId: string,
    isUnwanted: (origin: string) => boolean,
    { items, marker }: Recent,
  ): MemberArrivals {
    const now = this.clock.now().getTime();
    const isNewSince = (seen: number) => (item: CountedItem) =>
      item.arrival > seen && isNewTo(memberId, item, now) && isShown(item, now, isUnwanted);
    const itemsIn = (slots: TypedFastBitSet) => slots.array().map((slot) => items.at(slot));
    let doubtful: TypedFastBitSet | undefined;
    return {
      items,
      marker,
      isShown: (item) => isShown(item, now, isUnwanted),
      since: (seen, condition) => itemsIn(items.select(condition, seen)).filter(isNewSince(seen)),
      count(seen, condition, most) {
        doubtful ??= items.doubtful((origin) => origin === memberId || isUnwanted(origin));
        const selected = items.select(condition, seen);
        const certain = selected.difference_size(doubtful);
        if (certain >= most) return most;
        return Math.min(
          most,
          certain + itemsIn(selected.intersection(doubtful)).filter(isNewSince(seen)).length,
        );
      },
    };
  }
}
