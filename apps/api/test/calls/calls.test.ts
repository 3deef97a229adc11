import { createHmac } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Turn } from '../../src/calls/turn';
import { Settings } from '../../src/common/settings';
import {
  attachDevice,
  chatOf,
  dataOf,
  encode,
  newChatter,
  newChatters,
  openDirect,
  openGroup,
  randomBase64,
} from '../chat/chatter';
import { deleteAccount } from '../projects/founders';
import { addDevice, useGateway } from '../push/gateway';
import { eventually } from '../support/client';
import { useTestApi } from '../support/test-api';
import { tracesOf } from '../support/traces';
import {
  accept,
  answer,
  currentCallOf,
  end,
  hears,
  runHeartbeat,
  invite,
  refusalOf,
  ring,
  signal,
} from './callers';

const TURN = {
  TURN_URLS: 'turn:turn.example:3478, turns:turn.example:5349',
  TURN_SECRET: 'shared-with-coturn',
};

const gateway = useGateway();
const api = useTestApi(async () => ({ ...TURN, ...(await gateway.settings()) }));

async function pair() {
  const [ada, bo] = await Promise.all(
    ['Ada', 'Bo'].map((displayName) => newChatter(api.url, { displayName })),
  );
  return { ada, bo, roomId: await openDirect(ada, bo) };
}

async function talking() {
  const { ada, bo, roomId } = await pair();
  return { ada, bo, roomId, call: await answer(bo, await ring(ada, roomId)) };
}

const historyOf = async (member, roomId) =>
  (await member.get(`/calls?roomId=${encode(roomId)}`).expect(200)).body.items;

