import type { ChatMessage, FileDetails } from '@investor-network/chat-engine/types';
import { CHAT_LIMITS } from '@investor-network/contract/chat';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import { call } from '../api';
import { command, refusalError } from './engine-link';
import { localFiles } from './local-files';

export const sendText = command('sendText');
export const sendWithoutWaiting = command('sendWithoutWaiting');
export const retryMessage = command('retryMessage');
export const discardMessage = command('discardMessage');
export const loadEarlier = command('loadEarlier');

/** `uri` is a picker's. */
export async function sendFile(roomId: string, { uri, ...details }: FileDetails & { uri: string }) {
  if ((await localFiles.sizeOf(uri)) > CHAT_LIMITS.attachmentBytes) throw refusalError('file-too-large');
  await command('sendFile')(roomId, details, await localFiles.read(uri));
}

/** Decrypts a message's file, and gives a local address for it that holds until the engine stops. */
export async function openFile(roomId: string, { id, content }: ChatMessage) {
  if (content.type !== 'file') throw refusalError('file-unreadable');
  return localFiles.write(content.file, await command('readFile')(roomId, id));
}

/** `eventId` is that of the newest message shown, if there is any. */
export const markRead = (roomId: string, eventId?: string) =>
  call(chatRoutes.markRead, { params: { roomId }, body: { eventId } });
