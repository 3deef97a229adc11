import type { AnswerSource } from '@investor-network/contract/assistant';
import type { FeedNews } from '@investor-network/contract/feed';
import { excerpt } from '@investor-network/contract/markdown';

export interface Answer {
  content: string;
  sources: AnswerSource[];
}

/** Well above what the model's token limit lets it write. */
const LONGEST_ANSWER = 12_000;

const CITATION = / ?\[(\d{1,2}(?:, ?\d{1,2})*)\]/g;
const LINK = /!?\[([^[\]\n]*)\]\([^()\n]*\)/g;
const HEADING = /^#{1,6} +(.+)$/gm;
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** A model can invent an address, or be talked into one by a story or a project. So none that it writes is a link. */
function withoutLinks(text: string): string {
  const plain = text.replaceAll('](', '] (').replace(/https?:\/\/|www\./gi, '');
  return plain === text ? text : withoutLinks(plain);
}

/** An earlier answer's numbers would point at other stories in a new list. */
export const withoutCitations = (text: string) => text.replace(CITATION, '');

/** What the model wrote, as the app's Markdown, with the stories that it cites or else all that it was given. */
export function readAnswer(written: string, news: FeedNews[]): Answer {
  const cited = new Set<number>();
  const content = excerpt(written.replace(UNSTORABLE, ''), LONGEST_ANSWER)
    .replace(HEADING, (_, title: string) => `**${title.replaceAll('*', '').trim()}**`)
    .replace(LINK, (_, label: string) => (/^\d+$/.test(label) ? `[${label}]` : label))
    .replace(CITATION, (_, list: string) => {
      const known = list
        .split(',')
        .map(Number)
        .filter((number) => news[number - 1]);
      for (const number of known) cited.add(number);
      return known.map((number) => ` [${number}]`).join('');
    });

  const given = news.map(({ id, headline, source, publishedAt, isSample }, position) => ({
    number: position + 1,
    id,
    headline,
    sourceName: source.name,
    publishedAt,
    isSample,
    isCited: cited.has(position + 1),
  }));
  return {
    content: withoutLinks(content).trim(),
    sources: cited.size > 0 ? given.filter(({ isCited }) => isCited) : given,
  };
}
