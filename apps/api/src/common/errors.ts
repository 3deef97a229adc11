import type { ErrorBody } from '@investor-network/contract/errors';

/** A refusal whose message is meant for the member. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait =
      minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
    super(429, 'rate_limited', `Too many attempts. Try again in ${wait}`);
  }
}

export const invalid = (message: string, field?: string) =>
  new ApiError(400, 'invalid_input', message, field === undefined ? undefined : { [field]: message });

export const unauthorized = (message = 'Sign in to continue') => new ApiError(401, 'unauthorized', message);

export const forbidden = (message: string, code = 'forbidden') => new ApiError(403, code, message);

/** Also for what exists but is not the caller's to see. */
export const notFound = (noun: string) =>
  new ApiError(404, 'not_found', `This ${noun} does not exist or is no longer available`);

export const conflict = (message: string, code = 'conflict') => new ApiError(409, code, message);
