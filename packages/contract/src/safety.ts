import { z } from 'zod';
import { blockOfText, idSchema } from './fields';
import { route } from './route';
import { oneOf } from './vocabulary';

export const REPORT_TARGETS = ['post', 'member', 'project', 'deal', 'chat', 'reply'] as const;
export const REASON_LENGTH = { min: 3, max: 1000 } as const;

export const reasonSchema = blockOfText('The reason', REASON_LENGTH);

/** A comment is a `post`. A `chat` is reported by the id of the member who wrote in it, and a `reply` by its notice's. */
export const reportFormSchema = z.object({
  targetType: oneOf('target type', REPORT_TARGETS),
  targetId: idSchema,
  reason: reasonSchema,
});
export type ReportForm = z.infer<typeof reportFormSchema>;
export type ReportTarget = ReportForm['targetType'];

export const reportRoutes = { file: route({ method: 'POST', path: '/reports', body: reportFormSchema }) };
