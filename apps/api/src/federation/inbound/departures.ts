import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { isRemoteCommentSql } from '../../posts/post-sql';
import { projectExistsSql } from '../../projects/project-sql';
import { SERVER_BLOCKED } from '../blocked-servers';
import { RemoteActors } from './remote-actors';
import { Replies } from './replies';

/** Clears what remote people leave here when they are deleted, blocked or no longer involved. */
@Injectable()
export class Departures implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly senders: RemoteActors,
    private readonly replies: Replies,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.subscribe(SERVER_BLOCKED, 'federation', ({ domain }) => this.silence(domain));
    this.jobs.schedule('federation.prune-actors', '45 3 * * *', () => this.prune());
  }

  /** Foreign keys take its follows and likes. */
  deleteActor(url: string): Promise<void> {
    return this.senders.lock(url, async () => {
      await this.replies.delete(url);
      await this.database.rows('DELETE FROM remote_actors WHERE url = $1', [url]);
    });
  }

  private async silence(domain: string): Promise<void> {
    const sql = 'SELECT url FROM remote_actors WHERE $1 = ANY(domains)';
    for (const { url } of await this.database.rows<{ url: string }>(sql, [domain])) {
      await this.senders.lock(url, async () => {
        await this.replies.delete(url);
        await this.database.rows('DELETE FROM remote_likes WHERE remote_url = $1', [url]);
      });
    }
  }

  private async prune(): Promise<void> {
    await this.database.rows(
      `DELETE FROM remote_replies WHERE NOT ${isRemoteCommentSql('url')}
         AND NOT ${projectExistsSql('thread_id')}`,
    );
    const unused = ['remote_followers', 'remote_likes', 'remote_replies'].map(
      (table) => `NOT EXISTS (SELECT FROM ${table} WHERE remote_url = actor.url)`,
    );
    await this.database.rows(
      `DELETE FROM remote_actors actor WHERE fetched_at < $1 AND ${unused.join(' AND ')}`,
      [this.clock.fromNow(-7 * DAY)],
    );
  }
}
