import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { PushModule } from '../push/push.module';
import { CallChanges } from './call-changes';
import { CallReader } from './call-reader';
import { CallStore } from './call-store';
import { CallsController } from './calls.controller';
import { CallsGateway } from './calls.gateway';
import { CallsService } from './calls.service';
import { CallHeartbeat } from './call-heartbeat';
import { SignalRelay } from './signal-relay';
import { Turn } from './turn';

@Module({
  imports: [ChatModule, PushModule],
  controllers: [CallsController],
  providers: [
    CallChanges,
    CallReader,
    CallStore,
    CallsGateway,
    CallsService,
    CallHeartbeat,
    SignalRelay,
    Turn,
  ],
})
export class CallsModule {}
