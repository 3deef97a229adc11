import {
  CHAT_LIMITS,
  matrixIdSchema,
  roomIdSchema,
  type MatrixRequest,
} from '@investor-network/contract/chat';
import { z } from 'zod';
import { forbidden, invalid } from '../../common/errors';
import { parseInput } from '../../common/validation';

const KEYS_PER_UPLOAD = 200;
const USERS_PER_REQUEST = 250;
const ACCOUNT_DATA_BYTES = 16_000;

const SECRET_STORAGE =
  /^m\.(secret_storage\.(default_key|key\.[\w+/=-]{1,64})|cross_signing\.(master|self_signing|user_signing)|megolm_backup\.v1)$/;
const DEVICE_MESSAGES =
  /^m\.(room\.encrypted|room_key\.withheld|room_key_request|secret\.request|key\.verification\.[a-z]{1,10})$/;

const name = z.string().max(255);
const anyObject = z.record(z.string(), z.unknown());
const token = z.string().regex(/^[\w.~-]{1,1000}$/, 'This is not a valid token');
const version = z.string().regex(/^\d{1,9}$/, 'This is not a valid backup version');
const sessionId = z.string().regex(/^[\w+/=-]{1,64}$/, 'This is not a valid session id');

const atMost = <Value extends z.ZodType>(count: number, key: z.ZodString, value: Value) =>
  z
    .record(key, value)
    .refine((record) => Object.keys(record).length <= count, `Send at most ${count} entries at once`);
const byUser = <Value extends z.ZodType>(value: Value) => atMost(USERS_PER_REQUEST, matrixIdSchema, value);

// Signatures cover every field, so a signed object keeps the fields that are not known here.
const signedKey = z.looseObject({
  user_id: name,
  keys: z.record(name, name),
  signatures: z.record(name, z.record(name, name)).optional(),
});
export type SignedKey = z.infer<typeof signedKey>;

const oneTimeKeyId = name.startsWith('signed_curve25519:');
const backup = z.object({ algorithm: name, auth_data: anyObject });
const backedUpKey = z.object({
  first_message_index: z.int32(),
  forwarded_count: z.int32(),
  is_verified: z.boolean(),
  session_data: anyObject,
});

/** `args` are the path's `:names`; the rest of them are the query. Whatever is not listed is dropped. */
const route = <Args extends z.ZodRawShape, Body extends z.ZodType = z.ZodType<undefined>>(
  method: MatrixRequest['method'],
  path: string,
  args: Args,
  body?: Body,
) => ({
  method,
  segments: path.split('/'),
  input: z.object({
    args: z.object(args),
    body: (body ??
      z
        .any()
        .optional()
        .transform(() => undefined)) as Body,
  }),
});

const accountDataArgs = {
  userId: matrixIdSchema,
  type: z.string().regex(SECRET_STORAGE, 'Account data is only for secret storage'),
};

