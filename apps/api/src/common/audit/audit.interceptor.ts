import { Injectable, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { defer, lastValueFrom, type Observable } from 'rxjs';
import type { CallerRequest } from '../access';
import { Database } from '../../database/database';
import { AuditLog } from './audit-log';
import { LOGGING, type Logging } from './logged';

/** Logs every successful write to a moderators' route, so that a new one cannot be forgotten. */
@Injectable()
export class AuditInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
    private readonly log: AuditLog,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const { method, caller } = request;
    if (method === 'GET' || method === 'HEAD' || !caller) return next.handle();

    const route = [context.getHandler(), context.getClass()];
    const logging = this.reflector.getAllAndOverride<Logging | 'itself' | undefined>(LOGGING, route);
    if (logging === 'itself') return next.handle();

    // The route's pattern, because its address may hold a member's id.
    const { path } = request.route as { path: string };
    const { action, subject, usesNetwork } = logging ?? { action: `${method} ${path}`, usesNetwork: true };
    const actAndLog = async () => {
      const answer = await lastValueFrom(next.handle());
      await this.log.record(caller.id, { action, subject: subject?.(answer, request) });
      return answer;
    };
    return defer(() => (usesNetwork ? actAndLog() : this.database.transaction(actAndLog)));
  }
}
