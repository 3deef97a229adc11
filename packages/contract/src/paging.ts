import { z } from 'zod';
import { blankable } from './fields';

export const PAGE_SIZE = { usual: 20, max: 50 } as const;

const LIMIT_RULE = `limit must be a whole number from 1 to ${PAGE_SIZE.max}`;

export const pageQuerySchema = z.object({
  limit: blankable(
    z.coerce.number(LIMIT_RULE).int(LIMIT_RULE).min(1, LIMIT_RULE).max(PAGE_SIZE.max, LIMIT_RULE),
  ).transform((limit) => limit ?? PAGE_SIZE.usual),
  cursor: blankable(z.string().max(200, 'This cursor is not valid')),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
