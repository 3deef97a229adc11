import { expect, it, onTestFinished } from 'vitest';
import { clientAt, eventually } from '../support/client';
import { startProcess } from '../support/processes';
import { item, useNewsroom } from './newsroom';

const room = useNewsroom();

it('polls nothing with polling off; an instance with it on starts at once, and no other joins its poll', async () => {
  const held = [];
  const source = await room.addSource((response) => held.push(response));
  await room.api.runJob('news.poll');
  expect(held).toEqual([]);

  const other = await startProcess({ ...room.api.env, NEWS_POLLING: 'on' });
  onTestFinished(() => other.stop());
  await eventually(async () => {
    // Either instance may take the job that the start left, and this one does nothing with it.
    await room.api.sql(
      `UPDATE pgboss.job SET state = 'created' WHERE state = 'completed' AND data->>'job' = 'news.poll'`,
    );
    expect(held).toHaveLength(1);
  });
  await room.moderator.post(`${source.path}/poll`).expect(409);

  expect((await other.stop()).exitCode).toBe(0);
  expect(await source.health()).toMatchObject({ health: 'waiting', lastError: null });
  expect(await source.poll([])).toMatchObject({ health: 'quiet' });
});

it('groups reports alike whichever instance stores them, through a split and a start', async () => {
  const other = await startProcess(room.api.env);
  onTestFinished(() => other.stop());
  const elsewhere = clientAt(other.url, room.moderator.accessToken);
  const storeElsewhere = async (title) =>
    elsewhere.post(`${(await room.addSource([item(title)])).path}/poll`).expect(200);
  const storeHere = (title) => room.polled([item(title)]);

  await storeHere('Kosha raises $20 million for gold savings');
  await storeElsewhere('Savings app Kosha secures $20M');
  await storeElsewhere('Norvik to buy Baltic Cable for $1.2 billion');
  await storeHere('Norvik acquires Baltic Cable in $1.2B deal');
  await storeHere('Halden Bank names a new finance chief in Oslo');
  await storeElsewhere('Halden Bank appoints new finance chief in Oslo');
  const rows = await room.feed();
  expect(rows.map(({ alsoInCount }) => alsoInCount)).toEqual([1, 1, 1]);

  const { id } = rows.find(({ headline }) => headline.startsWith('Halden'));
  const [parted] = (await room.story(id)).otherSources;
  await room.moderator.post(`/news/${id}/split`, { reportIds: [parted.id] }).expect(200);
  await room.moderator.delete(`/news-sources/${(await room.story(id)).source.id}`).expect(204);
  await room.api.settle();
  await storeElsewhere('Halden Bank names a new finance chief in Oslo');
  expect(await room.feed('q=Halden')).toMatchObject([{ headline: parted.headline, alsoInCount: 1 }]);
});
