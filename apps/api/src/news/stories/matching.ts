import { hash } from 'node:crypto';
import { canonicalLink } from '../reading/links';
import type { Entry } from '../reading/read-feed';
import { areNearIdentical, couldBeEdit, headlineForms, type HeadlineForms } from './headlines';

const HOUR = 3_600_000;
const SAME_STORY_WITHIN = 48 * HOUR;
/** A source that repeats its own headline a day later is running a column, not repeating a story. */
const SAME_SOURCE_WITHIN = 12 * HOUR;

/** An entry with what identifies it. */
export interface Arrival extends Entry {
  link: string;
  /** Some feeds send all their stories to one page. Such a link identifies nothing. */
  sharesLink: boolean;
  forms: HeadlineForms;
}

export interface KnownReport {
  sourceId: string;
  /** Null once pruned, as is `placedAt`. */
  storyId: string | null;
  placedAt: Date | null;
  guid: string | null;
  url: string;
  headline: string;
  publishedAt: Date | null;
}

function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

function addTo<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** A feed may list a story both before and after an edit. The later one stands. */
function withoutEarlierDraft(sameLink: Entry[]): Entry[] {
  const [first, second] = sameLink;
  if (!first || !second || sameLink.length > 2) return sameLink;
  if (new URL(first.url).hash !== new URL(second.url).hash) return sameLink;
  if (!couldBeEdit(first.headline, second.headline)) return sameLink;
  return Number(second.publishedAt) > Number(first.publishedAt) ? [second] : [first];
}

/** One reading of a feed. A guid that several entries have, or that only repeats the link, is dropped. */
export function arrivalsOf(entries: Entry[]): Arrival[] {
  const byGuid = groupBy(entries, (entry) => entry.guid);
  return [...groupBy(entries, (entry) => canonicalLink(entry.url))].flatMap(([link, sameLink]) =>
    withoutEarlierDraft(sameLink).map((entry, _, standing) => ({
      ...entry,
      guid: byGuid.get(entry.guid)?.length === 1 && entry.guid !== entry.url ? entry.guid : null,
      link,
      sharesLink: standing.length > 1,
      forms: headlineForms(entry.headline),
    })),
  );
}

/** 64-bit keys for the database's index. Two reports that could match always have one in common. */
export function lookupKeys(sourceId: string, { link, sharesLink, guid, headline, forms }: Arrival): string[] {
  const names = [sharesLink ? null : link, `${link} ${headline}`, guid && `${sourceId} ${guid}`, forms.whole];
  return [...new Set([...names, ...forms.shortened])].flatMap((name) =>
    name ? String(hash('sha1', name, 'buffer').readBigInt64BE()) : [],
  );
}

/** A standing address, such as /latest-rates, that now holds another story. */
function reusesLink(arrival: Arrival, earlier: KnownReport): boolean {
  if (!arrival.publishedAt || !earlier.publishedAt) return false;
  const isLater = arrival.publishedAt.getTime() - earlier.publishedAt.getTime() > SAME_STORY_WITHIN;
  return isLater && !couldBeEdit(arrival.headline, earlier.headline);
}

/** Pairs arrivals with the reports that their source gave earlier, the surest signs first. */
export function recognise<Report extends KnownReport>(arrivals: Arrival[], earlier: Report[]) {
  const byLink = groupBy(earlier, (report) => canonicalLink(report.url));
  const byGuid = groupBy(earlier, (report) => report.guid);
  const sameLink = (arrival: Arrival) => byLink.get(arrival.link) ?? [];
  const sameGuid = (arrival: Arrival) => (arrival.guid ? (byGuid.get(arrival.guid) ?? []) : []);
  const signs: ((arrival: Arrival) => Report[])[] = [
    (arrival) => sameLink(arrival).filter((report) => report.headline === arrival.headline),
    (arrival) => sameGuid(arrival).filter((report) => canonicalLink(report.url) === arrival.link),
    (arrival) =>
      arrival.sharesLink ? [] : sameLink(arrival).filter((report) => !reusesLink(arrival, report)),
    // Some feeds number their guids by position, so a guid alone is not believed.
    (arrival) => sameGuid(arrival).filter((report) => couldBeEdit(report.headline, arrival.headline)),
  ];

  const pairs = new Map<Arrival, Report>();
  const taken = new Set<Report>();
  for (const sign of signs) {
    for (const arrival of arrivals) {
      const report = pairs.has(arrival) ? undefined : sign(arrival).find((one) => !taken.has(one));
      if (!report) continue;
      pairs.set(arrival, report);
      taken.add(report);
    }
  }
  return pairs;
}

interface Story {
  id: string;
  placedAt: Date;
}

interface Telling {
  story: Story;
  sourceId: string;
  forms: HeadlineForms;
}

/** Finds the story that a source's new report belongs to. */
export class StoryFinder {
  private readonly byLink = new Map<string, Telling[]>();
  private readonly byForm = new Map<string | null, Telling[]>();

  constructor(
    private readonly sourceId: string,
    known: KnownReport[],
  ) {
    for (const { storyId, placedAt, sourceId, url, headline } of known) {
      if (!storyId || !placedAt) continue;
      this.index(canonicalLink(url), {
        story: { id: storyId, placedAt },
        sourceId,
        forms: headlineForms(headline),
      });
    }
  }

  add({ link, forms }: Arrival, story: Story): void {
    this.index(link, { story, sourceId: this.sourceId, forms });
  }

  find({ link, sharesLink, forms }: Arrival, placedAt: Date): Story | undefined {
    const isOwn = (telling: Telling) => telling.sourceId === this.sourceId;
    const linked = sharesLink ? [] : (this.byLink.get(link) ?? []);
    if (linked[0] && !linked.some(isOwn)) return linked[0].story;

    const alike = [forms.whole, ...forms.shortened]
      .flatMap((form) => this.byForm.get(form) ?? [])
      .filter((telling) => areNearIdentical(telling.forms, forms));
    const ownStories = new Set(alike.filter(isOwn).map(({ story }) => story.id));
    // Measured from the story, not from its latest report, so that a recurring headline cannot chain on for ever.
    const distance = (story: Story) => Math.abs(story.placedAt.getTime() - placedAt.getTime());
    return alike
      .map(({ story }) => story)
      .filter(
        (story) => distance(story) <= (ownStories.has(story.id) ? SAME_SOURCE_WITHIN : SAME_STORY_WITHIN),
      )
      .sort((a, b) => distance(a) - distance(b))[0];
  }

  private index(link: string, telling: Telling): void {
    addTo(this.byLink, link, telling);
    for (const form of [telling.forms.whole, ...telling.forms.shortened]) {
      if (form) addTo(this.byForm, form, telling);
    }
  }
}

/**
 * The earlier of an item's date and now. What a new source lists without a believable date is its backlog, and
 * goes a day back and an hour apart, in the feed's order.
 */
export function placeInTime(publishedAt: Date | null, now: Date, backlogPosition: number | null): Date {
  if (publishedAt && publishedAt <= now) return publishedAt;
  const isBelievable = publishedAt && publishedAt.getTime() - now.getTime() < 24 * HOUR;
  return isBelievable || backlogPosition === null
    ? now
    : new Date(now.getTime() - (24 + backlogPosition) * HOUR);
}
