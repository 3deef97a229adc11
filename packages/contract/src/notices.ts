import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';

export const noticeSchema = z.object({
  id: idSchema,
  /** A `reply` is from another server, to a project. It can be reported by the notice's id. */
  kind: z.enum([
    'comment',
    'reply',
    'alert',
    'listing',
    'deck',
    'interest',
    'fit',
    'shortlist',
    'purchase',
    'moderation',
  ]),
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, as a path in the app, such as `/posts/<id>`. */
  path: z.string().nullable(),
  createdAt: instantSchema,
  isRead: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {
  list: route({ method: 'GET', path: '/notices', query: pageQuerySchema, answer: pageOf(noticeSchema) }),
  countUnread: route({ method: 'GET', path: '/notices/unread', answer: z.object({ unread: z.int() }) }),
  /** Only the notices made up to this instant, so that one which arrives meanwhile stays unread. */
  markRead: route({ method: 'POST', path: '/notices/read', body: z.object({ upTo: instantSchema }) }),
};

/** Socket event, without data: the member's notices changed. */
export const NOTICES_CHANGED = 'notices.changed';