/** All that a device may ask of the messaging server. */
const ROUTES = {
  sync: route('GET', '/sync', { since: token.optional() }),
  history: route('GET', '/rooms/:roomId/messages', {
    roomId: roomIdSchema,
    from: token.optional(),
    limit: z.coerce.number().int().min(1).max(CHAT_LIMITS.historyPage).default(30),
  }),
  members: route('GET', '/rooms/:roomId/members', { roomId: roomIdSchema }),

  uploadKeys: route(
    'POST',
    '/keys/upload',
    {},
    z.object({
      device_keys: signedKey
        .extend({ device_id: name })
        .nullish()
        .transform((keys) => keys ?? undefined),
      one_time_keys: atMost(KEYS_PER_UPLOAD, oneTimeKeyId, anyObject).optional(),
      fallback_keys: atMost(1, oneTimeKeyId, anyObject).optional(),
    }),
  ),
  queryKeys: route('POST', '/keys/query', {}, z.object({ device_keys: byUser(z.array(name)) })),
  claimKeys: route('POST', '/keys/claim', {}, z.object({ one_time_keys: byUser(z.record(name, name)) })),
  uploadSigningKeys: route(
    'POST',
    '/keys/device_signing/upload',
    {},
    z.object({ master_key: signedKey, self_signing_key: signedKey, user_signing_key: signedKey }).partial(),
  ),
  uploadSignatures: route('POST', '/keys/signatures/upload', {}, byUser(z.record(name, signedKey))),
  sendToDevices: route(
    'PUT',
    '/sendToDevice/:type/:transactionId',
    {
      type: z.string().regex(DEVICE_MESSAGES, 'Devices cannot send each other this type'),
      transactionId: z.string().regex(/^\w[\w.-]{0,63}$/, 'This is not a valid transaction id'),
    },
    z.object({ messages: byUser(z.record(name, anyObject)) }),
  ),

  readAccountData: route('GET', '/user/:userId/account_data/:type', accountDataArgs),
  writeAccountData: route(
    'PUT',
    '/user/:userId/account_data/:type',
    accountDataArgs,
    anyObject.refine(
      (data) => JSON.stringify(data).length <= ACCOUNT_DATA_BYTES,
      'This account data is too large',
    ),
  ),

  createBackup: route('POST', '/room_keys/version', {}, backup),
  readLatestBackup: route('GET', '/room_keys/version', {}),
  readBackup: route('GET', '/room_keys/version/:version', { version }),
  updateBackup: route('PUT', '/room_keys/version/:version', { version }, backup),
  deleteBackup: route('DELETE', '/room_keys/version/:version', { version }),
  backUpKeys: route(
    'PUT',
    '/room_keys/keys',
    { version },
    z.object({ rooms: z.record(roomIdSchema, z.object({ sessions: z.record(sessionId, backedUpKey) })) }),
  ),
  restoreKeys: route('GET', '/room_keys/keys', { version }),
  restoreRoomKeys: route('GET', '/room_keys/keys/:roomId', { version, roomId: roomIdSchema }),
  restoreKey: route('GET', '/room_keys/keys/:roomId/:sessionId', {
    version,
    roomId: roomIdSchema,
    sessionId,
  }),
};

type RouteName = keyof typeof ROUTES;
export type CallOf<Name extends RouteName> = { name: Name } & z.output<(typeof ROUTES)[Name]['input']>;
export type MatrixCall = { [Name in RouteName]: CallOf<Name> }[RouteName];

function decode(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    throw invalid('The path is not percent-encoded correctly', 'path');
  }
}

/** Refuses what is not on the list. */
export function toCall({ method, path, query, body }: MatrixRequest): MatrixCall {
  const given = path.split('/').map(decode);
  for (const [name, { segments, input, ...allowed }] of Object.entries(ROUTES)) {
    if (allowed.method !== method || segments.length !== given.length) continue;
    if (!segments.every((segment, index) => segment.startsWith(':') || segment === given[index])) continue;
    const args: Record<string, string | undefined> = { ...query };
    for (const [index, segment] of segments.entries()) {
      if (segment.startsWith(':')) args[segment.slice(1)] = given[index];
    }
    return { name, ...parseInput(input, { args, body }) } as MatrixCall;
  }
  throw forbidden(`${method} ${path.slice(0, 80)} is not a request that a device may make`);
}

/** The request is written anew from checked parts, so nothing else that the device sent gets through. */
export function toRequest({ name, args, body }: MatrixCall) {
  const { method, segments } = ROUTES[name];
  const query = new Map<string, unknown>(Object.entries(args));
  const path = segments.map((segment) => {
    if (!segment.startsWith(':')) return segment;
    const value = String(query.get(segment.slice(1)));
    query.delete(segment.slice(1));
    return encodeURIComponent(value);
  });
  return { method, path: path.join('/'), query: Object.fromEntries(query), body };
}
