import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Jobs } from '../common/jobs/jobs';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { ACCOUNT_RECLAIMED } from '../members/member-events';
import { memberRowsSql } from '../members/member-sql';
import { ChatAccounts } from './chat-accounts';
import { ChatDevices } from './chat-devices';
import { ChatRooms } from './chat-rooms';

@Injectable()
export class ChatAccountData implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly accounts: ChatAccounts,
    private readonly devices: ChatDevices,
    private readonly rooms: ChatRooms,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'chat',
      download: async (memberId) => ({
        devices: await this.devices.list(memberId),
        chats: await this.chatsOf(memberId),
        groupsLeft: await this.database.rows(
          'SELECT room_id AS "roomId" FROM chat_former_participants WHERE member_id = $1 ORDER BY room_id',
          [memberId],
        ),
      }),
      erase: (memberId) => this.erase(memberId),
    });
    // Whoever held the account before also holds its identity and its passphrase, so none of it can be kept.
    // But local mode confirms no address, so there this is any member's first mailed link, and they keep their chats.
    this.jobs.subscribe(ACCOUNT_RECLAIMED, 'chat', ({ memberId }) =>
      this.settings.isProduction ? this.erase(memberId) : this.devices.keepNewest(memberId, 0),
    );
  }

  private chatsOf(memberId: string) {
    return this.database.rows<{ roomId: string }>(
      `SELECT room_id AS "roomId", kind, name, peer_member_id AS "peerMemberId", active_at AS "activeAt"
       FROM chat_links JOIN chat_rooms r ON r.id = room_id WHERE member_id = $1 ORDER BY room_id`,
      [memberId],
    );
  }

  private erase(memberId: string): Promise<void> {
    return this.database.transaction(async () => {
      // A device or a room that is being added waits for this, and then finds the user gone.
      await this.database.rows(`SELECT FROM ${memberRowsSql} m WHERE id = $1 FOR NO KEY UPDATE`, [memberId]);
      await this.devices.keepNewest(memberId, 0);
      for (const { roomId } of await this.chatsOf(memberId)) await this.rooms.unlink(memberId, roomId);
      await this.database.rows('DELETE FROM chat_attachments WHERE owner_id = $1', [memberId]);
      await this.database.rows('DELETE FROM chat_dehydrated_devices WHERE member_id = $1', [memberId]);
      await this.database.rows('DELETE FROM chat_former_participants WHERE member_id = $1', [memberId]);
      await this.accounts.retire(memberId);
    });
  }
}
