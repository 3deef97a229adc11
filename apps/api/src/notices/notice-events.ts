import { defineEvent } from '../common/jobs/definitions';

export interface SentNotice {
  key: string;
  memberIds: string[];
}

/** A notice for more members than this travels in the `mass` lane, so that it holds up no other. */
export const FEW_MEMBERS = 20;

/** A notice is stored, and these members want it on that channel. Subscribe to `many` in the `mass` lane. */
export const NOTICE_SENT = {
  push: { few: defineEvent<SentNotice>('notices.sent'), many: defineEvent<SentNotice>('notices.mass-push') },
  mail: { few: defineEvent<SentNotice>('notices.mail'), many: defineEvent<SentNotice>('notices.mass-mail') },
};
