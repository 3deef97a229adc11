import { describe, expect, it, vi } from 'vitest';
import { DAY, MINUTE } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { ACCOUNT_RECLAIMED } from '../../src/members/member-events';
import { newEmail, openSocketAt, PASSWORD } from '../support/client';
import { useTestApi } from '../support/test-api';

const api = useTestApi();

const login = (email, password = PASSWORD) => api.stranger.post('/auth/login', { email, password });
const refresh = (refreshToken) => api.stranger.post('/auth/refresh', { refreshToken });
const redeem = (proof) => api.stranger.post('/auth/magic-link/redeem', proof);

async function askFor(kind, email) {
  await api.stranger.post(`/auth/${kind}`, { email }).expect(202);
  const { text } = (await api.mailTo(email)).at(-1);
  return { code: /\b\d{6}\b/.exec(text)[0], token: /token=(\S+)/.exec(text)[1] };
}

describe('passwords', () => {
  it('ignores letter case and spaces around an address', async () => {
    const email = newEmail();
    await api.stranger
      .post('/auth/register', { email: ` ${email.toUpperCase()} `, password: PASSWORD })
      .expect(201);
    const { body } = await login(email).expect(200);
    expect((await api.as(body.accessToken).get('/me')).body).toMatchObject({
      email,
      isOnboarded: false,
      freeSlotUsed: false,
      isPremium: false,
    });
    await api.stranger.post('/auth/register', { email, password: PASSWORD }).expect(409);
  });

  it('names the fields that it refuses', async () => {
    const { body } = await api.stranger
      .post('/auth/register', { email: 'nobody', password: 'short' })
      .expect(400);
    expect(body.fields).toEqual({
      email: 'Enter a valid email address',
      password: 'Use at least 8 characters',
    });
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const known = await login((await api.signUp()).email, 'not the password').expect(401);
    const unknown = await login(newEmail()).expect(401);
    expect({ ...known.body, requestId: '' }).toEqual({ ...unknown.body, requestId: '' });
  });

  it('ends every other sign-in and socket when the password changes', async () => {
    const member = await api.signUp();
    const socket = await api.openSocket(member);
    await member.put('/me/password', { currentPassword: 'wrong', newPassword: 'a new password' }).expect(400);
    const { body } = await member
      .put('/me/password', { currentPassword: PASSWORD, newPassword: 'a new password' })
      .expect(200);

    expect(await socket.closed).toBe(4401);
    await member.get('/me').expect(401);
    await refresh(member.refreshToken).expect(401);
    await api.as(body.accessToken).get('/me').expect(200);
    await login(member.email).expect(401);
    await login(member.email, 'a new password').expect(200);
  });

  it('resets a password by mail, and mails nothing to an unknown address', async () => {
    const member = await api.signUp();
    const { token } = await askFor('password-reset', member.email);
    await redeem({ token }).expect(400);
    await api.stranger.post('/auth/password-reset/redeem', { token, password: 'a new password' }).expect(200);
    await member.get('/me').expect(401);
    await login(member.email, 'a new password').expect(200);

    const unknown = newEmail();
    await api.stranger.post('/auth/password-reset', { email: unknown }).expect(202);
    expect(await api.mailTo(unknown)).toEqual([]);
  });
});

describe('magic links', () => {
  it('makes an account from a link, which works once', async () => {
    const email = newEmail();
    const { token } = await askFor('magic-link', email);
    const { body } = await redeem({ token }).expect(200);
    expect(body.earlierAccessEnded).toBe(false);
    expect((await api.as(body.accessToken).get('/me')).body).toMatchObject({ email, hasPassword: false });
    await redeem({ token }).expect(400);
  });

  it('takes the code as people type it', async () => {
    const email = newEmail();
    const { code } = await askFor('magic-link', email);
    await redeem({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` }).expect(200);
  });

  it('gives up on a code after five wrong tries, and on a link after 15 minutes', async () => {
    const email = newEmail();
    const { code, token } = await askFor('magic-link', email);
    for (let tries = 0; tries < 5; tries++)
      await redeem({ email, code: code === '000000' ? '111111' : '000000' }).expect(400);
    await redeem({ email, code }).expect(400);
    api.travel(15 * MINUTE);
    await redeem({ token }).expect(400);
  });

  it('tells whose a link is without using it up', async () => {
    const email = newEmail();
    const { token } = await askFor('magic-link', email);
    const inspect = () => api.stranger.post('/auth/links/inspect', { token });
    await inspect().expect(200, { email });
    await redeem({ token }).expect(200);
    expect((await inspect().expect(400)).body.message).toContain('already used');
  });

  it('takes nothing from an account in local mode, by a link or a reset', async () => {
    const reclaimed = vi.fn();
    api.service(Jobs).subscribe(ACCOUNT_RECLAIMED, 'test', reclaimed);
    const [linked, forgetful] = [await api.signUp(), await api.signUp()];
    const { body } = await redeem({ token: (await askFor('magic-link', linked.email)).token }).expect(200);
    expect(body.earlierAccessEnded).toBe(false);
    await linked.get('/me').expect(200);
    await login(linked.email).expect(200);

    const { token } = await askFor('password-reset', forgetful.email);
    await api.stranger.post('/auth/password-reset/redeem', { token, password: 'a new password' }).expect(200);
    await api.settle();
    expect(reclaimed).not.toHaveBeenCalled();
  });
});

describe('sign-ins', () => {
  it('rotates refresh tokens, and forgives an answer that was lost', async () => {
    const { refreshToken } = await api.signUp();
    const lost = await refresh(refreshToken).expect(200);
    const retried = await refresh(refreshToken).expect(200);
    expect(retried.body.refreshToken).toBe(lost.body.refreshToken);
    expect(retried.body.refreshToken).not.toBe(refreshToken);

    await refresh(retried.body.refreshToken).expect(200);
    await refresh(refreshToken).expect(401);
    expect(JSON.stringify(await api.sql('SELECT * FROM sign_ins'))).not.toContain(retried.body.refreshToken);
  });

  it('lets an access token expire, and a sign-in that is not used', async () => {
    const member = await api.signUp();
    const later = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * MINUTE);
    await member.get('/me').expect(401);
    later.mockRestore();
    api.travel(181 * DAY);
    await refresh(member.refreshToken).expect(401);
  });

  it('signs out one device at once, and leaves the others', async () => {
    const phone = await api.signUp();
    const { body: laptop } = await login(phone.email);
    const [phoneSocket, laptopSocket] = [await api.openSocket(phone), await api.openSocket(laptop)];
    await phone.post('/auth/logout').expect(204);

    await phone.get('/me').expect(401);
    expect(await phoneSocket.closed).toBe(4401);
    expect(await laptopSocket.request('ping')).toEqual({ event: 'reply', id: 1 });
  });

  it('keeps a suspended member out', async () => {
    const member = await api.signUp();
    await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [member.id]);
    await member.get('/me').expect(401);
    await refresh(member.refreshToken).expect(401);
    expect((await login(member.email).expect(403)).body.code).toBe('suspended');
  });

  it('closes a socket with a bad token or a bad frame, and names an unknown event', async () => {
    expect(await (await openSocketAt(api.url, 'not-a-token')).closed).toBe(4401);
    const client = await api.openSocket(await api.signUp());
    expect((await client.request('nonsense')).error.message).toBe('Unknown event "nonsense"');
    client.socket.send('{');
    expect(await client.closed).toBe(4400);
  });
});
