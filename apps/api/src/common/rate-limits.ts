import {
  Injectable,
  SetMetadata,
  type CanActivate,
  type ExecutionContext,
  type OnModuleInit,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { normalizeIp } from '@nestjs/throttler';
import { Database } from '../database/database';
import type { CallerRequest } from './access';
import { Clock, MINUTE } from './clock';
import { RateLimitError } from './errors';
import { Jobs } from './jobs/jobs';
import { Secrets } from './secrets';
import { Settings } from './settings';

export interface Rate {
  limit: number;
  /** The window, in milliseconds. */
  per: number;
}

const RATE = Symbol('rate');
const DEFAULT_WRITE_RATE: Rate = { limit: 240, per: MINUTE };

/** Limits a route for each member, or for each client address on a public route. */
export const RateLimit = (rate: Rate) => SetMetadata(RATE, rate);

/** Counts in the database, so that all instances share each limit. */
@Injectable()
export class RateLimits implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('rate-limits.prune', '23 * * * *', () =>
      this.database.rows('DELETE FROM rate_windows WHERE ends_at <= $1', [this.clock.now()]),
    );
  }

  /** Call it outside a transaction: a rollback would give the attempt back. */
  async spend(key: string, { limit, per }: Rate): Promise<void> {
    if (!this.settings.core.RATE_LIMITS) return;
    const now = this.clock.now();
    const window = await this.database.one<{ hits: number; endsAt: Date }>(
      `INSERT INTO rate_windows AS w (key, hits, ends_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN w.ends_at <= $2 THEN 1 ELSE w.hits + 1 END,
         ends_at = CASE WHEN w.ends_at <= $2 THEN $3 ELSE w.ends_at END
       RETURNING hits, ends_at AS "endsAt"`,
      [this.secrets.keyedHash('rate-limit', key), now, this.clock.fromNow(per)],
    );
    if (window.hits > limit)
      throw new RateLimitError(Math.ceil((window.endsAt.getTime() - now.getTime()) / 1000));
  }
}

@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly limits: RateLimits,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const handler = context.getHandler();
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const rate =
      this.reflector.get<Rate | undefined>(RATE, handler) ?? (isRead ? undefined : DEFAULT_WRITE_RATE);
    if (rate) {
      const who = request.caller?.id ?? normalizeIp(request.ip ?? '');
      await this.limits.spend(`${context.getClass().name}.${handler.name} ${who}`, rate);
    }
    return true;
  }
}
