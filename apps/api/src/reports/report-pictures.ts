import type { Evidence } from '@investor-network/contract/moderation';
import { uploadPath } from '@investor-network/contract/uploads';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { UploadsService } from '../uploads/uploads.service';

/** Filing and deciding reports on one thing happen under this lock. */
export const reportsLockOf = (targetId: string) => `reports on ${targetId}`;

/** A JSON object from each reported picture's address to its copy's id. */
export const copiesSql = (targetId: string) =>
  `(SELECT json_object_agg(original_url, copy_id) FROM report_pictures WHERE target_id = ${targetId})`;

export type Copies = Record<string, string> | null;

export function withCopies(content: Evidence | null, copies: Copies): Evidence | null {
  const imageUrls = content?.imageUrls.map((url) => (copies?.[url] ? uploadPath(copies[url]) : url)) ?? [];
  return content && { ...content, imageUrls };
}

const isStillReported = (targetId: string, url: string) =>
  `EXISTS (SELECT FROM reports r WHERE r.state = 'open' AND r.target_id = ${targetId} AND r.content -> 'imageUrls' ? ${url})`;

/** Copies of reported pictures, at addresses that only moderators are told. The originals can go with their post. */
@Injectable()
export class ReportPictures {
  constructor(
    private readonly database: Database,
    private readonly uploads: UploadsService,
  ) {}

  /** Call it once the report is stored, and outside a transaction: the files may be in S3. */
  async keep(targetId: string, imageUrls: string[]): Promise<void> {
    const { copies } = await this.database.one<{ copies: Copies }>(`SELECT ${copiesSql('$1')} AS copies`, [
      targetId,
    ]);
    for (const url of imageUrls.filter((each) => !copies?.[each])) {
      const copyId = await this.uploads.copy(url);
      if (!copyId) continue;
      await this.database.lock(reportsLockOf(targetId), async () => {
        const kept = await this.database.first(
          `INSERT INTO report_pictures SELECT $1::uuid, $2::text, $3::uuid WHERE ${isStillReported('$1', '$2')}
           ON CONFLICT DO NOTHING RETURNING copy_id`,
          [targetId, url, copyId],
        );
        if (!kept) await this.uploads.discard([copyId]);
      });
    }
  }

  /** Deletes the copies that no open report needs. */
  async release(targetId: string): Promise<void> {
    const released = await this.database.rows<{ id: string }>(
      `DELETE FROM report_pictures p WHERE target_id = $1 AND NOT ${isStillReported('$1', 'p.original_url')} RETURNING copy_id AS id`,
      [targetId],
    );
    await this.uploads.discard(released.map(({ id }) => id));
  }
}
