import { SqlMigration } from '../sql-migration';

export class FeedCommenters1799400900100 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE feed_commenters (
      item_id uuid REFERENCES feed_items ON DELETE CASCADE,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      comment_count int NOT NULL,
      PRIMARY KEY (item_id, member_id) INCLUDE (comment_count)
    );
    CREATE INDEX feed_commenters_by_member ON feed_commenters (member_id);

    INSERT INTO feed_commenters
    SELECT item.id, comment.author_id, count(*) FROM posts comment JOIN feed_items item ON item.id = comment.in_reply_to
    WHERE comment.state = 'visible' AND comment.author_id IS NOT NULL GROUP BY 1, 2;
  `;
}
