import { z } from 'zod';
import { choices, idSchema, instantSchema, lineOfText } from './fields';
import { memberSummarySchema } from './members';

export const CHAT_LIMITS = {
  groupName: { min: 1, max: 80 },
  /** The creator included. */
  groupSize: 50,
  /** An encrypted message as JSON. Matrix allows 65,536 bytes for the whole event. */
  messageBytes: 60_000,
  attachmentBytes: 25 * 1024 * 1024,
  /** Past this, a new device replaces the one that has been unused the longest. */
  devices: 20,
  messagesPerMinute: 300,
  historyPage: 100,
  /** A `typing` notice holds for this long unless it is repeated. */
  typingSeconds: 6,
} as const;

/**
 * From the app, each answered by a reply. `attach` comes first, on every new socket.
 * From the server, `message` and `sync` both mean: send a `/sync` request now.
 */
export const CHAT_EVENTS = {
  /** `deviceAttachmentSchema` in, `ChatDevice` back. */
  attach: 'chat.attach',
  /** `MatrixRequest` in, `MatrixResponse` back. */
  request: 'chat.request',
  /** `OutgoingMessage` in, `{eventId}` back. From the server: `RoomNotice`. */
  message: 'message',
  /** `TypingChange` in. From the server: `TypingNotice`. */
  typing: 'typing',
  /** From the server, without data: keys, device messages or account data changed. */
  sync: 'chat.sync',
  /** From the server, a `RoomNotice`: a chat began or ended, was read, or its participants changed. */
  changed: 'chat.changed',
} as const;

/** Values of an error's `code`. */
export const CHAT_ERRORS = {
  /** The socket has not sent `attach`. */
  notAttached: 'device_not_attached',
  /** The device was removed: wipe its store, and attach without credentials. */
  deviceRemoved: 'device_removed',
  /** The other member is blocked, suspended or gone. Resending does not help. */
  closed: 'chat_closed',
  /** The messaging server did not answer. Resend later. */
  unreachable: 'messaging_unavailable',
} as const;

export const roomIdSchema = z.string().regex(/^![\w.:=+[\]-]{1,254}$/, 'This is not a valid room id');
export const eventIdSchema = z.string().regex(/^\$[\w.:=+/-]{1,254}$/, 'This is not a valid event id');
export const deviceIdSchema = z.string().regex(/^[A-Z0-9]{1,32}$/, 'This is not a valid device id');

const MATRIX_ID_RULE = 'A Matrix id looks like @name:example.org';
export const matrixIdSchema = z
  .string(MATRIX_ID_RULE)
  .trim()
  .max(255, MATRIX_ID_RULE)
  .regex(/^@[!-9;-~]+:([a-z\d.-]+|\[[a-f\d:.]+\])(:\d{1,5})?$/i, MATRIX_ID_RULE);

/** Device ids are public, so a device proves that it is itself with the secret that it got when it was made. */
export const deviceCredentialsSchema = z.object({ deviceId: deviceIdSchema, secret: z.string().max(100) });

/** Without `credentials` the server makes a new device, called `name`. */
export const deviceAttachmentSchema = z.object({
  credentials: deviceCredentialsSchema.optional(),
  name: lineOfText('The device name', { min: 1, max: 60 }).default('Device'),
});
export type ChatDevice = z.infer<typeof deviceCredentialsSchema> & { userId: string };

/**
 * A Matrix client request. `path` follows `/_matrix/client/v3`, with its segments percent-encoded. Allowed:
 * - `GET /sync` (`since`). It never waits. Timelines hold the newest 20 events of a room; if `limited`, page back
 * - `GET /rooms/:id/messages` (`from`, `limit`; always backwards), `GET /rooms/:id/members`
 * - `POST /keys/upload`, `/keys/query`, `/keys/claim`, `/keys/device_signing/upload`, `/keys/signatures/upload`
 * - `PUT /sendToDevice/:type/:txn`
 * - `GET`, `POST /room_keys/version`; `GET`, `PUT`, `DELETE /room_keys/version/:version`
 * - `GET`, `PUT /room_keys/keys`; `GET /room_keys/keys/:room`, `/room_keys/keys/:room/:session` (`version`)
 * - `GET`, `PUT /user/:ownId/account_data/:type`, for secret storage
 */
export const matrixRequestSchema = z.object({
  method: z.enum(['GET', 'POST', 'PUT', 'DELETE']),
  path: z.string().max(1000),
  query: z.record(z.string(), z.string().max(1000)).optional(),
  body: z.record(z.string(), z.unknown()).optional(),
});
export type MatrixRequest = z.infer<typeof matrixRequestSchema>;

