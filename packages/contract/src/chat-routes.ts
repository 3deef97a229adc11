import { z } from 'zod';
import {
  attachmentSchema,
  CHAT_LIMITS,
  chatSchema,
  chatSummarySchema,
  deviceCredentialsSchema,
  deviceIdSchema,
  directChatFormSchema,
  groupFormSchema,
  listedDeviceSchema,
  readMarkerSchema,
  remoteBlockSchema,
  remoteChatFormSchema,
  roomIdSchema,
} from './chat';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';

const inRoom = { params: { roomId: roomIdSchema } };
const opening = { method: 'POST', access: 'contributor', answer: chatSchema } as const;

export const chatRoutes = {
  /** Latest activity first. */
  list: route({ method: 'GET', path: '/chats', query: pageQuerySchema, answer: pageOf(chatSchema) }),
  summary: route({ method: 'GET', path: '/chats/summary', answer: chatSummarySchema }),
  /** Gives the pair's one chat, new or not. Members are joined at once. */
  openDirect: route({ ...opening, path: '/chats/direct', body: directChatFormSchema }),
  /** The same for someone on another server, who is invited. */
  openRemote: route({ ...opening, path: '/chats/remote', body: remoteChatFormSchema }),
  createGroup: route({ ...opening, path: '/chats/groups', body: groupFormSchema, status: 201 }),
  read: route({ ...inRoom, method: 'GET', path: '/chats/:roomId', answer: chatSchema }),
  join: route({ ...opening, ...inRoom, path: '/chats/:roomId/join' }),
  /** Leaves a group or a chat with another server, or declines an invitation. */
  leave: route({ ...inRoom, method: 'DELETE', path: '/chats/:roomId' }),
  markRead: route({ ...inRoom, method: 'POST', path: '/chats/:roomId/read', body: readMarkerSchema }),
  /** The file is ciphertext. */
  upload: route({
    ...inRoom,
    method: 'POST',
    path: '/chats/:roomId/attachments',
    access: 'contributor',
    upload: { noun: 'attachment', maxBytes: CHAT_LIMITS.attachmentBytes },
    answer: attachmentSchema,
    status: 201,
  }),
  download: route({
    ...inRoom,
    method: 'GET',
    path: '/chats/:roomId/attachments',
    query: attachmentSchema,
    produces: 'application/octet-stream',
  }),
};

export const chatDeviceRoutes = {
  list: route({ method: 'GET', path: '/chat-devices', answer: listedDeviceSchema.array() }),
  /** For an app that is signed out. It erases what it holds once its device or account is gone. */
  check: route({
    method: 'POST',
    path: '/chat-devices/check',
    access: 'public',
    body: deviceCredentialsSchema,
    answer: z.object({ exists: z.boolean() }),
  }),
  /** For an app that has signed out and erases its keys. A device that is already gone is no error. */
  retire: route({
    method: 'POST',
    path: '/chat-devices/retire',
    access: 'public',
    body: deviceCredentialsSchema,
  }),
  /** Also signs the device out, unless it is the caller. */
  remove: route({ method: 'DELETE', path: '/chat-devices/:deviceId', params: { deviceId: deviceIdSchema } }),
};

/** Blocks of people on other Matrix servers. */
export const chatBlockRoutes = {
  list: route({
    method: 'GET',
    path: '/chat-blocks',
    query: pageQuerySchema,
    answer: pageOf(remoteBlockSchema),
  }),
  block: route({ method: 'POST', path: '/chat-blocks', body: remoteChatFormSchema }),
  unblock: route({ method: 'DELETE', path: '/chat-blocks/:id' }),
};
