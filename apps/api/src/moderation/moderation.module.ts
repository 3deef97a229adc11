import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { LogInterceptor } from './log.interceptor';
import { ModerationLog } from './moderation-log';

@Module({ providers: [ModerationLog, { provide: APP_INTERCEPTOR, useClass: LogInterceptor }] })
export class ModerationModule {}
