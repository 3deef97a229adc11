import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { Clock } from '../common/clock';
import { FileStore } from '../common/file-store';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { PushModule } from '../push/push.module';
import { ChatAccountData } from './chat-account-data';
import { ChatAccounts } from './chat-accounts';
import { ChatAttachments } from './chat-attachments';
import { ChatDevices } from './chat-devices';
import { ChatDevicesController } from './chat-devices.controller';
import { ChatGateway } from './chat-gateway';
import { ChatList } from './chat-list';
import { ChatMessages } from './chat-messages';
import { ChatNudges } from './chat-nudges';
import { ChatOpening } from './chat-opening';
import { ChatRooms } from './chat-rooms';
import { ChatsController } from './chats.controller';
import { DehydratedDevices } from './dehydrated-devices';
import { DeviceRequests } from './device-requests';
import { HandledEvents } from './handled-events';
import { BuiltInServer } from './messaging/built-in/built-in-server';
import { MessagingServer } from './messaging/messaging-server';
import { SynapseServer } from './messaging/synapse/synapse-server';
import { readSynapseSettings } from './messaging/synapse/synapse-settings';
import { RemoteActivity } from './remote-activity';
import { RemoteBlocks } from './remote-blocks';
import { RemoteBlocksController } from './remote-blocks.controller';
import { SynapseTransactionsController } from './synapse-transactions.controller';

@Module({
  imports: [AuthModule, PushModule],
  controllers: [
    ChatsController,
    ChatDevicesController,
    RemoteBlocksController,
    SynapseTransactionsController,
  ],
  providers: [
    {
      provide: MessagingServer,
      inject: [Settings, Database, FileStore, Clock],
      useFactory(settings: Settings, database: Database, files: FileStore, clock: Clock) {
        const synapse = readSynapseSettings(settings);
        return synapse ? new SynapseServer(synapse) : new BuiltInServer(database, files, clock);
      },
    },
    ChatAccountData,
    ChatAccounts,
    ChatAttachments,
    ChatDevices,
    ChatGateway,
    ChatList,
    ChatMessages,
    ChatNudges,
    ChatOpening,
    ChatRooms,
    DehydratedDevices,
    DeviceRequests,
    HandledEvents,
    RemoteActivity,
    RemoteBlocks,
  ],
  exports: [ChatDevices, ChatList, ChatRooms],
})
export class ChatModule {}
