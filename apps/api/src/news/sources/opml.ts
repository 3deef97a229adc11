import { NEWS_LIMITS } from '@investor-network/contract/news';
import { parseOpml, type Opml } from 'feedsmith';
import { invalid } from '../../common/errors';
import { documentOf, UnreadableFeed } from '../reading/document';
import { plainText } from '../reading/plain-text';

function feedsUnder(outlines: Opml.Outline<string>[] = []): { name: string; url: string }[] {
  return outlines.flatMap(({ title, text, xmlUrl: url, outlines: inner }) => {
    if (!url) return feedsUnder(inner);
    const name = plainText(title ?? text ?? URL.parse(url)?.hostname ?? url, NEWS_LIMITS.sourceName.max);
    return [{ name, url }, ...feedsUnder(inner)];
  });
}

function outlinesOf(file: Buffer) {
  try {
    return parseOpml(documentOf(file) as string).body?.outlines;
  } catch (error) {
    throw invalid(error instanceof UnreadableFeed ? error.message : 'This is not an OPML file', 'file');
  }
}

/** The feeds that a feed reader's export lists, from all its folders. */
export function readOpml(file: Buffer) {
  const feeds = feedsUnder(outlinesOf(file));
  if (feeds.length === 0) throw invalid('This OPML file lists no feeds', 'file');
  if (feeds.length > NEWS_LIMITS.opmlSources) {
    throw invalid(`An OPML file can list at most ${NEWS_LIMITS.opmlSources} feeds`, 'file');
  }
  return feeds;
}
