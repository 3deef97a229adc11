import { BRIEF_SECTIONS, type Brief, type BriefSection } from '@investor-network/contract/brief';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { inSlices } from '../common/in-slices';
import { Arrivals, type MemberArrivals } from '../feed/counts/arrivals';
import { FeedReader } from '../feed/feed-reader';
import { candidatesOf, itemsIn } from './candidates';
import { Editions, type Edition } from './editions';
import { lastTimeOf } from './local-day';
import { choosePicks } from './picks';
import { Readers, type Reader } from './readers';

/** Not midnight, or a late reader would use up the morning's brief. */
const NEW_DAY_HOUR = 4;

/** A brief that was sent lasts until the member's next hour, and one that was only opened until the next morning. */
function isCurrent({ madeAt, sentAt }: Edition, { hour, zone }: Reader, now: Date): boolean {
  return sentAt ? sentAt >= lastTimeOf(hour, zone, now) : madeAt >= lastTimeOf(NEW_DAY_HOUR, zone, now);
}

function editionOf(reader: Reader, latest: Edition[], arrived: MemberArrivals, now: Date): Edition {
  const [last] = latest;
  const current = last && isCurrent(last, reader, now) ? last : undefined;
  if (current?.sentAt) return current;
  const earlier = latest.filter((edition) => edition !== current);
  const [previous] = earlier;
  const edition = current ?? {
    memberId: reader.id,
    number: (previous?.number ?? 0) + 1,
    since: previous?.madeAt ?? null,
    sinceMarker: previous?.marker ?? 0,
    madeAt: now,
    marker: arrived.marker,
    picks: [],
    sentAt: null,
  };
  // An earlier brief may have taken in items that arrived after its marker.
  const told = new Set(earlier.flatMap(({ picks }) => picks.map(({ id }) => id)));
  const candidates = candidatesOf(reader, edition, previous, arrived).filter(({ id }) => !told.has(id));
  return { ...edition, picks: choosePicks(candidates, edition.picks) };
}

/**
 * A member has one brief a day, made when it is first opened or sent. Until it is sent, later arrivals fill its free
 * room; those that find none wait for the next one.
 */
@Injectable()
export class BriefsService {
  constructor(
    private readonly readers: Readers,
    private readonly editions: Editions,
    private readonly arrivals: Arrivals,
    private readonly feed: FeedReader,
    private readonly clock: Clock,
  ) {}

  async read(memberId: string, number?: number): Promise<Brief> {
    const linked = number === undefined ? undefined : await this.editions.find({ memberId, number });
    const edition = linked ?? (await this.open(memberId));
    const previous = await this.editions.find({ memberId, number: edition.number - 1 });
    const sections = await this.sectionsOf(edition);
    const endsAt = (edition.sentAt ?? (linked ? edition.madeAt : this.clock.now())).getTime();
    const picked = new Set(edition.picks.map(({ id }) => id));
    const chosenFrom = itemsIn(edition, await this.arrivals.for(memberId)).filter(
      ({ id, arrivedAt }) => arrivedAt <= endsAt || picked.has(id),
    );
    return {
      sections,
      madeAt: (edition.sentAt ?? edition.madeAt).toISOString(),
      since: edition.since?.toISOString() ?? null,
      total: Math.max(chosenFrom.length, sections.flatMap(({ items }) => items).length),
      previous: previous?.number ?? null,
    };
  }

  /** Today's brief of each member, which may be empty and is not saved. Do not call it in a transaction. */
  async draft(memberIds: string[]): Promise<Edition[]> {
    const readers = await this.readers.load(memberIds);
    const latest = await this.editions.latest(memberIds);
    const arrivalsOf = await this.arrivals.forEach(memberIds);
    const drafts: Edition[] = [];
    await inSlices(readers, (reader) => {
      const own = latest.filter(({ memberId }) => memberId === reader.id);
      drafts.push(editionOf(reader, own, arrivalsOf(reader.id), this.clock.now()));
    });
    return drafts;
  }

  /** Without what has since been removed, blocked or muted. */
  async sectionsOf({ memberId, picks }: Edition): Promise<BriefSection[]> {
    const rows = await this.feed.items(
      memberId,
      picks.map(({ id }) => id),
    );
    const shown = new Map(rows.filter((row) => !('isSourceMuted' in row)).map((row) => [row.id, row]));
    return BRIEF_SECTIONS.map((name) => ({
      name,
      items: picks.flatMap(({ id, section, ...reason }) => {
        const row = section === name && shown.get(id);
        return row ? [{ ...row, ...reason }] : [];
      }),
    })).filter(({ items }) => items.length > 0);
  }

  /** An empty brief is not kept, so it does not count as the last one. */
  private async open(memberId: string): Promise<Edition> {
    const [edition] = await this.draft([memberId]);
    if (!edition) throw notFound('member');
    if (edition.picks.length > 0) await this.editions.save([edition]);
    return edition;
  }
}
