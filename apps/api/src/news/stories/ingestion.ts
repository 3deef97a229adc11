import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import type { Entry } from '../reading/read-feed';
import {
  arrivalsOf,
  lookupKeys,
  placeInTime,
  recognise,
  StoryFinder,
  type Arrival,
  type KnownReport,
} from './matching';
import { StoryStore } from './story-store';
import { assess, type ExplainedTags } from './tags';

interface Source {
  id: string;
  hints: Tags;
  isMixed: boolean;
  isNew: boolean;
}

type StoredReport = KnownReport & Entry & { id: string };
type KeyedArrival = Arrival & { keys: string[] };
type ReportToSave = KeyedArrival & { id: string; storyId: string; tagging: ExplainedTags };

interface Changes {
  newStories: { id: string; placedAt: Date }[];
  added: ReportToSave[];
  edited: ReportToSave[];
  /** Ids of pruned reports that the feed still lists. */
  stillListed: string[];
  leftOut: number;
}

const EDITABLE = ['guid', 'url', 'headline', 'summary', 'imageUrl', 'categories'] as const;

function changesFrom(
  arrivals: KeyedArrival[],
  known: StoredReport[],
  source: Source,
  now: Date,
  assessed: ReturnType<typeof assess>[],
): Changes {
  const changes: Changes = { newStories: [], added: [], edited: [], stillListed: [], leftOut: 0 };
  const ownReports = known.filter((report) => report.sourceId === source.id);
  const earlier = recognise(arrivals, ownReports);
  const stories = new StoryFinder(source.id, known);

  for (const [position, arrival] of arrivals.entries()) {
    const before = earlier.get(arrival);
    if (before) {
      const { id, storyId } = before;
      if (!storyId) changes.stillListed.push(id);
      else if (EDITABLE.some((field) => !isDeepStrictEqual(before[field], arrival[field]))) {
        changes.edited.push({ ...arrival, id, storyId, tagging: assess(arrival, source).tagging });
      }
      continue;
    }
    const { tagging, kept } = assessed[position] ?? assess(arrival, source);
    if (!kept) {
      changes.leftOut++;
      continue;
    }
    const placedAt = placeInTime(arrival.publishedAt, now, source.isNew ? position : null);
    const found = stories.find(arrival, placedAt);
    const story = found ?? { id: randomUUID(), placedAt };
    if (!found) changes.newStories.push(story);
    stories.add(arrival, story);
    changes.added.push({ ...arrival, id: randomUUID(), storyId: story.id, tagging });
  }
  return changes;
}

/** Stores what a source's feed lists, in the same few statements however many items it has. */
@Injectable()
export class Ingestion {
  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly clock: Clock,
  ) {}

  /** `isBacklog` treats a later file as part of the source's first reading. */
  async store(sourceId: string, entries: Entry[], { isBacklog = false } = {}) {
    const arrivals = arrivalsOf(entries).map((arrival) => ({
      ...arrival,
      keys: lookupKeys(sourceId, arrival),
    }));
    // All of a first reading needs tags, so it gets them while other sources hold the lock.
    const expected = await this.findSource(sourceId, isBacklog);
    const assessed = expected?.isNew ? arrivals.map((arrival) => assess(arrival, expected)) : [];
    return this.stories.change(async () => {
      const now = this.clock.now();
      const source = await this.findSource(sourceId, isBacklog);
      if (!source) return { stories: 0, merged: 0, updated: 0, leftOut: 0, wasBacklog: isBacklog };

      const stillValid = isDeepStrictEqual(source, expected) ? assessed : [];
      const changes = changesFrom(arrivals, await this.relatedReports(arrivals), source, now, stillValid);
      await this.save(source, changes, now);
      const { newStories, added, edited, leftOut } = changes;
      const merged = added.length - newStories.length;
      return {
        stories: newStories.length,
        merged,
        updated: edited.length,
        leftOut,
        wasBacklog: source.isNew,
      };
    });
  }

  private findSource(id: string, isBacklog: boolean): Promise<Source | undefined> {
    return this.database.first<Source>(
      `SELECT id, hints, is_mixed AS "isMixed", $2 OR read_at IS NULL AS "isNew"
       FROM news_sources WHERE id = $1 AND NOT is_removed`,
      [id, isBacklog],
    );
  }

  /** Key by key, because for a long list the planner would sooner read the whole table. */
  private relatedReports(arrivals: KeyedArrival[]): Promise<StoredReport[]> {
    return this.database.rows<StoredReport>(
      `SELECT report.id, source_id AS "sourceId", story_id AS "storyId", guid, url, headline, summary, categories,
         image_url AS "imageUrl", published_at AS "publishedAt",
         (SELECT placed_at FROM news_stories WHERE id = story_id) AS "placedAt"
       FROM news_reports report
       WHERE report.id = ANY(ARRAY(
         SELECT report_id FROM unnest($1::bigint[]) wanted,
           LATERAL (SELECT report_id FROM news_report_keys WHERE key = wanted OFFSET 0) found
       ))
       ORDER BY position DESC`,
      [arrivals.flatMap((arrival) => arrival.keys)],
    );
  }

  private async save(
    { id: sourceId, isNew }: Source,
    { newStories, added, edited, stillListed }: Changes,
    now: Date,
  ) {
    await this.database.rows(
      `WITH listed AS (UPDATE news_reports SET pruned_listed_at = $2 WHERE id = ANY($3))
       UPDATE news_sources SET read_at = $2 WHERE id = $1`,
      [sourceId, now, stillListed],
    );
    const reports = [...added, ...edited];
    if (reports.length === 0) return;

    await this.database.rows(
      `INSERT INTO news_stories (id, placed_at, first_seen_at)
       SELECT id, "placedAt", $2 FROM json_to_recordset($1) AS story (id uuid, "placedAt" timestamptz)`,
      [JSON.stringify(newStories), now],
    );
    await this.database.rows(
      `INSERT INTO news_reports (id, story_id, guid, url, headline, summary, image_url, categories, tagging,
         published_at, source_id, first_seen_at)
       SELECT *, $2, $3 FROM json_to_recordset($1) AS report (id uuid, "storyId" uuid, guid text, url text,
         headline text, summary text, "imageUrl" text, categories text[], tagging jsonb, "publishedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE SET guid = excluded.guid, url = excluded.url, headline = excluded.headline,
         summary = excluded.summary, image_url = excluded.image_url, categories = excluded.categories,
         tagging = excluded.tagging`,
      [JSON.stringify(reports.map(({ keys, forms, link, ...report }) => report)), sourceId, now],
    );
    await this.database.rows(
      'INSERT INTO news_report_keys SELECT * FROM unnest($1::bigint[], $2::uuid[]) ON CONFLICT DO NOTHING',
      [reports.flatMap(({ keys }) => keys), reports.flatMap(({ keys, id }) => keys.map(() => id))],
    );
    const storiesOf = (saved: ReportToSave[]) => saved.map((report) => report.storyId);
    await this.stories.publish(storiesOf(reports), isNew ? [] : storiesOf(added));
  }
}
