import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { NoticesService } from '../../src/notices/notices.service';
import { Pushes } from '../../src/push/pushes';
import { eventually, PASSWORD } from '../support/client';
import { useTestApi } from '../support/test-api';
import { addDevice, useGateway } from './gateway';

const gateway = useGateway();
const api = useTestApi(gateway.settings);

const ALERT = { path: '/chats/1', title: 'New message' };
const RING = {
  kind: 'ring',
  callId: randomUUID(),
  callerName: 'Ada',
  isVideo: false,
  ringsUntil: '2030-01-01T00:00:00.000Z',
};

const devicesOf = (member) => api.sql('SELECT * FROM push_devices WHERE member_id = $1', [member.id]);

async function alert(member) {
  await api.service(Pushes).alert([member.id], 'message', ALERT);
  await api.settle();
}

async function signInAgain({ email }) {
  const { body } = await api.stranger.post('/auth/login', { email, password: PASSWORD }).expect(200);
  return { ...api.as(body.accessToken), ...body };
}

describe('devices', () => {
  it('refuses a bad registration, and names the cause', async () => {
    const member = await api.signUp();
    const good = { platform: 'android', pushToken: 'a-long-token' };
    await api.stranger.post('/devices', good).expect(401);
    for (const change of [
      { platform: 'tv' },
      { pushToken: 'x'.repeat(1025) },
      { voipToken: 'a-voip-token' },
    ]) {
      const { body } = await member.post('/devices', { ...good, ...change }).expect(400);
      expect(Object.keys(body.fields)).toEqual(Object.keys(change));
    }
  });

  it('keeps one device a sign-in, and moves a token to whoever registers it last', async () => {
    const [first, second] = [await api.signUp(), await api.signUp()];
    await addDevice(first, 'ios');
    const renewed = await addDevice(first, 'ios');
    expect(await devicesOf(first)).toMatchObject([{ push_token: renewed.pushToken }]);

    await Promise.all([1, 2, 3].map(() => second.post('/devices', renewed).expect(204)));
    expect(await devicesOf(first)).toEqual([]);
    expect(await devicesOf(second)).toHaveLength(1);
  });

  it('drops a device at its own sign-out, and all of them when the password is reset', async () => {
    const member = await api.signUp();
    const kept = await addDevice(await signInAgain(member), 'android');
    await addDevice(member, 'ios');
    await member.post('/auth/logout').expect(204);
    expect(await devicesOf(member)).toMatchObject([{ push_token: kept.pushToken }]);

    await api.stranger.post('/auth/password-reset', { email: member.email });
    const [token] = (await api.mailTo(member.email)).at(-1).text.match(/(?<=token=)[\w-]+/);
    await api.stranger.post('/auth/password-reset/redeem', { token, password: 'a new password' }).expect(200);
    expect(await devicesOf(member)).toEqual([]);
  });

  it('sends nothing to a member who is leaving, and keeps nothing of one who has left', async () => {
    const member = await api.signUp();
    const { pushToken } = await addDevice(member, 'android');
    await api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [member.id]);
    await alert(member);
    expect(gateway.payloadsTo(pushToken)).toEqual([]);
    await api.sql('DELETE FROM members WHERE id = $1', [member.id]);
    expect(await devicesOf(member)).toEqual([]);
  });
});

describe('sending', () => {
  it('words an alert for each kind of phone, and never on the VoIP token', async () => {
    const member = await api.signUp();
    const iphone = await addDevice(member, 'ios');
    const android = await addDevice(await signInAgain(member), 'android');
    await alert(member);

    const body = { kind: 'alert', ...ALERT };
    const aps = { alert: { title: ALERT.title }, sound: 'default', 'thread-id': ALERT.path };
    expect(gateway.notificationsTo(iphone.pushToken)).toEqual([
      {
        event_id: expect.stringMatching(/^\$/),
        prio: 'high',
        devices: [
          {
            app_id: 'org.investornetwork.app.ios',
            pushkey: iphone.pushToken,
            data: { default_payload: { aps, body } },
          },
        ],
      },
    ]);
    expect(gateway.payloadsTo(android.pushToken)).toEqual([
      { title: ALERT.title, tag: ALERT.path, channelId: 'alerts', body: JSON.stringify(body) },
    ]);
    expect(gateway.payloadsTo(iphone.voipToken)).toEqual([]);
  });

  it("pushes a comment's notice with its link and without its words", async () => {
    const [author, reader] = [await api.signUp(), await api.signUp({ displayName: 'Rosa Reader' })];
    const { pushToken } = await addDevice(author, 'ios');
    const { body: post } = await author
      .post('/posts', { body: 'Grid storage', industry: 'energy' })
      .expect(201);
    await reader.post(`/posts/${post.id}/comments`, { body: 'Private opinion' }).expect(201);
    await api.settle();

    expect(gateway.payloadsTo(pushToken)).toMatchObject([
      { body: { title: 'Rosa Reader commented on your post', path: `/posts/${post.id}` } },
    ]);
    expect(JSON.stringify(gateway.notificationsTo(pushToken))).not.toContain('opinion');
  });

  it('drops only the token that the gateway rejects', async () => {
    const member = await api.signUp();
    const { pushToken, voipToken } = await addDevice(member, 'ios');
    gateway.dead.add(voipToken).add(pushToken);
    await api.service(Pushes).signalCall([member.id], RING);
    await eventually(async () => expect(await devicesOf(member)).toMatchObject([{ voip_token: null }]));
    await alert(member);
    expect(await devicesOf(member)).toEqual([]);
  });

  it("pushes to a browser over its own sign-in's socket", async () => {
    const member = await api.signUp();
    const { pushToken } = await addDevice(member, 'web');
    const [own, other] = [await api.openSocket(member), await api.openSocket(await signInAgain(member))];
    await api.service(Pushes).signalCall([member.id], RING);
    expect((await own.next('push.local')).data).toEqual(RING);
    await other.request('ping');
    expect(other.frames.map(({ event }) => event)).not.toContain('push.local');
    expect(gateway.payloadsTo(pushToken)).toEqual([]);
  });

  it('retries after a failure, but not what was withdrawn or is a day old', async () => {
    const member = await api.signUp();
    const { pushToken } = await addDevice(member, 'android');
    const notices = api.service(NoticesService);
    const notice = (key) =>
      notices.send([member.id], { key, kind: 'alert', title: key, body: '', path: null });

    gateway.isDown = true;
    await alert(member);
    api.travel(DAY + 1000);
    await notice('withdrawn');
    await notice('kept');
    await api.settle();
    await notices.withdraw(['withdrawn']);
    gateway.isDown = false;
    await api.retryJobs();
    expect(gateway.payloadsTo(pushToken)).toMatchObject([{ title: 'kept', tag: '/notices' }]);
  });
});
