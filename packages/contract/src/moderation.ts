import { z } from 'zod';
import { dealSchema } from './deals';
import { idSchema, instantSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { reasonSchema, REPORT_TARGETS } from './safety';

/** What the caller may decide, so nothing of their own. */
export const waitingSchema = z.object({ deals: z.int(), reports: z.int() });

/** `revision` is the one that the moderator read: if another is stored, 409. */
export const approvalSchema = z.object({ revision: z.int32('Send the revision that you read') });
export const rejectionSchema = approvalSchema.extend({ reason: reasonSchema });

/** A thing as it was when it was reported. Its pictures are copies, which last until the decision. */
const evidenceSchema = z.object({
  title: z.string(),
  text: z.string(),
  imageUrls: z.array(z.string()),
  path: z.string(),
});

/** `reporterName` is null once that account is deleted. */
const reasonGivenSchema = z.object({ id: idSchema, reason: z.string(), reporterName: z.string().nullable() });

export const openReportSchema = reasonGivenSchema.extend({
  at: instantSchema,
  content: evidenceSchema.nullable(),
});

/** The open reports on one thing. Decisions go to `/moderation/reports/:id/…`. */
export const reportedItemSchema = z.object({
  /** The oldest report's. */
  id: idSchema,
  targetType: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  /** Null for a remote or deleted author. */
  owner: memberSummarySchema.extend({ isSuspended: z.boolean() }).nullable(),
  /** As it was at the latest report. */
  content: evidenceSchema.nullable(),
  /** As it was at the first report, if it has been edited since. */
  firstContent: evidenceSchema.nullable(),
  /** A profile or a chat cannot be removed: its member is suspended instead. */
  isRemovable: z.boolean(),
  reportCount: z.int(),
  lastReportedAt: instantSchema,
  /** The latest few, newest first. */
  reports: z.array(reasonGivenSchema),
});

/** Reports made after `upTo`, the `lastReportedAt` that the moderator saw, stay open. */
export const dismissalSchema = z.object({ upTo: instantSchema });

export const suspensionFormSchema = z.object({ reason: reasonSchema });

/** With `suspend`, the owner is suspended for the same reason. */
export const removalSchema = suspensionFormSchema.extend({ suspend: z.boolean().default(false) });

export const suspensionSchema = z.object({
  member: memberSummarySchema,
  reason: z.string().nullable(),
  suspendedAt: instantSchema,
});

/** What named a member is null once that account is deleted. */
export const logEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  moderatorName: z.string().nullable(),
  /** Such as "Rejected a deal". */
  action: z.string(),
  subject: z.string().nullable(),
  memberName: z.string().nullable(),
  isMemberDeleted: z.boolean(),
  reason: z.string().nullable(),
});

export type Waiting = z.infer<typeof waitingSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type OpenReport = z.infer<typeof openReportSchema>;
export type ReportedItem = z.infer<typeof reportedItemSchema>;
export type Dismissal = z.infer<typeof dismissalSchema>;
export type Removal = z.infer<typeof removalSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;

const list = { method: 'GET', access: 'moderator', query: pageQuerySchema } as const;
const decision = { method: 'POST', access: 'moderator' } as const;

export const moderationRoutes = {
  countWaiting: route({
    method: 'GET',
    path: '/moderation/waiting',
    access: 'moderator',
    answer: waitingSchema,
  }),
  listDeals: route({ ...list, path: '/moderation/deals', answer: pageOf(dealSchema) }),
  approve: route({ ...decision, path: '/moderation/deals/:id/approve', body: approvalSchema }),
  reject: route({ ...decision, path: '/moderation/deals/:id/reject', body: rejectionSchema }),
  listReports: route({ ...list, path: '/moderation/reports', answer: pageOf(reportedItemSchema) }),
  /** Every open report on the same thing as this one, oldest first. */
  listReportsOnItem: route({ ...list, path: '/moderation/reports/:id', answer: pageOf(openReportSchema) }),
  dismiss: route({ ...decision, path: '/moderation/reports/:id/dismiss', body: dismissalSchema }),
  remove: route({ ...decision, path: '/moderation/reports/:id/remove', body: removalSchema }),
  listSuspensions: route({ ...list, path: '/moderation/suspensions', answer: pageOf(suspensionSchema) }),
  suspend: route({ ...decision, path: '/moderation/suspensions/:memberId', body: suspensionFormSchema }),
  lift: route({ method: 'DELETE', path: '/moderation/suspensions/:memberId', access: 'moderator' }),
  listLog: route({ ...list, path: '/moderation/log', answer: pageOf(logEntrySchema) }),
};

/** Socket event to moderators, without data. */
export const QUEUE_CHANGED = 'moderation.queue-changed';
