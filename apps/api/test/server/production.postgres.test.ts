import { afterAll, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '../support/client';
import { PRODUCTION } from '../support/environments';
import { runCommand } from '../support/processes';
import { startSmtp } from '../support/smtp';
import { useTestApi } from '../support/test-api';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const api = useTestApi({ ...PRODUCTION, SMTP_URL: smtp.url, SAMPLE_CONTENT: 'on' });

it('has no sample content, whatever the setting says', async () => {
  expect(await api.sql('SELECT id FROM members WHERE is_sample')).toEqual([]);
});

it('lets a member publish only once the address is confirmed, by that member, through SMTP', async () => {
  const [member, other] = [await api.signUp(), await api.signUp()];
  const post = () => member.post('/posts', { body: 'Hello', industry: 'energy' });
  expect((await post().expect(403)).body.code).toBe('email_unconfirmed');
  expect((await api.command('moderators', 'add', member.email)).stderr).toContain('not confirmed');

  await api.settle();
  const { raw } = smtp.mails.find(({ to }) => to === member.email);
  const [, token] = /https:\/\/network\.example\/app\/confirm-email\?token=([\w-]+)/.exec(raw);
  await other.post('/auth/confirmation/redeem', { token }).expect(403);
  await member.post('/auth/confirmation/redeem', { token }).expect(204);
  await post().expect(201);
});

it('takes an unconfirmed account away from whoever registered the address', async () => {
  const squatter = await api.signUp();
  const signInByLink = async () => {
    await api.stranger.post('/auth/magic-link', { email: squatter.email }).expect(202);
    await api.settle();
    const { raw } = smtp.mails.findLast(({ to, raw }) => to === squatter.email && raw.includes('magic-link'));
    const token = /token=([\w-]+)/.exec(raw)[1];
    return (await api.stranger.post('/auth/magic-link/redeem', { token }).expect(200)).body;
  };
  const owner = await signInByLink();
  expect(owner.earlierAccessEnded).toBe(true);
  await squatter.get('/me').expect(401);
  await api.stranger.post('/auth/login', { email: squatter.email, password: PASSWORD }).expect(401);

  expect((await signInByLink()).earlierAccessEnded).toBe(false);
  await api.as(owner.accessToken).get('/me').expect(200);
});

it('gives the site no shared limit behind a proxy that names no client', async () => {
  const login = (email, password) => api.stranger.post('/auth/login', { email, password });
  const { email } = await api.signUp();
  for (let tries = 0; tries < 101; tries++) await login(tries < 11 ? email : newEmail(), 'guess').expect(401);
  await login(email, PASSWORD).expect(200);
}, 120_000);

it('refuses to open its database in local mode', async () => {
  const { stderr } = await runCommand(['start'], { ...api.env, PUBLIC_URL: '' });
  expect(stderr).toMatch(/^This database was created in production mode.*\n$/);
});
