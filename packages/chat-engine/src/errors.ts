import { CHAT_ERRORS } from '@investor-network/contract/chat';

/** The engine's own refusals. The app words them. */
export type Refusal =
  | 'not-ready'
  | 'needs-recovery'
  | 'wrong-passphrase'
  | 'no-passphrase'
  | 'passphrase-length'
  | 'identity-changed'
  | 'untrusted-device'
  | 'text-length'
  | 'file-too-large'
  | 'file-unreadable'
  | 'outbox-full';

export interface Failure {
  /** The API's status, 0 when it was unreachable, or null when the engine itself refused or failed. */
  status: number | null;
  code: string;
  message: string;
}

export class ChatError extends Error implements Failure {
  readonly status: number | null;
  readonly code: string;

  constructor({ status, code, message }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const refusal = (code: Refusal) => new ChatError({ status: null, code, message: code });

export function failureOf(error: unknown): Failure {
  const { status = null, code = 'unexpected', message = String(error) } = Object(error) as Partial<Failure>;
  return { status, code, message };
}

export const isDetached = (error: unknown) =>
  [CHAT_ERRORS.notAttached, CHAT_ERRORS.deviceRemoved].some((code) => code === failureOf(error).code);

/** Whether the same request may succeed later. */
export function isTransient(error: unknown) {
  const { status } = failureOf(error);
  return status !== null && ([0, 401, 429].includes(status) || status >= 500 || isDetached(error));
}
