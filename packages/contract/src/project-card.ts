import { z } from 'zod';
import type { PublishableFields } from './project-fields';
import { uploadPath } from './uploads';
import { needSchema, stageSchema } from './vocabulary';

/** A live project in a list: the feed, Browse, Matches and the shortlist. Every member may see all of it. */
export const projectCardSchema = z.object({
  title: z.string(),
  /** The beginning of the summary, as plain text. */
  summary: z.string(),
  stage: stageSchema,
  needs: z.array(needSchema),
  amountSought: z.int().nullable(),
  currency: z.string().nullable(),
  // Cards in the feed's index and on devices may be older than these fields.
  oneLiner: z.string().nullish(),
  logoUrl: z.string().nullish(),
  amountCommitted: z.int().nullish(),
});

export const CLOSE_REASONS = ['funded', 'found-people', 'paused', 'other'] as const;

/** In English, for the app's text and the public page alike. */
export const CLOSE_REASON_LABELS = {
  funded: 'Funded',
  'found-people': 'Found the right people',
  paused: 'Paused',
  other: 'Another reason',
} as const satisfies Record<CloseReason, string>;

/** All that others see of a project once its listing has ended, besides its owner. */
export const endedProjectCardSchema = z.object({
  title: z.string(),
  logoUrl: z.string().nullable(),
  /** Why the owner closed it early, if they did. */
  closeReason: z.enum(CLOSE_REASONS).nullable(),
});

/** For lists that keep a project after its listing has ended. */
export const shownCardSchema = z.discriminatedUnion('ended', [
  projectCardSchema.extend({ ended: z.literal(false) }),
  endedProjectCardSchema.extend({ ended: z.literal(true) }),
]);

export type ProjectCard = z.infer<typeof projectCardSchema>;
export type EndedProjectCard = z.infer<typeof endedProjectCardSchema>;
export type ShownCard = z.infer<typeof shownCardSchema>;
export type CloseReason = (typeof CLOSE_REASONS)[number];

/** A summary is Markdown with headings. */
export const SUMMARY_FORMAT = { headings: true } as const;

export const endedCardOf = (
  project: Pick<PublishableFields, 'title' | 'logoId'> & { endReason: string | null },
): EndedProjectCard => ({
  title: project.title,
  logoUrl: project.logoId && uploadPath(project.logoId),
  closeReason: CLOSE_REASONS.find((reason) => reason === project.endReason) ?? null,
});

export const MONOGRAM_COLORS = ['gold', 'link', 'accent', 'supporting', 'danger'] as const;

/** What stands in for a missing logo: the title's first letter, on a colour that follows from the id. */
export const monogramOf = ({ id, title }: { id: string; title: string }) => ({
  letter: /[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase() ?? '',
  color: MONOGRAM_COLORS[parseInt(id.slice(0, 4), 16) % MONOGRAM_COLORS.length] ?? 'gold',
});
