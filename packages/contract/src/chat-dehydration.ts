import { z } from 'zod';

/**
 * A dehydrated device is a Matrix device that is never online. Others send it room keys as they do to any device, and
 * the server keeps its private keys encrypted. A member who has lost every device reads what came meanwhile from it.
 */
export const DEHYDRATION_EVENTS = {
  /** No data in, `DehydratedDevice` or null back. */
  find: 'chat.dehydrated.find',
  /** `dehydratedInboxSchema` in, `DehydratedInbox` back. */
  readInbox: 'chat.dehydrated.inbox',
  /** `dehydratedReplacementSchema` in. */
  replace: 'chat.dehydrated.replace',
} as const;

/** The device's own public key, so it cannot be the id of an ordinary device. */
const dehydratedIdSchema = z.string().regex(/^[A-Za-z\d+/]{43}$/, 'This is not a valid device id');
const keysSchema = z.record(z.string(), z.unknown());

export interface DehydratedDevice {
  deviceId: string;
  data: object;
  /** Its inbox grows and its one-time keys run out, so after a week a device that is open replaces it. */
  isOld: boolean;
}

/** Giving `since` drops the messages before it. */
export const dehydratedInboxSchema = z.object({
  deviceId: dehydratedIdSchema,
  since: z.string().max(1000).optional(),
});

export interface DehydratedInbox {
  events: object[];
  next: string;
}

export const dehydratedReplacementSchema = z.object({
  /** The device whose inbox was read. If another has taken its place since, that one stays. */
  replaces: dehydratedIdSchema.nullable(),
  /** As Matrix's MSC3814 uploads it. */
  device: z.object({
    device_id: dehydratedIdSchema,
    device_data: z.object({
      algorithm: z.string().max(100),
      device_pickle: z.string().max(60_000),
      nonce: z.string().max(100).optional(),
    }),
    device_keys: keysSchema,
    one_time_keys: keysSchema,
    fallback_keys: keysSchema,
  }),
});
export type DehydratedReplacement = z.infer<typeof dehydratedReplacementSchema>;
