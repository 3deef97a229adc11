import type { INestApplicationContext } from '@nestjs/common';
import { OperatorError } from '../common/operator-error';
import type { Member } from '../members/member.entity';

export async function memberWithAddress(services: INestApplicationContext, typed: string): Promise<Member> {
  const { MembersService } = await import('../members/members.service');
  const member = await services.get(MembersService).findByEmail(typed.trim().toLowerCase());
  if (!member) throw new OperatorError(`No member has registered with the address ${typed}.`);
  return member;
}
