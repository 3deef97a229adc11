// For other features' queries. Each takes SQL (a column or a placeholder), never a member's input.

/** Whether a post or a comment has this id, or once had. */
export const postExistsSql = (id: string) => `EXISTS (SELECT FROM posts WHERE posts.id = ${id})`;

/** Whether the post or comment is there, with its federation switch on. */
export const isFederatedPostSql = (id: string) =>
  `EXISTS (SELECT FROM posts WHERE posts.id = ${id} AND posts.federate AND posts.state = 'visible')`;

/** The `id` and `created_at` of a member's federated posts and comments. */
export const federatedPostsSql = (authorId: string) =>
  `SELECT id, created_at FROM posts WHERE author_id = ${authorId} AND federate AND state = 'visible'`;

/** Whether a reply from another server is shown as a comment. */
export const isRemoteCommentSql = (url: string) =>
  `EXISTS (SELECT FROM posts WHERE posts.remote_id = ${url} AND posts.state = 'visible')`;

/** Whether a member has blocked the person on another server who has this address. */
export const blocksRemoteSql = (memberId: string, url: string) =>
  `EXISTS (SELECT FROM remote_blocks b WHERE b.member_id = ${memberId} AND b.remote_url = ${url})`;

/** Founders' visible updates on their projects. It is indexed by project and time. */
export const projectUpdateRowsSql = `(SELECT id, project_id, body, created_at FROM posts
  WHERE project_id IS NOT NULL AND state = 'visible')`;
