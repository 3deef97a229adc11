import { fediHandleOf } from '@investor-network/contract/federation';
import {
  ME_CHANGED,
  type Me,
  type MemberSearch,
  type MemberSummary,
  type Profile,
  type ProfileChange,
} from '@investor-network/contract/members';
import type { Page } from '@investor-network/contract/paging';
import { uploadPath } from '@investor-network/contract/uploads';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage, type Position } from '../common/paging';
import { Broadcast } from '../common/realtime/broadcast';
import { Sockets } from '../common/realtime/sockets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { searchQueryOf, searchVectorOf } from '../search/text-search';
import { UploadsService } from '../uploads/uploads.service';
import { changeInterests } from './interests';
import { ACCESS_CHANGED, PROFILE_CHANGED } from './member-events';
import { hiddenFromSql, memberSummarySql, readableBySql } from './member-sql';
import { Member } from './member.entity';

/** So many names begin with a letter or two that the newest members fill a page, and the rest need no sorting. */
const SHORT_SEARCH = 2;
const NEWEST_MEMBERS = `(SELECT * FROM members WHERE (created_at, id) < ($3, $4) ORDER BY created_at DESC, id DESC LIMIT 400)`;

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly uploads: UploadsService,
    private readonly jobs: Jobs,
    private readonly sockets: Sockets,
    private readonly broadcast: Broadcast,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Gives the new member's id, or nothing if the address is taken. */
  async create(email: string, passwordHash: string | null): Promise<string | undefined> {
    const created = await this.database.first<{ id: string }>(
      'INSERT INTO members (email, password_hash, created_at) VALUES ($1, $2, $3) ON CONFLICT (email) DO NOTHING RETURNING id',
      [email, passwordHash, this.clock.now()],
    );
    return created?.id;
  }

  findByEmail(email: string): Promise<Member | null> {
    return this.database.manager.findOneBy(Member, { email });
  }

  /** With `lock`, others who change or lock this member wait until the current transaction ends. */
  async get(id: string, { lock = false } = {}): Promise<Member> {
    const member = await this.database.manager.findOne(Member, {
      where: { id },
      ...(lock && { lock: { mode: 'for_no_key_update' } }),
    });
    if (!member) throw notFound('member');
    return member;
  }

  /** Saves, and tells the member's open apps. */
  async update(id: string, change: Partial<Member>): Promise<void> {
    await this.database.manager.update(Member, id, change);
    if (change.displayName)
      await this.database.rows('UPDATE members SET name_words = $2 WHERE id = $1', [
        id,
        searchVectorOf(change.displayName),
      ]);
    await this.sockets.sendToMembers([id], ME_CHANGED);
    await this.broadcast.send(ACCESS_CHANGED, { memberId: id });
  }

  isPremium({ premiumUntil }: Pick<Member, 'premiumUntil'>): boolean {
    return premiumUntil !== null && premiumUntil > this.clock.now();
  }

  /** In local mode every address counts as confirmed. */
  needsEmailConfirmation({ emailConfirmedAt }: Pick<Member, 'emailConfirmedAt'>): boolean {
    return this.settings.isProduction && !emailConfirmedAt;
  }

  async me(id: string): Promise<Me> {
    const member = await this.get(id);
    return {
      id,
      email: member.email,
      displayName: member.displayName,
      role: member.role,
      industries: member.industries,
      regions: member.regions,
      goals: member.goals,
      sectors: member.sectors,
      countries: member.countries,
      firm: member.firm,
      about: member.about,
      links: member.links,
      timeZone: member.timeZone,
      isSample: member.isSample,
      isOnboarded: member.isOnboarded,
      isModerator: member.isModerator,
      freeSlotUsed: member.freeSlotUsed,
      avatarUrl: member.avatarId && uploadPath(member.avatarId),
      fediHandle: member.fediHandle && fediHandleOf(member.fediHandle, this.settings.publicUrl),
      needsEmailConfirmation: this.needsEmailConfirmation(member),
      hasPassword: member.passwordHash !== null,
      matrixUserId: member.matrixUserId,
      isPremium: this.isPremium(member),
      premiumUntil: member.premiumUntil?.toISOString() ?? null,
      deletionRequestedAt: member.deletionRequestedAt?.toISOString() ?? null,
      createdAt: member.createdAt.toISOString(),
    };
  }

  /** Refuses, as not found, a member whom the viewer may not see: hidden, blocked or without a profile. */
  async profile(id: string, viewerId: string): Promise<Profile> {
    const found = await this.database.first<
      Omit<Profile, 'createdAt'> & { summary: MemberSummary; createdAt: Date }
    >(
      `SELECT ${memberSummarySql('m')} AS summary, industries, regions, goals, sectors, countries, firm, about, links,
         created_at AS "createdAt"
       FROM members m WHERE id = $1 AND is_onboarded AND (id = $2 OR ${readableBySql('m', '$2')})`,
      [id, viewerId],
    );
    if (!found) throw notFound('member');
    const { summary, createdAt, ...details } = found;
    return { ...details, ...summary, createdAt: createdAt.toISOString() };
  }

  /** Those whom the viewer can write to, so neither the viewer nor a sample member. */
  async search(viewerId: string, { q, cursor, limit }: MemberSearch): Promise<Page<MemberSummary>> {
    const before = positionOf(cursor);
    const among = (members: string, time = 'created_at') =>
      this.database.rows<Position & { member: MemberSummary }>(
        `SELECT created_at AS at, id, ${memberSummarySql('m')} AS member FROM (
           SELECT * FROM ${members} m WHERE name_words @@ $2::tsquery AND (created_at, id) < ($3, $4)
             AND is_onboarded AND NOT is_sample AND id <> $1 AND id NOT IN (${hiddenFromSql('$1')})
           ORDER BY ${time} DESC, id DESC LIMIT $5
         ) m ORDER BY created_at DESC, id DESC`,
        [viewerId, searchQueryOf(q, { isForNames: true }), before.at, before.id, limit + 1],
      );
    const newest = q.length <= SHORT_SEARCH ? await among(NEWEST_MEMBERS) : [];
    // PostgreSQL takes every prefix for a common one. An order that no index gives makes it use the word index.
    const rows = newest.length > limit ? newest : await among('members', `created_at + interval '0'`);
    return toPage(
      rows,
      limit,
      (row) => row,
      (row) => row.member,
    );
  }

  changeProfile(id: string, change: ProfileChange): Promise<void> {
    return this.database.transaction(async () => {
      if (Object.keys(change).length === 0) return;
      const stored = await this.get(id, { lock: true });
      const { avatarId } = stored;
      if (change.avatarId !== undefined && change.avatarId !== avatarId) {
        if (change.avatarId) await this.uploads.claim(id, [change.avatarId]);
        if (avatarId) await this.uploads.discard([avatarId]);
      }
      await this.update(id, { ...change, ...changeInterests(stored, change) });
      // A traveller's time zone is nothing to match again on, or to tell other servers.
      if (Object.keys(change).some((name) => name !== 'timeZone'))
        await this.jobs.publish(PROFILE_CHANGED, { memberId: id });
    });
  }
}
