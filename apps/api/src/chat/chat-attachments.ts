import type { Attachment } from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { notFound } from '../common/errors';
import { Database } from '../database/database';
import { ChatAccounts } from './chat-accounts';
import { ChatRooms } from './chat-rooms';
import { MessagingServer } from './messaging/messaging-server';

/** Files that the device has encrypted. Their keys, names and types travel inside the messages. */
@Injectable()
export class ChatAttachments {
  /** Each file is held in memory while it is passed on. */
  private readonly uploadSlots = pLimit(2);

  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly accounts: ChatAccounts,
    private readonly rooms: ChatRooms,
  ) {}

  async store(memberId: string, roomId: string, path: string): Promise<Attachment> {
    await this.rooms.audienceOf(memberId, roomId);
    const userId = await this.accounts.userIdOf(memberId);
    const uri = await this.uploadSlots(async () => this.server.upload(userId, await readFile(path)));
    await this.database.rows('INSERT INTO chat_attachments VALUES ($1, $2, $3)', [uri, roomId, memberId]);
    return { uri };
  }

  /** Which room another server's file belongs to is known only inside the ciphertext. */
  async read(memberId: string, roomId: string, uri: string): Promise<Readable> {
    const { userId, isFederated } = await this.rooms.membershipOf(memberId, roomId);
    const isEntitled = uri.toLowerCase().startsWith(`mxc://${this.server.serverName}/`)
      ? await this.database.first('SELECT FROM chat_attachments WHERE uri = $1 AND room_id = $2', [
          uri,
          roomId,
        ])
      : isFederated;
    const file = isEntitled && (await this.server.download(userId, uri));
    if (!file) throw notFound('attachment');
    return file;
  }
}
