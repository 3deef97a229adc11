import { memberRoutes, type ProfileChange } from '@investor-network/contract/members';
import { adoptMe } from '@/context/me';
import { call } from '@/services/api';

export async function changeProfile(change: ProfileChange) {
  await adoptMe(await call(memberRoutes.changeProfile, { body: change }));
}
