import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const noticeSchema = z.object({
  id: idSchema,
  /** A `reply` is from another server, to a project. It can be reported by the notice's id. */
  kind: z.enum(['comment', 'reply', 'alert', 'listing', 'purchase', 'moderation']),
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, as a path in the app, such as `/posts/<id>`. */
  path: z.string().nullable(),
  createdAt: instantSchema,
  isRead: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const unreadNoticesSchema = z.object({ unread: z.int() });
export type UnreadNotices = z.infer<typeof unreadNoticesSchema>;

/** Marks as read the notices made up to this instant, so that one which arrives meanwhile stays unread. */
export const readNoticesSchema = z.object({ upTo: instantSchema });
export type ReadNotices = z.infer<typeof readNoticesSchema>;

/** Socket event, without data: the member's notices changed. */
export const NOTICES_CHANGED = 'notices.changed';
