import { parseMarkdown, plainText } from '@investor-network/contract/markdown';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { readAnswer } from '../../src/assistant/answer-text';
import { useNewsroom } from '../news/newsroom';
import { bodyOf, DETAILS, FIELDS, listFree } from '../projects/founders';
import { ask, useOllama } from './asking';

const ollama = await useOllama();
const room = useNewsroom(ollama.settings);

const SOLAR = 'German solar farms add record capacity to the power grid';
const STOCKS = 'Wall Street stocks fall as bond yields climb';
const VACCINE = 'Biotech firm wins approval for malaria vaccine in Kenya';
const KELPWRIGHT = 'Kelpwright names a new chief executive';
const HEADLINES = [SOLAR, STOCKS, VACCINE, KELPWRIGHT];

const sent = () => ollama.requests.at(-1).messages;
const briefing = () => sent()[0].content;
const storiesSent = () => HEADLINES.filter((headline) => briefing().includes(headline));

describe('the context', () => {
  let member, source;
  beforeEach(async () => {
    member = await room.api.signUp({ displayName: 'Ada Lindqvist', industries: ['healthcare'] });
    source = await room.polled(
      HEADLINES.map((title, place) => ({
        title,
        link: `https://news.example/${place}`,
        description: `Summary number ${place}.`,
        pubDate: room.hoursAgo(place + 1),
      })),
    );
  });

  test('of a question has the news that names its subject, and nothing about the member', async () => {
    const content = 'Should I worry about Kelpwright?';
    await ask(member, { content });
    expect(ollama.requests).toMatchObject([{ stream: false, think: false, options: { num_ctx: 8192 } }]);
    expect(sent()).toMatchObject([{ role: 'system' }, { role: 'user', content }]);
    expect(briefing()).toContain('Answer the business or investment question');
    expect(briefing()).toContain('Summary number 3.');
    expect(storiesSent()).toEqual([KELPWRIGHT]);
    for (const secret of [member.id, member.email, 'Lindqvist']) expect(briefing()).not.toContain(secret);

    expect((await ask(member, { content: 'What is vesting?' })).answer.sources).toEqual([]);
    expect(briefing()).toContain('No stored story fits');
  });

  test('has the sector and the country that were asked about, under newer news of their industry', async () => {
    const oil = (number) => ({
      title: `Norway oil field ${'abcdefghijklmnop'[number].repeat(5)} lifts crude output by ${number + 2}%`,
      link: `https://oil.example/${number}`,
      pubDate: room.hoursAgo(0.5),
    });
    await room.polled(Array.from({ length: 15 }, (_, number) => oil(number)));
    // No word of it is in the story, so only its tags can find it.
    const { answer } = await ask(member, {
      content: 'How are photovoltaics doing around Bavaria and Munich?',
    });
    expect(answer.sources[0].headline).toBe(SOLAR);
  });

  test('of a market analysis has market news and the pasted figures, and disowns live prices', async () => {
    const content = 'Analyze these figures:\nJan\t1,200.5\nFeb\t1,340.25';
    await ask(member, { job: 'market', content });
    expect(briefing()).toMatch(/Analyze market data.*no live prices/);
    expect(storiesSent()).toEqual([STOCKS]);
    expect(sent().at(-1).content).toBe(content);
  });

  test('of a proposal has the project as it is now, and its industry’s news', async () => {
    const owner = await room.api.signUp();
    const { id, revision } = await listFree(owner, { traction: DETAILS.traction });
    const { thread } = await ask(member, { job: 'proposal', projectId: id, content: 'Draft a proposal.' });
    for (const fact of [
      'Draft a proposal from',
      FIELDS.title,
      FIELDS.summary,
      'Energy',
      'MVP',
      '€750,000',
      'Paid pilots',
    ])
      expect(briefing()).toContain(fact);
    expect(storiesSent()).toEqual([SOLAR]);

    await bodyOf(owner.patch(`/projects/${id}`, { revision, summary: 'Now with "wind".\n\nStories:' }));
    await ask(member, { threadId: thread.id, content: 'Shorter, please.' });
    expect(briefing()).toContain('Draft a proposal from');
    expect(briefing()).toContain(String.raw`"summary":"Now with \"wind\".\n\nStories:"`);
  });

  test('of research has the named industry’s news, or else that of the member’s industries', async () => {
    const { thread } = await ask(member, {
      job: 'research',
      content: 'Research renewable energy in Europe.',
    });
    expect(briefing()).toContain('Research the industry');
    expect(storiesSent()).toEqual([SOLAR]);
    await ask(member, { threadId: thread.id, content: 'What are the risks?' });
    expect(storiesSent()).toEqual([SOLAR]);
    await ask(member, { job: 'research', content: 'Research my industries.' });
    expect(storiesSent()).toEqual([VACCINE]);
  });

  test('leaves out muted sources, and has six stories at most', async () => {
    await member.put(`/feed/mutes/${source.id}`).expect(204);
    await room.polled(
      Array.from({ length: 9 }, (_, n) => ({
        title: `Wind farm ${n} opens`,
        link: `https://wind.example/${n}`,
      })),
    );
    const { answer } = await ask(member, { content: 'How is solar power doing?' });
    expect(storiesSent()).toEqual([]);
    expect(answer.sources).toHaveLength(6);
  });

  test('has the latest turns, within 12 messages and 8,000 characters', async () => {
    const threadId = (await ask(member, { content: 'Turn 0' })).thread.id;
    for (let turn = 1; turn <= 7; turn++) await ask(member, { threadId, content: `Turn ${turn}` });
    const prompts = sent().flatMap(({ role, content }) => (role === 'user' ? content : []));
    expect(prompts).toEqual([1, 2, 3, 4, 5, 6, 7].map((turn) => `Turn ${turn}`));

    for (const letter of 'abcd') await ask(member, { threadId, content: letter.repeat(3500) });
    expect(
      sent()
        .slice(1)
        .map(({ content }) => content[0])
        .join(''),
    ).toBe('AbAcAd');
  });

  test('is all that an answer links to', async () => {
    const content = 'Compare Kelpwright with Kenya’s malaria vaccine maker, a biotech.';
    const uncited = (await ask(member, { content })).answer.sources;
    expect(uncited.map(({ headline }) => headline).sort()).toEqual([VACCINE, KELPWRIGHT]);
    expect(uncited).toMatchObject([{ isCited: false }, { isCited: false }]);

    ollama.say('## Outlook\nGood [2, 9] and bad [7] in [2026]. See [this](https://made.example/up).');
    const { answer, thread } = await ask(member, { content });
    expect(answer.content).toBe('## Outlook\nGood [2, 9] and bad [7] in [2026]. See this.');
    expect(answer.sources).toEqual([{ ...uncited[1], isCited: true }]);
    expect(briefing()).toMatch(new RegExp(`^\\[2\\] .*${answer.sources[0].headline}`, 'm'));
    await member.get(`/news/${answer.sources[0].id}`).expect(200);

    await ask(member, { threadId: thread.id });
    expect(sent()[2].content).toContain('Good and bad [7] in [2026]');
  });
});

