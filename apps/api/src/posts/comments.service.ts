import { isolated } from '@investor-network/contract/isolated';
import { excerpt, plainText } from '@investor-network/contract/markdown';
import {
  POST_LIMITS,
  type Comment,
  type NewComment,
  type RemoteActor,
} from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { invalid, notFound } from '../common/errors';
import { Database } from '../database/database';
import { Member } from '../members/member.entity';
import { NoticesService } from '../notices/notices.service';
import { PostReader } from './post-reader';
import { PostRecords } from './post-records';
import type { PostRecord } from './post.entity';

const NOTICE_LENGTH = 140;

export const noticeKeyOf = (comment: PostRecord) => `comment ${comment.id}`;

export const postIsNotPublic = () => invalid('A comment can be public only under a public post', 'federate');

export interface RemoteComment {
  remoteId: string;
  remoteActor: RemoteActor;
  /** Plain text. It is cut at the length of a post. */
  body: string;
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly records: PostRecords,
    private readonly reader: PostReader,
    private readonly notices: NoticesService,
  ) {}

  create(authorId: string, postId: string, { clientId, body, federate }: NewComment): Promise<Comment> {
    const form = { clientId, postId, body, federate };
    const write = async (sender: Partial<PostRecord>) => {
      await this.reader.row(authorId, postId);
      const [post] = await this.records.lock({ id: postId });
      if (!post) throw notFound('post');
      if (federate && !post.federate) throw postIsNotPublic();
      const comment = await this.records.add({ ...sender, inReplyTo: postId, body, federate });
      const { displayName } = await this.database.manager.findOneByOrFail(Member, { id: authorId });
      await this.tellAuthor(post, comment, displayName);
      return comment;
    };
    return this.records.writeOnce(authorId, form, write, (id) => this.reader.comment(authorId, id));
  }

  /** Stores a reply from another server once. Gives nothing if it is known, or if its post is not public. */
  receive(postId: string, { body, ...origin }: RemoteComment): Promise<PostRecord | undefined> {
    return this.database.transaction(async () => {
      const [post] = await this.records.lock({ id: postId, inReplyTo: IsNull(), federate: true });
      const [known] = await this.records.find({ remoteId: origin.remoteId });
      if (!post || known) return undefined;
      const comment = await this.records.add({
        ...origin,
        inReplyTo: postId,
        body: excerpt(body, POST_LIMITS.body.max),
      });
      await this.tellAuthor(post, comment, origin.remoteActor.handle);
      return comment;
    });
  }

  private async tellAuthor(post: PostRecord, comment: PostRecord, name: string | null): Promise<void> {
    if (!post.authorId || post.authorId === comment.authorId) return;
    await this.notices.send([post.authorId], {
      key: noticeKeyOf(comment),
      kind: 'comment',
      aboutMemberId: comment.authorId ?? undefined,
      title: `${isolated(name ?? 'A member')} commented on your post`,
      body: excerpt(comment.remoteId ? comment.body : plainText(comment.body), NOTICE_LENGTH),
      path: `/posts/${post.id}`,
    });
  }
}
