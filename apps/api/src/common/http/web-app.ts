import { WEB_APP_PATH } from '@investor-network/contract/product';
import type { NestExpressApplication } from '@nestjs/platform-express';
import express from 'express';
import servePrecompressed from 'express-static-gzip';
import { notFound } from '../errors';
import { WEB_BUILD_FOLDER } from '../paths';

const HASHED_NAME = /[.-][\da-f]{32}[.@]/;
const CHAT_ENGINE_PAGE = /\bengine\.[\da-f]{32}\.html$/;

/** Serves the app's web build. Any screen's link gets the one page, which then opens that screen. */
export function serveWebApp(app: NestExpressApplication): void {
  const files = servePrecompressed(WEB_BUILD_FOLDER, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, path) {
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        // The page brings its own policy, which allows its one script and no network. Only a header can limit framing.
        if (CHAT_ENGINE_PAGE.test(path))
          response.setHeader('Content-Security-Policy', "frame-ancestors 'self'");
      },
    },
  });
  const page = express.Router().get('/{*screen}', (request, response, next) => {
    if (/^\/(_expo|assets)\//.test(request.path)) return next(notFound('file'));
    response.setHeader('Cache-Control', 'no-cache');
    response.sendFile(
      'index.html',
      { root: WEB_BUILD_FOLDER },
      (error) => error && next(notFound('web build')),
    );
  });
  app.use(WEB_APP_PATH, files, page);
  app
    .getHttpAdapter()
    .getInstance()
    .get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`));
}
