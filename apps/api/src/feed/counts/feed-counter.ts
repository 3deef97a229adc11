import { NEW_COUNT_MAX, type NewCount } from '@investor-network/contract/feed';
import {
  CHILDREN_OF,
  COUNTED_DAYS,
  FACETS,
  filterFromQuery,
  TAG_LISTS,
  withoutPart,
  type FeedCounts,
  type FeedFilter,
  type FilterQuery,
  type NewCountQuery,
} from '@investor-network/contract/feed-filter';
import { tagTerm } from '@investor-network/contract/feed-terms';
import { ALWAYS, NEVER } from '@investor-network/contract/search-condition';
import { Injectable } from '@nestjs/common';
import { TypedFastBitSet } from 'typedfastbitset';
import { Clock, DAY } from '../../common/clock';
import { Database } from '../../database/database';
import { hiddenFromSql } from '../../members/member-sql';
import { conditionIn, FeedScopes, filterIn } from '../feed-scopes';
import { Arrivals } from './arrivals';
import { ITEMS_WITH_TERMS_SQL, ItemSet, type ItemWithTerms } from './item-set';

/** The items that a filter sheet counts, before any filter. */
interface Countable {
  items: ItemSet;
  slots: TypedFastBitSet;
}

const REMOVABLE = ['topics', 'regions', 'industries', 'search'] as const;

@Injectable()
export class FeedCounter {
  constructor(
    private readonly database: Database,
    private readonly scopes: FeedScopes,
    private readonly arrivals: Arrivals,
    private readonly clock: Clock,
  ) {}

  async facets(memberId: string, query: FilterQuery): Promise<FeedCounts> {
    const scope = await this.scopes.of(memberId, query);
    const { items, slots } = await (query.scope === 'saved' ? this.saved(memberId) : this.recent(memberId));
    const select = (filter: FeedFilter) =>
      items.select(conditionIn({ companies: scope.companies }, filter)).intersection(slots);
    const chosen = filterFromQuery(query);
    const filter = filterIn(scope, chosen);
    const unfaceted = select(FACETS.reduce(withoutPart, filter));
    const tagsOnly = { ...filter, search: '' };

    const lists = FACETS.flatMap((facet) => {
      const others = items.select(conditionIn({}, withoutPart(tagsOnly, facet))).intersection(unfaceted);
      return [facet, CHILDREN_OF[facet]].map((list) => {
        const counts = TAG_LISTS[list].map(
          (id) => [id, items.countWithTag(others, tagTerm(list, id))] as const,
        );
        return [list, Object.fromEntries(counts)] as const;
      });
    });
    const total = items.select(conditionIn({}, tagsOnly)).intersection_size(unfaceted);
    const counts = { total, ...Object.fromEntries(lists) } as Omit<FeedCounts, 'bestRemoval'>;
    if (total > 0) return { ...counts, bestRemoval: null };

    // In For you, removing a chip brings the profile's values back.
    const best = REMOVABLE.map((part) => ({
      part,
      count: select(filterIn(scope, withoutPart(chosen, part))).size(),
    })).reduce((most, removal) => (removal.count > most.count ? removal : most));
    return { ...counts, bestRemoval: best.count > 0 ? best : null };
  }

  /** What an item must meet to be new in a list. Nothing reaches Saved by itself. */
  async conditionOfNew(memberId: string, query: FilterQuery) {
    if (query.scope === 'saved') return NEVER;
    return conditionIn(await this.scopes.of(memberId, query), filterFromQuery(query));
  }

  async newCount(memberId: string, query: NewCountQuery): Promise<NewCount> {
    const condition = await this.conditionOfNew(memberId, query);
    const arrived = await this.arrivals.for(memberId);
    return { count: arrived.count(query.since, condition, NEW_COUNT_MAX), marker: arrived.marker };
  }

  private async recent(memberId: string): Promise<Countable> {
    const { items, isShown } = await this.arrivals.for(memberId);
    const from = this.clock.fromNow(-COUNTED_DAYS * DAY).getTime();
    const slots = new TypedFastBitSet();
    items.select(ALWAYS).forEach((slot) => {
      const item = items.at(slot);
      if (item.publishedAt > from && isShown(item)) slots.add(slot);
    });
    return { items, slots };
  }

  private async saved(memberId: string): Promise<Countable> {
    const rows = await this.database.rows<ItemWithTerms>(
      `${ITEMS_WITH_TERMS_SQL} WHERE id = ANY (ARRAY(SELECT item_id FROM feed_saves WHERE member_id = $1))
       AND origin_ids[1] NOT IN (${hiddenFromSql('$1')})`,
      [memberId],
    );
    const items = new ItemSet();
    return { items, slots: new TypedFastBitSet(rows.map((row) => items.add(row))) };
  }
}
