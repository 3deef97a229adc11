import { feedRoutes, type Likes } from '@investor-network/contract/feed';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { dropRowIfGone, patchCached } from '@/services/cached-rows';
import { haptics } from '@/services/haptics';
import { SAVED_LISTS_KEY } from './keys';
import { refreshSaved } from './on-device';

type Fields = Record<string, unknown>;

interface Change {
  id: string;
  kind: 'save' | 'like';
  before: Fields;
  after: Fields;
  /** Resolves to what the server now holds. */
  send: () => Promise<Fields>;
}

const underWay = new Map<string, { last: Promise<void>; confirmed: Fields }>();

/** Shows a change at once. Quick taps are sent in order, and the row ends as the server last confirmed it. */
function changeAtOnce({ id, kind, before, after, send }: Change) {
  const name = `${kind} ${id}`;
  haptics.light();
  patchCached(id, after);
  const queue = underWay.get(name) ?? { last: Promise.resolve(), confirmed: before };
  const sent: Promise<void> = queue.last
    .then(async () => void (queue.confirmed = await send()))
    .catch(dropRowIfGone(id, { keepIn: [SAVED_LISTS_KEY] }))
    .catch(toast.error)
    .then(() => {
      if (queue.last !== sent) return;
      underWay.delete(name);
      patchCached(id, queue.confirmed);
    });
  queue.last = sent;
  underWay.set(name, queue);
}

const savedFields = (saved: boolean) => ({ saved, isSaved: saved });

/** Saves or unsaves a news item, post or project in every cached list and detail. A failure is shown and undone. */
export function toggleSaved({ id, saved }: { id: string; saved: boolean }) {
  const after = savedFields(!saved);
  async function send() {
    await call(saved ? feedRoutes.unsave : feedRoutes.save, { params: { id } });
    void refreshSaved(id);
    return after;
  }
  changeAtOnce({ id, kind: 'save', before: savedFields(saved), after, send });
}

/** The same for a post's like. */
export function toggleLiked({ id, liked, likeCount }: Likes & { id: string }) {
  changeAtOnce({
    id,
    kind: 'like',
    before: { liked, likeCount },
    after: { liked: !liked, likeCount: likeCount + (liked ? -1 : 1) },
    send: () => call(liked ? feedRoutes.unlike : feedRoutes.like, { params: { id } }),
  });
}