/** Matrix's own refusals, such as 404 `M_NOT_FOUND`, arrive here. The gateway's arrive as the reply's `error`. */
export interface MatrixResponse {
  status: number;
  body: unknown;
}

const ENCRYPTED_ONLY = 'Messages must be encrypted';

/** The content of an `m.room.encrypted` event. Any other field is refused, so no text can travel beside it. */
const encryptedContentSchema = z.strictObject(
  {
    algorithm: z.literal('m.megolm.v1.aes-sha2', ENCRYPTED_ONLY),
    ciphertext: z
      .string(ENCRYPTED_ONLY)
      .max(CHAT_LIMITS.messageBytes, 'This message is too long')
      .regex(/^[A-Za-z\d+/]+={0,2}$/, ENCRYPTED_ONLY),
    session_id: z.string(ENCRYPTED_ONLY).max(64),
    sender_key: z.string().max(64).optional(),
    device_id: deviceIdSchema.optional(),
  },
  ENCRYPTED_ONLY,
);

export const chatSubjectSchema = z.object({ kind: z.enum(['project', 'deal']), id: idSchema.toLowerCase() });
export type ChatSubject = z.infer<typeof chatSubjectSchema>;

/** A resend keeps its `transactionId`. The sender's device finds it again in the event's `unsigned.transaction_id`. */
export const outgoingMessageSchema = z.object({
  roomId: roomIdSchema,
  transactionId: z.string().regex(/^[\w-]{1,64}$/, 'This is not a valid transaction id'),
  content: encryptedContentSchema,
  /** What the message names, unencrypted, so that its owner's contacts can be counted. */
  about: chatSubjectSchema.optional(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const typingChangeSchema = z.object({ roomId: roomIdSchema, isTyping: z.boolean() });
export type TypingChange = z.infer<typeof typingChangeSchema>;
export type TypingNotice = TypingChange & { userId: string };

export interface RoomNotice {
  roomId: string;
}

/** `member` is null for someone on another server. */
const participantSchema = z.object({ userId: z.string(), member: memberSummarySchema.nullable() });
export type ChatParticipant = z.infer<typeof participantSchema>;

export const chatSchema = z.object({
  roomId: z.string(),
  kind: z.enum(['direct', 'group']),
  /** A group's name. */
  name: z.string().nullable(),
  /** The others, joined or invited, without members who are suspended or deleting their account. It can be empty. */
  participants: z.array(participantSchema),
  /** Those who have left a group, so that their messages keep their names. */
  formerParticipants: z.array(participantSchema),
  /** From another server, and not yet joined or declined. */
  isInvitation: z.boolean(),
  /** False when the other member is blocked, suspended or gone. The history stays readable. */
  canSend: z.boolean(),
  /** Messages and missed calls. A chat that is closed counts none. */
  unreadCount: z.int(),
  /** Whether the latest thing in it is a call that the member missed. */
  hasMissedCall: z.boolean(),
  activeAt: instantSchema,
});
export type Chat = z.infer<typeof chatSchema>;

/** `federates` tells whether Matrix ids on other servers can be reached. */
export const chatSummarySchema = z.object({ unreadCount: z.int(), federates: z.boolean() });
export type ChatSummary = z.infer<typeof chatSummarySchema>;

export const directChatFormSchema = z.object({ memberId: idSchema.toLowerCase() });

export const remoteChatFormSchema = z.object({ matrixId: matrixIdSchema });

export const remoteBlockSchema = z.object({ id: idSchema, matrixId: z.string() });
export type RemoteBlock = z.infer<typeof remoteBlockSchema>;

export const groupFormSchema = z.object({
  name: lineOfText('The group name', CHAT_LIMITS.groupName),
  memberIds: choices(idSchema.toLowerCase(), 'members', { min: 1, max: CHAT_LIMITS.groupSize - 1 }),
});
export type GroupForm = z.infer<typeof groupFormSchema>;

/** The newest message that was shown, if there was any. */
export const readMarkerSchema = z.object({ eventId: eventIdSchema.optional() });

export const attachmentSchema = z.object({
  uri: z
    .string()
    .regex(/^mxc:\/\/[a-z\d[][a-z\d.:[\]-]{0,254}\/[\w-]{1,255}$/i, 'This is not an mxc:// address'),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** A room's link in the app. */
export const chatPath = (roomId: string) => `/chats/${encodeURIComponent(roomId)}`;

/** Where a participant downloads an attachment, with their token. */
export const attachmentPath = (roomId: string, uri: string) =>
  `${chatPath(roomId)}/attachments?uri=${encodeURIComponent(uri)}`;

export const listedDeviceSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  lastSeenAt: instantSchema,
});
export type ListedDevice = z.infer<typeof listedDeviceSchema>;
