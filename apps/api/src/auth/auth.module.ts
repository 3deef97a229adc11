import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { RateLimitGuard } from '../common/rate-limits';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { GuessLimits } from './guess-limits';
import { MailedCodesService } from './mailed-codes.service';
import { SignInsService } from './sign-ins.service';
import { SocketGateway } from './socket.gateway';

@Module({
  controllers: [AuthController],
  providers: [
    AuthService,
    GuessLimits,
    MailedCodesService,
    SignInsService,
    SocketGateway,
    // In this order: limits count by member once the caller is known.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [SignInsService],
})
export class AuthModule {}
