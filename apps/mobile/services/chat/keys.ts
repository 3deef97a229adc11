import { chatDeviceRoutes } from '@investor-network/contract/chat-routes';
import { call } from '../api';
import { command } from './engine-link';

export const setPassphrase = command('setPassphrase');
export const recoverKeys = command('recover');
export const resetKeys = command('resetKeys');
export const acceptIdentity = command('acceptIdentity');

export const requestVerification = command('requestVerification');
export const acceptVerification = command('acceptVerification');
export const confirmVerification = command('confirmVerification');
export const closeVerification = command('closeVerification');

export const listChatDevices = () => call(chatDeviceRoutes.list);

/** Removing this very device erases its keys, and it starts again as a new one. */
export async function removeChatDevice(deviceId: string) {
  await call(chatDeviceRoutes.remove, { params: { deviceId } });
  await command('connected')();
}
