import type { FeedItem } from '@investor-network/contract/feed';
import { withAdSlots, type AdSlot } from '@investor-network/contract/ads';
import { isOwn, type LeftOff } from './pages';

export type Entry =
  | AdSlot
  /** `hasLate`: some of the `newCount` items lie beneath the line. */
  | { kind: 'left-off'; newCount: number; hasLate: boolean }
  /** `isLate`: new, but dated earlier than an item that the member has seen. */
  | { kind: 'item'; item: FeedItem; isLate: boolean };

interface Reader {
  id: string;
  isPremium: boolean;
}

/** The list as shown: its items, the ads among them, and a line above the first that is not new. */
export function entriesOf(items: readonly FeedItem[], leftOff: LeftOff | undefined, reader: Reader): Entry[] {
  const isNew = ({ arrival }: FeedItem) => leftOff !== undefined && arrival > leftOff.marker;
  const firstSeen = items.findIndex((item) => !isNew(item));
  const rows = items.map((item, position) => ({
    kind: 'item' as const,
    item,
    isLate: firstSeen >= 0 && position > firstSeen && isNew(item),
  }));
  const entries: Entry[] = reader.isPremium ? rows : withAdSlots(rows);
  const underLine = rows[firstSeen];
  if (!leftOff || !underLine) return entries;

  const { newCount } = leftOff;
  const hasLate = newCount > items.slice(0, firstSeen).filter((item) => !isOwn(item, reader.id)).length;
  const line: Entry = { kind: 'left-off', newCount, hasLate };
  return entries.flatMap((entry) => (entry === underLine ? [line, entry] : [entry]));
}

export function entryKey(entry: Entry) {
  if (entry.kind === 'item') return entry.item.id;
  return entry.kind === 'ad' ? `ad ${entry.turn}` : entry.kind;
}

/** Rows are recycled within a type. */
export const entryType = (entry: Entry) => (entry.kind === 'item' ? entry.item.kind : entry.kind);
