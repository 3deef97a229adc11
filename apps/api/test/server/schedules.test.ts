import { expect, it } from 'vitest';
import { Jobs } from '../../src/common/jobs/jobs';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
const stored = () => api.sql('SELECT key, cron, options, updated_on FROM pgboss.schedule ORDER BY key');

it('a start writes the schedules that differ from those stored, and no others', async () => {
  const jobs = api.service(Jobs);
  await jobs.startSchedules();
  const [first, second, ...others] = await stored();
  expect(others).toHaveLength(jobs.scheduledNames.length - 2);
  await api.sql("UPDATE pgboss.schedule SET cron = '1 2 3 4 *' WHERE key = $1", [first.key]);
  await api.sql("UPDATE pgboss.schedule SET options = options - 'missed' WHERE key = $1", [second.key]);

  await jobs.startSchedules();
  const rewritten = [first, second].map((schedule) => ({ ...schedule, updated_on: expect.any(Date) }));
  expect(await stored()).toEqual([...rewritten, ...others]);
});
