import { LISTING_DAYS, type ProjectState } from '@investor-network/contract/projects';

export const DAY_MS = 24 * 60 * 60 * 1000;

const MOVES = {
  publish: { from: ['draft', 'expired'], to: 'active' },
  end: { from: ['active'], to: 'expired' },
  remove: { from: ['active', 'expired'], to: 'removed' },
} satisfies Record<string, { from: ProjectState[]; to: ProjectState }>;

export type Move = keyof typeof MOVES;

/** The state that a move leads to, or null where it does not apply. */
export function stateAfter(move: Move, state: ProjectState): ProjectState | null {
  const { from, to } = MOVES[move];
  return from.some((allowed) => allowed === state) ? to : null;
}

/** A listing is over from its last instant on, whether or not the hourly job has recorded that. */
export function stateAt(project: { state: ProjectState; expiresAt: Date | null }, now: Date): ProjectState {
  const hasRunOut = project.state === 'active' && project.expiresAt !== null && project.expiresAt <= now;
  return hasRunOut ? 'expired' : project.state;
}

export function listingEnd(start: Date): Date {
  return new Date(start.getTime() + LISTING_DAYS * DAY_MS);
}

export const REMINDER_DAYS = [7, 1] as const;

/** The most urgent reminder that is due, so that a server that was down sends one and not two. */
export function reminderDue(expiresAt: Date, now: Date): number | undefined {
  return REMINDER_DAYS.findLast((days) => expiresAt.getTime() - now.getTime() <= days * DAY_MS);
}
