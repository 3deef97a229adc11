import { randomUUID } from 'expo-crypto';
import { LOCAL_PUSH, type PushMessage } from '@investor-network/contract/push';
import { socket } from '../socket';
import type { Push } from './push-interface';

const never = () => () => {};

/** Emits what the server's local sender writes to the socket, so incoming calls ring without a push service. */
export const localPush: Push = {
  register: () => Promise.resolve({ platform: 'web', pushToken: randomUUID() }),
  onMessage: (listener) => socket.on<PushMessage>(LOCAL_PUSH, listener),
  onRenewal: never,
  onOpen: never,
};
