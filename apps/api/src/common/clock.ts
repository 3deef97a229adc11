export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of time for rules. SQL takes it as a parameter and never calls `now()`. */
export class Clock {
  private shift = 0;

  now(): Date {
    return new Date(Date.now() + this.shift);
  }

  /** Negative for the past. */
  fromNow(milliseconds: number): Date {
    return new Date(this.now().getTime() + milliseconds);
  }

  /** Moves time for the whole process, so it is only for tests and for dating sample content. */
  advance(milliseconds: number): void {
    this.shift += milliseconds;
  }
}
