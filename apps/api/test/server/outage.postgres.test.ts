import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { describeError } from '../../src/common/http/error.filter';
import { Database } from '../../src/database/database';
import { queryAt } from '../support/environments';
import { useTestApi } from '../support/test-api';

const api = useTestApi({ LOG_LEVEL: 'silent' });

it('answers 503 when a transaction loses its connection between two statements, and goes on', async () => {
  const database = api.service(Database);
  const failure = await database
    .transaction(async () => {
      const { pid } = await database.one('SELECT pg_backend_pid() AS pid');
      await queryAt(api.env.DATABASE_URL, 'SELECT pg_terminate_backend($1, 10000)', [pid]);
      await sleep(50);
    })
    .catch((error) => error);
  expect(describeError(failure)).toMatchObject({ statusCode: 503, code: 'unavailable' });
  await api.stranger.get('/health').expect(200);
});

it.each(['ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH'])('answers 503 for a host that is gone with %s', (code) => {
  expect(describeError(Object.assign(new Error('connect'), { code })).statusCode).toBe(503);
});
