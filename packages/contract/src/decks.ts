import { z } from 'zod';
import { instantSchema } from './fields';
import { route } from './route';

export const DECK_MEGABYTES = 20;
export const DECK_BYTES = DECK_MEGABYTES * 2 ** 20;

/** A deck as its owner sees it. */
export const ownDeckSchema = z.object({ name: z.string(), bytes: z.int(), uploadedAt: instantSchema });

/** A deck as another member sees it. Asking for it or opening it names that member to the founder. */
export const offeredDeckSchema = z.object({
  bytes: z.int(),
  /** `open` to all members, `allowed` to this one, or `locked` until this one has `asked`. */
  status: z.enum(['open', 'allowed', 'locked', 'asked', 'withdrawn']),
});

export type OwnDeck = z.infer<typeof ownDeckSchema>;
export type OfferedDeck = z.infer<typeof offeredDeckSchema>;

export const deckRoutes = {
  /** Replaces the deck that was there, once the new one is whole and a PDF. */
  upload: route({
    method: 'PUT',
    path: '/projects/:id/deck',
    upload: { noun: 'deck', maxBytes: DECK_BYTES },
    answer: ownDeckSchema,
  }),
  read: route({ method: 'GET', path: '/projects/:id/deck', produces: 'application/pdf' }),
  /** For a moderator, while a report on the project is open. It is a POST because it is logged. */
  review: route({
    method: 'POST',
    path: '/moderation/projects/:id/deck',
    access: 'moderator',
    produces: 'application/pdf',
  }),
  remove: route({ method: 'DELETE', path: '/projects/:id/deck' }),
  ask: route({
    method: 'POST',
    path: '/projects/:id/deck/requests',
    access: 'contributor',
    answer: offeredDeckSchema,
  }),
  allow: route({ method: 'PUT', path: '/projects/:id/deck/readers/:memberId' }),
  /** Also declines a request, and shuts one member out of a deck that is open to all. */
  withdraw: route({ method: 'DELETE', path: '/projects/:id/deck/readers/:memberId' }),
};
