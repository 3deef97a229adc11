import { assistantReplySchema } from '@investor-network/contract/assistant';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LanguageModel } from '../../src/assistant/language-model';
import { DAY, MINUTE } from '../../src/common/clock';
import { Settings } from '../../src/common/settings';
import { AccountData } from '../../src/members/account-data';
import { bodyOf, deleteAccount, draft, idsAt, listFree, removeAsModerator } from '../projects/founders';
import { eventually } from '../support/client';
import { useTestApi } from '../support/test-api';
import { ask, remaining, send, useOllama } from './asking';
import { chatReply } from './ollama-server';

const ollama = await useOllama();
const api = useTestApi(ollama.settings);
const UNAVAILABLE = {
  statusCode: 503,
  code: 'assistant_unavailable',
  message: 'Assistant unavailable, try again',
};

/** Sends, and comes back once the model has the request. */
async function startAsking(member, request?) {
  const waiting = ollama.stall();
  const reply = send(member, request).then((response) => response);
  await eventually(() => expect(waiting).toHaveLength(1));
  ollama.say('An answer.');
  return () => (waiting[0].json(chatReply('A late answer.')), reply);
}

describe('conversations', () => {
  test('are continued, listed by last use, paged and deleted, by their member alone', async () => {
    const [member, other] = [await api.signUp(), await api.signUp()];
    const first = assistantReplySchema.parse(await ask(member, { content: ' What is\na SAFE? ' }));
    expect(first).toMatchObject({
      thread: { title: 'What is a SAFE?' },
      answer: { content: 'An answer.' },
      remaining: 19,
    });
    expect(first.footer).toContain('not financial advice');
    const second = await ask(member);
    const path = `/assistant/threads/${first.thread.id}`;
    await ask(member, { threadId: first.thread.id, content: 'And a cap?' });

    const top = await bodyOf(member.get('/assistant/threads?limit=1'));
    expect(top.items.map(({ id }) => id)).toEqual([first.thread.id]);
    expect(await idsAt(member, `/assistant/threads?cursor=${top.nextCursor}`)).toEqual([second.thread.id]);
    const newest = await bodyOf(member.get(`${path}/messages?limit=3`));
    expect(newest.items.map(({ content }) => content)).toEqual(['An answer.', 'And a cap?', 'An answer.']);
    expect(await idsAt(member, `${path}/messages?cursor=${newest.nextCursor}`)).toEqual([first.prompt.id]);

    expect(await idsAt(other, '/assistant/threads')).toEqual([]);
    await other.get(path).expect(404);
    await other.get(`${path}/messages`).expect(404);
    await other.delete(path).expect(404);
    await send(other, { threadId: first.thread.id }).expect(404);
    expect(await remaining(other)).toBe(20);

    await member.delete(path).expect(204);
    expect(await idsAt(member, '/assistant/threads')).toEqual([second.thread.id]);
    expect(await remaining(member)).toBe(17);
  });

  test('a prompt has 1 to 4,000 characters, and a proposal needs a project', async () => {
    const member = await api.signUp();
    await ask(member, { content: '📈'.repeat(4000) });
    expect((await bodyOf(send(member, { content: 'a'.repeat(4001) }), 400)).message).toContain('4,000');
    await send(member, { content: ' \n' }).expect(400);
    expect((await bodyOf(send(member, { job: 'proposal' }), 400)).fields).toHaveProperty('projectId');
    expect(await remaining(member)).toBe(19);
  });

  test('are in the member’s download, and go with the account', async () => {
    const member = await api.signUp();
    const { thread } = await ask(member);
    const download = (name) =>
      api
        .service(AccountData)
        .parts.find((part) => part.name === name)
        .download(member.id);
    expect(await download('assistantConversations')).toMatchObject([
      { messages: [{ content: 'What is a term sheet?' }, { content: 'An answer.' }] },
    ]);
    expect(await download('assistantUsage')).toMatchObject([{ requests: 1 }]);
    await deleteAccount(api, member);
    expect(await download('assistantUsage')).toEqual([]);
    expect(await api.sql('SELECT FROM assistant_messages WHERE thread_id = $1', [thread.id])).toEqual([]);
  });
});

describe('an attached project', () => {
  test('may be one’s own draft, but not another member’s', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const { id: projectId, title } = await draft(owner);
    await send(other, { projectId }).expect(404);
    expect(ollama.requests).toEqual([]);
    expect((await ask(owner, { projectId })).thread.project).toEqual({ id: projectId, title });
  });

  test.each([
    ['its owner blocks the member', (owner, member) => owner.put(`/blocks/${member.id}`).expect(204)],
    ['its listing ends', (owner, member, { id }) => owner.post(`/projects/${id}/close`).expect(200)],
    ['a moderator removes it', (owner, member, project) => removeAsModerator(api, project)],
  ])('is withheld once %s', async (_, hide) => {
    const [owner, member] = [await api.signUp(), await api.signUp()];
    const project = await listFree(owner);
    const threadId = (await ask(member, { projectId: project.id })).thread.id;
    await hide(owner, member, project);

    expect((await bodyOf(send(member, { threadId }), 404)).code).toBe('project_unavailable');
    expect((await bodyOf(member.get(`/assistant/threads/${threadId}`))).project).toBeNull();
    expect(await ask(member, { threadId, projectId: null })).toMatchObject({ remaining: 18 });
    expect(JSON.stringify(ollama.requests.at(-1))).not.toContain(project.title);
  });

  test('may be deleted while the model works', async () => {
    const member = await api.signUp();
    const { id: projectId } = await draft(member);
    const finish = await startAsking(member, { projectId });
    await member.delete(`/projects/${projectId}`).expect(204);
    expect((await finish()).body).toMatchObject({
      thread: { project: null },
      answer: { content: 'A late answer.' },
    });
  });
});

