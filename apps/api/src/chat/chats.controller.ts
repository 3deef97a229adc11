import {
  attachmentSchema,
  CHAT_LIMITS,
  chatSchema,
  chatSummarySchema,
  directChatFormSchema,
  groupFormSchema,
  readMarkerSchema,
  remoteChatFormSchema,
  roomIdSchema,
  type Attachment,
  type Chat,
  type ChatSummary,
  type GroupForm,
} from '@investor-network/contract/chat';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  Res,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Response } from 'express';
import { ContributorOnly, CurrentCaller, Returns, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { invalid } from '../common/errors';
import { RateLimit } from '../common/rate-limits';
import { ChatAttachments } from './chat-attachments';
import { ChatList } from './chat-list';
import { ChatOpening } from './chat-opening';
import { ChatRooms } from './chat-rooms';

const RoomId = () => Param('roomId', { schema: roomIdSchema });

@Controller('chats')
export class ChatsController {
  constructor(
    private readonly list: ChatList,
    private readonly opening: ChatOpening,
    private readonly rooms: ChatRooms,
    private readonly attachments: ChatAttachments,
  ) {}

  @Get()
  @Returns(pageOf(chatSchema))
  page(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Chat>> {
    return this.list.page(caller.id, query);
  }

  @Get('summary')
  @Returns(chatSummarySchema)
  summary(@CurrentCaller() caller: Caller): Promise<ChatSummary> {
    return this.list.summary(caller.id);
  }

  @Post('direct')
  @HttpCode(200)
  @ContributorOnly()
  @Returns(chatSchema)
  async openDirect(
    @CurrentCaller() { id }: Caller,
    @Body({ schema: directChatFormSchema }) { memberId }: { memberId: string },
  ): Promise<Chat> {
    return this.list.one(id, await this.opening.withMember(id, memberId));
  }

  @Post('remote')
  @HttpCode(200)
  @ContributorOnly()
  @Returns(chatSchema)
  async openRemote(
    @CurrentCaller() { id }: Caller,
    @Body({ schema: remoteChatFormSchema }) { matrixId }: { matrixId: string },
  ): Promise<Chat> {
    return this.list.one(id, await this.opening.withMatrixId(id, matrixId));
  }

  @Post('groups')
  @ContributorOnly()
  @Returns(chatSchema, 201)
  async createGroup(
    @CurrentCaller() { id }: Caller,
    @Body({ schema: groupFormSchema }) form: GroupForm,
  ): Promise<Chat> {
    return this.list.one(id, await this.opening.group(id, form));
  }

  @Get(':roomId')
  @Returns(chatSchema)
  one(@CurrentCaller() caller: Caller, @RoomId() roomId: string): Promise<Chat> {
    return this.list.one(caller.id, roomId);
  }

  @Post(':roomId/join')
  @HttpCode(200)
  @ContributorOnly()
  @Returns(chatSchema)
  async join(@CurrentCaller() { id }: Caller, @RoomId() roomId: string): Promise<Chat> {
    return this.list.one(id, await this.opening.acceptInvitation(id, roomId));
  }

  @Delete(':roomId')
  @HttpCode(204)
  leave(@CurrentCaller() caller: Caller, @RoomId() roomId: string): Promise<void> {
    return this.rooms.leave(caller.id, roomId);
  }

  @Post(':roomId/read')
  @HttpCode(204)
  markRead(
    @CurrentCaller() caller: Caller,
    @RoomId() roomId: string,
    @Body({ schema: readMarkerSchema }) { eventId }: { eventId: string },
  ): Promise<void> {
    return this.list.markRead(caller.id, roomId, eventId);
  }

  @Post(':roomId/attachments')
  @ContributorOnly()
  @RateLimit({ limit: 120, per: HOUR })
  @UseInterceptors(
    FileInterceptor('file', { limits: { fileSize: CHAT_LIMITS.attachmentBytes, files: 1, fields: 0 } }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } })
  @Returns(attachmentSchema, 201)
  upload(
    @CurrentCaller() caller: Caller,
    @RoomId() roomId: string,
    @UploadedFile() file: Express.Multer.File | undefined,
  ): Promise<Attachment> {
    if (!file) throw invalid('Send the encrypted file as the multipart field "file"', 'file');
    return this.attachments.store(caller.id, roomId, file.buffer);
  }

  @Get(':roomId/attachments')
  @RateLimit({ limit: 2000, per: HOUR })
  async download(
    @CurrentCaller() caller: Caller,
    @RoomId() roomId: string,
    @Query({ schema: attachmentSchema }) { uri }: Attachment,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const file = await this.attachments.read(caller.id, roomId, uri);
    response.once('close', () => file.destroy());
    response.setHeader('Cache-Control', 'no-store, no-transform');
    return new StreamableFile(file, { type: 'application/octet-stream', disposition: 'attachment' });
  }
}
