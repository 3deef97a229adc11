import type { Request, Response } from 'express';
import { LoggerModule } from 'nestjs-pino';
import pino from 'pino';
import type { Settings } from './settings';

/** Under load, a write for each line is a large part of a request's cost. What is waiting is written when the process exits. */
const IN_BATCHES = { sync: false, minLength: 8192, periodicFlush: 200 };

/** JSON logs that name only listed fields, so that tokens, queries and members' text cannot slip in. */
export function loggingModule(settings: Settings) {
  return LoggerModule.forRoot({
    pinoHttp: {
      level: settings.core.LOG_LEVEL,
      base: null,
      stream: pino.destination(settings.isProduction ? IN_BATCHES : { sync: true }),
      autoLogging: settings.isProduction || settings.core.LOG_LEVEL === 'debug',
      quietReqLogger: true,
      wrapSerializers: false,
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
      },
    },
  });
}
