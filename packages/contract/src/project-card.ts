import { z } from 'zod';
import { CLOSE_REASONS } from './projects';
import { needSchema, stageSchema } from './vocabulary';

/** A live project in the feed. */
export const projectCardSchema = z.object({
  title: z.string(),
  /** The beginning of the project's summary. */
  summary: z.string(),
  stage: stageSchema,
  needs: z.array(needSchema),
  amountSought: z.int().nullable(),
  currency: z.string().nullable(),
});

/** All that others see of a project once its listing has ended. */
export const endedProjectCardSchema = z.object({
  title: z.string(),
  logoUrl: z.string().nullable(),
  /** Null when its month ran out. */
  closeReason: z.enum(CLOSE_REASONS).nullable(),
});

export type ProjectCard = z.infer<typeof projectCardSchema>;
export type EndedProjectCard = z.infer<typeof endedProjectCardSchema>;
