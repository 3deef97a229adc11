import type { PostRecord } from '../../posts/post.entity';
import type { NoteContent } from '../shared-notes';

const MOST_MENTIONS = 10;
/** `@ada` or `@ada@social.example`. Not the middle of an email address, nor the full stop after it. */
const TYPED_HANDLE = /(?<![\p{L}\p{N}_/])@[\p{L}\p{N}_]+(?:[.-]+[\p{L}\p{N}_]+)*(?:@[\w.:-]*\w)?/gu;

type Earlier = Pick<PostRecord, 'remoteActor' | 'remoteId'>;

/**
 * Whom a comment answers: those whose handles it names, or if it names nobody, the author of the comment just before.
 * Only people who wrote in the discussion count, so a member cannot make us notify a stranger.
 */
export function mentionsIn(
  body: string,
  newestFirst: Earlier[],
): Pick<NoteContent, 'mentions' | 'answersUrl'> {
  const latestBy = (typed: string) =>
    newestFirst.find(({ remoteActor }) => `${remoteActor?.handle.toLowerCase()}@`.startsWith(`${typed}@`));
  const named = body.toLowerCase().match(TYPED_HANDLE);
  const answered = [...new Set(named ? named.map(latestBy) : [newestFirst[0]])]
    .flatMap((comment) =>
      comment?.remoteActor && comment.remoteId ? { ...comment.remoteActor, reply: comment.remoteId } : [],
    )
    .slice(0, MOST_MENTIONS);
  if (!answered[0]) return {};
  return { mentions: answered.map(({ handle, url }) => ({ handle, url })), answersUrl: answered[0].reply };
}
