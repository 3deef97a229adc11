import type { Notice } from '@investor-network/contract/notices';

/** What notices that are sent together have in common. */
export interface NoticeKind extends Pick<Notice, 'kind'> {
  fold?: Fold;
  /** Only listed: it is neither pushed nor mailed. */
  isSilent?: boolean;
}

/** One thing to tell members of. */
export interface Occasion extends Pick<Notice, 'body' | 'path'> {
  /** Names it, such as `comment <id>`. A member gets one notice for it, however often it is sent. */
  key: string;
  /** The other member whom it names or quotes. It is hidden with them, and deleted with them. */
  aboutMemberId?: string;
  /** For a notice to one member, whose id must be known beforehand. */
  id?: string;
  /** By the id of each member to tell. */
  titles: Map<string, string>;
}

export interface NewNotice extends NoticeKind, Omit<Occasion, 'titles'> {
  title: string | ((memberId: string) => string);
}

/**
 * A member's unread notices with one fold key show as one, and so do their read ones: the newest, under a title such
 * as "12 comments on your post". Each is still stored, so withdrawing or hiding one corrects the number and the text.
 */
export interface Fold {
  /** Such as `post <id>`. */
  key: string;
  /** The plural that follows the number in the title. */
  noun: string;
  /** How many things this notice adds to the number. 1 unless given. */
  size?: number;
  /** This many notices of the kind within an hour stay apart, and only further ones fold. */
  afterPerHour?: number;
}
