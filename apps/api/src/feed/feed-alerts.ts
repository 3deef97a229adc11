import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { fits } from './conditions';

const ALERT = defineJob<{ projectId: string }>('feed.alert');
const keyOf = (projectId: string) => `alert ${projectId}`;

/** Tells members when a newly listed project fits one of their views. */
@Injectable()
export class FeedAlerts implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly notices: NoticesService,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(ALERT, ({ projectId }) => this.database.transaction(() => this.send(projectId)));
  }

  /** The notices of an earlier listing make way for the new ones. */
  async raise(projectId: string): Promise<void> {
    await this.withdraw(projectId);
    await this.jobs.enqueue(ALERT, { projectId });
  }

  withdraw(projectId: string): Promise<void> {
    return this.notices.withdraw([keyOf(projectId)]);
  }

  private async send(projectId: string): Promise<void> {
    // The lock makes a removal wait, so that it finds these notices to withdraw.
    const project = await this.database.first<{ title: string; ownerId: string }>(
      `SELECT cards[1]::json ->> 'title' AS title, owner_id AS "ownerId" FROM feed_items
       WHERE id = $1 AND expires_at > $2 FOR KEY SHARE`,
      [projectId, this.clock.now()],
    );
    if (!project) return;
    const views = await this.database.rows<{ name: string; memberIds: string[] }>(
      `SELECT name, array_agg(member_id) AS "memberIds" FROM feed_items project, feed_views view
       WHERE project.id = $1 AND view.alert AND view.member_id <> project.owner_id AND ${fits('project', 'view.')}
       GROUP BY name ORDER BY name`,
      [projectId],
    );
    for (const { name, memberIds } of views) {
      await this.notices.send(memberIds, {
        key: keyOf(projectId),
        kind: 'alert',
        title: `New project in ${name}`,
        body: project.title,
        path: `/projects/${projectId}`,
        aboutMemberId: project.ownerId,
      });
    }
  }
}
