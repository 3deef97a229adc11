import type { FeedKind } from '@investor-network/contract/feed-filter';
import type { Scope } from '../feed-scopes';

export interface ItemRow {
  marker: number;
  id: string;
  kind: FeedKind;
  time: number;
  card: string;
  /** Null inside the transaction that puts the item. */
  arrival: number | null;
  saved: boolean;
  liked: boolean;
  muted: boolean;
  like_count: number;
  comment_count: number;
  member: string | null;
  name_keys: string[] | null;
}

function partOfKind(row: ItemRow): string {
  if (row.kind === 'news') return row.muted ? ',"isSourceMuted":true' : '';
  if (row.kind === 'project') return `,"owner":${row.member}`;
  return `,"author":${row.member},"liked":${row.liked},"likeCount":${row.like_count},"commentCount":${row.comment_count}`;
}

/** Adds the reader's own part to the stored JSON. Parsing and writing it all again would cost more than the query. */
export function itemJson(row: ItemRow, { companies }: Scope = {}): string {
  const named = companies?.filter(({ keys }) => keys.some((key) => row.name_keys?.includes(key)));
  const followed = named ? `,"followed":${JSON.stringify(named.map(({ name }) => name))}` : '';
  const arrival = row.arrival ?? row.marker + 1;
  return `${row.card.slice(0, -1)},"arrival":${arrival},"saved":${row.saved}${partOfKind(row)}${followed}}`;
}
