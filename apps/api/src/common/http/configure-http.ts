import { WEB_APP_PATH } from '@investor-network/contract/product';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Settings } from '../settings';
import { trustedProxies } from './client-address';
import { compressAnswers } from './compress-answers';
import { ErrorFilter, JSON_BODY_KILOBYTES } from './error.filter';
import { refusalInLocalMode } from './local-only';
import { OPEN_API_PATH, serveOpenApi } from './open-api';
import { paceWrites } from './pace-writes';
import { serveWebApp } from './web-app';

function securityHeaders(settings: Settings) {
  const isHttps = settings.publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // News pictures come from their publishers; picked images are blobs until they are sent.
        imgSrc: ["'self'", 'https:', 'data:', 'blob:'],
        // A chat's videos are decrypted into blobs.
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}

/** Synapse's batches are larger than the limit, so their route reads them itself, once it has checked the token. */
const isJsonToParse = (request: IncomingMessage) =>
  !request.url?.startsWith('/_matrix/app/') && (request as Request).is('json');

export function configureHttp(app: NestExpressApplication, settings: Settings): void {
  app.set('trust proxy', trustedProxies(settings));
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(paceWrites());
  app.use((request: Request, response: Response, next: NextFunction) => {
    request.id = randomUUID();
    response.setHeader('X-Request-Id', request.id);
    response.setHeader('Cache-Control', 'no-store');
    next(settings.isProduction ? undefined : refusalInLocalMode(request));
  });
  app.use(securityHeaders(settings));
  app.use([WEB_APP_PATH, `/${OPEN_API_PATH}`], compression());
  compressAnswers(app.getHttpAdapter().getInstance());
  serveWebApp(app);
  serveOpenApi(app);
  app.useBodyParser('json', { limit: JSON_BODY_KILOBYTES * 1024, type: isJsonToParse });
  app.useGlobalFilters(new ErrorFilter());
}
