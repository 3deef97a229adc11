import {
  noticeSchema,
  readNoticesSchema,
  unreadNoticesSchema,
  type Notice,
  type ReadNotices,
  type UnreadNotices,
} from '@investor-network/contract/notices';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentCaller, Returns, type Caller } from '../common/access';
import { NoticesService } from './notices.service';

@Controller('notices')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @Returns(pageOf(noticeSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notice>> {
    return this.notices.list(caller.id, query);
  }

  @Get('unread')
  @Returns(unreadNoticesSchema)
  countUnread(@CurrentCaller() caller: Caller): Promise<UnreadNotices> {
    return this.notices.countUnread(caller.id);
  }

  @Post('read')
  @HttpCode(204)
  markRead(
    @CurrentCaller() caller: Caller,
    @Body({ schema: readNoticesSchema }) { upTo }: ReadNotices,
  ): Promise<void> {
    return this.notices.markRead(caller.id, new Date(upTo));
  }
}
