import { Injectable } from '@nestjs/common';
import { Any, type FindOptionsWhere } from 'typeorm';
import { notFound } from '../common/errors';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { UploadsService } from '../uploads/uploads.service';
import { noticeKeyOf } from './comment-notices';
import { postIsNotPublic } from './comments.service';
import { PostRecords } from './post-records';
import type { PostRecord } from './post.entity';

type Where = FindOptionsWhere<PostRecord>;

export const EMPTIED = {
  body: '',
  fingerprint: null,
  remoteActor: null,
  quotedNews: null,
  projectTitle: null,
};

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** What can happen to a post or a comment once it is written. */
@Injectable()
export class PostChanges {
  constructor(
    private readonly database: Database,
    private readonly records: PostRecords,
    private readonly uploads: UploadsService,
    private readonly notices: NoticesService,
  ) {}

  /** Deleting again changes nothing. */
  async delete(authorId: string, id: string): Promise<void> {
    const [own] = await this.records.find({ id, authorId });
    if (!own) throw notFound('post');
    await this.takeDown({ id }, 'deleted');
  }

  /** Comments, images, likes, saves and notices go too. A removed one keeps its text, for its author's download. */
  takeDown(where: Where, state: 'deleted' | 'removed'): Promise<void> {
    return this.database.transaction(async () => {
      const records = await this.records.lock(where);
      if (records.length === 0) return;
      await this.records.rewrite(records, { state, images: [], ...(state === 'deleted' && EMPTIED) });
      await this.discardImages(records);
      await this.notices.withdraw(records.map(noticeKeyOf));
      for (const postId of new Set(records.flatMap(({ inReplyTo }) => inReplyTo ?? [])))
        await this.records.recount(postId);
      await this.records.announce(records, state);
      await this.takeDown({ inReplyTo: Any(idsOf(records)) }, 'deleted');
    });
  }

  setFederate(authorId: string, id: string, federate: boolean): Promise<void> {
    return this.database.transaction(async () => {
      const [own] = await this.records.lock({ id, authorId });
      if (!own) throw notFound('post');
      if (federate && own.inReplyTo) {
        const [post] = await this.records.find({ id: own.inReplyTo });
        if (!post?.federate) throw postIsNotPublic();
      }
      await this.switchFederate({ id }, federate);
    });
  }

  /** Within a transaction. Switching a post off switches its comments off too; switching it on leaves them. */
  async switchFederate(where: Where, federate: boolean): Promise<void> {
    const records = await this.records.lock({ ...where, federate: !federate });
    if (records.length === 0) return;
    await this.records.rewrite(records, { federate });
    await this.records.announce(
      records.map((record) => ({ ...record, federate })),
      'federate-changed',
    );
    if (!federate) await this.switchFederate({ inReplyTo: Any(idsOf(records)) }, false);
  }

  discardImages(records: PostRecord[]): Promise<void> {
    return this.uploads.discard(records.flatMap(({ images }) => idsOf(images)));
  }
}
