import { expect } from './support';
import { bubble, directRoom, say, SLOWLY, test } from './support/chat';
import { listDeal } from './support/deals';

const MARKUP = '<img src=x id=planted>';
const HEBREW = 'שלום';
const EMOJI = '👩‍👩‍👧';
const LONG_WORD = 'W'.repeat(45);
const RIGHT_TO_LEFT_OVERRIDE = '\u202E';

const NAME = `${HEBREW} ${MARKUP}${'W'.repeat(20)}`;
const TITLE = `${MARKUP}${EMOJI}${LONG_WORD}`;
const RIGHT_TO_LEFT_LINE = 'مرحبا بالعالم!';
const BODY = `${MARKUP} ${EMOJI} ${LONG_WORD.repeat(4)}\n\n${RIGHT_TO_LEFT_LINE}`;

test.use({ viewport: { width: 360, height: 740 } });

const shown = (page, text) => page.getByText(text).filter({ visible: true }).last();

/** What reaches past the screen's edges, unless it is in a bar that scrolls sideways or a line that ends in an ellipsis. */
const overflowing = (page) =>
  page.evaluate(() => {
    const isHeld = (element) => {
      const { overflowX, overflowY, textOverflow, whiteSpace } = getComputedStyle(element);
      const isOneLine = textOverflow === 'ellipsis' && whiteSpace === 'nowrap';
      const holds = isOneLine || (overflowX === 'auto' && overflowY === 'hidden');
      return holds || (element.parentElement !== null && isHeld(element.parentElement));
    };
    const sticksOut = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
    const found = [];
    const walker = document.createTreeWalker(document.body);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const range = new Range();
      range.selectNode(node);
      const box = (node instanceof Element ? node : range).getBoundingClientRect();
      if (sticksOut(box) && !isHeld(node.parentElement)) found.push(node.textContent.slice(0, 60));
    }
    return found;
  });

/** Where some words of an element are drawn. */
const placeOf = (locator, words) =>
  locator.evaluate((element, sought) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(sought));
    const range = new Range();
    const start = walker.currentNode.data.indexOf(sought);
    range.setStart(walker.currentNode, start);
    range.setEnd(walker.currentNode, start + sought.length);
    const { left, right } = range.getBoundingClientRect();
    return { left, right };
  }, words);

async function doubleText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

async function expectHarmless(page, text) {
  await expect(shown(page, text)).toBeVisible();
  await expect(page.locator('#planted')).toHaveCount(0);
  await expect.poll(() => overflowing(page)).toEqual([]);
}

async function expectRightToLeft(page) {
  const line = shown(page, RIGHT_TO_LEFT_LINE);
  const [words, mark] = [await placeOf(line, 'مرحبا'), await placeOf(line, '!')];
  expect(words.right).toBeGreaterThan(330);
  expect(mark.right).toBeLessThan(words.left);
}

test('markup, emoji, right-to-left text and long words stay text and keep the layout', async ({
  page,
  newMember,
  openAs,
}) => {
  test.slow();
  const [author, reader] = await Promise.all([
    newMember({ displayName: NAME, role: 'founder' }),
    newMember({ isModerator: true }),
  ]);
  await author.api.post('/me/federation', { handle: 'hostile' });
  const post = await author.api.post('/posts', { body: BODY, industry: 'energy', federate: true });
  const project = await author.api.post('/projects', {
    title: TITLE + RIGHT_TO_LEFT_OVERRIDE,
    summary: BODY,
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor'],
    federate: true,
  });
  await author.api.post(`/projects/${project.id}/publish`);
  const deal = await listDeal(author, reader, { title: TITLE, description: BODY });
  await reader.api.post('/reports', { targetType: 'post', targetId: post.id, reason: BODY });
  const question = await reader.api.post('/posts', { body: 'Any news?', industry: 'energy' });
  await author.api.post(`/posts/${question.id}/comments`, { body: BODY });
  await reader.api.post('/chats/groups', { name: NAME, memberIds: [author.id] });

  // Through the history, since loading the app anew for each screen would take most of the time.
  const visit = async (path, header, text) => {
    await page.evaluate((link) => {
      history.pushState(null, '', link);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app${path}`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(header);
    await test.step(path, () => expectHarmless(page, text));
  };

  await openAs(reader, '/feed?page=all');
  await expectHarmless(page, TITLE);
  await visit('/projects', 'Projects', TITLE);
  await visit('/deals', 'Deals', TITLE);
  await visit('/projects?page=matches', 'Projects', /^· .*planted/);
  await visit('/chats', 'Chats', NAME);
  await visit('/moderation?page=reports', 'Moderation', BODY);
  await visit(`/members/${author.id}`, 'Member', NAME);
  for (const [path, header] of [
    [`/posts/${post.id}`, 'Post'],
    [`/projects/${project.id}`, 'Project'],
    [`/posts/${question.id}`, 'Post'],
    [`/deals/${deal.id}`, 'Deal'],
  ]) {
    await visit(path, header, RIGHT_TO_LEFT_LINE);
    await expectRightToLeft(page);
  }

  await visit('/notices', 'Notices', 'commented on your post');
  const notice = shown(page, 'commented on your post');
  await expect(notice).toHaveCSS('direction', 'ltr');

  await expect(async () => {
    await page.goto('/users/hostile');
    expect(await page.getByRole('article').count()).toBe(2);
  }).toPass();
  await expectHarmless(page, TITLE);
  await expect(page.getByRole('heading')).toHaveText(NAME);
  await expectRightToLeft(page);
  await page.getByRole('article').last().getByRole('link').first().click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await expectHarmless(page, MARKUP);
});

test("the browser's font size setting enlarges text, and a row keeps its author", async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember({ displayName: 'Margareta Holm', role: 'entrepreneur' });
  await member.api.post('/posts', { body: 'Who funds clinics?', industry: 'healthcare' });
  await doubleText(page);
  await openAs(member, '/feed?industry=healthcare');

  await expectHarmless(page, 'Who funds clinics?');
  await expect(shown(page, 'Who funds clinics?')).toHaveCSS('font-size', '32px');
  await expect(shown(page, 'Who funds clinics?')).toHaveCSS('line-height', '48px');
  const cutOff = await shown(page, 'Margareta Holm').evaluate((name) => name.scrollWidth - name.clientWidth);
  expect(cutOff).toBe(0);
});

test('a chat keeps such text inside its bubbles, at double size too', async ({
  page,
  newMember,
  enterRoom,
}) => {
  const [member, other] = await Promise.all([newMember(), newMember({ displayName: NAME })]);
  await doubleText(page);
  await enterRoom(member, await directRoom(member, other));
  await say(page, BODY);
  await expect(bubble(page, MARKUP)).toBeVisible(SLOWLY);
  await expectHarmless(page, RIGHT_TO_LEFT_LINE);
});
