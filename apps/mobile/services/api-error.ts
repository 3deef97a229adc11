import { t } from 'i18next';
import type { ErrorBody } from '@investor-network/contract/errors';

/** A refusal by the server, or the failure to reach it. Its message is ready to show. */
export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ statusCode, code, message, fields = {} }: Omit<ErrorBody, 'requestId'>) {
    super(message);
    this.status = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

export const unreachableError = () =>
  new ApiError({ statusCode: 0, code: 'unreachable', message: t('common.error.unreachable') });

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status;

/** The thing was deleted, or is no longer this member's to see. */
export const isGone = (error: unknown) => [403, 404, 410].some((status) => hasStatus(error, status));

export const isUnreachable = (error: unknown): boolean => hasStatus(error, 0);

/** What to tell the member. Only an ApiError's message is written for them. */
export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : t('common.error.unexpected');
