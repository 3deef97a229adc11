import { LOCAL_PUSH, type PushMessage } from '@investor-network/contract/push';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import { Sockets } from '../common/realtime/sockets';
import type { Device, PushSender } from './push-sender';

const TO_DEVICE = defineChannel<{ memberId: string; signInId: string; message: PushMessage }>('push.local');

/** Delivers over the device's own socket, so it reaches only an open app. */
@Injectable()
export class LocalSender implements PushSender, OnModuleInit {
  constructor(
    private readonly broadcast: Broadcast,
    private readonly sockets: Sockets,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(TO_DEVICE, ({ memberId, signInId, message }) => {
      for (const connection of this.sockets.connectionsOf(memberId))
        if (connection.caller.signInId === signInId) connection.send({ event: LOCAL_PUSH, data: message });
    });
  }

  async send({ memberId, signInId }: Device, message: PushMessage): Promise<string[]> {
    await this.broadcast.send(TO_DEVICE, { memberId, signInId, message });
    return [];
  }
}
