import type { ErrorBody } from '@investor-network/contract/errors';
import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { STATUS_CODES } from 'node:http';
import { isDatabaseDiskFull, isDatabaseUnreachable } from '../../database/database-errors';
import { ApiError, RateLimitError } from '../errors';
import { hasErrorCode } from '../operator-error';

export const JSON_BODY_KILOBYTES = 512;
const TOO_LARGE = `The request is too large. JSON can have ${JSON_BODY_KILOBYTES} KB`;

const logger = new Logger('Errors');

function statusOf(error: Error): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  // Express and its body parser mark their own refusals this way.
  return ('expose' in error || error instanceof URIError) && 'status' in error
    ? Number(error.status)
    : undefined;
}

/** What to tell the caller. Anything unexpected is logged here and not described. */
export function describeError(error: unknown): Omit<ErrorBody, 'requestId'> {
  if (error instanceof ApiError) {
    return { statusCode: error.statusCode, code: error.code, message: error.message, fields: error.fields };
  }
  const statusCode = error instanceof Error ? statusOf(error) : undefined;
  if (error instanceof Error && statusCode && statusCode < 500) {
    const message = statusCode === 413 ? TOO_LARGE : error.message;
    const code = statusCode === 400 ? 'invalid_input' : (STATUS_CODES[statusCode] ?? 'refused');
    return { statusCode, code: code.toLowerCase().replaceAll(' ', '_'), message };
  }
  logger.error(error);
  if (isDatabaseDiskFull(error) || hasErrorCode(error, 'ENOSPC'))
    return { statusCode: 507, code: 'disk_full', message: 'The server has no storage left. Try again later' };
  return isDatabaseUnreachable(error)
    ? { statusCode: 503, code: 'unavailable', message: 'The server is unavailable for a moment. Try again' }
    : { statusCode: 500, code: 'internal_error', message: 'Something went wrong on our side. Try again' };
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const body: ErrorBody = { ...describeError(error), requestId: request.id as string };
    if (response.headersSent) return void response.destroy();
    if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(body.statusCode).type('json').json(body);
  }
}
