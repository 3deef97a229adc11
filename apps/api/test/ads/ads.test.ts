import { AD_LIMITS, ADS_CHANGED } from '@investor-network/contract/ads';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
const AD = {
  advertiser: 'Ledgerly',
  headline: 'Close your books in a day',
  url: 'https://ledgerly.example/',
};
let member, moderator;

beforeAll(async () => {
  [member, moderator] = [await api.signUp(), await api.signUpModerator()];
});
beforeEach(() => api.sql('DELETE FROM ads'));

const add = async (fields = {}) =>
  (
    await moderator
      .post('/ads')
      .send({ ...AD, ...fields })
      .expect(201)
  ).body;
const listed = async (reader, path) => (await reader.get(path).expect(200)).body.items;

it('shows members the running ads, and tells open apps of a change', async () => {
  const socket = await api.openSocket(member);
  const [first, second] = [await add(), await add({ advertiser: 'Quillon' })];
  await socket.next(ADS_CHANGED);
  expect(await listed(member, '/ads')).toEqual([second, first]);

  await moderator
    .put(`/ads/${second.id}`)
    .send({ ...second, isRunning: false })
    .expect(200);
  expect(await listed(member, '/ads')).toEqual([first]);
  expect(await listed(moderator, '/ads/all')).toHaveLength(2);

  await moderator.delete(`/ads/${first.id}`).expect(204);
  await moderator.put(`/ads/${first.id}`).send(AD).expect(404);
  expect(await listed(member, '/ads')).toEqual([]);
  socket.socket.close();
});

it('makes one ad of a repeated request, with its last wording', async () => {
  const clientId = crypto.randomUUID();
  await Promise.all([add({ clientId }), add({ clientId })]);
  const corrected = await add({ clientId, headline: 'Close your books in an hour' });
  expect(await listed(member, '/ads')).toEqual([corrected]);
  expect(corrected.headline).toBe('Close your books in an hour');
});

it('lets only moderators manage them', async () => {
  const { id } = await add();
  await api.stranger.get('/ads').expect(401);
  await member.get('/ads/all').expect(403);
  await member.get(`/ads/${id}`).expect(403);
  await member.post('/ads').send(AD).expect(403);
  await member.put(`/ads/${id}`).send(AD).expect(403);
  await member.delete(`/ads/${id}`).expect(403);
});

it('takes a link as people paste it, and only a web link', async () => {
  expect((await add({ url: ' Ledgerly.example/Offer?a=1 ' })).url).toBe('https://ledgerly.example/Offer?a=1');
  for (const url of ['', 'two words', 'javascript:void(0)', 'ftp://a.example', 'mailto:a@b.example']) {
    const { body } = await moderator
      .post('/ads')
      .send({ ...AD, url })
      .expect(400);
    expect(body.fields).toHaveProperty('url');
  }
});

it('refuses more ads than the limit, also when they are sent together', async () => {
  await api.sql(
    `INSERT INTO ads (advertiser, headline, text, url, is_running, is_sample)
     SELECT 'a', 'b', '', 'https://a.example/', true, false FROM generate_series(2, $1::int)`,
    [AD_LIMITS.count],
  );
  const answers = await Promise.all([1, 2, 3].map(() => moderator.post('/ads').send(AD)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});
