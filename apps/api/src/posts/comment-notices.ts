import { isolated } from '@investor-network/contract/isolated';
import { excerpt, plainText } from '@investor-network/contract/markdown';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { blockedEitherWaySql } from '../members/member-sql';
import { MembersService } from '../members/members.service';
import { NoticesService } from '../notices/notices.service';
import { blocksRemoteSql } from './post-sql';
import type { PostRecord } from './post.entity';

const NOTICE_LENGTH = 140;
/** A commenter hears of this many later comments. Without a bound, notices would grow as the square of a crowd. */
export const COMMENTS_FOLLOWED = 50;

export const noticeKeyOf = (comment: Pick<PostRecord, 'id'>) => `comment ${comment.id}`;

/** A remote reply is plain text. */
const noticeBodyOf = ({ body, remoteId }: Pick<PostRecord, 'body' | 'remoteId'>) =>
  excerpt(remoteId ? body : plainText(body), NOTICE_LENGTH);

/** Tells a post's author, and those who commented before, of a new comment. */
@Injectable()
export class CommentNotices {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
  ) {}

  async send(post: PostRecord, comment: PostRecord): Promise<void> {
    const readers = await this.readersOf(post, comment);
    if (readers.length === 0) return;
    const author = comment.authorId ? await this.members.get(comment.authorId) : undefined;
    const name = isolated(author?.displayName ?? comment.remoteActor?.handle ?? 'A member');
    const tell = async (memberIds: string[], where: string) => {
      if (memberIds.length === 0) return;
      await this.notices.send(memberIds, {
        key: noticeKeyOf(comment),
        kind: 'comment',
        aboutMemberId: author?.id,
        title: `${name} commented on ${where}`,
        body: noticeBodyOf(comment),
        path: `/posts/${post.id}`,
        fold: { key: `post ${post.id}`, noun: `comments on ${where}` },
      });
    };
    await tell(
      readers.filter((id) => id === post.authorId),
      'your post',
    );
    await tell(
      readers.filter((id) => id !== post.authorId),
      'a post that you answered',
    );
  }

  reword(comment: PostRecord): Promise<void> {
    return this.notices.changeBody(noticeKeyOf(comment), noticeBodyOf(comment));
  }

  private async readersOf(post: PostRecord, comment: PostRecord): Promise<string[]> {
    const readers = await this.database.rows<{ id: string }>(
      `SELECT reader.id FROM (
         SELECT $2::uuid UNION (
           SELECT author_id FROM posts WHERE in_reply_to = $1 AND id <> $3 AND state = 'visible'
           ORDER BY created_at DESC, id DESC LIMIT ${COMMENTS_FOLLOWED})
       ) reader (id)
       WHERE reader.id IS NOT NULL AND reader.id IS DISTINCT FROM $4
         AND NOT ${blockedEitherWaySql('reader.id', '$2')} AND NOT ${blocksRemoteSql('reader.id', '$5')}`,
      [post.id, post.authorId, comment.id, comment.authorId, comment.remoteActor?.url],
    );
    return readers.map(({ id }) => id);
  }
}
