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
// Only with an address in it: `[12](3 + 4)` is arithmetic.
const LINK = /!?\[([^[\]\n]*)\]\((?:https?:|www\.)[^()\n]*\)/gi;
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** A model can invent an address, or be talked into one by a story or a project. So none that it writes is a link. */
function withoutLinks(text: string): string {
  const plain = text.replaceAll('](', '] (').replace(/https?:\/\/|www\./gi, '');
  return plain === text ? text : withoutLinks(plain);
}

const numbersIn = (list = '') => list.split(',').map(Number);

/** An earlier answer's citations would point at other stories in a new list. Other numbers in brackets stay. */
export function withoutCitations({ content, sources }: Answer): string {
  const isCited = (number: number) => sources.some((source) => source.isCited && source.number === number);
  return content.replace(CITATION, (written, list: string) => (numbersIn(list).some(isCited) ? '' : written));
}

/** What the model wrote, as the app's Markdown, with the stories that it cites or else all that it was given. */
export function readAnswer(written: string, news: FeedNews[]): Answer {
  const content = excerpt(written.replace(UNSTORABLE, ''), LONGEST_ANSWER).replace(
    LINK,
    (_, label: string) => (/^\d+$/.test(label) ? `[${label}]` : label),
  );
  const cited = new Set(
    [...content.matchAll(CITATION)]
      .flatMap(([, list]) => numbersIn(list))
      .filter((number) => news[number - 1]),
  );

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
