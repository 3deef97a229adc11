import { applyDecorators, UseInterceptors } from '@nestjs/common';
import { access } from '../access';
import { AuditInterceptor } from './audit.interceptor';

/** Closes a route to other members, and logs its writes. A global interceptor would slow every route. */
export const ModeratorOnly = () => applyDecorators(access('moderator'), UseInterceptors(AuditInterceptor));
