import { DAY, HOUR, MINUTE } from '../../common/clock';
import { readDate } from '../reading/dates';

/** How long a failing source is left alone: doubling from 5 minutes to 6 hours, or longer if its server asks. */
export function waitAfterFailure(failuresInARow: number, retryAfter: string | null, now: Date): number {
  const backOff = Math.min(5 * MINUTE * 2 ** (failuresInARow - 1), 6 * HOUR);
  if (!retryAfter) return backOff;
  const asked = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Number(readDate(retryAfter)) - now.getTime();
  return Math.max(backOff, Math.min(asked, 7 * DAY));
}
