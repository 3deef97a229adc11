import { DAILY_REQUESTS, type Quota } from '@investor-network/contract/assistant';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { ApiError, conflict } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { MembersService } from '../members/members.service';

const utcDayOf = (instant: Date) => instant.toISOString().slice(0, 10);

/**
 * A request is held while the model works, and counts for good once it is answered.
 * A hold ends by itself, so a process that dies in the middle of an answer costs the member nothing.
 */
@Injectable()
export class DailyQuota implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'assistantUsage',
      download: (memberId) =>
        this.database.rows(
          `SELECT day, count(*) AS requests FROM assistant_requests
           WHERE member_id = $1 AND held_until IS NULL GROUP BY day ORDER BY day`,
          [memberId],
        ),
    });
    this.jobs.schedule('assistant.prune', '40 3 * * *', () =>
      this.database.rows('DELETE FROM assistant_requests WHERE day < $1', [
        utcDayOf(this.clock.fromNow(-DAY)),
      ]),
    );
  }

  async of(memberId: string, now = this.clock.now()): Promise<Quota> {
    const day = utcDayOf(now);
    const limit =
      DAILY_REQUESTS[this.members.isPremium(await this.members.get(memberId)) ? 'premium' : 'free'];
    const { used } = await this.database.one<{ used: number }>(
      `SELECT count(*) AS used FROM assistant_requests
       WHERE member_id = $1 AND day = $2 AND (held_until IS NULL OR held_until > $3)`,
      [memberId, day, now],
    );
    return {
      limit,
      remaining: Math.max(0, limit - used),
      resetsAt: new Date(Date.parse(day) + DAY).toISOString(),
    };
  }

  /** A transaction that none of the member's other requests overlaps. `hold` and `spend` need one. */
  lock<Result>(memberId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.members.get(memberId, { lock: true });
      return work();
    });
  }

  /** Gives the hold's id. */
  async hold(memberId: string, requestKey: string, milliseconds: number): Promise<string> {
    const now = this.clock.now();
    const running = await this.database.first(
      'SELECT FROM assistant_requests WHERE member_id = $1 AND request_key = $2 AND held_until > $3',
      [memberId, requestKey, now],
    );
    if (running)
      throw conflict('The assistant is still working on this. Try again shortly', 'still_answering');

    const { limit, remaining } = await this.of(memberId, now);
    if (remaining === 0)
      throw new ApiError(
        429,
        'quota_spent',
        `You have used today’s ${limit} requests. More come at midnight UTC`,
      );
    const { id } = await this.database.one<{ id: string }>(
      `INSERT INTO assistant_requests (member_id, day, request_key, held_until) VALUES ($1, $2, $3, $4) RETURNING id`,
      [memberId, utcDayOf(now), requestKey, this.clock.fromNow(milliseconds)],
    );
    return id;
  }

  /** False if the hold has ended, since another request may have used that part of the quota. */
  async spend(holdId: string): Promise<boolean> {
    const spent = await this.database.first(
      'UPDATE assistant_requests SET held_until = NULL WHERE id = $1 AND held_until > $2 RETURNING id',
      [holdId, this.clock.now()],
    );
    return spent !== undefined;
  }

  async release(holdId: string): Promise<void> {
    await this.database.rows('DELETE FROM assistant_requests WHERE id = $1 AND held_until IS NOT NULL', [
      holdId,
    ]);
  }
}
