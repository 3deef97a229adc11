import { excerpt } from '@investor-network/contract/markdown';
import {
  POST_LIMITS,
  type Comment,
  type NewComment,
  type RemoteActor,
} from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { invalid, notFound } from '../common/errors';
import { Database } from '../database/database';
import { CommentNotices } from './comment-notices';
import { PostReader } from './post-reader';
import { PostRecords } from './post-records';
import type { PostRecord } from './post.entity';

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
    private readonly notices: CommentNotices,
  ) {}

  create(authorId: string, postId: string, { clientId, body, federate }: NewComment): Promise<Comment> {
    const form = { clientId, postId, body, federate };
    const write = async (sender: Partial<PostRecord>) => {
      await this.reader.row(authorId, postId);
      const post = await this.records.lockPost(postId);
      if (!post) throw notFound('post');
      if (federate && !post.federate) throw postIsNotPublic();
      const comment = await this.records.add({ ...sender, inReplyTo: postId, body, federate });
      await this.notices.send(post, comment);
      return comment;
    };
    return this.records.writeOnce(authorId, form, write, (id) => this.reader.comment(authorId, id));
  }

  /** Stores a reply from another server once. Gives nothing if it is known, or if its post is not public. */
  receive(postId: string, { body, ...origin }: RemoteComment): Promise<PostRecord | undefined> {
    return this.database.transaction(async () => {
      const post = await this.records.lockPost(postId);
      const [known] = await this.records.find({ remoteId: origin.remoteId });
      if (!post?.federate || known) return undefined;
      const comment = await this.records.add({
        ...origin,
        inReplyTo: postId,
        body: excerpt(body, POST_LIMITS.body.max),
      });
      await this.notices.send(post, comment);
      return comment;
    });
  }

  async editRemote(remoteId: string, body: string): Promise<void> {
    const comments = await this.records.lock({ remoteId });
    await this.records.rewrite(comments, { body });
    for (const comment of comments) await this.notices.reword({ ...comment, body });
  }
}
