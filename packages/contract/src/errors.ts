import { z } from 'zod';

/** The body of every refusal and failure. */
export const errorBodySchema = z.object({
  statusCode: z.int(),
  /** Stable, for programs: `invalid_input`, `unauthorized`, `payment_required`, `rate_limited`… */
  code: z.string(),
  /** For people, ready to show. */
  message: z.string(),
  /** A message for each refused field, by its path. */
  fields: z.record(z.string(), z.string()).optional(),
  requestId: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
