import {
  CHAT_EVENTS,
  deviceAttachmentSchema,
  matrixRequestSchema,
  outgoingMessageSchema,
  typingChangeSchema,
} from '@investor-network/contract/chat';
import {
  dehydratedInboxSchema,
  dehydratedReplacementSchema,
  DEHYDRATION_EVENTS,
} from '@investor-network/contract/chat-dehydration';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { z } from 'zod';
import { requireContributor } from '../common/access';
import type { Connection } from '../common/realtime/connection';
import { Sockets } from '../common/realtime/sockets';
import { ChatDevices, type AttachedDevice } from './chat-devices';
import { ChatMessages } from './chat-messages';
import { DehydratedDevices } from './dehydrated-devices';
import { DeviceRequests } from './device-requests';

/** Chat's socket events. The member and the device always come from the socket, never from a frame. */
@Injectable()
export class ChatGateway implements OnModuleInit {
  private readonly sendQueues = new WeakMap<Connection, LimitFunction>();

  constructor(
    private readonly sockets: Sockets,
    private readonly devices: ChatDevices,
    private readonly messages: ChatMessages,
    private readonly requests: DeviceRequests,
    private readonly dehydrated: DehydratedDevices,
  ) {}

  onModuleInit(): void {
    this.sockets.on(CHAT_EVENTS.attach, deviceAttachmentSchema.prefault({}), (attachment, connection) =>
      this.devices.attach(connection, attachment),
    );
    this.sockets.on(CHAT_EVENTS.request, matrixRequestSchema, (request, connection) =>
      this.requests.answer(this.devices.attachedTo(connection), request),
    );
    this.sockets.on(CHAT_EVENTS.message, outgoingMessageSchema, (message, connection) =>
      this.sendQueueOf(connection)(async () => ({
        eventId: await this.messages.send(this.senderOn(connection), message),
      })),
    );
    this.sockets.on(CHAT_EVENTS.typing, typingChangeSchema, (change, connection) =>
      this.messages.setTyping(this.senderOn(connection), change),
    );
    this.sockets.on(DEHYDRATION_EVENTS.find, z.unknown(), (_, connection) =>
      this.dehydrated.find(this.devices.attachedTo(connection).memberId),
    );
    this.sockets.on(DEHYDRATION_EVENTS.readInbox, dehydratedInboxSchema, ({ deviceId, since }, connection) =>
      this.dehydrated.readInbox(this.devices.attachedTo(connection), deviceId, since),
    );
    this.sockets.on(DEHYDRATION_EVENTS.replace, dehydratedReplacementSchema, (replacement, connection) =>
      this.dehydrated.replace(this.devices.attachedTo(connection), replacement),
    );
  }

  private senderOn(connection: Connection): AttachedDevice {
    requireContributor(connection.caller);
    return this.devices.attachedTo(connection);
  }

  /** A socket's messages are stored in the order in which it sent them. */
  private sendQueueOf(connection: Connection): LimitFunction {
    const queue = this.sendQueues.get(connection) ?? pLimit(1);
    this.sendQueues.set(connection, queue);
    return queue;
  }
}
