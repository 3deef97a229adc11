import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { AccountData } from '../members/account-data';
import { MembersService } from '../members/members.service';

@Injectable()
export class AccountDownload {
  constructor(
    private readonly members: MembersService,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  /** Everything held on the member, under the name that each feature gave its part. */
  async of(memberId: string): Promise<Record<string, unknown>> {
    const data: Record<string, unknown> = {
      madeAt: this.clock.now(),
      account: await this.members.me(memberId),
    };
    for (const part of this.accountData.parts) data[part.name] = await part.download(memberId);
    return data;
  }
}
