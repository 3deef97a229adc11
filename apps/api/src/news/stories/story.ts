// A story is worked out from its reports and a moderator's corrections, and never stored as a whole.
import type { NewsEvent } from '@investor-network/contract/events';
import type { FeedCompany, NewsCard } from '@investor-network/contract/feed';
import type { TagReason } from '@investor-network/contract/tagging';
import { industryOf, regionOf, withParents, type FineTags } from '@investor-network/contract/vocabulary';
import { companyKey } from '../../facts/company-key';
import type { IndexedNews } from '../../feed/index-item';
import type { StoredFacts, StoredTagging, StoredTags } from './assess';

const LISTS = ['industries', 'sectors', 'regions', 'countries', 'topics'] as const;
const TOPIC_OF = { funding: 'funding', acquisition: 'mergers-acquisitions' } as const;
/** For showing. A follow matches every company of every report. */
const MOST_COMPANIES = 8;

export interface StoredReport {
  id: string;
  card: NewsCard;
  publishedAt: string;
  tagging: StoredTagging;
  facts: StoredFacts;
}

export interface StoredStory {
  id: string;
  placedAt: Date;
  correctedTags: StoredTags | null;
  isEventCorrected: boolean;
  correctedEvent: NewsEvent | null;
  /** In the order of their arrival. */
  reports: StoredReport[];
}

/** The first of those with the same key. */
function distinct<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

/** Those of all reports, so that a filter which would find any of them finds the story. */
function tagsOf({ reports, correctedTags, correctedEvent }: StoredStory): FineTags {
  const inReports = <List extends keyof FineTags>(list: List) =>
    [...new Set(reports.flatMap(({ tagging }): string[] => tagging[list] ?? []))] as FineTags[List];
  const [sectors, countries] = [inReports('sectors'), inReports('countries')];
  if (correctedTags) {
    const { industries, regions } = correctedTags;
    return withParents({
      sectors: sectors.filter((sector) => industries.includes(industryOf(sector))),
      countries: countries.filter((country) => regions.includes(regionOf(country))),
      ...correctedTags,
    });
  }
  const topics = new Set(inReports('topics'));
  if (correctedEvent) topics.add(TOPIC_OF[correctedEvent.type]);
  return {
    industries: inReports('industries'),
    sectors,
    regions: inReports('regions'),
    countries,
    topics: [...topics],
  };
}

/** A report's own words explain a tag better than its source's hint does. */
export function reasonsFor(tags: FineTags, { reports }: StoredStory): TagReason[] {
  const given = reports.flatMap(({ tagging }) => tagging.reasons);
  return LISTS.flatMap((facet) =>
    tags[facet].map((tag): TagReason => {
      const reasons = given.filter((reason) => reason.tag === tag);
      const best = reasons.find(({ basis }) => basis !== 'source') ?? reasons[0];
      return best ?? { facet, tag, basis: 'moderator', evidence: [] };
    }),
  );
}

export const partiesOf = (event: NewsEvent) =>
  event.type === 'funding' ? [event.company] : [event.buyer, event.target];

/** The first that a report states. Later reports of the same event supply the figures that it left out. */
function reportedEvent(reports: StoredReport[]): NewsEvent | null {
  const events = reports.flatMap(({ facts }) => facts.event ?? []);
  const [first] = events;
  if (!first || events.length === 1) return first ?? null;
  const keyOf = (event: NewsEvent) => partiesOf(event).map(companyKey).join(' ');
  const same = events.filter((event) => keyOf(event) === keyOf(first));
  const { amount, currency } = same.find((event) => event.amount !== null) ?? first;
  if (first.type === 'acquisition') return { ...first, amount, currency };
  const [round = null] = same.flatMap((event) => (event.type === 'funding' && event.round) || []);
  return { ...first, amount, currency, round };
}

function companiesOf({ reports, correctedEvent }: StoredStory): FeedCompany[] {
  const named = correctedEvent ? partiesOf(correctedEvent) : [];
  const companies = [
    ...named.map((name) => ({ name, mention: name, key: companyKey(name) })),
    ...reports.flatMap(({ facts }) => facts.companies),
  ];
  return distinct(companies, ({ key }) => key).slice(0, MOST_COMPANIES);
}

/** What a story says, whichever of its reports a member sees. */
export function summarise(story: StoredStory) {
  return {
    tags: tagsOf(story),
    companies: companiesOf(story),
    event: story.isEventCorrected ? story.correctedEvent : reportedEvent(story.reports),
  };
}

export function toIndexItem(story: StoredStory): IndexedNews {
  const { tags, companies, event } = summarise(story);
  const cards = story.reports.map(({ card }) => card);
  return {
    kind: 'news',
    id: story.id,
    publishedAt: story.placedAt,
    ...tags,
    companies,
    event,
    cards: distinct(cards, ({ source }) => source.id),
    // Many sources carry one wire's text unchanged.
    text: [...new Set(cards.flatMap(({ headline, summary }) => [headline, summary]))].join('\n'),
    nameKeys: story.reports.flatMap(({ facts }) => facts.nameKeys),
  };
}
