import { afterAll, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/common/clock';
import { newEmail, PASSWORD } from '../support/client';
import { PRODUCTION } from '../support/environments';
import { startSmtp } from '../support/smtp';
import { useTestApi } from '../support/test-api';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
// TRUSTED_PROXIES is left unset, and the tests play the proxy.
const api = useTestApi({ ...PRODUCTION, SMTP_URL: smtp.url });

let addresses = 0;
const newAddress = () => `203.0.113.${++addresses}`;
const post = (address, path, body) => api.stranger.post(path, body).set('X-Forwarded-For', address);
const login = (address, email, password = PASSWORD) => post(address, '/auth/login', { email, password });

/** How many of the requests, sent at once, got each status. */
async function tally(count: number, send: (index: number) => Promise<{ status: number }>) {
  const statuses = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => send(index))))
    statuses[status] = (statuses[status] ?? 0) + 1;
  return statuses;
}

it('lets any number of right passwords and refreshes through from one address', async () => {
  const [office, { email, refreshToken }] = [newAddress(), await api.signUp()];
  expect(await tally(120, () => login(office, email))).toEqual({ 200: 120 });
  expect(await tally(250, () => post(office, '/auth/refresh', { refreshToken }))).toEqual({ 200: 250 });
}, 120_000);

it('stops a guesser, for known and unknown accounts alike, and not the member elsewhere', async () => {
  const [guesser, { email: known }] = [newAddress(), await api.signUp()];
  for (const email of [known, newEmail()]) {
    expect(await tally(30, () => login(guesser, email, 'guess'))).toEqual({ 401: 10, 429: 20 });
    const { headers, body } = await login(guesser, email).expect(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(body.message).toMatch(/Try again in \d+ minutes/);
  }
  await login(`${newAddress()}, ${guesser}`, known).expect(429);
  await login(newAddress(), known).expect(200);
  api.travel(10 * MINUTE);
  await login(guesser, known).expect(200);
});

it('stops guessing from many addresses, and still lets the member in where they signed in before', async () => {
  const [home, { email }] = [newAddress(), await api.signUp()];
  await login(home, email).expect(200);
  expect(await tally(105, () => login(newAddress(), email, 'guess'))).toEqual({ 401: 100, 429: 5 });
  await login(newAddress(), email).expect(429);
  await login(home, email).expect(200);
  api.travel(HOUR);
  await login(newAddress(), email).expect(200);
}, 120_000);

it('stops one address from trying many accounts, and not its neighbours who signed in there', async () => {
  const [office, { email }] = [newAddress(), await api.signUp()];
  await login(office, email).expect(200);
  expect(await tally(105, () => login(office, newEmail(), 'guess'))).toEqual({ 401: 100, 429: 5 });
  await login(office, email).expect(200);
}, 120_000);

it('limits mail to one mailbox, and requests for mail from one address', async () => {
  const ask = (address, email) => post(address, '/auth/password-reset', { email });
  const [address, email] = [newAddress(), newEmail()];
  expect(await tally(11, () => ask(newAddress(), email))).toEqual({ 202: 10, 429: 1 });
  // Refused requests count too, and these queue no mail.
  await tally(599, () => ask(address, email));
  await ask(address, newEmail()).expect(202);
  await ask(address, newEmail()).expect(429);
}, 120_000);

it('stops typed codes after 30 wrong ones, while the link still works', async () => {
  const [address, email] = [newAddress(), newEmail()];
  const redeem = (proof) => post(address, '/auth/magic-link/redeem', proof);
  for (let tries = 0; tries < 30; tries++) await redeem({ email, code: '000000' }).expect(400);
  await post(address, '/auth/magic-link', { email }).expect(202);
  await api.settle();
  const { raw } = smtp.mails.find(({ to }) => to === email);
  await redeem({ email, code: /in the app: (\d{6})/.exec(raw)[1] }).expect(429);
  await redeem({ token: /token=([\w-]+)/.exec(raw)[1] }).expect(200);
});