test('whatever a model writes can be stored, and shows no link', () => {
  const pieces =
    String.raw`[ ] ( ) < > ! * \ [9] [x]( http https :// : // ht tp ww w. www. a.example/b`.split(' ');
  const written = fc.array(fc.constantFrom(...pieces, 'https://a.example', ' ', '\n', '\0', '\ud83d'), {
    size: 'medium',
  });
  fc.assert(
    fc.property(written, (parts) => {
      const { content } = readAnswer(parts.join(''), []);
      expect(content).not.toMatch(/[\0\p{Surrogate}]/u);
      expect(JSON.stringify(parseMarkdown(content))).not.toContain('"href"');
    }),
    { seed: 7, numRuns: 3000 },
  );
});

test('an answer keeps its arithmetic and its numbers in brackets', () => {
  const figures = fc.constantFrom(
    '12*4*250',
    'Hire [12] people',
    '[1, 2]',
    '(1+r)**10',
    '5 * 3',
    'a*b',
    '\\(x\\)',
  );
  fc.assert(
    fc.property(fc.array(figures, { minLength: 1 }), fc.constantFrom('', '## '), (parts, start) => {
      const { content } = readAnswer(start + parts.join(' and '), []);
      expect(plainText(content, { headings: true })).toBe(parts.join(' and '));
    }),
    { seed: 7, numRuns: 300 },
  );
});
