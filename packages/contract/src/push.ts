import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { route } from './route';

const tokenSchema = z
  .string('A push token is required')
  .regex(/^[\x21-\x7e]{8,1024}$/, 'A push token has 8 to 1,024 characters of ASCII, without spaces');

/** A sign-in has one device, so posting again replaces its tokens. */
export const deviceFormSchema = z
  .object({
    platform: z.enum(['android', 'ios', 'web'], 'The platform must be android, ios or web'),
    pushToken: tokenSchema,
    voipToken: tokenSchema.optional(),
  })
  .refine(({ platform, voipToken }) => !voipToken || platform === 'ios', {
    path: ['voipToken'],
    error: 'Only iOS has a VoIP token',
  });
export type DeviceForm = z.infer<typeof deviceFormSchema>;

export const pushRoutes = { register: route({ method: 'POST', path: '/devices', body: deviceFormSchema }) };

/** Pushes pass through Apple and Google, so none carries what a member wrote in a chat or a comment. */
export const pushMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alert'), title: z.string(), path: z.string() }),
  z.object({
    kind: z.literal('ring'),
    callId: idSchema,
    callerName: z.string(),
    groupName: z.string().optional(),
    isVideo: z.boolean(),
    ringsUntil: instantSchema,
  }),
  z.object({ kind: z.literal('ring-over'), callId: idSchema }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushOf<Kind extends PushMessage['kind']> = Extract<PushMessage, { kind: Kind }>;

/** Socket event with a `PushMessage`: how the local sender reaches the local `Push`. */
export const LOCAL_PUSH = 'push.local';

/** The Android notification channel of alerts. */
export const ALERT_CHANNEL = 'alerts';
