import { Global, Module } from '@nestjs/common';
import { UploadsModule } from '../uploads/uploads.module';
import { AccountData } from './account-data';
import { BlocksController } from './blocks.controller';
import { BlocksService } from './blocks.service';
import { MemberStanding } from './member-standing';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { SampleMembers } from './sample-members';

const providers = [MembersService, MemberStanding, BlocksService, AccountData, SampleMembers];

@Global()
@Module({
  imports: [UploadsModule],
  controllers: [MembersController, BlocksController],
  providers,
  exports: providers,
})
export class MembersModule {}
