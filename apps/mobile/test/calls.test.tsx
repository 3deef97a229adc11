import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import Notifications from 'expo-notifications';
import Tasks from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import VoipPush from 'react-native-voip-push-notification';
import { engineIsWanted } from '@/services/chat/engine-link';
import { storedKeysOf } from '@/services/chat/stored-keys';
import { signIn } from '@/services/session';
import { socketIsReady } from '@/services/socket';
import { ADA, launch, launchSignedIn, TOKENS } from './support/app';
import { newCaller, storeOwnKeys } from './support/callers';
import { media } from './support/media';
import { server } from './support/server';

// The app registers its task as it loads, before any test could spy on that.
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    registerComponent() {},
    registerHeadlessTask: (name, provide) => (global.headlessTasks = { [name]: provide() }),
  },
}));

const IS_IOS = Platform.OS === 'ios';
const REASON = { ended: 2, missed: IS_IOS ? 3 : 6, answeredElsewhere: 4 };

const bo = newCaller('Bo');
const BO = bo.participant;
const seat = (name) => newCaller(name).participant;

let call, wire, OWN;

const wait = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const sent = (event) => wire.sent.filter((frame) => frame.event === event).map(({ data }) => data);
const change = (fields) => (call = { ...call, ...fields, revision: call.revision + 1 });

async function happen(work) {
  await act(async () => void work());
  await wait();
}

const receive = (event, data) => happen(() => wire.receive({ event, data }));

/** As the phone hands it over: by PushKit on iOS, and to the background task on Android. */
const deliver = (message) =>
  IS_IOS
    ? VoipPush.emit('notification', { body: message })
    : Tasks.emit('push', { data: { data: { dataString: JSON.stringify(message) } } });

const ringPush = (ringsUntil = Date.now() + 45_000) => ({
  kind: 'ring',
  callId: call.id,
  callerName: 'Bo',
  isVideo: call.isVideo,
  ringsUntil: new Date(ringsUntil).toISOString(),
});

/** Makes the socket's server admit this device after those already in the call. */
function admitOn(socket) {
  wire = socket;
  const record = wire.send.bind(wire);
  wire.send = (text) => {
    record(text);
    const { event, id, data } = JSON.parse(text);
    const isEntry = event === 'call.accept' && !data.payload;
    if (isEntry && call.ownState === 'ringing')
      change({ ownState: 'joined', answeredAt: call.startedAt, participants: [...call.participants, OWN] });
    if (id) wire.receive({ event: 'reply', id, data: isEntry ? { call, iceServers: [] } : undefined });
  };
  return wire;
}

const connect = () => happen(() => admitOn(server.sockets.at(-1)).accept());

async function answerInOpenApp() {
  await launchSignedIn('/settings');
  await connect();
  await happen(() => CallKeep.emit('answerCall', { callUUID: call.id }));
}

const lastOffer = () => bo.open(OWN, sent('call.invite').at(-1).payload);

function answerOffer(changes = {}, sealer = bo) {
  const offer = lastOffer();
  const content = { ...offer, type: 'call.accept', toDeviceId: 'ADA', sdp: 'their answer', ...changes };
  const from = { userId: BO.userId, deviceId: BO.deviceId };
  return receive('call.accept', { callId: call.id, from, payload: sealer.seal(OWN, content) });
}

beforeEach(async () => {
  jest.clearAllMocks();
  OWN = await storeOwnKeys(ADA);
  call = {
    ...{
      id: randomUUID(),
      roomId: '!room',
      revision: 1,
      isVideo: false,
      groupName: null,
      ownState: 'ringing',
    },
    ...{ counterpart: BO.member, participants: [BO], startedAt: new Date().toISOString(), endedAt: null },
  };
  Object.assign(server.routes, {
    'GET /calls/current': () => ({ call: ['ringing', 'joined'].includes(call.ownState) ? call : null }),
    [`POST /calls/${call.id}/decline`]: () => {},
    'POST /devices': () => {},
  });
});

