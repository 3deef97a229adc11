import type { Tokens } from '@investor-network/contract/auth';
import { navigationRef } from '@/navigation/open';
import { signedInMemberId, signIn } from '@/services/session';
import { createStore } from '@/services/store';

/** Carries the address from one sign-in screen to the next, without putting it into a link. */
export const typedEmail = createStore('');

/** Signs in with the tokens that a request answers. */
export async function signInBy<Result extends Tokens>(request: Promise<Result>) {
  const memberBefore = signedInMemberId.get();
  const result = await request;
  await signIn(result);
  typedEmail.set('');
  // A change of member replaces every screen by itself.
  if (signedInMemberId.get() === memberBefore) navigationRef.goBack();
  return result;
}
