import { z } from 'zod';

export const healthSchema = z.object({ status: z.literal('ok'), mode: z.enum(['local', 'production']) });
export type Health = z.infer<typeof healthSchema>;
