import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../../common/clock';
import { inSlices } from '../../common/in-slices';
import { Database } from '../../database/database';
import { SAME_STORY_WITHIN, type Story } from '../../facts/story-matcher';
import type { Entry } from '../reading/read-feed';
import { assess, type Assessment, type Curation } from './assess';
import { dateInFeed, oldestFirst, StoryGrouper, type NewReport } from './grouping';
import { arrivalsOf, recognise, type Arrival } from './identity';
import { publishersOf, type Publisher } from './publishers';
import { RecentStories } from './recent-stories';
import { ReportRecords, type KnownReport, type ReportToSave } from './report-records';
import { StoryStore } from './story-store';

interface Source extends Curation {
  id: string;
  /** Nothing of it has been read yet, so its feed lists a backlog. */
  isNew: boolean;
}

type Ungrouped = NewReport & Pick<ReportToSave, 'tagging' | 'facts' | 'publisher'>;

/** What a reading of a feed holds that is not stored yet. */
interface Changes {
  added: Ungrouped[];
  edited: ReportToSave[];
  /** Ids of pruned reports that the feed still lists. */
  stillListed: string[];
  leftOut: number;
}

interface Reading {
  source: Source;
  arrivals: Arrival[];
  publishers: Map<string, Publisher>;
  /** Those that were assessed ahead. */
  assessed: Map<Arrival, Assessment>;
  now: Date;
}

const EDITABLE = ['guid', 'url', 'headline', 'summary', 'imageUrl', 'categories', 'publisher'] as const;

const isEdited = (before: KnownReport, arrival: Arrival) =>
  EDITABLE.some((field) => !isDeepStrictEqual(before[field] ?? null, arrival[field] ?? null));

async function changesIn(reading: Reading, known: KnownReport[]): Promise<Changes> {
  const { source, arrivals, publishers, assessed, now } = reading;
  const changes: Changes = { added: [], edited: [], stillListed: [], leftOut: 0 };
  const ownReports = known.filter(({ sourceId }) => sourceId === source.id);
  const earlier = recognise(arrivals, ownReports);

  await inSlices(arrivals.entries(), ([position, arrival]) => {
    const before = earlier.get(arrival);
    if (before && !before.storyId) changes.stillListed.push(before.id);
    if (before && !(before.storyId && isEdited(before, arrival))) return;

    const { tagging, facts, signature, kept } = assessed.get(arrival) ?? assess(arrival, source);
    const publisher = publishers.get(arrival.publisher ?? '') ?? null;
    const report = { arrival, tagging, facts, publisher };
    if (before?.storyId) changes.edited.push({ ...report, id: before.id, storyId: before.storyId });
    else if (!kept) changes.leftOut++;
    else {
      const placedAt = dateInFeed(arrival.publishedAt, now, source.isNew ? position : null);
      const sourceId = publisher?.id ?? source.id;
      changes.added.push({
        ...report,
        headline: arrival.headline,
        signature,
        sourceId,
        feedId: source.id,
        placedAt,
      });
    }
  });
  return changes;
}

/** Stores what a source's feed lists. */
@Injectable()
export class Ingestion {
  constructor(
    private readonly database: Database,
    private readonly records: ReportRecords,
    private readonly stories: StoryStore,
    private readonly recent: RecentStories,
    private readonly clock: Clock,
  ) {}

  /** `isBacklog` treats a later file as part of the source's first reading. */
  async store(sourceId: string, entries: Entry[], { isBacklog = false } = {}) {
    const arrivals = arrivalsOf(entries);
    const publishers = await publishersOf(entries, this.database);
    // All of a first reading needs tags, so it gets them while other sources hold the lock.
    const expected = await this.findSource(sourceId, isBacklog);
    const assessed = new Map<Arrival, Assessment>();
    if (expected?.isNew) await inSlices(arrivals, (one) => assessed.set(one, assess(one, expected)));

    return this.stories.change(async () => {
      const source = await this.findSource(sourceId, isBacklog);
      if (!source) return { stories: 0, merged: 0, updated: 0, leftOut: 0, wasBacklog: isBacklog };
      if (!isDeepStrictEqual(source, expected)) assessed.clear();
      return this.save({ source, arrivals, publishers, assessed, now: this.clock.now() });
    });
  }

  private async save(reading: Reading) {
    const { source, arrivals, now } = reading;
    const known = await this.records.relatedTo(source.id, arrivals);
    const { added, edited, stillListed, leftOut } = await changesIn(reading, known);
    const { grouped, newStories } = await this.group(added, known);
    const reports = [...grouped, ...edited];
    await this.records.save(source.id, { newStories, reports, stillListed }, now);
    await this.recent.markChanged(edited.map(({ storyId }) => storyId));

    const isRecent = ({ placedAt }: NewReport) => now.getTime() - placedAt.getTime() < SAME_STORY_WITHIN;
    const fresh = source.isNew ? [] : grouped.filter(isRecent);
    await this.stories.publish(
      reports.map(({ storyId }) => storyId),
      new Set(fresh.map(({ storyId }) => storyId)),
    );
    return {
      stories: newStories.length,
      merged: added.length - newStories.length,
      updated: edited.length,
      leftOut,
      wasBacklog: source.isNew,
    };
  }

  private async group(added: Ungrouped[], known: KnownReport[]) {
    const grouped: (Ungrouped & ReportToSave)[] = [];
    const newStories: Story[] = [];
    if (added.length === 0) return { grouped, newStories };
    const withStories = known.flatMap(({ storyId: id, placedAt, ...report }) =>
      id && placedAt ? { ...report, story: { id, placedAt } } : [],
    );
    await this.recent.extend(async (matcher) => {
      const grouper = new StoryGrouper(matcher, withStories);
      await inSlices(added.toSorted(oldestFirst), (report) => {
        const { story, startsStory } = grouper.add(report);
        if (startsStory) newStories.push(story);
        grouped.push({ ...report, id: randomUUID(), storyId: story.id });
      });
      return grouped.map(({ storyId }) => storyId);
    });
    return { grouped, newStories };
  }

  private findSource(id: string, isBacklog: boolean): Promise<Source | undefined> {
    return this.database.first<Source>(
      `SELECT id, hints, is_mixed AS "isMixed", $2 OR read_at IS NULL AS "isNew"
       FROM news_sources WHERE id = $1 AND NOT is_removed`,
      [id, isBacklog],
    );
  }
}
