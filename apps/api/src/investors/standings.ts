import type {
  Interest,
  NewInterest,
  PassedProject,
  PassReason,
  Standing,
} from '@investor-network/contract/investors';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { PROJECTS_CHANGED, type LiveProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock, HOUR } from '../common/clock';
import { positionOf, toPage } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { hiddenFromSql } from '../members/member-sql';
import { listingRowsSql } from '../projects/listing-sql';
import { VisitedProjects } from '../projects/visited-projects';
import { Fits } from './fits';
import { InterestNotices } from './interest-notices';

const OWN_ROW = 'member_id = $1 AND project_id = $2';

/** Interest that comes this soon after undoing a pass is the same change of mind. */
const CHANGE_OF_MIND = HOUR;

/** A member's interest in a project, or pass on it. Each replaces the other, and each call can be repeated. */
@Injectable()
export class Standings {
  constructor(
    private readonly database: Database,
    private readonly projects: VisitedProjects,
    private readonly fits: Fits,
    private readonly interestNotices: InterestNotices,
    private readonly sockets: Sockets,
    private readonly clock: Clock,
  ) {}

  async of(memberId: string, projectId: string): Promise<Standing> {
    await this.projects.find(memberId, projectId);
    return this.read(memberId, projectId);
  }

  showInterest(memberId: string, projectId: string, { note, amount }: NewInterest): Promise<Standing> {
    return this.lockLive(memberId, projectId, async (project) => {
      const { ownerId, currency } = project;
      await this.undoPass(memberId, projectId);
      // A founder who saw a total fall as a name appeared would know that member's reason.
      await this.database.rows(
        `UPDATE undone_passes SET is_kept = true WHERE ${OWN_ROW} AND undone_at > $3`,
        [memberId, projectId, this.clock.fromNow(-CHANGE_OF_MIND)],
      );
      await this.database.rows(
        `INSERT INTO project_interests AS stored (member_id, project_id, shown_at, amount, currency, note)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (project_id, member_id)
         DO UPDATE SET shown_at = coalesce(stored.shown_at, $3), amount = $4, currency = $5, note = $6`,
        [memberId, projectId, this.clock.now(), amount, currency, note ?? ''],
      );
      await this.interestNotices.send(memberId, project);
      await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
      return this.read(memberId, projectId);
    });
  }

  /** Works whatever has become of the listing or its owner. */
  withdrawInterest(memberId: string, projectId: string): Promise<void> {
    return this.database.transaction(async () => {
      const withdrawn = await this.database.first<{ ownerId: string }>(
        `UPDATE project_interests SET shown_at = NULL, amount = NULL, note = '' WHERE ${OWN_ROW} AND shown_at IS NOT NULL
         RETURNING (SELECT owner_id FROM ${listingRowsSql} p WHERE p.id = project_id) AS "ownerId"`,
        [memberId, projectId],
      );
      if (!withdrawn) return;
      await this.interestNotices.withdraw(memberId, projectId, withdrawn.ownerId);
      await this.sockets.sendToMembers([withdrawn.ownerId], PROJECTS_CHANGED);
    });
  }

  /**
   * A founder who saw a name go and a total rise would know that member's reason. So the pass of someone who was
   * interested is counted only together with the next pass of someone who was not.
   */
  pass(memberId: string, projectId: string, reason: PassReason | null): Promise<Standing> {
    return this.lockLive(memberId, projectId, async () => {
      const ids = [memberId, projectId];
      await this.withdrawInterest(memberId, projectId);
      const added = await this.database.first<{ isCounted: boolean }>(
        `INSERT INTO project_passes (member_id, project_id, passed_at, is_counted)
         VALUES ($1, $2, $3, NOT EXISTS (SELECT FROM project_interests WHERE ${OWN_ROW}))
         ON CONFLICT DO NOTHING RETURNING is_counted AS "isCounted"`,
        [...ids, this.clock.now()],
      );
      await this.database.rows(`UPDATE project_passes SET reason = $3 WHERE ${OWN_ROW}`, [...ids, reason]);
      if (added?.isCounted)
        await this.database.rows(
          'UPDATE project_passes SET is_counted = true WHERE project_id = $1 AND NOT is_counted',
          [projectId],
        );
      return this.read(memberId, projectId);
    });
  }

  async undoPass(memberId: string, projectId: string): Promise<void> {
    await this.database.rows(
      `WITH undone AS (DELETE FROM project_passes WHERE ${OWN_ROW} RETURNING *)
       INSERT INTO undone_passes AS stored (member_id, project_id, reason, undone_at)
       SELECT member_id, project_id, reason, $3 FROM undone WHERE is_counted
       ON CONFLICT (project_id, member_id) DO UPDATE SET reason = excluded.reason, undone_at = $3 WHERE NOT stored.is_kept`,
      [memberId, projectId, this.clock.now()],
    );
  }

  async passesOf(memberId: string, { cursor, limit }: PageQuery): Promise<Page<PassedProject>> {
    const before = positionOf(cursor);
    // `OFFSET 0` makes the planner look each project up, where it would read them all.
    const rows = await this.database.rows<Omit<PassedProject, 'passedAt'> & { passedAt: Date }>(
      `SELECT p.id, p.title, reason, passed_at AS "passedAt"
       FROM project_passes pass,
         LATERAL (SELECT id, title, state, owner_id FROM ${listingRowsSql} p WHERE p.id = project_id OFFSET 0) p
       WHERE member_id = $1 AND (passed_at, project_id) < ($2, $3)
         AND p.state <> 'removed' AND p.owner_id NOT IN (${hiddenFromSql('$1')})
       ORDER BY passed_at DESC, project_id DESC LIMIT $4`,
      [memberId, before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      ({ passedAt, id }) => ({ at: passedAt, id }),
      (row) => ({ ...row, passedAt: row.passedAt.toISOString() }),
    );
  }

  private async read(memberId: string, projectId: string): Promise<Standing> {
    const ids = [memberId, projectId];
    const interest = await this.database.first<Omit<Interest, 'at'> & { at: Date }>(
      `SELECT note, amount, currency, shown_at AS at FROM project_interests WHERE ${OWN_ROW} AND shown_at IS NOT NULL`,
      ids,
    );
    const pass = await this.database.first<{ reason: PassReason | null }>(
      `SELECT reason FROM project_passes WHERE ${OWN_ROW}`,
      ids,
    );
    return {
      fit: await this.fits.fitOf(memberId, projectId),
      interest: interest ? { ...interest, at: interest.at.toISOString() } : null,
      pass: pass ?? null,
    };
  }

  /** Runs `work` on another member's live project, while it cannot be deleted and this member does nothing else to it. */
  private lockLive<Result>(
    memberId: string,
    projectId: string,
    work: (project: LiveProject) => Promise<Result>,
  ): Promise<Result> {
    return this.database.lock(`standing ${projectId} ${memberId}`, async () => {
      await this.database.rows(`SELECT FROM ${listingRowsSql} p WHERE id = $1 FOR KEY SHARE`, [projectId]);
      return work(await this.projects.findLive(memberId, projectId));
    });
  }
}
