import { queryClient } from '@/services/query-client';

type Fields = Record<string, unknown>;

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
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = patched(query.state.data, id, fields);
    // Unlike setQueryData, this leaves the result's age, error and staleness as they are.
    if (data !== query.state.data) query.setState({ data });
  }
}
