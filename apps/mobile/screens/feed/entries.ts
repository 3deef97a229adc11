import type { FeedItem } from '@investor-network/contract/feed';
import { withAdSlots, type AdSlot } from '@investor-network/contract/ads';

export type Entry =
  | AdSlot
  | { kind: 'left-off' }
  /** `isLate`: new, but beneath the line, because more arrived than a first page brings up. */
  | { kind: 'item'; item: FeedItem; isLate: boolean };

/** The list as shown: its items, the ads among them, and a line under those that are new. */
export function entriesOf(items: readonly FeedItem[], leftOff: number | undefined, hasAds: boolean): Entry[] {
  const isNew = ({ arrival }: FeedItem) => leftOff !== undefined && arrival > leftOff;
  const firstSeen = items.findIndex((item) => !isNew(item));
  const rows = items.map((item, position) => ({
    kind: 'item' as const,
    item,
    isLate: firstSeen >= 0 && position > firstSeen && isNew(item),
  }));
  const entries: Entry[] = hasAds ? withAdSlots(rows) : rows;
  const underLine = firstSeen > 0 && rows[firstSeen];
  return entries.flatMap((entry): Entry[] => (entry === underLine ? [{ kind: 'left-off' }, entry] : [entry]));
}

export function entryKey(entry: Entry) {
  if (entry.kind === 'item') return entry.item.id;
  return entry.kind === 'ad' ? `ad ${entry.turn}` : entry.kind;
}

/** Rows are recycled within a type. */
export const entryType = (entry: Entry) => (entry.kind === 'item' ? entry.item.kind : entry.kind);
