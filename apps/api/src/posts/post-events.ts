import { defineEvent } from '../common/jobs/definitions';

export interface PostChanged {
  /** A post's id, or a comment's. */
  postId: string;
  inReplyTo: string | null;
  /** The project that it is an update on. */
  projectId: string | null;
  /** As it was then: the account may be gone by the time the job runs. */
  authorId: string | null;
  change: 'created' | 'deleted' | 'removed' | 'federate-changed';
  /** The switch after the change. Deleting and removing leave it as it was. */
  federate: boolean;
}

/** Never for a remote comment. Events can overtake each other, so read the post for its present state. */
export const POST_CHANGED = defineEvent<PostChanged>('post.changed');
