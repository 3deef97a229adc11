import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import type { AddressInfo } from 'node:net';
import { AppModule } from './app.module';
import { SocketGateway } from './auth/socket.gateway';
import { CommonModule } from './common/common.module';
import { claimDataFolder } from './common/data-folder';
import { configureHttp } from './common/http/configure-http';
import { StableShapeAdapter } from './common/http/express-adapter';
import { networkAddresses } from './common/http/local-only';
import { Jobs } from './common/jobs/jobs';
import { openDatabase } from './common/open-database';
import { causeOf, hasErrorCode, OperatorError } from './common/operator-error';
import { Broadcast } from './common/realtime/broadcast';
import { SampleContent } from './common/sample-content';
import type { Settings } from './common/settings';

const SHUTDOWN_GRACE = 10_000;

export interface Application {
  nest: NestExpressApplication;
  close(): Promise<void>;
}

/** Every service, ready to be called, but neither listening nor working on jobs. */
export async function openApplication(settings: Settings): Promise<Application> {
  const closers: (() => unknown)[] = [claimDataFolder(settings)];
  const close = async () => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    const { database, close: closeDatabase } = await openDatabase(settings);
    closers.push(closeDatabase);
    const nest = await NestFactory.create<NestExpressApplication>(
      { module: AppModule, imports: [CommonModule.around(settings, database)] },
      new StableShapeAdapter(),
      { logger: false, abortOnError: false, bodyParser: false },
    );
    configureHttp(nest, settings);
    await nest.get(Jobs).open();
    closers.push(() => closeGently(nest));
    await nest.init();
    nest.useLogger(nest.get(Logger));
    return { nest, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Lets requests under way finish, for a while. */
async function closeGently(nest: NestExpressApplication): Promise<void> {
  const deadline = setTimeout(() => nest.getHttpServer().closeAllConnections(), SHUTDOWN_GRACE);
  await nest.close();
  clearTimeout(deadline);
}

async function listen(nest: NestExpressApplication, settings: Settings): Promise<void> {
  const { PORT, HOST } = settings.core;
  const http = nest.getHttpServer();
  nest.get(SocketGateway).attachTo(http);
  await new Promise<void>((resolve, reject) => http.once('error', reject).listen(PORT, HOST, resolve)).catch(
    (error: unknown) => {
      throw new OperatorError(
        hasErrorCode(error, 'EADDRINUSE')
          ? `Port ${PORT} is taken by another program. Stop that, or set PORT to another.`
          : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${causeOf(error)}.`,
      );
    },
  );
  if (settings.isProduction) return;
  const { address, port } = http.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(address) ? networkAddresses()[0] : address;
  settings.publicUrl = `http://${!host || ['127.0.0.1', '::1'].includes(host) ? 'localhost' : host}:${port}`;
}

export async function startServer(settings: Settings, { schedules = true } = {}): Promise<Application> {
  const application = await openApplication(settings);
  const { nest } = application;
  try {
    await nest.get(SampleContent).loadMissing();
    await nest.get(Broadcast).listen();
    await listen(nest, settings);
    await nest.get(Jobs).startWorkers();
    if (schedules) await nest.get(Jobs).startSchedules();
    return application;
  } catch (error) {
    await application.close();
    throw error;
  }
}