describe('a call of two', () => {
  it('that is missed tops the list of chats as unread, until there is later news', async () => {
    const { ada, bo, roomId } = await pair();
    await openGroup(ada, [bo]);
    api.travel(1000);
    await end(ada, await ring(ada, roomId));
    expect((await bo.get('/chats')).body.items[0]).toMatchObject({
      roomId,
      hasMissedCall: true,
      unreadCount: 1,
    });
    expect((await bo.get('/chats/summary')).body.unreadCount).toBe(1);
    expect(await chatOf(ada, roomId)).toMatchObject({ hasMissedCall: false, unreadCount: 0 });

    await dataOf(ada.say(roomId));
    expect(await chatOf(bo, roomId)).toMatchObject({ hasMissedCall: false, unreadCount: 2 });
    await end(ada, await ring(ada, roomId));
    await end(bo, await ring(bo, roomId));
    expect((await chatOf(bo, roomId)).hasMissedCall).toBe(false);
  });

  it('passes a device’s key to the other, and keeps none after the call', async () => {
    const { ada, bo, roomId } = await pair();
    const callKey = { publicKey: randomBase64(), masterKey: randomBase64(), signature: randomBase64(64) };
    const { call } = await dataOf(ada.request('call.invite', { roomId, isVideo: false, callKey }));
    expect((await answer(bo, call)).participants).toMatchObject([{ callKey }, { callKey: null }]);
    await end(bo, call);
    expect(
      await api.sql('SELECT FROM call_seats WHERE call_id = $1 AND call_key IS NOT NULL', [call.id]),
    ).toEqual([]);
  });

  it('rings, is answered, carries sealed signals, and ends for both', async () => {
    const { ada, bo, roomId } = await pair();
    const call = await ring(ada, roomId);
    expect(call).toMatchObject({ isOutgoing: true, counterpart: { displayName: 'Bo' }, answeredAt: null });
    await hears(bo, call, {
      ownState: 'ringing',
      counterpart: expect.objectContaining({ displayName: 'Ada' }),
    });

    const { participants } = await answer(bo, call);
    expect(participants.map(({ deviceId }) => deviceId)).toEqual([ada.deviceId, bo.deviceId]);
    const offer = 'x'.repeat(20_000);
    await dataOf(signal(bo, 'call.invite', call, ada, offer));
    expect((await ada.next('call.invite')).data).toEqual({
      callId: call.id,
      from: { userId: bo.userId, deviceId: bo.deviceId },
      payload: offer,
    });
    await dataOf(signal(ada, 'call.accept', call, bo));
    expect((await bo.next('call.accept')).data.payload).toBe('sealed');

    await end(bo, call);
    await hears(ada, call, { outcome: 'completed', ownState: 'left' });
    expect(await api.sql('SELECT FROM call_signals WHERE call_id = $1', [call.id])).toEqual([]);
  });

  it('rings for 45 seconds, by VoIP push once, and is then missed', async () => {
    const { ada, bo, roomId } = await pair();
    const { pushToken, voipToken } = await addDevice(bo, 'ios');
    const call = await ring(ada, roomId);
    api.travel(30_000);
    await runHeartbeat(api, call, [ada]);
    expect(await currentCallOf(bo)).toMatchObject({ ownState: 'ringing' });

    api.travel(15_000);
    expect(await refusalOf(accept(bo, call))).toBe('call_ended');
    await api.retryJobs();
    await hears(ada, call, { outcome: 'missed' });
    expect(await historyOf(bo, roomId)).toMatchObject([{ ownState: 'missed', outcome: 'missed' }]);

    const ringsUntil = new Date(Date.parse(call.startedAt) + 45_000).toISOString();
    await eventually(() =>
      expect(gateway.payloadsTo(voipToken)).toEqual([
        { body: { kind: 'ring', callId: call.id, callerName: 'Ada', isVideo: false, ringsUntil } },
      ]),
    );
    expect(gateway.notificationsTo(voipToken)[0].devices[0].app_id).toBe('org.investornetwork.app.ios.voip');
    expect(gateway.payloadsTo(pushToken)).toMatchObject([{ body: { title: 'Missed call' } }]);
  });

  it('can be declined without a socket', async () => {
    const { ada, bo, roomId } = await pair();
    const call = await ring(ada, roomId);
    await bo.post(`/calls/${call.id}/decline`).expect(204);
    await hears(ada, call, { outcome: 'declined' });
  });

  it('finds a member busy, without ringing them or disturbing their call', async () => {
    const { bo, call } = await talking();
    const { voipToken } = await addDevice(bo, 'ios');
    const cy = await newChatter(api.url);
    const roomId = await openDirect(cy, bo);
    expect(await dataOf(invite(cy, roomId))).toMatchObject({ call: { outcome: 'busy' }, iceServers: [] });
    expect(await historyOf(bo, roomId)).toMatchObject([{ ownState: 'busy' }]);
    expect(await currentCallOf(bo)).toMatchObject({ id: call.id, ownState: 'joined' });
    await api.settle();
    expect(gateway.payloadsTo(voipToken)).toEqual([]);
  });

  it('stops the other devices when one answers, and they can no longer end it', async () => {
    const { ada, bo, roomId } = await pair();
    const tablet = await attachDevice(api.url, bo);
    const { pushToken } = await addDevice(bo, 'android');
    const call = await answer(bo, await ring(ada, roomId));

    await hears(tablet, call, { ownState: 'joined' });
    const kinds = () => gateway.payloadsTo(pushToken).map(({ body }) => JSON.parse(body).kind);
    await eventually(() => expect(kinds().sort()).toEqual(['ring', 'ring-over']));
    expect(await refusalOf(accept(tablet, call))).toBe('call_elsewhere');
    expect(await refusalOf(signal(tablet, 'call.invite', call, ada))).toBe('not_found');
    await end(tablet, call);
    await bo.post(`/calls/${call.id}/decline`).expect(204);
    expect(await currentCallOf(ada)).toMatchObject({ id: call.id, endedAt: null });
  });

  it('joins two members who ring each other at once', async () => {
    const { ada, bo, roomId } = await pair();
    const [first, second] = await Promise.all([ring(ada, roomId), ring(bo, roomId)]);
    expect(second.id).toBe(first.id);
    expect((await currentCallOf(ada)).participants).toHaveLength(2);
  });
});

