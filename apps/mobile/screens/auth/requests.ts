import type { Tokens } from '@investor-network/contract/auth';
import { navigationRef } from '@/navigation/open';
import { send } from '@/services/http';
import { signedInMemberId, signIn } from '@/services/session';
import { createStore } from '@/services/store';

/** Carries the address from one sign-in screen to the next, without putting it into a link. */
export const typedEmail = createStore('');

/** Sent with no token, so that a refusal is not taken for an expired sign-in. */
export const postAsGuest = <Result = void>(url: string, data: object) =>
  send<Result>({ method: 'POST', url, data });

/** Signs in through a route that answers with tokens. */
export async function signInAt<Result extends Tokens>(url: string, data: object) {
  const memberBefore = signedInMemberId.get();
  const result = await postAsGuest<Result>(url, data);
  await signIn(result);
  typedEmail.set('');
  // A change of member replaces every screen by itself.
  if (signedInMemberId.get() === memberBefore) navigationRef.goBack();
  return result;
}
