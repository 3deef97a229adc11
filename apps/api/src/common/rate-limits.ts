import {
  Injectable,
  Logger,
  SetMetadata,
  type CanActivate,
  type ExecutionContext,
  type OnModuleInit,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Database } from '../database/database';
import type { CallerRequest } from './access';
import { Clock, MINUTE } from './clock';
import { RateLimitError } from './errors';
import { clientAddressOf } from './http/client-address';
import { Jobs } from './jobs/jobs';
import { Secrets } from './secrets';
import { Settings } from './settings';

export interface Rate {
  limit: number;
  /** The window, in milliseconds. */
  per: number;
}

interface Window {
  hits: number;
  endsAt: Date;
}

const RATE = Symbol('rate');
const DEFAULT_WRITE_RATE: Rate = { limit: 240, per: MINUTE };

/** Limits a route for each member, or for each client address on a public route. */
export const RateLimit = (rate: Rate) => SetMetadata(RATE, rate);

/** For a route whose handler limits failed attempts itself, so that any number may succeed. */
export const LimitsFailures = () => SetMetadata(RATE, null);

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

  /** Counts one attempt, and refuses it past the limit. Call it outside a transaction: a rollback would undo the count. */
  async spend(key: string, { limit, per }: Rate): Promise<void> {
    if (!this.settings.core.RATE_LIMITS) return;
    const window = await this.database.one<Window>(
      `INSERT INTO rate_windows AS w (key, hits, ends_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN w.ends_at <= $2 THEN 1 ELSE w.hits + 1 END,
         ends_at = CASE WHEN w.ends_at <= $2 THEN $3 ELSE w.ends_at END
       RETURNING hits, ends_at AS "endsAt"`,
      [this.hashOf(key), this.clock.now(), this.clock.fromNow(per)],
    );
    if (window.hits > limit) throw this.refusalUntil(window.endsAt);
  }

  /** Refuses if the limit is used up, and counts nothing. */
  async check(key: string, { limit }: Rate): Promise<void> {
    const window = await this.openWindow(key);
    if (window && window.hits >= limit) throw this.refusalUntil(window.endsAt);
  }

  /** Whether anything was spent under the key in a window that is still open. */
  async hasSpent(key: string): Promise<boolean> {
    return (await this.openWindow(key)) !== undefined;
  }

  private async openWindow(key: string): Promise<Window | undefined> {
    if (!this.settings.core.RATE_LIMITS) return undefined;
    return this.database.first<Window>(
      'SELECT hits, ends_at AS "endsAt" FROM rate_windows WHERE key = $1 AND ends_at > $2',
      [this.hashOf(key), this.clock.now()],
    );
  }

  private hashOf(key: string): string {
    return this.secrets.keyedHash('rate-limit', key);
  }

  private refusalUntil(end: Date): RateLimitError {
    return new RateLimitError(Math.ceil((end.getTime() - this.clock.now().getTime()) / 1000));
  }
}

@Injectable()
export class RateLimitGuard implements CanActivate {
  private hasWarned = false;

  constructor(
    private readonly reflector: Reflector,
    private readonly limits: RateLimits,
    private readonly settings: Settings,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const handler = context.getHandler();
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const ownRate = this.reflector.get<Rate | null | undefined>(RATE, handler);
    const rate = ownRate === undefined && !isRead ? DEFAULT_WRITE_RATE : ownRate;
    if (!rate) return true;

    const who = request.caller?.id ?? clientAddressOf(request, this.settings);
    // Counting by the proxy's address would give the whole site one limit.
    if (who === undefined) this.warnOfHiddenAddress(request);
    else await this.limits.spend(`${context.getClass().name}.${handler.name} ${who}`, rate);
    return true;
  }

  private warnOfHiddenAddress({ path }: CallerRequest): void {
    // Servers on the private network, such as Synapse, call other routes directly.
    if (this.hasWarned || !path.startsWith('/auth/')) return;
    this.hasWarned = true;
    new Logger(RateLimitGuard.name).warn(
      'A request came without its client’s address, so no limit by address applies to it. Make the proxy set X-Forwarded-For.',
    );
  }
}
