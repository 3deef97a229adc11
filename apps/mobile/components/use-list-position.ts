import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { createStore, type Store } from '@/services/store';

/** Where a list is scrolled to, in terms that hold when its rows change. */
interface Anchor {
  /** The keys of all rows at that moment. */
  keys: readonly string[];
  /** Of the first visible row. */
  index: number;
  /** How much of that row is above the list's top. */
  hidden: number;
}

/** Undefined at the top. It can outlive its list, which then opens where it was left. */
export type ListPosition = Store<Anchor | undefined>;

export const createListPosition = (): ListPosition => createStore<Anchor | undefined>(undefined);

/** A position for each of the lists that one screen shows in turn, by any name. */
export function useListPositions() {
  const [positions] = useState(() => new Map<string, ListPosition>());
  return (name: string) => {
    const position = positions.get(name) ?? createListPosition();
    positions.set(name, position);
    return position;
  };
}

/** The same row among other keys or, if it is gone, the next one that is left. So no unread row is passed. */
export function relocate(
  { keys: oldKeys, index, hidden }: Anchor,
  keys: readonly string[],
): Anchor | undefined {
  const present = new Set(keys);
  const key = oldKeys.slice(index).find((old) => present.has(old));
  if (key === undefined) return undefined;
  return { keys, index: keys.indexOf(key), hidden: key === oldKeys[index] ? hidden : 0 };
}

/** Keeps the first visible row in view while rows above it come and go. Give its handlers to the list. */
export function useListPosition<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  keys: readonly string[],
  position: ListPosition | undefined,
) {
  function restore(isOpening: boolean) {
    const old = position?.get();
    if (!old || !list.current) return;
    const anchor = relocate(old, keys);
    position?.set(anchor);
    const hasMoved = anchor?.index !== old.index || keys[old.index] !== old.keys[old.index];
    if (!anchor || !(hasMoved || isOpening)) return;
    void list.current.scrollToIndex({ index: anchor.index, viewOffset: anchor.hidden, animated: false });
  }

  const hasLoaded = useRef(false);
  const followRows = useEffectEvent(() => hasLoaded.current && restore(false));
  useLayoutEffect(() => void followRows(), [keys]);

  return {
    onLoad: () => {
      if (!position) return;
      hasLoaded.current = true;
      restore(true);
    },
    noteOffset: (offset: number) => {
      const rows = list.current;
      if (!position || !rows) return;
      if (offset <= 0) return position.set(undefined);
      const top = offset - rows.getFirstItemOffset();
      const index = Math.max(0, rows.getFirstVisibleIndex());
      position.set({ keys, index, hidden: top - (rows.getLayout(index)?.y ?? 0) });
    },
  };
}