describe('a device that goes quiet', () => {
  it('keeps its place if it comes back, and frees both members if it does not', async () => {
    const { ada, bo, call } = await talking();
    bo.socket.terminate();
    await runHeartbeat(api, call, [ada]);
    const again = await attachDevice(api.url, bo, bo.credentials);
    await answer(again, call);
    for (let round = 0; round < 3; round++) await runHeartbeat(api, call, [ada, again]);
    expect(await currentCallOf(ada)).toMatchObject({ id: call.id });

    again.socket.terminate();
    for (let round = 0; round < 4; round++) await runHeartbeat(api, call, [ada]);
    await hears(ada, call, { outcome: 'completed' });
    expect([await currentCallOf(ada), await currentCallOf(bo)]).toEqual([null, null]);
  });

  it('can start a new call at once after a crash, while another device cannot', async () => {
    const { ada, bo, call } = await talking();
    const roomId = await openDirect(bo, await api.signUp());
    expect(await refusalOf(invite(await attachDevice(api.url, bo), roomId))).toBe('call_elsewhere');
    await ring(await attachDevice(api.url, bo, bo.credentials), roomId);
    await hears(ada, call, { outcome: 'completed' });
  });
});

describe('a group call', () => {
  it('takes eight, has room again when one leaves, and goes on without the caller', async () => {
    const [caller, ...others] = await newChatters(api.url, 9);
    const roomId = await openGroup(caller, others);
    const call = await ring(caller, roomId);
    const refusals = await Promise.all(others.map((device) => refusalOf(accept(device, call))));
    expect(refusals.filter(Boolean)).toEqual(['call_full']);

    await end(caller, call);
    const joined = await ring(others[refusals.indexOf('call_full')], roomId);
    expect(joined).toMatchObject({ id: call.id, groupName: 'Syndicate', endedAt: null });
    expect(joined.participants).toHaveLength(8);
  });

  it('neither rings nor admits a blocked member, and drops one who leaves the group', async () => {
    const [ada, bo, cy, blocked] = await newChatters(api.url, 4);
    const roomId = await openGroup(ada, [bo, cy, blocked]);
    await ada.put(`/blocks/${blocked.id}`).expect(204);
    const call = await ring(ada, roomId);
    expect(await currentCallOf(blocked)).toBeNull();
    expect(await refusalOf(invite(blocked, roomId))).toBe('forbidden');

    await Promise.all([answer(bo, call), answer(cy, call)]);
    await cy.delete(`/chats/${encode(roomId)}`).expect(204);
    await runHeartbeat(api, call, [ada, bo]);
    expect(await currentCallOf(cy)).toBeNull();
    expect((await currentCallOf(ada)).participants).toHaveLength(2);
  });

  it('drops the later of two once there is a block between them', async () => {
    const [ada, bo, cy] = await newChatters(api.url, 3);
    const call = await ring(ada, await openGroup(ada, [bo, cy]));
    for (const device of [bo, cy]) await answer(device, call);
    await bo.put(`/blocks/${cy.id}`).expect(204);
    await runHeartbeat(api, call, [ada, bo]);
    expect(await currentCallOf(cy)).toBeNull();
    expect((await currentCallOf(ada)).participants).toHaveLength(2);
  });

  it('drops a member who asks for deletion, who would be heard unseen and keep others out', async () => {
    const [ada, bo, cy, late] = await newChatters(api.url, 4);
    const call = await ring(ada, await openGroup(ada, [bo, cy, late]));
    for (const device of [bo, cy]) await answer(device, call);
    await ada.delete('/me').expect((response) => expect(response.ok).toBe(true));
    await runHeartbeat(api, call, [bo, cy]);
    expect(await currentCallOf(ada)).toBeNull();
    expect((await answer(late, call)).participants).toHaveLength(3);
  });
});

