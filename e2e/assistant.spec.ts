import { chatReply, startOllama } from '../apps/api/test/assistant/ollama-server';
import { expect, expectAccessible, stayWithinOneDay, test as withoutModel } from './support';
import { button, importNews } from './support/feed';

const test = withoutModel.extend({
  ollama: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const ollama = await startOllama();
      await use(ollama);
      ollama.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: ({ ollama }, use) => use(ollama.settings),
  freshOllama: [({ ollama }, use) => use(ollama.reset()), { auto: true }],
});

// The quota starts afresh at midnight.
test.beforeEach(() => stayWithinOneDay());

const field = (page) => page.getByRole('textbox', { name: 'Ask the assistant' });

async function send(page, prompt) {
  await field(page).fill(prompt);
  await button(page, 'Send').click();
}

/** As if the member had already had this many answers today. */
const useUp = (server, member, count) =>
  server.sql(
    `INSERT INTO assistant_requests (member_id, day, request_key)
     SELECT $1, (now() AT TIME ZONE 'UTC')::date, n FROM generate_series(1, $2::int) n`,
    [member.id, count],
  );

test('acceptance 7: request 21 shows the upsell and is not sent', async ({
  page,
  server,
  ollama,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  for (let count = 1; count < 20; count++)
    await member.api.post('/assistant/messages', { content: `Question ${count}` });
  await openAs(member, '/assistant/new');
  await expect(page.getByText('1 of 20 requests left today')).toBeVisible();
  await send(page, 'Question 20');
  await expect(page.getByRole('article')).toContainText('An answer.');
  await expect(page.getByText('0 of 20 requests left today')).toBeVisible();

  const sent = [];
  page.on('request', (request) => request.url().endsWith('/assistant/messages') && sent.push(request));
  await send(page, 'Question 21');
  const upsell = page.getByRole('dialog', { name: 'No requests left today' });
  await expect(upsell).toContainText('Premium gives you 200 requests a day');
  await expectAccessible(page);
  await button(upsell, 'Go premium').click();
  await expect(page.getByText('200 assistant requests a day, up from 20')).toBeVisible();

  await useUp(server, member, 180);
  await button(page, /^Subscribe for .* a month/).click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('0 of 200 requests left today')).toBeVisible();
  await expect(field(page)).toHaveValue('Question 21');
  await button(page, 'Send').click();
  await expect(page.getByText(/^Your requests reset on/)).toHaveCount(2);
  await expect(button(page, 'Go premium')).toBeHidden();
  expect(sent).toEqual([]);
  expect(ollama.requests).toHaveLength(20);
});

test('a long conversation opens at its newest prompt, and keeps the place when earlier messages load', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  let thread;
  for (let count = 1; count <= 19; count++) {
    const prompt = { threadId: thread?.id, content: `Question ${count}` };
    ({ thread } = await member.api.post('/assistant/messages', prompt));
  }
  const question = (count) => page.getByText(`Question ${count}`, { exact: true });
  await openAs(member, `/assistant/${thread.id}`);
  await expect(question(19)).toBeInViewport();

  await button(page, 'Earlier messages').click();
  await expect(question(1)).toBeAttached();
  await expect(question(1)).not.toBeInViewport();
  await expect(question(10)).toBeInViewport();
});

