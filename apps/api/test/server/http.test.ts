import { errorBodySchema } from '@investor-network/contract/errors';
import { describe, expect, it } from 'vitest';
import { defineJob, LANES } from '../../src/common/jobs/definitions';
import { Jobs } from '../../src/common/jobs/jobs';
import { Database } from '../../src/database/database';
import { eventually } from '../support/client';
import { routesOf } from '../support/routes';
import { useTestApi } from '../support/test-api';

const api = useTestApi({ RATE_LIMITS: 'on' });

describe('the surface', () => {
  it('has a health check, a redirect to the app and OpenAPI from the contract', async () => {
    await api.stranger.get('/health').expect(200, { status: 'ok', mode: 'local' });
    await api.stranger.get('/').expect(302).expect('Location', '/app/');
    await api.stranger.get('/docs').expect(200);
    const { body } = await api.stranger.get('/docs-json').expect(200);
    expect(body.paths['/auth/login'].post.requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'password',
    ]);
  });

  it('describes each parameter of every path', async () => {
    for (const { name, path, parameters = [] } of await routesOf(api)) {
      const described = parameters.filter((each) => each.in === 'path').map((each) => `{${each.name}}`);
      expect(described.sort(), name).toEqual((path.match(/\{\w+\}/g) ?? []).sort());
    }
  });

  it('compresses long answers for clients that accept gzip, and for no others', async () => {
    const member = await api.signUp();
    for (let n = 0; n < 10; n += 1)
      await member
        .post('/feed/views')
        .send({ name: `Énergie ${n}`, filter: {}, alert: false })
        .expect(201);
    const views = (encoding) => member.get('/feed/views').set('Accept-Encoding', encoding).expect(200);
    const [plain, zipped] = [await views('gzip;q=0, identity'), await views('br, gzip')];
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(zipped.headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': plain.headers['content-type'],
      vary: 'Accept-Encoding',
    });
    expect(Number(zipped.headers['content-length'])).toBeLessThan(plain.text.length / 2);
    expect(zipped.text).toBe(plain.text);
  });

  it('gives every refusal one shape', async () => {
    const member = await api.signUp();
    const json = (text) => member.patch('/me').type('json').send(text);
    const refusals = [
      [401, 'Sign in', () => api.stranger.get('/me')],
      [404, 'Cannot GET', () => member.get('/nowhere')],
      [400, 'not a valid id', () => member.get('/members/7')],
      [400, 'decode', () => member.get('/members/%E0')],
      [400, 'cursor is not valid', () => member.get('/notices?cursor=forged')],
      [400, 'limit must be', () => member.get('/notices?limit=51')],
      [400, 'JSON', () => json('{"displayName":')],
      [400, 'displayName holds a character', () => json('{"displayName":"a\\u0000b"}')],
      [400, 'displayName holds a character', () => json('{"displayName":"ab\\ud800"}')],
      [400, 'handle holds a character', () => api.stranger.get('/users/a%00b')],
      [400, 'resource', () => api.stranger.get('/.well-known/webfinger')],
      [400, 'nested', () => json('['.repeat(50_000) + ']'.repeat(50_000))],
      [413, '512 KB', () => json(JSON.stringify({ displayName: 'a'.repeat(600_000) }))],
    ];
    for (const [status, cause, send] of refusals) {
      const { body, headers } = await send();
      expect(errorBodySchema.parse(body)).toMatchObject({
        statusCode: status,
        message: expect.stringContaining(cause),
        requestId: headers['x-request-id'],
      });
    }
  });

  it.each([
    ['Host', 'network.example'],
    ['X-Forwarded-For', '203.0.113.9'],
  ])('in local mode, refuses a request with %s: %s', async (header, value) => {
    expect((await api.stranger.get('/health').set(header, value).expect(403)).body.code).toBe('local_mode');
  });
});

describe('jobs', () => {
  it('runs a job only if its transaction commits, and again after it fails', async () => {
    const [jobs, database] = [api.service(Jobs), api.service(Database)];
    const job = defineJob<string>('test.record');
    const runs = [];
    jobs.handle(job, async (label) => {
      if (runs.push(label) === 1) throw new Error('not yet');
    });

    const undone = database.transaction(async () => {
      await jobs.enqueue(job, 'rolled back');
      throw new Error('undo');
    });
    await expect(undone).rejects.toThrow('undo');
    await database.transaction(() => jobs.enqueue(job, 'committed'));
    await api.settle();
    await api.retryJobs();
    expect(runs).toEqual(['committed', 'committed']);
  });

  it("gives jobs that come together to all of a lane's workers, and the rest to whichever is done", async () => {
    const [jobs, job] = [api.service(Jobs), defineJob<number>('test.hold', 'outbound')];
    const { workers } = LANES.outbound;
    const held = [];
    jobs.handle(job, () => new Promise((release) => held.push(release)));
    await api.service(Database).transaction(async () => {
      for (let n = 0; n <= workers; n++) await jobs.enqueue(job, n);
    });
    await eventually(() => expect(held).toHaveLength(workers));
    held[workers - 1]();
    await eventually(() => expect(held).toHaveLength(workers + 1));
    for (const release of held) release();
    await api.settle();
  });

  it('runs every scheduled job by name', async () => {
    for (const name of (await api.command('jobs', 'list')).stdout.split('\n')) {
      expect(await api.command('jobs', 'run', name)).toEqual({
        exitCode: 0,
        stdout: `Ran ${name}.`,
        stderr: '',
      });
    }
    expect((await api.command('jobs', 'run', 'nothing')).stderr).toContain('There is no job "nothing"');
  });
});
