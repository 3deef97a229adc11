import { idSchema } from '@investor-network/contract/fields';
import { IMAGE_LIMITS, uploadPath, type UploadedImage } from '@investor-network/contract/uploads';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { In, LessThan, type FindOptionsWhere } from 'typeorm';
import { Clock, DAY } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { FileStore } from '../common/file-store';
import { ImageProcess } from '../common/image-process';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Secrets } from '../common/secrets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import type reencodeImage from './reencode-image.worker';
import { Upload } from './upload.entity';

const UNCLAIMED_LIFE = 30 * DAY;
const REMOVE_FILES = defineJob<string[]>('uploads.remove-files', 'outbound');

const CLOSED = {
  name: 'closed-upload',
  text: 'SELECT owner_id AS "ownerId" FROM uploads WHERE id = $1 AND closes_at <= $2',
};

const fileKey = (id: string) => `images/${id}.jpg`;

const toImage = ({ id, width, height }: Pick<Upload, 'id' | 'width' | 'height'>): UploadedImage => ({
  id,
  url: uploadPath(id),
  width,
  height,
});

@Injectable()
export class UploadsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    private readonly images: ImageProcess,
    private readonly jobs: Jobs,
    private readonly secrets: Secrets,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(REMOVE_FILES, async (ids) => {
      for (const id of ids) await this.files.remove(fileKey(id));
    });
    this.jobs.schedule('uploads.prune', '10 3 * * *', () =>
      this.discardWhere({ isClaimed: false, createdAt: LessThan(this.clock.fromNow(-UNCLAIMED_LIFE)) }),
    );
  }

  /** Takes an image's bytes or its file's path. */
  async store(ownerId: string, original: Buffer | string): Promise<UploadedImage> {
    const id = randomUUID();
    const target = join(this.settings.paths.incoming, id);
    try {
      const task = { original, target, limits: IMAGE_LIMITS };
      const size = await this.images.run<typeof reencodeImage>('reencode-image', task);
      if (size.refusal !== undefined) throw invalid(size.refusal, 'file');
      const upload = { id, ownerId, ...size, createdAt: this.clock.now() };
      // The record comes first, so that a crash leaves no file that nothing would prune.
      await this.database.manager.insert(Upload, upload);
      await this.files.putFile(fileKey(id), target);
      return toImage(upload);
    } finally {
      await rm(target, { force: true });
    }
  }

  async read(id: string): Promise<Readable> {
    const file = await this.files.read(fileKey(id));
    if (!file) throw notFound('image');
    return file;
  }

  /** For whoever has its address. A closed image is not found without its owner's key. */
  async serve(id: string, key?: string): Promise<Readable> {
    const closed = await this.database.first<{ ownerId: string }>(CLOSED, [id, this.clock.now()]);
    if (closed && key !== this.keyOf(closed.ownerId)) throw notFound('image');
    return this.read(id);
  }

  /** Opens a member's closed images. It goes in their address, because an image tag cannot send a token. */
  keyOf(ownerId: string): string {
    return this.secrets.keyedHash('own-pictures', ownerId);
  }

  /** With null, they stay open. */
  async closeAt(ids: string[], closesAt: Date | null): Promise<void> {
    if (ids.length > 0) await this.database.manager.update(Upload, ids, { closesAt });
  }

  /** Gives the id of a copy that belongs to nobody and stays until discarded, or nothing if `url` is no stored image. */
  async copy(url: string): Promise<string | undefined> {
    const id = idSchema.safeParse(url.replace(uploadPath(''), '')).data;
    const original = id && (await this.database.manager.findOneBy(Upload, { id }));
    const file = original && (await this.files.read(fileKey(original.id)));
    if (!file) return undefined;
    const copy = { ...original, id: randomUUID(), ownerId: null, isClaimed: true, closesAt: null };
    await this.files.put(fileKey(copy.id), await buffer(file));
    await this.database.manager.insert(Upload, copy);
    return copy.id;
  }

  /** Takes the member's unused uploads into use, in the order given. Each can be used once. */
  async claim(ownerId: string, ids: string[]): Promise<UploadedImage[]> {
    if (ids.length === 0) return [];
    const claimed = await this.database.rows<Upload>(
      `UPDATE uploads SET is_claimed = true WHERE id = ANY($1) AND owner_id = $2 AND NOT is_claimed RETURNING id, width, height`,
      [ids, ownerId],
    );
    if (claimed.length !== ids.length) throw invalid('An image is no longer available. Add it again');
    return ids.flatMap((id) => claimed.filter((upload) => upload.id === id.toLowerCase()).map(toImage));
  }

  discard(ids: string[]): Promise<void> {
    return this.discardWhere({ id: In(ids) });
  }

  discardAllOf(ownerId: string): Promise<void> {
    return this.discardWhere({ ownerId });
  }

  private discardWhere(where: FindOptionsWhere<Upload>): Promise<void> {
    return this.database.transaction(async () => {
      const deleted = await this.database.manager
        .createQueryBuilder()
        .delete()
        .from(Upload)
        .where(where)
        .returning('id')
        .execute();
      const ids = (deleted.raw as Upload[]).map(({ id }) => id);
      if (ids.length > 0) await this.jobs.enqueue(REMOVE_FILES, ids);
    });
  }
}
