import { DateTime } from 'luxon';

/** An hour that the clocks skip counts as the next one, and one that they repeat counts the first time. */
function timeOn(day: DateTime, hour: number): Date {
  const times = day.set({ hour, minute: 0, second: 0, millisecond: 0 }).getPossibleOffsets();
  return new Date(Math.min(...times.map(Number)));
}

/** The latest instant, up to `now`, at which that hour began in the zone. */
export function lastTimeOf(hour: number, zone: string, now: Date): Date {
  const today = DateTime.fromJSDate(now, { zone });
  const time = timeOn(today, hour);
  return time <= now ? time : timeOn(today.minus({ days: 1 }), hour);
}
