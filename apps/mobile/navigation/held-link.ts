import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from '@/services/store';

const KEY = 'held-link';
const MS_KEPT = 60 * 60 * 1000;

const storedSchema = z.object({ link: z.string(), until: z.number() });

/** A member's link that was opened before signing in or onboarding. It opens once that is done. */
export const heldLink = createStore<string | undefined>(undefined);

/** It is stored too, for a reload and for a mailed link that opens in another tab. */
export function holdLink(link: string) {
  heldLink.set(link);
  AsyncStorage.setItem(KEY, JSON.stringify({ link, until: Date.now() + MS_KEPT })).catch(() => {});
}

export function releaseHeldLink() {
  heldLink.set(undefined);
  AsyncStorage.removeItem(KEY).catch(() => {});
}

export async function restoreHeldLink() {
  try {
    const { link, until } = storedSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
    if (until > Date.now() && !heldLink.get()) heldLink.set(link);
  } catch {
    // None is stored, so the member starts at home.
  }
}

/** The parameters of a link from a project's public page, whose reader wants to reach the founder. Else undefined. */
export function invitationIn(link: string | undefined) {
  const parameters = new URLSearchParams(link?.split('?')[1]);
  return parameters.has('contact') ? parameters : undefined;
}
