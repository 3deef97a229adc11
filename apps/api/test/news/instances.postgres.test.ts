import { expect, it, onTestFinished } from 'vitest';
import { eventually } from '../support/client';
import { startProcess } from '../support/processes';
import { useNewsroom } from './newsroom';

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