describe('the system alert', () => {
  test('acceptance 6: a push rings a phone whose app has no screen, and answering there connects audio', async () => {
    await signIn(TOKENS);
    await happen(() => deliver(ringPush()));
    expect(CallKeep.displayIncomingCall.mock.calls).toEqual([
      [call.id, 'Investor Network', 'Bo', 'generic', false, expect.anything()],
    ]);

    const answered = { name: 'RNCallKeepPerformAnswerCallAction', data: { callUUID: call.id } };
    await happen(() => CallKeep.emit('didLoadWithEvents', [answered]));
    await connect();
    await answerOffer();
    const [connection] = media.connections;
    expect(connection.remoteDescription).toEqual({ type: 'answer', sdp: 'their answer' });

    await happen(() => connection.become('connected'));
    const [microphone] = media.tracks;
    expect(connection.transceivers[0].sender.track).toBe(microphone);
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
    expect(CallKeep.startCall).not.toHaveBeenCalled();
    expect(CallKeep.reportEndCallWithUUID).not.toHaveBeenCalled();

    await launch('/settings');
    await happen(() => CallKeep.emit('didPerformSetMutedCallAction', { muted: true }));
    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
    expect(microphone.enabled).toBe(false);
    await happen(() => fireEvent.press(screen.getByRole('switch', { name: 'Speaker' })));
    expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[null], [null], [true]]);
    expect(CallKeep.setAudioRoute.mock.calls.map(([, route]) => route)).toEqual(
      IS_IOS ? [] : ['Phone', 'Phone', 'Speaker'],
    );

    await happen(() => CallKeep.emit('endCall', { callUUID: call.id }));
    expect(sent('call.end')).toEqual([{ callId: call.id }]);
    expect([microphone.isStopped, connection.connectionState]).toEqual([true, 'closed']);
    expect(InCallManager.stop).toHaveBeenCalled();
  });

  test('answering needs no screen, no chat engine and no timer', async () => {
    const settle = () => new Promise((resolve) => jest.requireActual('node:timers').setTimeout(resolve, 20));
    const until = async (isDone) => {
      while (!isDone()) await settle().then(() => jest.runAllTicks());
    };
    await signIn(TOKENS);
    const startedAt = Date.now();
    deliver(ringPush());
    await until(() => server.sockets.length > 0);
    CallKeep.emit('answerCall', { callUUID: call.id });
    admitOn(server.sockets.at(-1)).accept();
    await until(() => sent('call.invite').length > 0);

    expect(Date.now()).toBe(startedAt);
    expect(engineIsWanted.get()).toBe(false);
    expect(sent('chat.attach')).toEqual([
      { credentials: { userId: '@ada', deviceId: 'ADA', secret: 'secret' } },
    ]);
    expect(atob(sent('call.invite')[0].payload)).not.toContain('own offer');
    expect(lastOffer()).toMatchObject({ sdp: 'own offer', toDeviceId: 'BO' });

    await happen(() => CallKeep.emit('endCall', { callUUID: call.id }));
    expect(socketIsReady.get()).toBe(false);
  });

  test('a group call rings with the group’s name, by push and by socket', async () => {
    change({ groupName: 'Baltic wind' });
    await signIn(TOKENS);
    await happen(() => deliver({ ...ringPush(), groupName: 'Baltic wind' }));
    await connect();
    await receive('call.changed', change({ id: randomUUID() }));
    expect(CallKeep.displayIncomingCall.mock.calls.map(([, , name]) => name)).toEqual([
      'Baltic wind · Bo',
      'Baltic wind · Bo',
    ]);
  });

  test('Decline reaches the server without a socket, and the same push does not ring again', async () => {
    await signIn(TOKENS);
    await happen(() => deliver(ringPush()));
    await happen(() => CallKeep.emit('endCall', { callUUID: call.id }));
    expect(server.requestsTo(`POST /calls/${call.id}/decline`)).toHaveLength(1);
    await happen(() => deliver(ringPush()));
    expect(CallKeep.displayIncomingCall).toHaveBeenCalledTimes(1);
  });

  test('it stops after 45 seconds even without the server', async () => {
    await signIn(TOKENS);
    server.isDown = true;
    await happen(() => deliver(ringPush()));
    await wait(44_000);
    expect(CallKeep.reportEndCallWithUUID).not.toHaveBeenCalled();
    await wait(1000);
    expect(CallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(call.id, REASON.missed);
  });

  test('a push that comes after its call is ended at once', async () => {
    await signIn(TOKENS);
    change({ ownState: 'missed' });
    await happen(() => deliver(ringPush(Date.now() - 1000)));
    expect(CallKeep.displayIncomingCall).not.toHaveBeenCalled();
    expect(CallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(call.id, REASON.missed);
  });

  test('a phone whose clock is ahead still rings, once the server says so', async () => {
    await signIn(TOKENS);
    await happen(() => deliver(ringPush(Date.now() - 3_600_000)));
    expect(CallKeep.displayIncomingCall).toHaveBeenCalledTimes(1);
  });

  test('it stops when another device answers', async () => {
    await launchSignedIn('/settings');
    await connect();
    expect(CallKeep.displayIncomingCall).toHaveBeenCalledTimes(1);
    await receive('call.changed', change({ ownState: 'joined' }));
    expect(CallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(call.id, REASON.answeredElsewhere);
  });

  test('the app rings by itself only where the system cannot', async () => {
    CallKeep.hasPhoneAccount.mockResolvedValue(false);
    await launchSignedIn('/settings');
    await connect();
    CallKeep.hasPhoneAccount.mockResolvedValue(true);
    expect(CallKeep.displayIncomingCall).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    expect(screen.queryAllByRole('button', { name: 'Answer' })).toHaveLength(IS_IOS ? 0 : 1);
  });
});

describe('in a call', () => {
  test('a blocked microphone is explained, with a way to the settings and back', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    media.denied = ['audio'];
    await answerInOpenApp();
    expect(screen.getByText('The microphone is blocked')).toBeOnTheScreen();
    expect(sent('call.accept')).toEqual([]);
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();

    media.denied = [];
    await happen(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
    expect(sent('call.accept')).toEqual([{ callId: call.id, callKey: OWN.callKey }]);
  });

  test('a video call goes on without a blocked camera', async () => {
    change({ isVideo: true });
    media.denied = ['video'];
    await answerInOpenApp();
    expect(screen.getByText(/The camera is blocked/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(sent('call.invite')).toHaveLength(1);
  });

  test('a signal for another call, device or offer, or an old one, is ignored, as is a stranger’s', async () => {
    await answerInOpenApp();
    const wrong = [
      { callId: 'x' },
      { toDeviceId: 'x' },
      { nonce: 'x' },
      { type: 'call.invite' },
      { expiresAt: 1 },
    ];
    for (const changes of wrong) await answerOffer(changes);
    const eve = newCaller('Eve');
    await answerOffer({}, eve);
    await receive('call.accept', { callId: call.id, from: BO, payload: sent('call.invite')[0].payload });
    const offer = eve.seal(OWN, { ...lastOffer(), toDeviceId: 'ADA' });
    await receive('call.invite', { callId: call.id, from: eve.participant, payload: offer });
    expect(media.connections.map(({ remoteDescription }) => remoteDescription)).toEqual([undefined]);

    await answerOffer();
    expect(media.connections[0].remoteDescription.sdp).toBe('their answer');
  });

  test('a key that the caller’s master key did not sign gets no offer', async () => {
    const { publicKey } = seat('Server').callKey;
    change({ participants: [{ ...BO, callKey: { ...BO.callKey, publicKey } }] });
    await answerInOpenApp();
    expect(screen.getByText(/^The other device is not verified/)).toBeOnTheScreen();
    expect(sent('call.invite')).toEqual([]);
  });

  test('the master key of a first call is kept, and a later call under another is refused', async () => {
    await answerInOpenApp();
    await happen(() => CallKeep.emit('endCall', { callUUID: call.id }));
    change({ id: randomUUID(), ownState: 'ringing', participants: [seat('Bo')] });
    await happen(() => CallKeep.emit('answerCall', { callUUID: call.id }));
    expect(screen.getByText(/^Someone in this chat has new keys/)).toBeOnTheScreen();
    expect(sent('call.accept')).toHaveLength(1);
  });

  test('answering without keys leads to recovering them', async () => {
    await storedKeysOf(ADA.id).saveDevice({ credentials: {}, callKey: null });
    await answerInOpenApp();
    await happen(() => fireEvent.press(screen.getByRole('button', { name: 'Recover keys' })));
    expect(screen.getByText('Recover your chats')).toBeOnTheScreen();
  });

  if (IS_IOS) {
    test('the speaker is chosen again after CallKit has set up the audio', async () => {
      change({ isVideo: true });
      await answerInOpenApp();
      InCallManager.setForceSpeakerphoneOn.mockClear();
      await happen(() => CallKeep.emit('didActivateAudioSession'));
      expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[null]]);
    });
  } else {
    test('a foreground service and its task last the whole call, without the calling account', async () => {
      CallKeep.hasPhoneAccount.mockResolvedValueOnce(false);
      change({ isVideo: true });
      await answerInOpenApp();
      const { start } = requireNativeModule('CallService');
      expect(start.mock.calls.map(([, , hasCamera]) => hasCamera)).toEqual([false, true]);
      const onTaskEnd = jest.fn();
      global.headlessTasks.call().then(onTaskEnd);
      await wait(3_600_000);
      expect(onTaskEnd).not.toHaveBeenCalled();
      await happen(() => fireEvent.press(screen.getByRole('button', { name: 'Hang up' })));
      expect(onTaskEnd).toHaveBeenCalled();
    });
  }

  test('the video to each peer gets less as the call grows', async () => {
    change({ isVideo: true });
    await answerInOpenApp();
    const [connection] = media.connections;
    await happen(() => connection.become('connected'));
    const [limits] = connection.transceivers[1].sender.parameters.encodings;
    expect(limits).toEqual({ maxBitrate: 1_400_000, scaleResolutionDownBy: 1 });
    await receive('call.changed', change({ participants: [BO, OWN, ...[...'CDEFGH'].map(seat)] }));
    expect(limits).toEqual({ maxBitrate: 200_000, scaleResolutionDownBy: 2 });
  });

  test('it resumes on a new socket, and offers again when media is lost', async () => {
    await answerInOpenApp();
    await happen(() => media.connections[0].become('connected'));
    await happen(() => wire.onclose({ code: 1006 }));
    await happen(() => media.connections[0].become('disconnected'));
    await wait(1000);
    await connect();
    expect(sent('call.accept')).toEqual([{ callId: call.id }]);
    await wait(4000);
    expect(sent('call.invite')).toHaveLength(1);
    expect(media.connections.map(({ connectionState }) => connectionState)).toEqual(['closed', undefined]);
  });
});

describe('notifications', () => {
  test('tokens are posted without a question, and again when they change', async () => {
    await launchSignedIn('/settings');
    await happen(() =>
      IS_IOS ? VoipPush.emit('register', 'voip-token') : Notifications.emit('token', { data: 'new' }),
    );
    expect(server.requestsTo('POST /devices').map(({ body }) => body)).toEqual([
      { platform: Platform.OS, pushToken: 'push-token-1' },
      { platform: Platform.OS, pushToken: 'push-token-1', ...(IS_IOS && { voipToken: 'voip-token' }) },
    ]);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the alert that started the app opens its screen, where the permission is offered once', async () => {
    server.routes['GET /notices'] = () => ({ items: [], nextCursor: null });
    const data = { kind: 'alert', title: 'Your listing ends soon', path: '/notices' };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data } } },
    });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await launchSignedIn('/settings');

    const offer = await screen.findByRole('button', { name: 'Turn on' });
    await happen(() => fireEvent.press(offer));
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(CallKeep.setup).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });
});
