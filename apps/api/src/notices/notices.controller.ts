import { noticeSettingsRoutes } from '@investor-network/contract/notice-settings';
import { noticeRoutes } from '@investor-network/contract/notices';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { NoticeChoices } from './notice-choices';
import { NoticesService } from './notices.service';

@Controller()
export class NoticesController {
  constructor(
    private readonly notices: NoticesService,
    private readonly choices: NoticeChoices,
  ) {}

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

  @Route(noticeSettingsRoutes.read)
  readSettings({ caller }: Input<typeof noticeSettingsRoutes.read>) {
    return this.choices.settingsOf(caller.id);
  }

  @Route(noticeSettingsRoutes.change)
  async changeSettings({ caller, body }: Input<typeof noticeSettingsRoutes.change>) {
    await this.choices.change(caller.id, body);
    return this.choices.settingsOf(caller.id);
  }
}
