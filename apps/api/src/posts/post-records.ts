import { excerpt, plainText } from '@investor-network/contract/markdown';
import { ALREADY_SENT, type RemoteActor } from '@investor-network/contract/posts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createHash, randomUUID } from 'node:crypto';
import { Any, IsNull, LessThanOrEqual, Not, type FindOptionsWhere } from 'typeorm';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { FeedIndex } from '../feed/feed-index';
import type { IndexedPost } from '../feed/index-item';
import { POST_CHANGED, type PostChanged } from './post-events';
import { PostRecord } from './post.entity';

/** More than a row shows on the widest screen. */
const ROW_TEXT_LENGTH = 500;

type Content = Partial<PostRecord> & Pick<PostRecord, 'body'>;

function indexed(post: PostRecord): IndexedPost {
  const { id, authorId, industries, regions, topics, images, quotedNews, projectId, projectTitle } = post;
  const text = plainText(post.body);
  const isExcerpt = post.body.length > ROW_TEXT_LENGTH;
  return {
    kind: 'post',
    id,
    authorId,
    industries,
    sectors: post.sectors,
    regions,
    countries: post.countries,
    topics,
    publishedAt: post.createdAt,
    text: [text, quotedNews?.headline, projectTitle].join('\n'),
    card: {
      body: isExcerpt ? excerpt(text, ROW_TEXT_LENGTH) : post.body,
      isExcerpt,
      ...(!isExcerpt && text !== post.body && { plainBody: text }),
      images,
      quotedNews,
      project: projectId && projectTitle ? { id: projectId, title: projectTitle } : null,
    },
  };
}

/** Stores posts and comments, and keeps the feed's index and the event's subscribers in step. */
@Injectable()
export class PostRecords implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly index: FeedIndex,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.index.onRebuild('post', (ids) =>
      this.database.transaction(async () => this.index.put((await this.lock({ id: Any(ids) })).map(indexed))),
    );
  }

  find(where: FindOptionsWhere<PostRecord>): Promise<PostRecord[]> {
    return this.database.manager.find(PostRecord, { where, order: { createdAt: 'ASC' } });
  }

  /** The comments written before this one, newest first. */
  commentsBefore({ id, inReplyTo, createdAt }: PostRecord, take: number): Promise<PostRecord[]> {
    return this.database.manager.find(PostRecord, {
      where: {
        inReplyTo: inReplyTo ?? id,
        id: Not(id),
        createdAt: LessThanOrEqual(createdAt),
        state: 'visible',
      },
      order: { createdAt: 'DESC' },
      take,
    });
  }

  /**
   * The visible records that match, read once their posts are locked. A post's lock also covers its comments,
   * so that counts add up and no comment slips in under a post that is being deleted.
   */
  async lock(where: FindOptionsWhere<PostRecord>): Promise<PostRecord[]> {
    const visible = { ...where, state: 'visible' as const };
    const postIds = (await this.find(visible)).map(({ id, inReplyTo }) => inReplyTo ?? id);
    await this.database.rows('SELECT FROM posts WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [postIds]);
    return this.find(visible);
  }

  /** The same for one post, in a third of the statements. */
  lockPost(id: string): Promise<PostRecord | null> {
    return this.database.manager.findOne(PostRecord, {
      where: { id, inReplyTo: IsNull(), state: 'visible' },
      lock: { mode: 'for_no_key_update' },
    });
  }

  /**
   * Runs `write`, unless this very form was sent before. The answer is read in the same transaction, so that
   * nothing is stored for a request that fails.
   */
  writeOnce<Answer>(
    authorId: string,
    { clientId, ...form }: { clientId?: string },
    write: (sender: Partial<PostRecord>) => Promise<PostRecord>,
    read: (id: string) => Promise<Answer>,
  ): Promise<Answer> {
    if (!clientId) return this.database.transaction(async () => read((await write({ authorId })).id));
    const fingerprint = createHash('sha256').update(JSON.stringify(form)).digest('base64');
    return this.database.lock(`post ${clientId.toLowerCase()}`, async () => {
      const [earlier] = await this.find({ authorId, clientId });
      if (!earlier) return read((await write({ authorId, clientId, fingerprint })).id);
      if (earlier.state !== 'visible')
        throw conflict('This was already posted, and has since been deleted', ALREADY_SENT);
      if (earlier.fingerprint !== fingerprint)
        throw conflict(
          'An earlier version of this was already posted. Send it again to post both',
          ALREADY_SENT,
        );
      return read(earlier.id);
    });
  }

  async add(content: Content): Promise<PostRecord> {
    const id = randomUUID();
    const { manager } = this.database;
    await manager.insert(PostRecord, { ...content, id, createdAt: this.clock.now() });
    const record = await manager.findOneByOrFail(PostRecord, { id });
    if (record.inReplyTo) await this.index.addComment(record.inReplyTo, record.authorId);
    else await this.index.put([indexed(record)]);
    await this.announce([record], 'created');
    return record;
  }

  /** For locked records. */
  async rewrite(records: PostRecord[], change: Partial<PostRecord>): Promise<void> {
    if (records.length === 0) return;
    // One array, since a statement takes at most 65,535 parameters.
    await this.database.manager.update(PostRecord, { id: Any(records.map(({ id }) => id)) }, change);
    const posts = records.map((record) => ({ ...record, ...change })).filter(({ inReplyTo }) => !inReplyTo);
    await this.index.put(posts.filter(({ state }) => state === 'visible').map(indexed));
    await this.index.remove(
      'post',
      posts.filter(({ state }) => state !== 'visible').map(({ id }) => id),
    );
  }

  /** The comments of someone on another server then show this handle. */
  async renameRemoteAuthor(remoteActor: RemoteActor): Promise<void> {
    await this.database.rows(
      `UPDATE posts SET remote_actor = $2 WHERE remote_actor IS NOT NULL AND remote_actor ->> 'url' = $1`,
      [remoteActor.url, remoteActor],
    );
  }

  async recount(postId: string): Promise<void> {
    const counts = await this.database.rows<{ authorId: string | null; count: number }>(
      `SELECT author_id AS "authorId", count(*) FROM posts WHERE in_reply_to = $1 AND state = 'visible' GROUP BY 1`,
      [postId],
    );
    await this.index.setCommentCounts(postId, counts);
  }

  async announce(records: PostRecord[], change: PostChanged['change']): Promise<void> {
    for (const { id: postId, inReplyTo, projectId, authorId, federate, remoteId } of records) {
      if (!remoteId)
        await this.jobs.publish(POST_CHANGED, { postId, inReplyTo, projectId, authorId, change, federate });
    }
  }
}
