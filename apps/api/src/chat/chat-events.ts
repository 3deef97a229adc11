import type { ChatSubject } from '@investor-network/contract/chat';
import { defineEvent } from '../common/jobs/definitions';

/** A message in a chat of two named a project or deal. Its id is the sender's word: check who owns it. */
export const SUBJECT_MENTIONED = defineEvent<ChatSubject & { senderId: string; recipientId: string }>(
  'chat.subject-mentioned',
);
