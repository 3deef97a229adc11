import { Injectable, type OnModuleInit } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { memberRowsSql } from '../members/member-sql';
import { PROJECT_CHANGED } from '../projects/project-events';
import { projectTitleSql } from '../projects/project-sql';
import { Reportables, type ReportedContent } from '../reports/reportables';
import { EMPTIED, PostChanges } from './post-changes';
import { PostRecords } from './post-records';
import { PostRecord } from './post.entity';

/** A deleted post leaves an empty row, so that it is not stored anew when its sender repeats it. */
const EMPTY_ROW_LIFE = 365 * DAY;

/** How posts follow what happens elsewhere: to a report, an account or a project. */
@Injectable()
export class PostUpkeep implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: PostRecords,
    private readonly changes: PostChanges,
    private readonly reportables: Reportables,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.reportables.register('post', {
      describe: (id) => this.describe(id),
      remove: (id) => this.changes.takeDown({ id }, 'removed'),
    });
    this.accountData.register({
      name: 'posts',
      download: (memberId) => this.download(memberId),
      erase: (memberId, { erasePosts }) => this.database.transaction(() => this.erase(memberId, erasePosts)),
    });
    this.jobs.subscribe(PROJECT_CHANGED, 'posts', ({ projectId, ownerId }) =>
      this.database.transaction(() => this.followProject(projectId, ownerId)),
    );
    this.jobs.schedule('posts.forget-deleted', '57 3 * * *', () => this.forgetDeleted());
  }

  /** A post's row stays while any of its comments has to. */
  private async forgetDeleted(): Promise<void> {
    const isDue = (row: string) => `${row}.state = 'deleted' AND ${row}.created_at < $1`;
    await this.database.rows(
      `DELETE FROM posts post WHERE ${isDue('post')}
         AND NOT EXISTS (SELECT FROM posts reply WHERE reply.in_reply_to = post.id AND NOT (${isDue('reply')}))`,
      [this.clock.fromNow(-EMPTY_ROW_LIFE)],
    );
  }

  private async describe(id: string): Promise<ReportedContent | undefined> {
    const [record] = await this.records.find({ id, state: 'visible' });
    if (!record) return undefined;
    const { authorId, inReplyTo, remoteActor, body, images } = record;
    return {
      ownerId: authorId,
      title: remoteActor ? `Comment by ${remoteActor.handle}` : inReplyTo ? 'Comment' : 'Post',
      // As typed, so that the moderator sees where its links lead.
      text: body,
      imageUrls: images.map(({ url }) => url),
      path: `/posts/${inReplyTo ?? id}`,
    };
  }

  private download(authorId: string) {
    return this.database.rows(
      `SELECT id, in_reply_to AS "inReplyTo", body, images, industries, sectors, regions, countries, topics,
         quoted_news AS "quotedNews",
         project_id AS "projectId", federate, state, created_at AS "createdAt"
       FROM posts WHERE author_id = $1 AND state <> 'deleted' ORDER BY created_at`,
      [authorId],
    );
  }

  /** The foreign keys then take the author's name off what is left. */
  private async erase(authorId: string, erasePosts: boolean): Promise<void> {
    // A suspension hides posts, and losing their author must not bring them back.
    const isSuspended = await this.database.first(
      `SELECT FROM ${memberRowsSql} m WHERE id = $1 AND suspended_at IS NOT NULL`,
      [authorId],
    );
    const erased = erasePosts || isSuspended ? { authorId } : { authorId, projectId: Not(IsNull()) };
    await this.changes.takeDown(erased, 'deleted');
    await this.database.manager.update(PostRecord, { authorId, state: 'removed' }, EMPTIED);
    await this.changes.switchFederate({ authorId }, false);
    const kept = await this.records.lock({ authorId });
    await this.changes.discardImages(kept);
    await this.records.rewrite(kept, { images: [], clientId: null, fingerprint: null });
  }

  private async followProject(projectId: string, authorId: string): Promise<void> {
    const updates = await this.records.lock({ projectId, authorId });
    const sql = `SELECT ${projectTitleSql('$1')} AS title`;
    const { title } = await this.database.one<{ title: string | null }>(sql, [projectId]);
    if (title === null) return this.changes.takeDown({ projectId, authorId }, 'deleted');
    const outdated = updates.filter(({ projectTitle }) => projectTitle !== title);
    await this.records.rewrite(outdated, { projectTitle: title });
  }
}
