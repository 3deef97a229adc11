import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const MINUTE = 60_000;

/** Stores stories as a poll of the source would. The first is the newest, unless `minutesAgo` says otherwise. */
export async function importNews(server, source, stories) {
  const items = stories.map((story, position) => {
    const {
      headline,
      summary = '',
      minutesAgo = position + 1,
      url,
      image,
    } = story.headline ? story : { headline: story };
    const id = randomUUID();
    return {
      id,
      url: url ?? `https://news.example/${id}`,
      title: headline,
      content_text: summary,
      image,
      date_published: new Date(Date.now() - minutesAgo * MINUTE).toISOString(),
    };
  });
  const file = join(server.dataDir, `${randomUUID()}.json`);
  await writeFile(
    file,
    JSON.stringify({ version: 'https://jsonfeed.org/version/1.1', title: source, items }),
  );
  await server.cli('news', 'import', '--source', source, file);
}

/** "Solar farm 1 …", "Solar farm 2 …": headlines that differ in a figure are separate stories. */
export const numbered = (count, headline) => Array.from({ length: count }, (_, index) => headline(index + 1));

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const rowOf = (page, text) => page.getByRole('article').filter({ hasText: text });

/** The text of the mounted rows from top to bottom. Recycled rows are in no order in the document. */
export const shownRows = (page) =>
  page.getByRole('article').evaluateAll((rows) =>
    rows
      .map((row) => ({ top: row.getBoundingClientRect().top, text: row.innerText }))
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text),
  );

/** Scrolls the feed's list and lets it draw. */
export const scrollList = (page, by) =>
  page
    .getByRole('article')
    .first()
    .evaluate(async (row, distance) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += distance;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }, by);

/** Scrolls down until the row with this text is mounted. Resolves to the most rows that were mounted at once. */
export async function scrollUntil(page, text, step = 1500) {
  let most = 0;
  while ((await rowOf(page, text).count()) === 0) {
    await scrollList(page, step);
    most = Math.max(most, await page.locator('article').count());
  }
  return most;
}

/** Opens the filter and flips the named choices, each found through its box. */
export async function choose(page, ...names) {
  await page.getByRole('button', { name: /^Industry/ }).click();
  const box = page.getByRole('searchbox', { name: 'Sector, country or company' });
  for (const name of names) {
    await box.fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}( \\d+)?$`) }).click();
  }
  await box.fill('');
}

export const showResults = (page) => button(page, /^Show (results|\d+ (from this week|saved))$/);

export async function filterBy(page, ...names) {
  await choose(page, ...names);
  await showResults(page).click();
}

export const tab = (page, name) => page.getByRole('tab', { name, exact: typeof name === 'string' });

export const expectRows = (page, ...texts) =>
  expect.poll(() => shownRows(page)).toEqual(texts.map((text) => expect.stringContaining(text)));

/** In a form's field of tags. */
export async function chooseTag(page, field, tag) {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await page.getByRole('searchbox').fill(tag);
  await page.getByRole('checkbox', { name: tag, exact: true }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}
