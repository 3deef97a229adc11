import { z } from 'zod';
import { deviceIdSchema, roomIdSchema } from './chat';
import { idSchema, instantSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';

export const CALL_LIMITS = {
  participants: 8,
  ringSeconds: 45,
  /** An encrypted offer or answer. One with video is about 12,000. */
  payloadLength: 64 * 1024,
  startsPerMinute: 10,
  /** Answering, resuming, declining and leaving, together. */
  repliesPerMinute: 60,
  /** How long TURN credentials last. Each `Admission` has new ones. */
  relayMinutes: 60,
} as const;

export const CALL_EVENTS = {
  /** `CallStart` rings a room, or joins the call under way there, and gets an `Admission`. A `Signal` is an offer. */
  invite: 'call.invite',
  /** `CallReference` answers, or resumes on a new socket, and gets an `Admission`. A `Signal` answers an offer. */
  accept: 'call.accept',
  /** `CallReference` declines a ringing call, or leaves the one that this device is in. */
  end: 'call.end',
  /** From the server: the `Call`, to everyone whom it rang or who joined it. */
  changed: 'call.changed',
} as const;
export type SignalEvent = (typeof CALL_EVENTS)['invite' | 'accept'];

/** Values of an error's `code`. */
export const CALL_ERRORS = { ended: 'call_ended', full: 'call_full', elsewhere: 'call_elsewhere' } as const;

const callIdSchema = idSchema.toLowerCase();

const base64Schema = z.string().regex(/^[A-Za-z\d+/]{43,88}={0,2}$/, 'This is not a valid key or signature');

/** The public key that a device seals its signals with, signed by its member's Matrix master key. */
const callKeySchema = z.strictObject({
  publicKey: base64Schema,
  masterKey: base64Schema,
  signature: base64Schema,
});
export type CallKey = z.infer<typeof callKeySchema>;

/** What the master key signs. It is not JSON, so it cannot pass for anything that Matrix signs. */
export const callKeyStatement = ({ userId, deviceId }: RelayedSignal['from'], publicKey: string) =>
  `org.investornetwork.call-key ${userId} ${deviceId} ${publicKey}`;

/** A device gives its key as it joins, and the server passes it to the other participants. */
export const callEntry = { callKey: callKeySchema.optional() };

export const callStartSchema = z.strictObject({ roomId: roomIdSchema, isVideo: z.boolean() });
export type CallStart = z.infer<typeof callStartSchema>;

export const callReferenceSchema = z.strictObject({ callId: callIdSchema });
export type CallReference = z.infer<typeof callReferenceSchema>;

/** The server reads the routing fields. Only the device that is addressed can open `payload`. */
export const signalSchema = z.strictObject({
  callId: callIdSchema,
  toDeviceId: deviceIdSchema,
  payload: z.string().min(1).max(CALL_LIMITS.payloadLength, 'This call signal is too long'),
});
export type Signal = z.infer<typeof signalSchema>;

/** A `Signal` as its target gets it, under the same event. The server names the sender. */
export interface RelayedSignal {
  callId: string;
  from: { userId: string; deviceId: string };
  payload: string;
}

/** What a `Signal`'s payload holds. An answer repeats the nonce of its offer. */
export const signalContentSchema = z.object({
  type: z.enum([CALL_EVENTS.invite, CALL_EVENTS.accept]),
  callId: z.string(),
  toDeviceId: z.string(),
  nonce: z.string(),
  expiresAt: z.number(),
  sdp: z.string(),
});
export type SignalContent = z.infer<typeof signalContentSchema>;

const seatStateSchema = z.enum(['ringing', 'joined', 'left', 'declined', 'missed', 'busy']);
export type SeatState = z.infer<typeof seatStateSchema>;

const participantSchema = z.object({
  member: memberSummarySchema,
  userId: z.string(),
  deviceId: z.string(),
  callKey: callKeySchema.nullable(),
});
export type CallParticipant = z.infer<typeof participantSchema>;

/** A call as one member sees it. */
export const callSchema = z.object({
  id: idSchema,
  roomId: z.string(),
  /** Grows with each change, because changes can arrive out of order. */
  revision: z.int(),
  isVideo: z.boolean(),
  /** Null in a chat of two. */
  groupName: z.string().nullable(),
  isOutgoing: z.boolean(),
  /** The caller, or for the caller of a chat of two, the one called. Null when they are hidden or gone. */
  counterpart: memberSummarySchema.nullable(),
  ownState: seatStateSchema,
  /** In the order of joining. Of two devices, the later one makes the offer. */
  participants: z.array(participantSchema),
  startedAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** Null until it ends. */
  outcome: z.enum(['completed', 'missed', 'declined', 'busy']).nullable(),
});
export type Call = z.infer<typeof callSchema>;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface Admission {
  call: Call;
  iceServers: IceServer[];
}

const callsQuerySchema = pageQuerySchema.extend({ roomId: roomIdSchema });
export type CallsQuery = z.infer<typeof callsQuerySchema>;

export const callRoutes = {
  /** The member's calls in a room, newest first. */
  list: route({ method: 'GET', path: '/calls', query: callsQuerySchema, answer: pageOf(callSchema) }),
  /** The call that rings the member, or that they are in. */
  current: route({
    method: 'GET',
    path: '/calls/current',
    answer: z.object({ call: callSchema.nullable() }),
  }),
  /** For a phone that a push has woken, which may have no socket yet. */
  decline: route({ method: 'POST', path: '/calls/:id/decline' }),
};
