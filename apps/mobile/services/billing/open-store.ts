import { serverRoutes } from '@investor-network/contract/server';
import { call } from '../api';
import { Checkout } from './checkout';
import { localBilling } from './local-billing';
import { storeAdapter } from './store-adapter';

interface OpenStore {
  checkout: Checkout;
  isLocal: boolean;
}

/** The store that suits the server. Null when this build has none that a production server would believe. */
export async function openStore(memberId: string): Promise<OpenStore | null> {
  const isLocal = (await call(serverRoutes.health)).mode === 'local';
  const billing = isLocal ? localBilling(memberId) : storeAdapter?.(memberId);
  return billing ? { checkout: new Checkout(memberId, billing), isLocal } : null;
}
