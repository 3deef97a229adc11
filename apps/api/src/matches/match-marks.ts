import { MATCH_RULES, type MatchType } from '@investor-network/contract/matches';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { conflict } from '../common/errors';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { MembersService } from '../members/members.service';
import { LiveProjects } from '../projects/live-projects';
import { VisitedProjects } from '../projects/visited-projects';

/** Connections and dismissals. They are kept apart from the lists, so no ranking can lose them. */
@Injectable()
export class MatchMarks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly projects: LiveProjects,
    private readonly visited: VisitedProjects,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'matches',
      download: (memberId) =>
        this.database.rows(
          `SELECT CASE WHEN target_project_id IS NULL THEN 'user' ELSE 'project' END AS "targetType",
             target_id AS "targetId", connected_at AS "connectedAt", dismissed_until AS "dismissedUntil"
           FROM match_marks WHERE member_id = $1`,
          [memberId],
        ),
    });
  }

  connect(memberId: string, type: MatchType, targetId: string): Promise<void> {
    return this.database.transaction(async () => {
      if (type === 'project') await this.visited.findLive(memberId, targetId);
      else await this.assertOtherMember(memberId, targetId);
      await this.mark(memberId, type, targetId, 'connected_at', this.clock.now());
    });
  }

  async dismiss(memberId: string, type: MatchType, targetId: string): Promise<void> {
    if (type === 'project') await this.projects.assertVisible(memberId, targetId);
    else await this.assertOtherMember(memberId, targetId);
    const until = this.clock.fromNow(MATCH_RULES.dismissalDays * DAY);
    await this.mark(memberId, type, targetId, 'dismissed_until', until);
  }

  /** Ends the dismissal now. A connection stays. */
  async undoDismissal(memberId: string, type: MatchType, targetId: string): Promise<void> {
    await this.database.rows(
      `UPDATE match_marks SET dismissed_until = $3
       WHERE member_id = $1 AND target_id = $2 AND ${targetColumn(type)} = $2 AND dismissed_until > $3`,
      [memberId, targetId, this.clock.now()],
    );
  }

  async forgetEndedDismissals(): Promise<void> {
    await this.database.rows('DELETE FROM match_marks WHERE connected_at IS NULL AND dismissed_until <= $1', [
      this.clock.now(),
    ]);
  }

  private async assertOtherMember(memberId: string, targetId: string): Promise<void> {
    if (targetId === memberId) throw conflict('This is your own profile', 'own_profile');
    await this.members.profile(targetId, memberId);
  }

  private async mark(
    memberId: string,
    type: MatchType,
    targetId: string,
    column: 'connected_at' | 'dismissed_until',
    time: Date,
  ): Promise<void> {
    await this.database.rows(
      `INSERT INTO match_marks (member_id, ${targetColumn(type)}, ${column}) VALUES ($1, $2, $3)
       ON CONFLICT (member_id, target_id) DO UPDATE SET ${column} = $3`,
      [memberId, targetId, time],
    );
  }
}

const targetColumn = (type: MatchType) => (type === 'user' ? 'target_member_id' : 'target_project_id');
