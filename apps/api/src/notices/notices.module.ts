import { Module } from '@nestjs/common';
import { NoticeChoices } from './notice-choices';
import { NoticeMails } from './notice-mails';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';
import { OptionalMail } from './optional-mail';
import { UnsubscribeController } from './unsubscribe.controller';

const EXPORTED = [NoticeChoices, NoticesService, OptionalMail];

@Module({
  controllers: [NoticesController, UnsubscribeController],
  providers: [...EXPORTED, NoticeMails],
  exports: EXPORTED,
})
export class NoticesModule {}
