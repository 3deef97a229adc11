import { isolated } from '@investor-network/contract/isolated';
import type { LiveProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { NoticesService } from '../notices/notices.service';

const OWN_ROW = 'member_id = $1 AND project_id = $2';

const keyOf = (projectId: string, memberId: string) => `interest ${projectId} ${memberId}`;

/**
 * Tells a founder of a member's interest once in a listing period, however often it is withdrawn and shown again.
 * A notice that was withdrawn unread returns to the list, with no second push or mail.
 */
@Injectable()
export class InterestNotices {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly clock: Clock,
  ) {}

  /** Call it once the interest is stored. */
  async send(memberId: string, { id, ownerId, title, publishedAt }: LiveProject): Promise<void> {
    const told = await this.database.first<{ wasRead: boolean }>(
      `SELECT was_notice_read AS "wasRead" FROM project_interests WHERE ${OWN_ROW} AND told_at >= $3`,
      [memberId, id, publishedAt],
    );
    if (told?.wasRead) return;
    if (!told)
      await this.database.rows(
        `UPDATE project_interests SET told_at = $3, was_notice_read = false WHERE ${OWN_ROW}`,
        [memberId, id, this.clock.now()],
      );
    const { displayName } = await this.members.get(memberId);
    // The note stays out of the notice, because its writer may still change it.
    await this.notices.send([ownerId], {
      key: keyOf(id, memberId),
      aboutMemberId: memberId,
      kind: 'interest',
      title: `${isolated(displayName ?? '')} is interested`,
      body: `In “${isolated(title)}”. See what they said, and write to them.`,
      path: `/projects/${id}/report`,
      isSilent: told !== undefined,
    });
  }

  async withdraw(memberId: string, projectId: string, ownerId: string): Promise<void> {
    const key = keyOf(projectId, memberId);
    if ((await this.notices.find(ownerId, key))?.isRead)
      await this.database.rows(`UPDATE project_interests SET was_notice_read = true WHERE ${OWN_ROW}`, [
        memberId,
        projectId,
      ]);
    await this.notices.withdraw([key]);
  }
}
