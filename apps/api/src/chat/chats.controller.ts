import { chatRoutes } from '@investor-network/contract/chat-routes';
import { Controller, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { ChatAttachments } from './chat-attachments';
import { ChatList } from './chat-list';
import { ChatOpening } from './chat-opening';
import { ChatRooms } from './chat-rooms';

@Controller()
export class ChatsController {
  constructor(
    private readonly list: ChatList,
    private readonly opening: ChatOpening,
    private readonly rooms: ChatRooms,
    private readonly attachments: ChatAttachments,
  ) {}

  @Route(chatRoutes.list)
  page({ caller, query }: Input<typeof chatRoutes.list>) {
    return this.list.page(caller.id, query);
  }

  @Route(chatRoutes.summary)
  summary({ caller }: Input<typeof chatRoutes.summary>) {
    return this.list.summary(caller.id);
  }

  @Route(chatRoutes.openDirect)
  async openDirect({ caller, body }: Input<typeof chatRoutes.openDirect>) {
    return this.list.one(caller.id, await this.opening.withMember(caller.id, body.memberId));
  }

  @Route(chatRoutes.openRemote)
  async openRemote({ caller, body }: Input<typeof chatRoutes.openRemote>) {
    return this.list.one(caller.id, await this.opening.withMatrixId(caller.id, body.matrixId));
  }

  @Route(chatRoutes.createGroup)
  async createGroup({ caller, body }: Input<typeof chatRoutes.createGroup>) {
    return this.list.one(caller.id, await this.opening.group(caller.id, body));
  }

  @Route(chatRoutes.read)
  read({ caller, params }: Input<typeof chatRoutes.read>) {
    return this.list.one(caller.id, params.roomId);
  }

  @Route(chatRoutes.join)
  async join({ caller, params }: Input<typeof chatRoutes.join>) {
    return this.list.one(caller.id, await this.opening.acceptInvitation(caller.id, params.roomId));
  }

  @Route(chatRoutes.leave)
  leave({ caller, params }: Input<typeof chatRoutes.leave>) {
    return this.rooms.leave(caller.id, params.roomId);
  }

  @Route(chatRoutes.markRead)
  markRead({ caller, params, body }: Input<typeof chatRoutes.markRead>) {
    return this.list.markRead(caller.id, params.roomId, body.eventId);
  }

  @Route(chatRoutes.upload)
  @RateLimit({ limit: 120, per: HOUR })
  upload({ caller, params, file }: Input<typeof chatRoutes.upload>) {
    return this.attachments.store(caller.id, params.roomId, file.path);
  }

  @Route(chatRoutes.download)
  @RateLimit({ limit: 2000, per: HOUR })
  async download(
    { caller, params, query }: Input<typeof chatRoutes.download>,
    @Res({ passthrough: true }) response: Response,
  ) {
    const file = await this.attachments.read(caller.id, params.roomId, query.uri);
    response.once('close', () => file.destroy());
    response.setHeader('Cache-Control', 'no-store, no-transform');
    return new StreamableFile(file, { type: 'application/octet-stream', disposition: 'attachment' });
  }
}
