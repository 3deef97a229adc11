import type { FeedPost } from '@investor-network/contract/feed';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import type { Comment, Post, PostListQuery } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/errors';
import { positionOf, toPage, type Position } from '../common/paging';
import { Database } from '../database/database';
import { FeedReader } from '../feed/feed-reader';
import { memberByIdSql, memberSummarySql, readableBySql } from '../members/member-sql';
import { LiveProjects } from '../projects/live-projects';
import { blocksRemoteSql } from './post-sql';

/** The records `p` that the member `$1` may see, with their authors `m`. */
const SHOWN = `posts p LEFT JOIN ${memberByIdSql('p.author_id')} m ON true
  WHERE p.state = 'visible' AND (m.id IS NULL OR ${readableBySql('m', '$1')})
    AND (p.remote_actor IS NULL OR NOT ${blocksRemoteSql('$1', `p.remote_actor ->> 'url'`)})`;
const NEXT_PAGE = '(p.created_at, p.id) < ($3, $4) ORDER BY p.created_at DESC, p.id DESC LIMIT $5';
const COMMENTS = `SELECT p.id, p.in_reply_to AS "postId", p.remote_actor AS "remoteActor", p.body, p.federate,
  p.created_at AS at, CASE WHEN m.id IS NOT NULL THEN ${memberSummarySql('m')} END AS author FROM ${SHOWN}`;
const PAGE_OF_COMMENTS = { name: 'comments', text: `${COMMENTS} AND p.in_reply_to = $2 AND ${NEXT_PAGE}` };
const ONE_COMMENT = { name: 'comment', text: `${COMMENTS} AND p.id = $2` };

type CommentRow = Omit<Comment, 'createdAt'> & Position;

const toComment = ({ at, ...row }: CommentRow): Comment => ({ ...row, createdAt: at.toISOString() });

/** Posts and comments as one member may see them. */
@Injectable()
export class PostReader {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedReader,
    private readonly projects: LiveProjects,
  ) {}

  async post(memberId: string, id: string): Promise<Post> {
    const row = await this.row(memberId, id);
    const whole = await this.database.one<Pick<Post, 'body' | 'federate' | 'commentCount'>>(
      `SELECT body, federate, (SELECT count(*) FROM ${SHOWN} AND p.in_reply_to = $2) AS "commentCount"
       FROM posts WHERE id = $2`,
      [memberId, id],
    );
    return { ...row, ...whole, isExcerpt: false };
  }

  async row(memberId: string, id: string): Promise<FeedPost> {
    const item = await this.feed.item(memberId, id);
    if (item?.kind !== 'post') throw notFound('post');
    return item;
  }

  async posts(
    memberId: string,
    { authorId, projectId, cursor, limit }: PostListQuery,
  ): Promise<Page<FeedPost>> {
    if (projectId) await this.projects.assertVisible(memberId, projectId);
    const before = positionOf(cursor);
    const rows = await this.database.rows<Position>(
      `SELECT p.id, p.created_at AS at FROM ${SHOWN} AND p.in_reply_to IS NULL
         AND p.${projectId ? 'project_id' : 'author_id'} = $2 AND ${NEXT_PAGE}`,
      [memberId, projectId ?? authorId, before.at, before.id, limit + 1],
    );
    const { items: ids, nextCursor } = toPage(
      rows,
      limit,
      (row) => row,
      ({ id }) => id,
    );
    const items = await this.feed.items(memberId, ids);
    return { items: items.filter((item) => item.kind === 'post'), nextCursor };
  }

  async comment(memberId: string, id: string): Promise<Comment> {
    const row = await this.database.first<CommentRow>(ONE_COMMENT, [memberId, id]);
    if (!row) throw notFound('comment');
    return toComment(row);
  }

  /** Newest first. */
  async comments(memberId: string, postId: string, { cursor, limit }: PageQuery): Promise<Page<Comment>> {
    await this.row(memberId, postId);
    const before = positionOf(cursor);
    const rows = await this.database.rows<CommentRow>(PAGE_OF_COMMENTS, [
      memberId,
      postId,
      before.at,
      before.id,
      limit + 1,
    ]);
    return toPage(rows, limit, (row) => row, toComment);
  }
}
