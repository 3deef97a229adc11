import { defineEvent } from '../common/jobs/definitions';
import { defineChannel } from '../common/realtime/broadcast';

export const PROFILE_CHANGED = defineEvent<{ memberId: string }>('member.profile-changed');

/** The mailbox's owner took over an unconfirmed account, which someone else may have registered. Never in local mode. */
export const ACCOUNT_RECLAIMED = defineEvent<{ memberId: string }>('member.account-reclaimed');

/** A member's sign-ins or standing changed, so open sockets must be checked again. */
export const ACCESS_CHANGED = defineChannel<{ memberId: string }>('member.access-changed');

/** One of these members blocked or unblocked the other. */
export const BLOCK_CHANGED = defineChannel<{ memberIds: string[] }>('member.block-changed');

/** A moderator suspended the member or lifted that. Jobs can run out of order: read the member's state. */
export const SUSPENSION_CHANGED = defineEvent<{ memberId: string }>('member.suspension-changed');
