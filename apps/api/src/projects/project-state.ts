import { EDIT_CONFLICT, LISTING_DAYS, type ProjectState } from '@investor-network/contract/projects';
import { DAY } from '../common/clock';
import { conflict } from '../common/errors';

const MOVES = {
  publish: { from: ['draft', 'expired'], to: 'active' },
  end: { from: ['active'], to: 'expired' },
  remove: { from: ['active', 'expired'], to: 'removed' },
} satisfies Record<string, { from: ProjectState[]; to: ProjectState }>;

/** The state that a move leads to, or null where it does not apply. */
export function stateAfter(move: keyof typeof MOVES, state: ProjectState): ProjectState | null {
  const { from, to } = MOVES[move];
  return from.some((allowed) => allowed === state) ? to : null;
}

/** A listing is over from its last instant on, whether or not the hourly job has recorded that. */
export function stateAt(project: { state: ProjectState; expiresAt: Date | null }, now: Date): ProjectState {
  const hasRunOut = project.state === 'active' && project.expiresAt !== null && project.expiresAt <= now;
  return hasRunOut ? 'expired' : project.state;
}

export function refuseIfRemoved({ state }: { state: ProjectState }): void {
  if (state === 'removed') throw conflict('A moderator removed this project', 'project_removed');
}

/** Refuses a request that names another revision than the stored one. */
export function refuseIfOutdated(project: { revision: number }, revision = project.revision): void {
  if (revision !== project.revision)
    throw conflict('This project was changed on another device. Review that version first', EDIT_CONFLICT);
}

export function listingEnd(start: Date): Date {
  return new Date(start.getTime() + LISTING_DAYS * DAY);
}

/** Reminders go out this many days before the end. */
export const NOTICE_DAYS = [7, 3, 1, 0] as const;

/** The most urgent notice that is due, so that a server that was down sends one and not three. */
export function noticeDue(expiresAt: Date, now: Date) {
  return NOTICE_DAYS.findLast((days) => expiresAt.getTime() - now.getTime() <= days * DAY);
}
