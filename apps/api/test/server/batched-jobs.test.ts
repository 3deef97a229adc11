import { expect, it } from 'vitest';
import { defineJob } from '../../src/common/jobs/definitions';
import { Jobs } from '../../src/common/jobs/jobs';
import { Database } from '../../src/database/database';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
const stored = () => api.sql(`SELECT data -> 'data' AS number FROM pgboss.job WHERE name = 'alerts'`);

it('a batched lane runs each job once, and retries only the one that failed', async () => {
  const [jobs, job] = [api.service(Jobs), defineJob<number>('test.batched', 'alerts')];
  const numbers = Array.from({ length: 45 }, (_, number) => number);
  const done = [];
  let failing = 3;
  jobs.handle(job, async (number) => {
    if (number === failing) throw new Error('Not yet');
    done.push(number);
  });
  await api.service(Database).transaction(async () => {
    for (const number of numbers) await jobs.enqueue(job, number);
  });
  await api.settle();
  expect(done.toSorted((a, b) => a - b)).toEqual(numbers.filter((number) => number !== failing));
  expect(await stored()).toEqual([{ number: failing }]);

  failing = undefined;
  await api.retryJobs();
  expect(done.toSorted((a, b) => a - b)).toEqual(numbers);
  expect(await stored()).toEqual([]);
});
