import { Module } from '@nestjs/common';
import { UploadsModule } from '../uploads/uploads.module';
import { AccountDeletion } from './account-deletion';
import { AccountDownload } from './account-download';
import { AccountController } from './account.controller';
import { LegalTexts } from './legal-texts';

@Module({
  imports: [UploadsModule],
  controllers: [AccountController],
  providers: [AccountDeletion, AccountDownload, LegalTexts],
})
export class AccountModule {}
