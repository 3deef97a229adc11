import { z } from 'zod';
import { route } from './route';

export const healthSchema = z.object({ status: z.literal('ok'), mode: z.enum(['local', 'production']) });
export type Health = z.infer<typeof healthSchema>;

export const serverRoutes = {
  health: route({ method: 'GET', path: '/health', access: 'public', answer: healthSchema }),
};
