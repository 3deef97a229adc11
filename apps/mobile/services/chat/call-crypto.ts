import { command } from './engine-link';

/** Gives this device once the present socket speaks for it. Fails as unreachable without a socket. */
export const whenChatReady = command('attachedDevice');
export const assertCanCall = command('assertCanCall');
export const sealForDevice = command('sealForDevice');
export const openFromDevice = command('openFromDevice');
