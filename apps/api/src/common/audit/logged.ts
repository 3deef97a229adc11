import { SetMetadata } from '@nestjs/common';
import type { Request } from 'express';

export const LOGGING = Symbol('logging');

export interface Logging<Answer = unknown> {
  action: string;
  /** Names the thing, never a member. It gets what the handler returned, even where a 204 sends none of it. */
  subject?: (answer: Answer, request: Request) => string | undefined;
  /** For a handler that waits on an upload or another server, and so must not run in a transaction. */
  usesNetwork?: boolean;
}

/** Words a moderator's write in the log. The write and its entry are stored together or not at all. */
export const Logged = <Answer>(
  action: string,
  subject?: Logging<Answer>['subject'],
  options?: Pick<Logging, 'usesNetwork'>,
) => SetMetadata(LOGGING, { action, subject, ...options });

/** For a decision about a member, whose service calls `ModerationLog.record` with them and the reason. */
export const LogsItself = () => SetMetadata(LOGGING, 'itself');
