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

export const removeChatDevice = (deviceId: string) => call(chatDeviceRoutes.remove, { params: { deviceId } });
