import type { Page } from '@investor-network/contract/paging';
import { invalid } from './errors';

/** A place in a list that is ordered by time and id, newest first. */
export interface Position {
  at: Date;
  id: string;
}

const TOP: Position = { at: new Date('9999-01-01T00:00:00Z'), id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };
const CURSOR = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export const invalidCursor = () =>
  invalid('This cursor is not valid. Start again from the first page', 'cursor');

export const cursorOf = ({ at, id }: Position) => `${at.getTime()}_${id}`;

/** Read the rows with `(time, id) < (at, id)`. Without a cursor, that is all of them. */
export function positionOf(cursor: string | undefined): Position {
  if (cursor === undefined) return TOP;
  const [, time, id] = CURSOR.exec(cursor) ?? [];
  if (!time || !id) throw invalidCursor();
  return { at: new Date(Number(time)), id };
}

/** Makes a page from up to `limit + 1` rows; the extra row only tells that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  position: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last ? cursorOf(position(last)) : null };
}
