import { Injectable } from '@nestjs/common';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { ImageProcess } from '../../common/image-process';
import { Database } from '../../database/database';
import { UploadsService } from '../../uploads/uploads.service';
import type drawLinkPreview from './draw-link-preview.worker';
import { previewContentOf, previewVersionOf } from './preview-content';
import type { PublicProject } from './public-projects';

/** Each project's preview picture, drawn when it is first asked for and kept until the listing changes. */
@Injectable()
export class LinkPreviews {
  /** A posted link brings many robots at once. The first draws, and the others then find its picture. */
  private readonly drawingQueue = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly uploads: UploadsService,
    private readonly images: ImageProcess,
  ) {}

  async of(project: PublicProject): Promise<Buffer> {
    return (
      (await this.stored(project)) ??
      this.drawingQueue(async () => (await this.stored(project)) ?? this.draw(project))
    );
  }

  private async stored(project: PublicProject): Promise<Buffer | undefined> {
    const sql = 'SELECT image FROM link_previews WHERE project_id = $1 AND version = $2';
    return (await this.database.first<{ image: Buffer }>(sql, [project.id, previewVersionOf(project)]))
      ?.image;
  }

  private async draw(project: PublicProject): Promise<Buffer> {
    const logo = project.logoId ? await buffer(await this.uploads.read(project.logoId)) : undefined;
    const image = await this.images.run<typeof drawLinkPreview>(
      'draw-link-preview',
      previewContentOf(project, logo),
    );
    await this.database.rows(
      `INSERT INTO link_previews (project_id, version, image) SELECT id, $2, $3 FROM projects WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (project_id) DO UPDATE SET version = $2, image = $3`,
      [project.id, previewVersionOf(project), image],
    );
    return image;
  }
}
