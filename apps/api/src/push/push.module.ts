import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { Devices } from './devices';
import { DevicesController } from './devices.controller';
import { LocalSender } from './local-sender';
import { Pushes } from './pushes';

@Module({
  imports: [NoticesModule],
  controllers: [DevicesController],
  providers: [Devices, LocalSender, Pushes],
  exports: [Pushes],
})
export class PushModule {}
