import { defineChannel } from '../common/realtime/broadcast';

/** Items were added, changed or removed. */
export const INDEX_CHANGED = defineChannel<undefined>('feed.index-changed');

/** A member's views, follows or mutes changed, so their live counts and alerting views must be read again. */
export const CHOICES_CHANGED = defineChannel<{ memberId: string }>('feed.choices-changed');
