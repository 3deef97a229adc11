import pLimit from 'p-limit';
import { z } from 'zod';
import { authRoutes, tokensSchema, type Tokens } from '@investor-network/contract/auth';
import { memberRoutes, type Me } from '@investor-network/contract/members';
import { API_URL } from '@/constants/server';
import { hasStatus } from './api-error';
import { callPublic, callWithToken } from './http';
import { ME_KEY, queryClient } from './query-client';
import { openSavedCopy, wipeSavedCopy } from './saved-copy';
import { createStore } from './store';
import { vault } from './vault';

const KEY = 'sign-in';

const storedSchema = tokensSchema.extend({ memberId: z.string(), server: z.literal(API_URL) });
type Stored = z.infer<typeof storedSchema>;
type Access = Pick<Stored, 'accessToken' | 'memberId'>;

/** Who is signed in: null for nobody, undefined until the device's storage has been read. */
export const signedInMemberId = createStore<string | null | undefined>(undefined);

/** Why the server ended the last sign-in, if that was a suspension. */
export const suspensionNotice = createStore<string | undefined>(undefined);

let current: Stored | null = null;
const queue = pLimit(1);

/** A refresh token works once, so the sign-in is changed under a lock, also across browser tabs. */
function withSignInLock<Result>(task: () => Promise<Result>) {
  return queue(() => vault.lock(KEY, task));
}

async function readStored() {
  try {
    return storedSchema.parse(JSON.parse((await vault.read(KEY)) ?? ''));
  } catch {
    return null;
  }
}

async function adopt(next: Stored | null, me?: Me) {
  const before = signedInMemberId.get();
  const after = next?.memberId ?? null;
  current = next;
  if (before !== after) {
    if (before || !after) {
      signedInMemberId.set(null);
      await wipeSavedCopy();
    }
    if (after) await openSavedCopy(after);
  }
  if (me) queryClient.setQueryData(ME_KEY, me);
  signedInMemberId.set(after);
}

async function keep(next: Stored | null, me?: Me) {
  await (next ? vault.write(KEY, JSON.stringify(next)) : vault.remove(KEY));
  await adopt(next, me);
}

export const adoptStoredSignIn = () => withSignInLock(async () => adopt(await readStored()));

/** Resumes the stored sign-in, and follows what other browser tabs do to it. */
export function resumeSession() {
  const resume = () => void adoptStoredSignIn();
  resume();
  return vault.watch(KEY, resume);
}

export const currentAccess = (): Access | null => current;

export async function signIn({ accessToken, refreshToken }: Tokens) {
  const me = await callWithToken(accessToken, memberRoutes.me);
  suspensionNotice.set(undefined);
  await withSignInLock(() => keep({ accessToken, refreshToken, memberId: me.id, server: API_URL }, me));
}

export const forgetSignIn = () => withSignInLock(() => keep(null));

/**
 * The access token to use in place of a refused one, or undefined when that member's sign-in has ended.
 * Only the server's refusal ends it: any other failure is thrown.
 */
export function renewAccessToken(refused: Access | null) {
  return withSignInLock(async () => {
    const stored = await readStored();
    if (!stored || stored.accessToken !== refused?.accessToken) await adopt(stored);
    else {
      const body = { refreshToken: stored.refreshToken };
      const tokens = await callPublic(authRoutes.refresh, { body }).catch((error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        if (error.code === 'suspended') suspensionNotice.set(error.message);
      });
      await keep(tokens ? { ...stored, ...tokens } : null);
    }
    // Another member may have signed in meanwhile, and must not be made to send the request.
    return current?.memberId === refused?.memberId ? current?.accessToken : undefined;
  });
}

/** For a request that ends this sign-in and answers with a new one. No refresh runs in between. */
export async function exchangeTokens(request: (accessToken: string) => Promise<Tokens>) {
  await renewAccessToken(current);
  await withSignInLock(async () => {
    if (current) await keep({ ...current, ...(await request(current.accessToken)) });
  });
}