test('a starter’s answer links its news, a failure keeps the prompt, and the conversation can be deleted', async ({
  page,
  server,
  ollama,
  newMember,
  openAs,
}) => {
  const headline = 'Solar farms add record capacity to the power grid';
  await importNews(server, 'Grid Letter', [headline]);
  await openAs(await newMember(), '/feed');
  await button(page, 'Assistant').click();
  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
  await button(page, 'New conversation').click();
  await button(page, /^Research an industry/).click();
  await expect(field(page)).toHaveValue(/^Research the energy industry/);
  await expectAccessible(page);

  ollama.say('## Outlook\nCapacity is **growing** [1].\n- Grids are the limit');
  await button(page, 'Send').click();
  const answer = page.getByRole('article').filter({ hasText: 'Capacity is growing [1].' });
  await expect(answer).toContainText('not financial advice');
  await expectAccessible(page);
  await answer.getByRole('link', { name: `[1] ${headline}` }).click();
  await expect(page.getByRole('heading', { name: headline })).toBeVisible();
  await button(page, 'Back').click();

  const waiting = ollama.stall();
  await send(page, 'And wind?');
  await expect(page.getByText('Writing an answer')).toBeInViewport();
  await expect.poll(() => waiting.length).toBe(1);
  waiting[0].status(500).json({ error: 'out of memory' });
  await expect(page.getByText('Assistant unavailable, try again')).toBeVisible();
  await expect(field(page)).toHaveValue('And wind?');

  // This time the answer is made, and lost on its way back.
  ollama.say('Wind is steady.');
  await page.route('**/assistant/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send').click();
  await page
    .getByRole('alert')
    .filter({ hasNotText: 'Offline' })
    .getByRole('button', { name: 'Try again' })
    .last()
    .click();
  await expect(page.getByText('Wind is steady.')).toBeInViewport();
  await expect(field(page)).toHaveValue('');
  expect(ollama.requests).toHaveLength(3);

  await button(page, 'Back').click();
  await expect(page.getByText('18 of 20 requests left today')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Delete the conversation Research the energy/).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
});

test('a project is attached from its menu, or chosen for a proposal', async ({
  page,
  ollama,
  newMember,
  openAs,
}) => {
  const [owner, member] = [await newMember(), await newMember()];
  const fields = { summary: 'No diesel.', industry: 'energy', region: 'europe', stage: 'mvp' };
  const { id } = await owner.api.post('/projects', { ...fields, title: 'Tidal pumps' });
  await owner.api.post(`/projects/${id}/publish`);
  await member.api.post('/projects', { ...fields, title: 'Kelp dryers' });
  const briefing = () => ollama.requests.at(-1).messages[0].content;

  await openAs(member, `/projects/${id}`);
  await button(page, 'More options').click();
  await button(page, 'Ask the assistant').click();
  await send(page, 'What are the risks?');
  await expect(page.getByRole('article')).toContainText('An answer.');
  expect(briefing()).toContain('Tidal pumps');
  await page.reload();
  await button(page, 'Remove the project Tidal pumps').click();
  await send(page, 'And in general?');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(briefing()).toContain('No project is attached');

  await member.api.put(`/feed/saves/${id}`);
  await page.goto('/app/assistant/new');
  await button(page, /^Draft a proposal/).click();
  await expect(button(page, 'Tidal pumps')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Kelp dryers').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText('An answer.');
  expect(briefing()).toMatch(/Draft a proposal from.*Kelp dryers/s);
});

withoutModel(
  'without a model, start-up and the screen say so',
  async ({ page, server, newMember, openAs }) => {
    const member = await newMember();
    await expect.poll(server.log).toMatch(/Assistant: +off.*OLLAMA_URL/);
    await expect(member.api.post('/assistant/messages', { content: 'Hello' })).rejects.toThrow('503');
    await openAs(member, '/assistant');
    await expect(page.getByText('this server has no language model yet')).toBeVisible();
    await expect(button(page, 'New conversation')).toBeDisabled();
  },
);

test('a question under way shows as such after leaving, and its answer keeps the next draft', async ({
  page,
  ollama,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/assistant');
  const waiting = ollama.stall();
  const reopen = async () => {
    await page.goBack();
    await button(page, 'New conversation').click();
  };
  await button(page, 'New conversation').click();
  await send(page, 'What is the payroll?');
  await expect.poll(() => waiting).toHaveLength(1);
  await reopen();
  await expect(page.getByText('What is the payroll?')).toBeVisible();
  await expect(field(page)).toHaveValue('');
  waiting[0].json(chatReply('Hire [12] people: 12*4*250'));
  await expect(page.getByRole('article')).toContainText('Hire [12] people: 12*4*250');

  await reopen();
  await send(page, 'And the rent?');
  await expect.poll(() => waiting).toHaveLength(2);
  await reopen();
  await field(page).fill('And the tax?');
  waiting[1].json(chatReply('Low.'));
  await expect(page.getByText('18 of 20 requests left today').last()).toBeVisible();
  await page.reload();
  await expect(field(page)).toHaveValue('And the tax?');
});
