import { noticeRoutes } from '@investor-network/contract/notices';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { NoticesService } from './notices.service';

@Controller()
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Route(noticeRoutes.list)
  list({ caller, query }: Input<typeof noticeRoutes.list>) {
    return this.notices.list(caller.id, query);
  }

  @Route(noticeRoutes.countUnread)
  countUnread({ caller }: Input<typeof noticeRoutes.countUnread>) {
    return this.notices.countUnread(caller.id);
  }

  @Route(noticeRoutes.markRead)
  markRead({ caller, body }: Input<typeof noticeRoutes.markRead>) {
    return this.notices.markRead(caller.id, new Date(body.upTo));
  }
}
