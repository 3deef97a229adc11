import { SqlMigration } from '../sql-migration';

/**
 * How many of a post's comments are by people on other servers whom a member has blocked. The feed, which imports
 * nothing of posts, reads it here. It returns a table, so that PostgreSQL inlines it.
 */
export class BlockedRemoteComments1799617800000 extends SqlMigration {
  protected readonly sql = `
    CREATE FUNCTION blocked_remote_comments(member uuid, post uuid) RETURNS TABLE (comments bigint)
    LANGUAGE sql STABLE AS $$
      SELECT count(*) FROM posts WHERE in_reply_to = post AND state = 'visible'
        AND remote_actor ->> 'url' = ANY (ARRAY(SELECT remote_url FROM remote_blocks WHERE member_id = member))
        -- Tested once for the statement, so that no comment is read for a member without such blocks.
        AND EXISTS (SELECT FROM remote_blocks WHERE member_id = member)
    $$;
  `;
}
