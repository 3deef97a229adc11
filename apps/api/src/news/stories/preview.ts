import { StoryMatcher } from '../../facts/story-matcher';
import type { Entry } from '../reading/read-feed';
import { placeInTime } from './matching';
import { assess, NO_HINTS } from './tags';

/** What ingestion would make of each feed's entries, if each feed were a source and they arrived in date order. */
export function previewFeeds(feeds: Entry[][], now: Date) {
  const assessed = feeds.map((entries, feed) =>
    entries.map((entry, position) => ({
      entry,
      sourceId: `${feed} ${entry.publisher ?? ''}`,
      placedAt: placeInTime(entry.publishedAt, now, position),
      story: '',
      ...assess(entry, { hints: NO_HINTS, isMixed: true }),
    })),
  );

  const matcher = new StoryMatcher();
  let stories = 0;
  for (const item of assessed.flat().sort((a, b) => a.placedAt.getTime() - b.placedAt.getTime())) {
    const report = { signature: item.facts.signature, sourceId: item.sourceId };
    const story = matcher.find(report, item.placedAt) ?? { id: String(++stories), placedAt: item.placedAt };
    matcher.add(report, story);
    item.story = story.id;
  }

  return assessed.map((items) =>
    items.map(({ entry, tagging: { reasons, ...tags }, facts, kept, story }) => ({
      url: entry.url,
      headline: entry.listedHeadline ?? entry.headline,
      shownHeadline: entry.headline,
      publisher: entry.publisher ?? null,
      summary: entry.summary,
      publishedAt: entry.publishedAt,
      ...tags,
      companies: facts.companies.map(({ name, mention }) => ({ name, mention })),
      event: facts.event,
      story,
      kept,
    })),
  );
}
