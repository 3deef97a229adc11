import type { NewCount } from '@investor-network/contract/feed';
import {
  COUNTED_DAYS,
  type FeedCounts,
  type FeedFilter,
  type FilterQuery,
  type NewCountQuery,
} from '@investor-network/contract/feed-filter';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { COUNT_STATEMENTS, NEW_COUNT } from './count-statements';
import { FeedQueries, filterParameters } from './feed-queries';
import { searchSpan } from './search-terms';
import { tally } from './tally';

@Injectable()
export class FeedCounter {
  constructor(
    private readonly queries: FeedQueries,
    private readonly clock: Clock,
  ) {}

  async facets(memberId: string, query: FilterQuery): Promise<FeedCounts> {
    const filter = await this.queries.filterOf(memberId, query);
    const { counts, without } = await this.tally(memberId, filter, query);
    if (counts.total > 0) return { ...counts, bestRemoval: null };

    // In For you, removing a chip brings the profile's values back, so that filter is counted afresh.
    const countWithout = async (change: Partial<FilterQuery>) => {
      const widened = await this.queries.filterOf(memberId, { ...query, ...change });
      return (await this.tally(memberId, widened, query)).counts.total;
    };
    const isForYou = query.scope === 'for-you';
    const removals = [
      { part: 'topics', count: without.topics },
      { part: 'regions', count: isForYou ? await countWithout({ region: [] }) : without.regions },
      { part: 'industries', count: isForYou ? await countWithout({ industry: [] }) : without.industries },
      { part: 'search', count: filter.search === '' ? 0 : await countWithout({ q: '' }) },
    ] as const;
    const best = removals.reduce((most, removal) => (removal.count > most.count ? removal : most));
    return { ...counts, bestRemoval: best.count > 0 ? best : null };
  }

  async arrivals(memberId: string, query: NewCountQuery): Promise<NewCount> {
    const filter = await this.queries.filterOf(memberId, query);
    const { count, marker } = await this.queries.one<NewCount>(NEW_COUNT, memberId, {
      ...filterParameters(filter),
      since: query.since,
    });
    // Nothing reaches the Saved page by itself.
    return { count: query.scope === 'saved' ? 0 : count, marker };
  }

  private async tally(memberId: string, filter: FeedFilter, { scope }: FilterQuery) {
    const from = this.clock.fromNow(-COUNTED_DAYS * DAY);
    const counted = scope === 'saved' ? 'saved' : filter.search === '' ? 'recent' : 'search';
    const { tags } = await this.queries.one<{ tags: string | null }>(COUNT_STATEMENTS[counted], memberId, {
      ...filterParameters(filter),
      from,
      span: searchSpan(from, this.clock.now()),
    });
    return tally(Buffer.from(tags ?? '', 'base64'), filter);
  }
}
