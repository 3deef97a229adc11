import type { Tokens } from '@investor-network/contract/auth';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../common/access';
import { Clock, DAY } from '../common/clock';
import { ApiError, unauthorized } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Broadcast } from '../common/realtime/broadcast';
import { randomToken, Secrets } from '../common/secrets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { ACCESS_CHANGED } from '../members/member-events';
import { memberRowsSql } from '../members/member-sql';
import type { Member } from '../members/member.entity';
import { MembersService } from '../members/members.service';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const IDLE_LIFE = 180 * DAY;
const SIGNED_OUT = 'Your sign-in has ended. Sign in again';

const FIND_CALLER = {
  name: 'find-caller',
  text: `SELECT m.id, s.id AS "signInId", m.is_moderator AS "isModerator", m.is_onboarded AS "isOnboarded",
           ($2 AND m.email_confirmed_at IS NULL) AS "needsEmailConfirmation", m.deletion_requested_at IS NOT NULL AS "isLeaving"
         FROM sign_ins s JOIN ${memberRowsSql} m ON m.id = s.member_id WHERE s.id = $1 AND m.suspended_at IS NULL`,
};

export function suspended(status: 401 | 403, { suspensionReason }: Member): ApiError {
  const reason = suspensionReason ? ` The reason: ${suspensionReason}` : '';
  return new ApiError(status, 'suspended', `A moderator suspended this account.${reason}`);
}

/** A sign-in is a stored row that every request checks, so ending it ends access at once. */
@Injectable()
export class SignInsService implements OnModuleInit {
  private readonly jwt: JwtService;
  /** Saves checking a signature again. Whether its sign-in still stands is asked every time. */
  private readonly verified = new LRUCache<string, { sid: string; exp: number }>({
    max: 10_000,
    memoMethod: (token) => this.jwt.verify(token, { algorithms: ['HS256'] }),
  });

  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly secrets: Secrets,
    private readonly settings: Settings,
    private readonly broadcast: Broadcast,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {
    this.jwt = new JwtService({ secret: secrets.key('access-token') });
  }

  onModuleInit(): void {
    this.jobs.schedule('sign-ins.prune', '20 3 * * *', () =>
      this.database.rows('DELETE FROM sign_ins WHERE refreshed_at < $1', [this.clock.fromNow(-IDLE_LIFE)]),
    );
  }

  async start(memberId: string): Promise<Tokens> {
    const refreshToken = randomToken();
    const { id } = await this.database.one<{ id: string }>(
      'INSERT INTO sign_ins (member_id, refresh_hash, refreshed_at) VALUES ($1, $2, $3) RETURNING id',
      [memberId, this.hashOf(refreshToken), this.clock.now()],
    );
    return { accessToken: this.accessTokenFor(id, memberId), refreshToken };
  }

  /**
   * Rotates the refresh token. Until its successor is used, a token can be sent again and gives the same
   * successor, so an answer lost on the network signs nobody out.
   */
  async refresh(presented: string): Promise<Tokens> {
    const refreshToken = this.secrets.keyedHash('next-refresh-token', presented);
    const signIn = await this.database.first<{ id: string; memberId: string; isSuspended: boolean }>(
      `UPDATE sign_ins s SET previous_refresh_hash = $1, refresh_hash = $2, refreshed_at = $3 FROM ${memberRowsSql} m
       WHERE (refresh_hash = $1 OR previous_refresh_hash = $1) AND refreshed_at >= $4
         AND m.id = s.member_id
       RETURNING s.id, s.member_id AS "memberId", m.suspended_at IS NOT NULL AS "isSuspended"`,
      [this.hashOf(presented), this.hashOf(refreshToken), this.clock.now(), this.clock.fromNow(-IDLE_LIFE)],
    );
    if (!signIn) throw unauthorized(SIGNED_OUT);
    if (signIn.isSuspended) throw suspended(401, await this.members.get(signIn.memberId));
    return { accessToken: this.accessTokenFor(signIn.id, signIn.memberId), refreshToken };
  }

  async identify(accessToken: string): Promise<Caller> {
    const caller = await this.callerOf(this.signInIdIn(accessToken));
    if (!caller) throw unauthorized(SIGNED_OUT);
    return caller;
  }

  callerOf(signInId: string): Promise<Caller | undefined> {
    return this.database.first<Caller>(FIND_CALLER, [signInId, this.settings.isProduction]);
  }

  async end({ id, signInId }: Pick<Caller, 'id' | 'signInId'>): Promise<void> {
    await this.database.rows('DELETE FROM sign_ins WHERE id = $1', [signInId]);
    await this.broadcast.send(ACCESS_CHANGED, { memberId: id });
  }

  endAllOf(memberId: string): Promise<void> {
    return this.endAllBut(memberId, []);
  }

  async endAllBut(memberId: string, keptIds: string[]): Promise<void> {
    await this.database.rows('DELETE FROM sign_ins WHERE member_id = $1 AND id <> ALL ($2)', [
      memberId,
      keptIds,
    ]);
    await this.broadcast.send(ACCESS_CHANGED, { memberId });
  }

  private hashOf(refreshToken: string): string {
    return this.secrets.keyedHash('refresh-token', refreshToken);
  }

  private accessTokenFor(signInId: string, memberId: string): string {
    return this.jwt.sign({ sub: memberId, sid: signInId }, { expiresIn: ACCESS_TOKEN_SECONDS });
  }

  private signInIdIn(accessToken: string): string {
    try {
      const { sid, exp } = this.verified.memo(accessToken);
      if (exp * 1000 > Date.now()) return sid;
    } catch {
      // Refused below, like one that has expired.
    }
    throw unauthorized('The access token is not valid or has expired');
  }
}