describe('who may', () => {
  it('shuts an outsider out of a room and its call', async () => {
    const { ada, roomId, call } = await talking();
    const outsider = await newChatter(api.url);
    for (const attempt of [
      invite(outsider, roomId),
      accept(outsider, call),
      signal(outsider, 'call.invite', call, ada),
    ])
      expect(await refusalOf(attempt)).toBe('not_found');
    expect(await refusalOf(signal(ada, 'call.invite', call, outsider))).toBe('not_found');
    await outsider.post(`/calls/${call.id}/decline`).expect(404);
    expect(await historyOf(outsider, roomId)).toEqual([]);
  });

  it('ends a call at a block, and lets neither side ring again', async () => {
    const { ada, bo, roomId, call } = await talking();
    await bo.put(`/blocks/${ada.id}`).expect(204);
    await api.retryJobs();
    await hears(ada, call, { outcome: 'completed', counterpart: null });
    for (const device of [ada, bo]) expect(await refusalOf(invite(device, roomId))).toBe('chat_closed');
  });

  it('refuses a socket with no device, a named sender, a readable description and a huge payload', async () => {
    const { ada, bo, roomId, call } = await talking();
    expect(await refusalOf(invite(await api.openSocket(ada), roomId))).toBe('device_not_attached');
    const routing = { callId: call.id, toDeviceId: bo.deviceId };
    for (const rest of [{ payload: 'x', from: bo.userId }, { sdp: 'v=0' }, { payload: 'x'.repeat(65_537) }])
      expect(await refusalOf(ada.request('call.invite', { ...routing, ...rest }))).toBe('invalid_input');
  });

  it('stops a member who rings over and over', async () => {
    const { ada, roomId } = await pair();
    const { core } = api.service(Settings);
    core.RATE_LIMITS = true;
    onTestFinished(() => void (core.RATE_LIMITS = false));
    for (let count = 0; count < 10; count++) await end(ada, await ring(ada, roomId));
    expect(await refusalOf(invite(ada, roomId))).toBe('rate_limited');
  });

  it('keeps nothing of a deleted member, and frees the other', async () => {
    const { ada, bo, call } = await talking();
    await dataOf(signal(ada, 'call.invite', call, bo));
    await deleteAccount(api, ada);
    await api.retryJobs();
    expect(await currentCallOf(bo)).toBeNull();
    const places = await tracesOf(api, [ada.id, ada.deviceId]);
    expect(places.filter((place) => /call|push|pgboss/.test(place))).toEqual([]);
  });
});

describe('TURN', () => {
  it('gives credentials that coturn can check, for an hour and without the member id', async () => {
    const { ada, roomId } = await pair();
    const { call, iceServers } = await dataOf(invite(ada, roomId));
    const [{ urls, username, credential }] = iceServers;
    expect(urls).toEqual(['turn:turn.example:3478', 'turns:turn.example:5349']);
    expect(credential).toBe(createHmac('sha1', TURN.TURN_SECRET).update(username).digest('base64'));
    expect(Math.round((parseInt(username) * 1000 - Date.parse(call.startedAt)) / 60_000)).toBe(60);
    expect(username).not.toContain(ada.id);
  });

  it('names no server unless one is set, and refuses half a setting', () => {
    const turnWith = (environment) => new Turn(new Settings(environment), null, null);
    expect(turnWith({}).serversFor('anyone')).toEqual([]);
    expect(() => turnWith({ TURN_URLS: TURN.TURN_URLS })).toThrow('TURN_SECRET is needed with TURN_URLS');
    expect(() => turnWith({ ...TURN, TURN_URLS: 'turn.example' })).toThrow('TURN_URLS must list addresses');
  });
});
