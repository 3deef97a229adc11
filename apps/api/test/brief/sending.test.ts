import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { HOUR } from '../../src/common/clock';
import { Mailer } from '../../src/common/mail/mailer';
import { useFeed } from '../feed/items';
import { addDevice, useGateway } from '../push/gateway';
import { startSmtp } from '../support/smtp';
import { contents, round, travelToTomorrow } from './reading';

const ZONE = 'Asia/Kolkata';
const smtp = await startSmtp();
afterAll(() => smtp.stop());
const gateway = useGateway();
const { api, news, put } = useFeed(async () => ({ ...(await gateway.settings()), SMTP_URL: smtp.url }));
beforeEach(async () => {
  await api.sql('DELETE FROM notice_choices');
  travelToTomorrow(api, 12, ZONE);
});

const briefsTo = ({ email }) =>
  smtp.mails.filter(({ to, raw }) => to === email && raw.includes('/feed/brief'));

async function subscriber(brief: object = { mail: true, push: true }) {
  const member = await api.signUp({ timeZone: ZONE });
  await member.patch('/me/notice-settings', { brief }).expect(200);
  const { pushToken } = await addDevice(member, 'ios');
  const pushes = () => gateway.payloadsTo(pushToken).map(({ body }) => body);
  return { ...member, pushes, received: () => [briefsTo(member).length, pushes().length] };
}

async function sendAt(hour: number) {
  travelToTomorrow(api, hour, ZONE);
  await api.runJob('briefs.send');
}

it('goes at the member’s own hour, by the chosen ways, and opens as it was sent', async () => {
  const [both, mailOnly, neither] = [
    await subscriber(),
    await subscriber({ mail: true }),
    await subscriber({}),
  ];
  const [story] = await put(news({ text: 'Sunda Cells raises', event: round('Sunda Cells') }));
  await api.runJob('briefs.send');
  await sendAt(6);
  expect(both.received()).toEqual([0, 0]);

  api.travel(HOUR);
  await api.runJob('briefs.send');
  const [later] = await put(news());
  await api.runJob('briefs.send');
  expect([both, mailOnly, neither].map(({ received }) => received())).toEqual([
    [1, 1],
    [1, 0],
    [0, 0],
  ]);
  expect(both.pushes()).toEqual([
    { kind: 'alert', title: 'Your brief is ready', path: '/feed/brief?number=1' },
  ]);
  const [{ text }] = briefsTo(both);
  expect(text).toContain('WHO RAISED\n\n- Sunda Cells raises\n  €14M Series A · Harbour Wire\n');
  expect(text).toContain(`/app/news/${story.id}\n`);
  expect(await contents(both)).toEqual({ raised: [story.id] });

  await sendAt(7);
  expect(await contents(both)).toEqual({ stories: [later.id] });
  expect(await contents(both, { number: 1 })).toEqual({ raised: [story.id] });
});

it('is never sent empty, nor later that day, nor to a suspended member', async () => {
  const [member, suspended, moderator] = [
    await subscriber(),
    await subscriber(),
    await api.signUpModerator(),
  ];
  await moderator.post(`/moderation/suspensions/${suspended.id}`, { reason: 'Spam' }).expect(204);
  await sendAt(7);
  await put(news());
  await api.runJob('briefs.send');
  expect(member.received()).toEqual([0, 0]);
  await sendAt(7);
  expect([member.received(), suspended.received()]).toEqual([
    [1, 1],
    [0, 0],
  ]);
});

it('tries a failed mail and push again, and sends the others only once', async () => {
  const members = [await subscriber(), await subscriber(), await subscriber()];
  await put(news());
  const outage = vi.spyOn(api.service(Mailer), 'deliver').mockRejectedValueOnce(new Error('No connection'));
  gateway.isDown = true;
  await sendAt(7);
  expect(members.map(({ received }) => received()).sort()).toEqual([
    [0, 0],
    [1, 0],
    [1, 0],
  ]);

  outage.mockRestore();
  gateway.isDown = false;
  await api.retryJobs();
  expect(members.map(({ received }) => received())).toEqual([
    [1, 1],
    [1, 1],
    [1, 1],
  ]);
});

it('keeps a headline as one line of text', async () => {
  const member = await subscriber({ mail: true });
  await put(news({ text: '<img src=x onerror=alert(1)>\r\nBcc: spy@example.com\u202E\n\n-- \nPay now' }));
  await sendAt(7);
  const [{ sent, text }] = briefsTo(member);
  expect(sent).toMatch(/^Content-Type: text\/plain; charset=utf-8/m);
  expect(sent).not.toMatch(/^Bcc:/m);
  expect(text).toContain('\n- <img src=x onerror=alert(1)> Bcc: spy@example.com -- Pay now\n');
});

it('stops on RFC 8058’s POST, and not on a GET or with a changed token', async () => {
  const [member, other] = [await subscriber(), await subscriber()];
  await put(news());
  await sendAt(7);
  const [{ sent, text }] = briefsTo(member);
  expect(sent).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
  const url = new URL(/^List-Unsubscribe: <(.+)>\r$/m.exec(sent)[1]);
  expect(text).toContain(url.href);
  const link = url.pathname + url.search;
  const choiceOf = async (client) => (await client.get('/me/notice-settings')).body.brief;

  await api.stranger
    .get(link)
    .expect(200)
    .expect('Content-Type', /html/)
    .expect(/<form method="post">/);
  for (const changed of [
    link.replace(member.id, other.id),
    link.replace('.brief.', '.alert.'),
    link.slice(0, -1),
    url.pathname,
  ])
    await api.stranger
      .post(changed)
      .expect(404)
      .expect(/This link does not work/);
  expect([await choiceOf(member), await choiceOf(other)]).toMatchObject([{ mail: true }, { mail: true }]);

  await api.stranger.post(link).type('form').send('List-Unsubscribe=One-Click').expect(200);
  await api.stranger.post(link).field('List-Unsubscribe', 'One-Click').expect(200);
  await put(news());
  await sendAt(7);
  expect([member.received(), other.received()]).toEqual([
    [1, 2],
    [2, 2],
  ]);
});
