import { ApiError } from '../../../common/errors';

/** A refusal in Matrix's own terms: its `code` is the `errcode`. */
export class MatrixError extends ApiError {}

export const missing = (what: string) => new MatrixError(404, 'M_NOT_FOUND', `No such ${what}`);
export const badParameter = (message: string) => new MatrixError(400, 'M_INVALID_PARAM', message);
