import { badParameter } from './matrix-error';

/**
 * A `WITH` clause that takes the next position. One counter numbers everything that a sync reports. Its row stays
 * locked until the commit, so positions become visible in order and no sync skips one, as it could with a sequence.
 */
export const NEXT_POSITION =
  'next AS (UPDATE messaging.stream SET position = position + 1 RETURNING position)';

export const tokenAt = (position: number) => `p${position}`;

export function positionIn(token: string): number {
  if (!/^p\d{1,15}$/.test(token)) throw badParameter('This token is not from this server');
  return Number(token.slice(1));
}
