import { expect, test } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { useOllama } from '../assistant/asking';
import { dataOf } from '../chat/chatter';
import { ALLOW_LOOPBACK } from '../federation/remote-server';
import { comment, itemsOf, write } from '../posts/writing';
import { draft, FIELDS, listFree } from '../projects/founders';
import { busyMember } from '../support/busy-member';
import { useTestApi } from '../support/test-api';

const ollama = await useOllama();
const api = useTestApi({ ...ollama.settings, ...ALLOW_LOOPBACK });

/** The days after which each is empty, if nothing more happens. */
const LOGS = {
  mailed_codes: 2,
  rate_windows: 2,
  assistant_requests: 2,
  inbox_memory: 31,
  chat_handled_events: 31,
  'uploads WHERE NOT is_claimed': 31,
  sign_ins: 181,
  push_devices: 181,
  notices: 181,
  purchase_intents: 181,
  "posts WHERE state = 'deleted'": 366,
  'deleted_projects WHERE kept_until IS NOT NULL': 366,
  calls: 366,
  "reports WHERE state = 'resolved'": 366,
  moderation_log: 731,
};

async function prune() {
  for (const name of api.service(Jobs).scheduledNames) if (/prune|forget/.test(name)) await api.runJob(name);
}
const isEmpty = async (rows) => (await api.sql(`SELECT FROM ${rows} LIMIT 1`)).length === 0;

test('whatever only records the past has an end', async () => {
  const { member, friend, moderator, ownIds, rooms } = await busyMember(api);
  await member.post('/purchases/intents', { productId: 'premium_monthly' }).expect(201);
  await api.stranger.post('/auth/magic-link', { email: member.email });
  await member.delete(`/posts/${ownIds.post}`).expect(204);
  await member.delete(`/projects/${(await draft(member)).id}`).expect(204);
  await api.sql(`INSERT INTO rate_windows VALUES ('a key', 1, now() + interval '1 hour')`);
  const { call } = await dataOf(member.request('call.invite', { roomId: rooms[0], isVideo: false }));
  await friend.post(`/calls/${call.id}/decline`).expect(204);
  const [report] = await itemsOf(moderator, '/moderation/reports');
  await moderator.post(`/moderation/reports/${report.id}/dismiss`, { upTo: api.now() }).expect(204);
  await api.settle();
  await prune();
  for (const rows of Object.keys(LOGS)) expect.soft(await isEmpty(rows), rows).toBe(false);

  let today = 0;
  for (const [rows, day] of Object.entries(LOGS).toSorted(([, one], [, other]) => one - other)) {
    if (day > today) {
      api.travel((day - today) * DAY);
      today = day;
      await prune();
    }
    expect(await isEmpty(rows), rows).toBe(true);
  }
});

test("a published project's id is never free again, and a deleted post stays under a removed comment", async () => {
  const [owner, other] = [await api.signUp(), await api.signUp()];
  const [published, unpublished, post] = [await listFree(owner), await draft(owner), await write(owner)];
  const removed = await comment(other, post);
  await api.sql(`UPDATE posts SET state = 'removed' WHERE id = $1`, [removed.id]);
  for (const path of [`/projects/${published.id}`, `/projects/${unpublished.id}`, `/posts/${post.id}`])
    await owner.delete(path).expect(204);

  api.travel(366 * DAY);
  await api.runJob('projects.forget-drafts');
  await api.runJob('posts.forget-deleted');
  await other.post('/projects', { ...FIELDS, id: published.id }).expect(410);
  await other.post('/projects', { ...FIELDS, id: unpublished.id }).expect(201);
  expect(await api.sql('SELECT FROM posts WHERE id = ANY ($1)', [[post.id, removed.id]])).toHaveLength(2);
});
