import type { Billing } from './billing';

/**
 * The phone's real store, for the signed-in member. This build has none, so it charges nobody.
 * Add `store-adapter.ios.ts` and `store-adapter.android.ts` beside this file: see docs/purchases.md.
 */
export const storeAdapter: ((memberId: string) => Billing) | null = null;
