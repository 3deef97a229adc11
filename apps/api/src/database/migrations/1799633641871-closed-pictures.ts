import { SqlMigration } from '../sql-migration';

/** A listing's pictures close when it ends. */
export class ClosedPictures1799633641871 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE uploads ADD closes_at timestamptz;
    UPDATE uploads SET closes_at = expires_at FROM projects, unnest(image_ids) image_id WHERE uploads.id = image_id;
  `;
}
