import { Injectable } from '@nestjs/common';

export interface AccountDataPart {
  /** Its key in the member's download. */
  name: string;
  download(memberId: string): Promise<unknown>;
  /** Runs in the transaction that deletes the member, just before. Not needed where foreign keys do it all. */
  erase?(memberId: string, choice: { erasePosts: boolean }): Promise<unknown>;
}

/** Each feature says here what it holds about a member, for "download my data" and for deleting the account. */
@Injectable()
export class AccountData {
  readonly parts: AccountDataPart[] = [];

  register(part: AccountDataPart): void {
    this.parts.push(part);
  }
}
