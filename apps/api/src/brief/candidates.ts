import { NO_FILTER, withInterests } from '@investor-network/contract/feed-filter';
import { facetCondition, filterCondition, tagTerm } from '@investor-network/contract/feed-terms';
import { allOf, ALWAYS, type Condition } from '@investor-network/contract/search-condition';
import { DAY } from '../common/clock';
import type { MemberArrivals } from '../feed/counts/arrivals';
import type { CountedItem } from '../feed/counts/item-set';
import { companyCondition } from '../feed/feed-scopes';
import { wholeFilter } from '../feed/feed-views';
import { FUNDING_TERM } from '../feed/index-row';
import { interleave, type BriefPick } from './picks';
import type { Reader } from './readers';

/** Older news and posts are left out, however long the member has been away. A project counts while it is live. */
export const OLDEST = 7 * DAY;

const NEWS = { term: tagTerm('kinds', 'news') };
const FUNDING = { term: FUNDING_TERM };

/** The arrivals that one brief chooses from. */
export interface BriefWindow {
  sinceMarker: number;
  madeAt: Date;
}

const isFresh = (item: CountedItem, { madeAt }: BriefWindow) =>
  item.expiresAt !== null || item.publishedAt > madeAt.getTime() - OLDEST;

export const itemsIn = (window: BriefWindow, arrived: MemberArrivals, condition: Condition = ALWAYS) =>
  arrived.since(window.sinceMarker, condition).filter((item) => isFresh(item, window));

/** A story has an origin for each source that carries it. */
const mostReportedFirst = (one: CountedItem, other: CountedItem) =>
  other.originIds.length - one.originIds.length ||
  other.publishedAt - one.publishedAt ||
  Number(one.id > other.id) - Number(one.id < other.id);

/** Takes the companies in turn. Last come stories of the previous brief's time, to which a later report may have added one. */
function ofCompanies(
  { follows }: Reader,
  window: BriefWindow,
  previous: BriefWindow | undefined,
  arrived: MemberArrivals,
): BriefPick[] {
  const both = { madeAt: window.madeAt, sinceMarker: (previous ?? window).sinceMarker };
  const isNew = ({ arrival }: CountedItem) => arrival > window.sinceMarker;
  const wasJoined = (item: CountedItem) => !isNew(item) && item.originIds.length > 1;
  const followedIn = new Map<string, string[]>();
  const byCompany = follows.map((follow) => {
    const items = itemsIn(both, arrived, companyCondition({ companies: [follow] })).sort(mostReportedFirst);
    for (const { id } of items) followedIn.set(id, [...(followedIn.get(id) ?? []), follow.name]);
    return items;
  });
  const ordered = [isNew, wasJoined].flatMap((test) =>
    interleave(byCompany.map((items) => items.filter(test))),
  );
  return ordered.map(({ id }) => ({
    id,
    section: 'companies',
    followed: followedIn.get(id),
  }));
}

/** All that could be in a member's brief, in the order that `choosePicks` takes. An item may come several times. */
export function candidatesOf(
  reader: Reader,
  window: BriefWindow,
  previous: BriefWindow | undefined,
  arrived: MemberArrivals,
): BriefPick[] {
  const ranked = (...conditions: Condition[]) =>
    itemsIn(window, arrived, allOf(conditions)).sort(mostReportedFirst);

  const profile = withInterests(NO_FILTER, reader.interests);
  const interests = [
    ...reader.views.map(({ name, filter }) => ({
      view: name,
      condition: filterCondition(wholeFilter(filter)),
    })),
    { view: undefined, condition: filterCondition(profile) },
  ];
  // A story is named after the first view that has it.
  const ofInterest = (section: BriefPick['section'], kind: Condition) =>
    interests
      .flatMap(({ view, condition }) =>
        itemsIn(window, arrived, allOf([kind, condition])).map((item) => ({ item, view })),
      )
      .sort((one, other) => mostReportedFirst(one.item, other.item))
      .map(({ item, view }): BriefPick => ({ id: item.id, section, view }));
  // A round's headline often names no country, so those of the member's industries anywhere come next.
  const otherRounds = ranked(FUNDING, facetCondition(profile, 'industries')).map(({ id }): BriefPick => ({
    id,
    section: 'raised',
  }));

  const projects = reader.fittingProjectIds.flatMap((id): BriefPick[] => {
    const slot = arrived.items.slotOf(id);
    const item = slot === undefined ? undefined : arrived.items.at(slot);
    return item && item.arrival > window.sinceMarker && arrived.isShown(item)
      ? [{ id, section: 'projects' }]
      : [];
  });

  return [
    ...ofCompanies(reader, window, previous, arrived),
    ...ofInterest('raised', FUNDING),
    ...otherRounds,
    ...ofInterest('stories', NEWS),
    ...projects,
  ];
}
