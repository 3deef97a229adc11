import { chatDeviceRoutes } from '@investor-network/contract/chat-routes';
import { draftsOf } from '../drafts';
import { callPublic } from '../http';
import { signedInMemberId } from '../session';
import { deleteStores } from './delete-stores';
import { membersWithDevices, storedKeysOf } from './stored-keys';

async function erase(memberId: string) {
  await storedKeysOf(memberId).destroy();
  await Promise.all([draftsOf(memberId).removeAll(), deleteStores(memberId)]);
}

/** Removes a signed-out member's messages, keys and drafts from this device. */
export async function eraseMember(memberId: string) {
  const device = await storedKeysOf(memberId).readDevice();
  await erase(memberId);
  // Offline, the device stays in the member's list, with no keys behind it.
  if (device) await callPublic(chatDeviceRoutes.retire, { body: device.credentials }).catch(() => {});
}

async function eraseIfRemoved(memberId: string) {
  const isSignedIn = () => signedInMemberId.get() === memberId;
  const device = await storedKeysOf(memberId).readDevice();
  if (!device || isSignedIn()) return;
  const { exists } = await callPublic(chatDeviceRoutes.check, { body: device.credentials });
  if (!exists && !isSignedIn()) await erase(memberId);
}

/**
 * A sign-in also ends for reasons that must lose nothing, such as a new password. So at every start and sign-out,
 * the server is asked whether each signed-out member's device was removed, or deleted with the account.
 */
export function watchForRemovedDevices() {
  return signedInMemberId.subscribe(() => {
    membersWithDevices
      .read()
      .then((memberIds) => Promise.all(memberIds.map(eraseIfRemoved)))
      // The next start asks again.
      .catch(() => {});
  });
}
