import { Injectable } from '@nestjs/common';
import { Clock, HOUR } from '../../common/clock';
import { inSlices } from '../../common/in-slices';
import { Database } from '../../database/database';
import { readFacts } from '../../facts/read-facts';
import { SAME_STORY_WITHIN, StoryMatcher, type Story } from '../../facts/story-matcher';

/** Bounds the memory, and the wait after a start, when a large import falls within the 48 hours. */
const MOST_STORIES = 8000;
/** Forgetting walks the whole matcher, so it waits until there is enough to forget. */
const SLACK = { stories: 1000, time: HOUR };
/** An instance that has missed more changes than these reads all recent stories again. */
const CHANGES_KEPT = 1000;

interface Memory {
  matcher: StoryMatcher;
  /** When each story in the matcher was first seen. */
  seenAt: Map<string, number>;
  trimmedAt: number;
  /** This instance's last entry in `news_changes`. */
  lastChange: number;
}

type RecentReport = Story & { seenAt: Date; sourceId: string; headline: string };

/**
 * The headlines of the stories first seen in the last 48 hours, in memory, for new reports to be matched against.
 * Call every method within `StoryStore.change`, whose lock puts the changes of all instances in one order.
 */
@Injectable()
export class RecentStories {
  private memory?: Memory;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** `addReports` adds reports to the matcher, and gives their stories. The caller stores them in this transaction. */
  async extend(addReports: (matcher: StoryMatcher) => Promise<string[]>): Promise<void> {
    const held = this.memory;
    // A failure from here on must not leave reports in memory that were never stored.
    this.memory = undefined;
    const memory = (held && (await this.caughtUp(held))) ?? (await this.loaded());
    const storyIds = await addReports(memory.matcher);
    const now = this.clock.now().getTime();
    for (const id of storyIds) if (!memory.seenAt.has(id)) memory.seenAt.set(id, now);
    this.trim(memory, now);
    this.memory = { ...memory, lastChange: await this.log(storyIds) };
  }

  /** For stories that lost a report, had a headline edited, or are gone. */
  async markChanged(storyIds: string[]): Promise<void> {
    if (storyIds.length > 0) await this.log(storyIds);
  }

  private async log(storyIds: string[]): Promise<number> {
    const { id } = await this.database.one<{ id: number }>(
      `WITH added AS (INSERT INTO news_changes (story_ids) VALUES ($1) RETURNING id),
         dropped AS (DELETE FROM news_changes WHERE id < (SELECT id FROM added) - ${CHANGES_KEPT})
       SELECT id FROM added`,
      [storyIds],
    );
    return id;
  }

  /** Gives nothing when this instance's own last change is missing: it was rolled back, or is long ago. */
  private async caughtUp(memory: Memory): Promise<Memory | undefined> {
    const [own, ...later] = await this.database.rows<{ id: number; storyIds: string[] }>(
      'SELECT id, story_ids AS "storyIds" FROM news_changes WHERE id >= $1 ORDER BY id',
      [memory.lastChange],
    );
    if (own?.id !== memory.lastChange) return undefined;
    const changed = [...new Set(later.flatMap(({ storyIds }) => storyIds))];
    if (changed.length === 0) return memory;
    this.forget(memory, changed);
    await this.read(memory, changed);
    return memory;
  }

  private async loaded(): Promise<Memory> {
    const trimmedAt = this.clock.now().getTime();
    const memory = {
      matcher: new StoryMatcher(),
      seenAt: new Map<string, number>(),
      trimmedAt,
      lastChange: 0,
    };
    await this.read(memory, null);
    return memory;
  }

  private async read({ matcher, seenAt }: Memory, only: string[] | null): Promise<void> {
    const reports = await this.database.rows<RecentReport>(
      `SELECT story.id, placed_at AS "placedAt", story.first_seen_at AS "seenAt", headline,
         coalesce(publisher ->> 'id', source_id::text) AS "sourceId"
       FROM (
         SELECT * FROM news_stories WHERE first_seen_at > $1 AND ($2::uuid[] IS NULL OR id = ANY($2))
         ORDER BY first_seen_at DESC LIMIT ${MOST_STORIES}
       ) story JOIN news_reports ON story_id = story.id ORDER BY position`,
      [this.clock.fromNow(-SAME_STORY_WITHIN), only],
    );
    await inSlices(reports, ({ id, placedAt, sourceId, headline, ...report }) => {
      matcher.add({ headline, signature: readFacts({ headline }).signature, sourceId }, { id, placedAt });
      seenAt.set(id, report.seenAt.getTime());
    });
  }

  private trim(memory: Memory, now: number): void {
    if (memory.seenAt.size <= MOST_STORIES + SLACK.stories && now - memory.trimmedAt <= SLACK.time) return;
    const surplus = [...memory.seenAt]
      .sort(([, a], [, b]) => b - a)
      .filter(([, seenAt], rank) => rank >= MOST_STORIES || now - seenAt > SAME_STORY_WITHIN);
    this.forget(
      memory,
      surplus.map(([id]) => id),
    );
    memory.trimmedAt = now;
  }

  private forget({ matcher, seenAt }: Memory, ids: string[]): void {
    const gone = new Set(ids.filter((id) => seenAt.delete(id)));
    if (gone.size > 0) matcher.forget(({ id }) => gone.has(id));
  }
}
