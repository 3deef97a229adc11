import type { FeedItem } from '@investor-network/contract/feed';
import type { FeedFilter, FeedQuery } from '@investor-network/contract/feed-filter';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage } from '../common/paging';
import type { JsonText } from '../common/route';
import { FeedQueries, filterParameters } from './feed-queries';
import { PAGE_STATEMENTS } from './page-statements';
import { searchTags, searchWindows } from './search-terms';
import type { FeedStatement, Parameters } from './statement';
import { bitOfKind, halvesOf, placesOfFilter } from './tag-bits';

/**
 * Passing over this many items costs about as much as reading one list. A filter of several lists first tries as
 * many of the newest items as its lists would cost, so it never pays much over twice the cheaper way.
 */
const TRIES_A_LIST = 50;
/** What so many items hardly match has nearly empty lists, and those are cheap. */
const MOST_TRIES = 8000;
const [POST, PROJECT] = [bitOfKind('post'), bitOfKind('project')];

interface ItemRow {
  marker: number;
  id: string;
  time: number;
  card: string;
  /** Null inside the transaction that puts the item. */
  arrival: number | null;
  saved: boolean;
  liked: boolean;
  kind_bits: number;
  like_count: number;
  comment_count: number;
  member: string | null;
}
type PageRow = ItemRow | { marker: number; id: null };

/** Adds the reader's own part to the stored JSON. Parsing and writing it all again would cost more than the query. */
function itemJson(row: ItemRow): string {
  const start = `${row.card.slice(0, -1)},"arrival":${row.arrival ?? row.marker + 1},"saved":${row.saved}`;
  if (row.kind_bits & PROJECT) return `${start},"owner":${row.member}}`;
  if (!(row.kind_bits & POST)) return `${start}}`;
  const reactions = `"liked":${row.liked},"likeCount":${row.like_count},"commentCount":${row.comment_count}`;
  return `${start},"author":${row.member},${reactions}}`;
}

@Injectable()
export class FeedReader {
  constructor(
    private readonly queries: FeedQueries,
    private readonly clock: Clock,
  ) {}

  /** A `FeedPage`, as JSON text. */
  async page(memberId: string, query: FeedQuery): Promise<JsonText> {
    const before = positionOf(query.cursor);
    const filter = await this.queries.filterOf(memberId, query);
    const [statement, particulars] = this.route(filter, query, before.at);
    const rows = await this.queries.rows<PageRow>(statement, memberId, {
      ...filterParameters(filter),
      ...particulars,
      before_time: before.at,
      before_id: before.id,
      limit: query.limit + 1,
    });
    const { items, nextCursor } = toPage(
      rows.filter((row) => row.id !== null),
      query.limit,
      ({ time, id }) => ({ at: new Date(time), id }),
      itemJson,
    );
    return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)},"marker":${rows[0]?.marker}}` as JsonText;
  }

  /** Those that the member may open, newest first. */
  async items(memberId: string, ids: string[]): Promise<FeedItem[]> {
    const rows = await this.queries.rows<PageRow>(PAGE_STATEMENTS.items, memberId, { items: ids });
    return rows.filter((row) => row.id !== null).map((row) => JSON.parse(itemJson(row)) as FeedItem);
  }

  async item(memberId: string, id: string): Promise<FeedItem | undefined> {
    return (await this.items(memberId, [id]))[0];
  }

  private route(filter: FeedFilter, { scope, since }: FeedQuery, before: Date): [FeedStatement, Parameters] {
    if (scope === 'saved') return [PAGE_STATEMENTS.saved, {}];
    if (since !== undefined) return [PAGE_STATEMENTS.arrived, { since }];
    const places = placesOfFilter(filter);
    if (filter.search !== '') {
      const now = this.clock.now();
      const windows = searchWindows(before < now ? before : now);
      return [PAGE_STATEMENTS.search, { ...windows, tag_words: searchTags(places) }];
    }
    const halves = halvesOf(places);
    const lists = halves.upper_halves.length * halves.lower_halves.length;
    const tries = Math.min(lists * TRIES_A_LIST, MOST_TRIES);
    return [PAGE_STATEMENTS[lists === 1 ? 'oneList' : 'manyLists'], { ...halves, tries }];
  }
}
