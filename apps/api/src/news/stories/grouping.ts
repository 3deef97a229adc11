// Which story a new report belongs to. Ingestion and `news preview` both use this.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '../../common/clock';
import type { Report, Story, StoryMatcher } from '../../facts/story-matcher';
import { canonicalLink } from '../reading/links';
import { addTo, groupBy, reusesLink, type Arrival, type EarlierReport } from './identity';

/** A report that has a story, and may have the link of a new one. */
export type GroupedReport = EarlierReport & { sourceId: string; story: Story };

export interface NewReport extends Report {
  arrival: Arrival;
  /** The source whose feed lists it. `sourceId` differs for an aggregator's item: there it is the publisher. */
  feedId: string;
  placedAt: Date;
}

/**
 * A report's date in the feed: the earlier of its own and now. What a new source lists without a believable date is
 * its backlog, and goes a day back and an hour apart, in the feed's order.
 */
export function dateInFeed(publishedAt: Date | null, now: Date, backlogPosition: number | null): Date {
  if (publishedAt && publishedAt <= now) return publishedAt;
  const isBelievable = publishedAt && publishedAt.getTime() - now.getTime() < DAY;
  return isBelievable || backlogPosition === null
    ? now
    : new Date(now.getTime() - DAY - backlogPosition * HOUR);
}

export const oldestFirst = (a: NewReport, b: NewReport) => a.placedAt.getTime() - b.placedAt.getTime();

export class StoryGrouper {
  private readonly byLink: Map<string, GroupedReport[]>;

  constructor(
    private readonly matcher: Pick<StoryMatcher, 'add' | 'find'>,
    earlier: GroupedReport[] = [],
  ) {
    this.byLink = groupBy(earlier, ({ url }) => canonicalLink(url));
  }

  /** Puts a report into the story with its link, else the one that its headline tells, else a new one. */
  add(report: NewReport): { story: Story; startsStory: boolean } {
    const { arrival, feedId, placedAt } = report;
    const found = this.withLinkOf(report) ?? this.matcher.find(report, placedAt);
    const story = found ?? { id: randomUUID(), placedAt };
    this.matcher.add(report, story);
    addTo(this.byLink, arrival.link, { ...arrival, sourceId: feedId, story });
    return { story, startsStory: !found };
  }

  /** A feed that gives a link a second time uses it for more than one story. */
  private withLinkOf({ arrival, feedId }: NewReport): Story | undefined {
    const linked = arrival.sharesLink ? [] : (this.byLink.get(arrival.link) ?? []);
    if (linked.some(({ sourceId }) => sourceId === feedId)) return undefined;
    return linked.find((earlier) => !reusesLink(arrival, earlier))?.story;
  }
}
