import type { Query, QueryKey } from '@tanstack/react-query';
import { isGone } from './api-error';
import { queryClient } from './query-client';

// A row is an object with an `id`, in the `items` of a cached answer or of any of its pages.

type Fields = Record<string, unknown>;

interface Listing<Row> {
  items?: Row[];
  pages?: Listing<Row>[];
}

const queriesUnder = (queryKey: QueryKey = []) => queryClient.getQueryCache().findAll({ queryKey });

/** Unlike `setQueryData`, this leaves the result's age, error and staleness as they are. */
export function replaceData(query: Query, data: unknown) {
  if (data !== query.state.data) query.setState({ data });
}

export function rowsOf<Row extends { id: string }>(data: unknown): Row[] {
  const { items = [], pages } = (data ?? {}) as Listing<Row>;
  return pages ? pages.flatMap((page) => rowsOf<Row>(page)) : items;
}

/** The newest copy of a row in the lists under a key, as the start of a detail's query. */
export function findCachedRow<Row extends { id: string }>(lists: QueryKey, id: string) {
  const copies = queriesUnder(lists).flatMap(({ state }) => {
    const row = rowsOf<Row>(state.data).find((other) => other.id === id);
    return row ? [{ row, updatedAt: state.dataUpdatedAt }] : [];
  });
  return copies.sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

const isRecord = (value: unknown): value is Fields => (value as object | null)?.constructor === Object;

/** The same value, and not a copy, wherever nothing in it changed. */
function patched(value: unknown, id: string, fields: Fields): unknown {
  if (Array.isArray(value)) {
    const items = value.map((item) => patched(item, id, fields));
    return items.some((item, position) => item !== value[position]) ? items : value;
  }
  if (!isRecord(value)) return value;
  const entries = Object.entries(value).map(
    ([key, old]) => [key, value.id === id && key in fields ? fields[key] : patched(old, id, fields)] as const,
  );
  return entries.some(([key, next]) => next !== value[key]) ? Object.fromEntries(entries) : value;
}

/** Changes a record in every cached list and detail that holds it. Fields that a copy lacks are not added. */
export function patchCached(id: string, fields: Fields) {
  for (const query of queriesUnder()) replaceData(query, patched(query.state.data, id, fields));
}

function withoutRow({ items, pages, ...rest }: Listing<{ id: string }>, id: string): object {
  if (pages) return { ...rest, pages: pages.map((page) => withoutRow(page, id)) };
  return { ...rest, items: items?.filter((row) => row.id !== id) };
}

const dropListeners = new Set<(id: string) => void>();

/** For what counts rows. The listener is called while the row is still in its lists. */
export function onRowDropped(listener: (id: string) => void) {
  dropListeners.add(listener);
  return () => void dropListeners.delete(listener);
}

/** Takes a deleted, closed or removed thing out of every cached list, except those under the keys of `keepIn`. */
export function dropRow(id: string, { keepIn = [] }: { keepIn?: QueryKey[] } = {}) {
  dropListeners.forEach((listener) => listener(id));
  const kept = keepIn.flatMap((queryKey) => queriesUnder(queryKey));
  for (const query of queriesUnder()) {
    const { data } = query.state;
    if (kept.includes(query) || !rowsOf(data).some((row) => row.id === id)) continue;
    replaceData(query, withoutRow(data as Listing<{ id: string }>, id));
  }
}

/** For a request about one thing: `call(…).catch(dropRowIfGone(id))`. The failure is passed on. */
export const dropRowIfGone =
  (...row: Parameters<typeof dropRow>) =>
  (error: unknown): never => {
    if (isGone(error)) dropRow(...row);
    throw error;
  };
