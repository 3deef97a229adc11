import type { Access } from '@investor-network/contract/route';
import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension, ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import { forbidden } from './errors';

/** The signed-in member behind a request or a socket. */
export interface Caller {
  id: string;
  signInId: string;
  isModerator: boolean;
  isOnboarded: boolean;
  needsEmailConfirmation: boolean;
  isLeaving: boolean;
}

export type CallerRequest = Request & { caller?: Caller };
export const ACCESS = Symbol('access');

export const access = (level: Access) =>
  applyDecorators(SetMetadata(ACCESS, level), ApiExtension('x-access', level));

/** Opens a route to anyone. Every other route needs a signed-in member. */
export const Public = () => applyDecorators(access('public'), ApiSecurity({}));

export function requireContributor(caller: Caller): void {
  if (!caller.isOnboarded)
    throw forbidden(
      'Complete your profile first: a name, a role, an industry and a region',
      'profile_incomplete',
    );
  if (caller.needsEmailConfirmation) throw forbidden('Confirm your email address first', 'email_unconfirmed');
  if (caller.isLeaving)
    throw forbidden('Your account is to be deleted. Cancel that in Settings first', 'deletion_pending');
}
