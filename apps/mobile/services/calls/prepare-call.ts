import { t } from 'i18next';
import { Platform } from 'react-native';
import { CALL_ERRORS, type CallReference, type CallStart } from '@investor-network/contract/calls';
import { CHAT_EVENTS } from '@investor-network/contract/chat';
import { ApiError } from '../api-error';
import { command, refusalError } from '../chat/engine-link';
import { socket } from '../socket';
import { CallKeys } from './call-keys';
import { fetchCurrentCall } from './requests';

export type CallIntent = CallStart | CallReference;

/** Makes the present socket speak for this device, as the engine does when it runs. */
export const attachDevice = ({ credentials }: CallKeys) =>
  socket.request(CHAT_EVENTS.attach, { credentials });

async function keysFromEngine(memberId: string, roomId: string) {
  await command('assertCanCall')(roomId);
  const keys = await CallKeys.load(memberId);
  if (!keys) throw refusalError('not-ready');
  return keys;
}

/** Everything about keys that can refuse a call. A phone that answers one does not wait for the engine. */
export async function prepareCall(memberId: string, intent: CallIntent) {
  if ('roomId' in intent)
    return { keys: await keysFromEngine(memberId, intent.roomId), isVideo: intent.isVideo };

  const call = await fetchCurrentCall();
  if (call?.id !== intent.callId)
    throw new ApiError({ statusCode: 409, code: CALL_ERRORS.ended, message: t('calls.alreadyOver') });
  // A browser's tabs are one device, and only the one that runs the engine may speak for it.
  const stored = Platform.OS === 'web' ? null : await CallKeys.load(memberId);
  const keys = stored ?? (await keysFromEngine(memberId, call.roomId));
  for (const participant of call.participants) await keys.assertKnown(participant);
  await attachDevice(keys);
  return { keys, isVideo: call.isVideo };
}
