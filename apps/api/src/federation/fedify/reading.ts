import { Document, isActor, Link, Object as ActivityObject } from '@fedify/vocab';
import { invalid } from '../../common/errors';
import { EVERYONE } from '../documents';
import { OFFLINE, standardized } from './contexts';

/** Not yet checked against who sent it. */
export interface RemoteNote {
  url?: string;
  author?: string;
  inReplyTo?: string;
  isPublic: boolean;
  html: string;
  /** A content warning. */
  summary: string;
  attachments: string[];
  editedAt: Date | null;
}

const parse = (document: unknown) =>
  ActivityObject.fromJsonLd(standardized(document), OFFLINE).catch(() => {
    throw invalid('The object is not valid Activity Streams');
  });

export async function readActor(document: unknown) {
  const actor = await parse(document);
  if (!isActor(actor)) return undefined;
  return {
    url: actor.id?.href,
    username: actor.preferredUsername?.toString(),
    /** The one for the whole server first. */
    inboxes: [actor.endpoints?.sharedInbox, actor.inboxId].flatMap((inbox) => inbox?.href ?? []),
  };
}

export async function readReply(document: unknown): Promise<RemoteNote> {
  const note = await parse(document);
  const attachments = [];
  for await (const attachment of note.getAttachments(OFFLINE)) {
    const target = attachment instanceof Document ? attachment.url : attachment;
    const url = target instanceof Link ? target.href : target;
    if (url instanceof URL) attachments.push(url.href);
  }
  return {
    url: note.id?.href,
    author: note.attributionId?.href,
    inReplyTo: note.replyTargetId?.href,
    // An unlisted reply names everyone in `cc`.
    isPublic: [...note.toIds, ...note.ccIds].some(({ href }) => href === EVERYONE),
    html: note.content?.toString() ?? '',
    summary: note.summary?.toString() ?? '',
    attachments,
    editedAt: note.updated && new Date(note.updated.epochMilliseconds),
  };
}
