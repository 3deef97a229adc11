import { StoryMatcher } from '../../facts/story-matcher';
import { canonicalLink } from '../reading/links';
import type { Entry } from '../reading/read-feed';
import { assess, NO_HINTS } from './assess';
import { dateInFeed, oldestFirst, StoryGrouper } from './grouping';
import { arrivalsOf } from './identity';

const CURATION = { hints: NO_HINTS, isMixed: true };

function reportsOf(entries: Entry[], feedId: string, now: Date) {
  return arrivalsOf(entries).map((arrival, position) => ({
    arrival,
    headline: arrival.headline,
    feedId,
    sourceId: arrival.publisher?.toLowerCase() ?? feedId,
    placedAt: dateInFeed(arrival.publishedAt, now, position),
    story: '',
    ...assess(arrival, CURATION),
  }));
}

/** What ingestion would make of each feed's entries, if each feed were a source and they arrived in date order. */
export function previewFeeds(feeds: Entry[][], now: Date) {
  const read = feeds.map((entries, feed) => ({ entries, reports: reportsOf(entries, `feed ${feed}`, now) }));
  const grouper = new StoryGrouper(new StoryMatcher());
  const numbers = new Map<string, string>();
  for (const report of read.flatMap(({ reports }) => reports).sort(oldestFirst)) {
    const { id } = grouper.add(report).story;
    report.story = numbers.get(id) ?? String(numbers.size + 1);
    numbers.set(id, report.story);
  }

  return read.map(({ entries, reports }) => {
    const byItem = new Map(reports.map((one) => [`${one.arrival.link} ${one.arrival.headline}`, one]));
    const byLink = new Map(reports.map((one) => [one.arrival.link, one]));
    return entries.map((entry) => {
      const link = canonicalLink(entry.url);
      const report = byItem.get(`${link} ${entry.headline}`);
      // An entry that the feed also lists in a later edit is no report of its own.
      const { tagging, facts, kept } = report ?? assess(entry, CURATION);
      const { reasons, ...tags } = tagging;
      return {
        url: entry.url,
        headline: entry.listedHeadline ?? entry.headline,
        shownHeadline: entry.headline,
        publisher: entry.publisher ?? null,
        summary: entry.summary,
        publishedAt: entry.publishedAt,
        ...tags,
        companies: facts.companies.map(({ name, mention }) => ({ name, mention })),
        event: facts.event,
        story: (report ?? byLink.get(link))?.story,
        kept,
      };
    });
  });
}
