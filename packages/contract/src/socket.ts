import { z } from 'zod';
import type { ErrorBody } from './errors';

export const SOCKET_PATH = '/socket';
export const SOCKET_LIMITS = { frameBytes: 512 * 1024, framesPerMinute: 1200, secondsToSignIn: 10 } as const;

/** `unauthorized`: refresh the token, then connect again. */
export const SOCKET_CLOSE_CODES = { badFrame: 4400, unauthorized: 4401, tooFast: 4429 } as const;

/**
 * Every frame is JSON. The client's first is `{event: 'auth', data: {token}}`, answered by `{event: 'ready'}`.
 * A frame with an `id` gets one `{event: 'reply', id}` back, with `data` or `error`. `ping` is always answered.
 */
export const clientFrameSchema = z.object({
  event: z.string().max(40),
  id: z.int().optional(),
  data: z.unknown().optional(),
});
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export interface ServerFrame {
  event: string;
  id?: number;
  data?: unknown;
  error?: Omit<ErrorBody, 'requestId'>;
}
