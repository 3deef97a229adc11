import { matrixIdSchema, roomIdSchema } from '@investor-network/contract/chat';
import { Controller, Put, Req } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request } from 'express';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { Public } from '../common/access';
import { MINUTE } from '../common/clock';
import { forbidden } from '../common/errors';
import { RateLimit } from '../common/rate-limits';
import { ChatNudges } from './chat-nudges';
import { MessagingServer } from './messaging/messaging-server';
import { SynapseServer } from './messaging/synapse/synapse-server';
import { RemoteActivity, remoteEventSchema } from './remote-activity';

/** Synapse sends nothing more until a transaction is accepted, so an item that does not fit is skipped. */
const fitting = <Item extends z.ZodType>(item: Item) =>
  z
    .array(z.unknown())
    .default([])
    .transform((items) => items.flatMap((given) => item.safeParse(given).data ?? []));

const transactionSchema = z.object({
  events: fitting(remoteEventSchema),
  ephemeral: fitting(
    z.object({
      type: z.literal('m.typing'),
      room_id: roomIdSchema,
      content: z.object({ user_ids: fitting(matrixIdSchema) }),
    }),
  ),
  'de.sorunome.msc2409.to_device': fitting(z.object({ sender: matrixIdSchema, to_user_id: matrixIdSchema })),
  'org.matrix.msc3202.device_lists': z.object({ changed: fitting(matrixIdSchema) }).optional(),
});

/** Where Synapse reports what happened, by Matrix's application service API. */
@Controller('_matrix/app/v1')
@ApiExcludeController()
export class SynapseTransactionsController {
  constructor(
    private readonly server: MessagingServer,
    private readonly activity: RemoteActivity,
    private readonly nudges: ChatNudges,
  ) {}

  /** The body is read here, after the token: it can be far larger than other routes allow. */
  @Put('transactions/:id')
  @Public()
  @RateLimit({ limit: 100_000, per: MINUTE })
  async receive(@Req() request: Request): Promise<object> {
    if (!(
      this.server instanceof SynapseServer && this.server.isOwnAuthorization(request.headers.authorization)
    ))
      throw forbidden('Only this network’s Synapse can call this');
    const transaction = transactionSchema.parse(await json(request));
    const isRemote = (userId: string) => !this.server.isLocal(userId);

    for (const event of transaction.events) await this.activity.follow(event);
    for (const { room_id: roomId, content } of transaction.ephemeral)
      await this.activity.showTyping(roomId, content.user_ids);
    await this.nudges.users(
      transaction['de.sorunome.msc2409.to_device']
        .filter(({ sender }) => isRemote(sender))
        .map((sent) => sent.to_user_id),
    );
    await this.nudges.everyoneWith(
      transaction['org.matrix.msc3202.device_lists']?.changed.filter(isRemote) ?? [],
    );
    return {};
  }
}
