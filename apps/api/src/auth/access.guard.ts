import type { Access } from '@investor-network/contract/route';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS, requireContributor, type CallerRequest } from '../common/access';
import { forbidden, unauthorized } from '../common/errors';
import { SignInsService } from './sign-ins.service';

/** Guards every route, so that a new one is closed until it is marked public. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly signIns: SignInsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthorized();
    request.caller = await this.signIns.identify(token);

    if (access === 'contributor') requireContributor(request.caller);
    if (access === 'moderator' && !request.caller.isModerator) throw forbidden('Only moderators can do this');
    return true;
  }
}
