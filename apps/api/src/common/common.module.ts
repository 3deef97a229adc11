import { Module, type DynamicModule } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { Database } from '../database/database';
import { Clock } from './clock';
import { FileStore } from './file-store';
import { HealthController } from './http/health.controller';
import { AbandonedUploads } from './http/uploaded-files';
import { ImageProcess } from './image-process';
import { Jobs } from './jobs/jobs';
import { loggingModule } from './logging';
import { Mailer } from './mail/mailer';
import { openFileStore } from './open-file-store';
import { OutboundHttp } from './outbound-http';
import { RateLimits } from './rate-limits';
import { Broadcast } from './realtime/broadcast';
import { Sockets } from './realtime/sockets';
import { SampleContent } from './sample-content';
import { Secrets } from './secrets';
import { Settings } from './settings';

/** What every feature may inject without importing a module. */
@Module({})
export class CommonModule {
  static around(settings: Settings, database: Database): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Secrets, useValue: new Secrets(settings) },
      { provide: OutboundHttp, useValue: new OutboundHttp(settings) },
      { provide: FileStore, useValue: openFileStore(settings) },
      Clock,
      ImageProcess,
      Jobs,
      Broadcast,
      Sockets,
      Mailer,
      RateLimits,
      SampleContent,
    ];
    return {
      module: CommonModule,
      global: true,
      imports: [loggingModule(settings), MulterModule.register({ dest: settings.paths.incoming })],
      controllers: [HealthController],
      providers: [...providers, AbandonedUploads],
      exports: [...providers, MulterModule],
    };
  }
}
