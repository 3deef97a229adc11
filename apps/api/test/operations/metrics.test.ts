import { expect, test } from 'vitest';
import { defineJob } from '../../src/common/jobs/definitions';
import { Jobs } from '../../src/common/jobs/jobs';
import { useTestApi } from '../support/test-api';

const METRICS_TOKEN = 'a-token-for-the-scraper';
const api = useTestApi({ METRICS_TOKEN });

test('only the operator’s token reads the metrics', async () => {
  await api.stranger.get('/metrics').expect(401);
  await (await api.signUpModerator()).get('/metrics').expect(401);
  await api.as(`${METRICS_TOKEN}x`).get('/metrics').expect(401);
});

test('metrics count requests by pattern, sockets and jobs, and name nobody', async () => {
  const member = await api.signUp();
  await member.get(`/members/${member.id}`).expect(200);
  await member.get(`/nowhere/${member.id}`).expect(404);
  await api.openSocket(member);
  await api.service(Jobs).enqueue(defineJob('later', 'outbound'), null, { delaySeconds: 3600 });

  const { text, type } = await api.as(METRICS_TOKEN).get('/metrics').expect(200);
  expect(type).toBe('text/plain');
  expect(text).toContain('duration_seconds_count{method="GET",route="/members/:id",status="200"} 1\n');
  expect(text).toContain('\nopen_sockets 1\n');
  expect(text).toContain('jobs{lane="outbound",state="delayed"} 1\n');
  expect(text).toContain('process_resident_memory_bytes');
  expect(text).not.toContain(member.id);
});
