import { CHAT_EVENTS, type RoomNotice } from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';

/** Tells open apps that there is something to fetch, so that no socket holds a long poll. */
@Injectable()
export class ChatNudges {
  constructor(
    private readonly database: Database,
    private readonly sockets: Sockets,
  ) {}

  users(userIds: string[]): Promise<void> {
    return this.toSync(`SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = ANY ($1)`, userIds);
  }

  /** These users, of this or another server, and all who share a room with one of them. */
  everyoneWith(userIds: string[]): Promise<void> {
    return this.toSync(
      `WITH named AS (SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = ANY ($1))
       TABLE named UNION SELECT member_id FROM chat_links WHERE room_id IN (
         SELECT room_id FROM chat_links JOIN named ON named.id = member_id
         UNION SELECT room_id FROM chat_remote_participants WHERE user_id = ANY ($1))`,
      userIds,
    );
  }

  /** `leaverIds` are members who are no longer in the room. */
  async roomChanged(roomId: string, leaverIds: string[] = []): Promise<void> {
    const links = await this.database.rows<{ id: string }>(
      'SELECT member_id AS id FROM chat_links WHERE room_id = $1',
      [roomId],
    );
    const memberIds = [...leaverIds, ...links.map(({ id }) => id)];
    await this.sockets.sendToMembers(memberIds, CHAT_EVENTS.changed, { roomId } satisfies RoomNotice);
    await this.sockets.sendToMembers(memberIds, CHAT_EVENTS.sync);
  }

  private async toSync(membersSql: string, userIds: string[]): Promise<void> {
    if (userIds.length === 0) return;
    const members = await this.database.rows<{ id: string }>(membersSql, [userIds]);
    await this.sockets.sendToMembers(
      members.map(({ id }) => id),
      CHAT_EVENTS.sync,
    );
  }
}