describe('the quota', () => {
  test.each([
    ['an error', (response) => response.status(500).json({ error: 'out of memory' })],
    ['a dropped connection', (response) => response.destroy()],
    ['a page that is not JSON', (response) => response.send('<h1>Welcome</h1>')],
    ['an empty answer', (response) => response.json(chatReply(' '))],
    ['an unfinished answer', (response) => response.json(chatReply('An', { done: false }))],
  ])('is not spent on %s, and nothing is stored', async (_, respond) => {
    const member = await api.signUp();
    const request = { clientId: randomUUID() };
    ollama.respond = respond;
    expect(await bodyOf(send(member, request), 503)).toMatchObject(UNAVAILABLE);
    expect(await idsAt(member, '/assistant/threads')).toEqual([]);
    ollama.reset();
    expect((await ask(member, request)).remaining).toBe(19);
  });

  test('is spent once on a retried request, and again on an edited one', async () => {
    const member = await api.signUp();
    const request = { clientId: randomUUID() };
    const finish = await startAsking(member, request);
    expect((await bodyOf(send(member, request), 409)).code).toBe('still_answering');
    const { body } = await finish();
    expect(await ask(member, request)).toEqual(body);
    expect(ollama.requests).toHaveLength(1);
    expect((await ask(member, { ...request, content: 'Another question' })).remaining).toBe(18);
    expect((await ask(await api.signUp(), request)).thread.id).not.toBe(body.thread.id);
  });

  test('comes back by itself when the process that held it is never heard from in time', async () => {
    // Not across midnight, which would also bring it back.
    api.travel(DAY - (api.now().getTime() % DAY));
    const member = await api.signUp();
    const request = { clientId: randomUUID() };
    const finish = await startAsking(member, request);
    expect(await remaining(member)).toBe(19);
    api.travel(3 * MINUTE);
    expect(await remaining(member)).toBe(20);
    await ask(member, request);
    expect((await finish()).body).toMatchObject(UNAVAILABLE);
    expect(await remaining(member)).toBe(19);
  });

  test('is 20 a day, 200 with premium, and starts again at UTC midnight', async () => {
    const member = await api.signUp();
    for (let count = 0; count < 20; count++) await ask(member);
    expect((await bodyOf(send(member), 429)).code).toBe('quota_spent');
    expect(ollama.requests).toHaveLength(20);

    const receipt = { store: 'local', productId: 'premium_monthly', storeTransactionId: randomUUID() };
    const purchase = await bodyOf(member.post('/purchases', receipt), 201);
    const { resetsAt, ...reply } = await ask(member);
    expect(reply).toMatchObject({ limit: 200, remaining: 179 });
    await member.post(`/purchases/${purchase.id}/settle`, { outcome: 'lapsed' }).expect(200);

    expect(resetsAt).toMatch(/T00:00:00.000Z$/);
    api.travel(Date.parse(resetsAt) - api.now().getTime() - MINUTE);
    await api.runJob('assistant.prune');
    expect(await remaining(member)).toBe(0);
    api.travel(MINUTE);
    expect(await remaining(member)).toBe(20);
    api.travel(DAY);
    await api.runJob('assistant.prune');
    expect(await api.sql('SELECT FROM assistant_requests WHERE member_id = $1', [member.id])).toEqual([]);
  });
});

describe('the model’s settings', () => {
  const modelWith = (settings) => new LanguageModel(new Settings({ ...ollama.settings, ...settings }));
  const PROMPT = [{ role: 'user', content: 'Hello' }];

  test('a model that is too slow, or not installed, is unavailable', async () => {
    ollama.stall();
    await expect(modelWith({ ASSISTANT_TIMEOUT_SECONDS: '1' }).answer(PROMPT)).rejects.toMatchObject(
      UNAVAILABLE,
    );
    await expect(modelWith({ OLLAMA_MODEL: 'absent' }).answer(PROMPT)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('an answer that ran into the token limit ends in an ellipsis', async () => {
    ollama.respond = (response) => response.json(chatReply('First of all', { done_reason: 'length' }));
    expect(await modelWith({}).answer(PROMPT)).toBe('First of all…');
  });

  test('without a model the operator is told how to add one, and half a setting stops the start', () => {
    const model = modelWith({ OLLAMA_URL: '', OLLAMA_MODEL: '' });
    expect(model).toMatchObject({ isSetUp: false, summary: expect.stringContaining('set OLLAMA_URL') });
    expect(() => modelWith({ OLLAMA_URL: '' })).toThrow('must be set together');
    expect(() => modelWith({ OLLAMA_URL: 'http://me:secret@127.0.0.1' })).toThrow('must not hold');
  });
});
