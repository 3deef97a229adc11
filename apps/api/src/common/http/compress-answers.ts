import type { Express, Response } from 'express';
import { constants, gzipSync } from 'node:zlib';

/** Anything shorter fits one packet as it is. */
const SHORTEST = 1024;

/**
 * Gzips the text that routes answer with, in one call. For a page of a list, a compressing stream and its trips
 * to the thread pool cost several times as much as the compression.
 */
export function compressAnswers(app: Express): void {
  const { send } = app.response;
  app.response.send = function (this: Response, body: unknown) {
    if (typeof body !== 'string' || body.length < SHORTEST) return send.call(this, body);
    this.vary('Accept-Encoding');
    if (!this.req.acceptsEncodings('gzip')) return send.call(this, body);
    // Sent as bytes, the text no longer gets its type and character set from Express.
    this.type(this.get('Content-Type') ?? 'html').setHeader('Content-Encoding', 'gzip');
    return send.call(this, gzipSync(body, { level: constants.Z_BEST_SPEED }));
  };
}
