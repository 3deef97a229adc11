import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { OperatorError } from '../common/operator-error';
import { Database } from '../database/database';
import { PROFILE_CHANGED } from '../members/member-events';
import { memberRowsSql } from '../members/member-sql';
import { MembersService } from '../members/members.service';
import { MessagingServer } from './messaging/messaging-server';

const DELETE_USER = defineJob<{ userId: string }>('chat.delete-user', 'outbound');
const RENAME_USER = defineJob<{ memberId: string }>('chat.rename-user', 'outbound');

/** A member's user on the messaging server. Its id is random, since rooms keep it after the member is gone. */
@Injectable()
export class ChatAccounts implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly members: MembersService,
    private readonly jobs: Jobs,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.refuseAnotherServer();
    this.jobs.handle(DELETE_USER, ({ userId }) => this.server.deleteUser(userId));
    const { federation } = this.server;
    if (!federation) return;
    this.jobs.subscribe(PROFILE_CHANGED, 'chat', (member) => this.jobs.enqueue(RENAME_USER, member));
    this.jobs.handle(RENAME_USER, async ({ memberId }) => {
      const member = await this.find(memberId);
      if (member?.matrixUserId && member.displayName)
        await federation.rename(member.matrixUserId, member.displayName);
    });
  }

  /** Makes the user on first need. */
  async userIdOf(memberId: string): Promise<string> {
    const { matrixUserId, displayName } = await this.members.get(memberId);
    if (matrixUserId) return matrixUserId;
    const userId = `@member_${randomBytes(10).toString('hex')}:${this.server.serverName}`;
    await this.server.createUser(userId, displayName ?? '');
    const isFirst = await this.database.lock(`chat user ${memberId}`, async () => {
      if ((await this.members.get(memberId)).matrixUserId) return false;
      await this.members.update(memberId, { matrixUserId: userId });
      return true;
    });
    if (isFirst) return userId;
    await this.jobs.enqueue(DELETE_USER, { userId });
    return this.userIdOf(memberId);
  }

  /** Joins the current transaction. Should the member chat again, it is as a new user. */
  async retire(memberId: string): Promise<void> {
    const member = await this.find(memberId);
    if (!member?.matrixUserId) return;
    await this.members.update(memberId, { matrixUserId: null });
    await this.jobs.enqueue(DELETE_USER, { userId: member.matrixUserId });
  }

  /** Undefined once the account is deleted. */
  private find(memberId: string) {
    return this.database.first<{ matrixUserId: string | null; displayName: string | null }>(
      `SELECT matrix_user_id AS "matrixUserId", display_name AS "displayName" FROM ${memberRowsSql} m WHERE id = $1`,
      [memberId],
    );
  }

  private async refuseAnotherServer(): Promise<void> {
    const { userId } = await this.database.one<{ userId: string | null }>(
      `SELECT min(matrix_user_id) AS "userId" FROM ${memberRowsSql} m`,
    );
    if (userId && !this.server.isLocal(userId)) {
      throw new OperatorError(
        `This database's chats are on another messaging server than ${this.server.serverName}: one of its users is ${userId}.`,
      );
    }
  }
}
