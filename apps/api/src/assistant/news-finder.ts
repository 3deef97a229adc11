import type { AssistantJob } from '@investor-network/contract/assistant';
import type { FeedNews, FeedPage } from '@investor-network/contract/feed';
import { FACETS, feedQuerySchema, type FeedQuery } from '@investor-network/contract/feed-filter';
import { wordsOf as searchWordsOf } from '@investor-network/contract/search-words';
import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { FeedReader } from '../feed/feed-reader';
import { MembersService } from '../members/members.service';
import type { Project } from '../projects/project.entity';
import { tagText } from '../tagging/tag-text';

const MOST_STORIES = 6;
const MOST_SEARCHES = 8;
const NEWEST_NEWS = feedQuerySchema.parse({ kind: 'news', limit: 12 });

const POINTS = { name: 4, word: 1, industries: 2, regions: 1, topics: 1 } as const;

/** Words that say what to do, not what about. PostgreSQL knows the ordinary stop words. */
const ASKING_WORDS = new Set(
  `also analyse analyze answer attached check compare could describe draft explain figures give help industries industry
   know latest like list look make mine need news please project proposal recent research say says show summarise
   summarize tell think today want would write`.split(/\s+/),
);

/** Capitalised, though it does not begin a sentence. */
const NAME = /(?<=[\p{L}\p{N},;] )\p{Lu}[\p{L}\p{N}&]+/gu;

interface Subject {
  job: AssistantJob;
  /** The prompt, then the one before it, on which a follow-up leans. */
  prompts: string[];
  project?: Project;
}

const firstWithAny = <Tag>(...lists: Tag[][]) => lists.find((list) => list.length > 0) ?? [];
const wordsOf = (text: string) =>
  searchWordsOf(text)
    .map(({ parts, joined }) => joined ?? parts.join(''))
    .filter((word) => /^\p{L}.{2,39}$/u.test(word));

/** Chooses stored news for a request by reading the member's own feed, so muted sources stay out. */
@Injectable()
export class NewsFinder {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedReader,
    private readonly members: MembersService,
  ) {}

  async find(memberId: string, subject: Subject): Promise<FeedNews[]> {
    const tags = await this.tagsOf(memberId, subject);
    const found = new Map<string, { story: FeedNews; points: number }>();
    const gather = async (query: Partial<FeedQuery>, points = 0) => {
      const page = JSON.parse(await this.feed.page(memberId, { ...NEWEST_NEWS, ...query })) as FeedPage;
      for (const story of page.items.filter((item) => item.kind === 'news')) {
        const entry = found.get(story.id) ?? { story, points: pointsForTags(story, tags) };
        found.set(story.id, { story, points: entry.points + points });
      }
    };

    const { industries: industry, regions: region, topics: topic } = tags;
    if (FACETS.some((facet) => tags[facet].length > 0)) await gather({ industry, region, topic });
    if (industry.length > 0 && region.length > 0) await gather({ industry, region });
    if (industry.length > 0) await gather({ industry });
    for (const { word, points } of await this.searchWords(subject.prompts)) await gather({ q: word }, points);

    const ranked = [...found.values()].sort(
      (a, b) => b.points - a.points || b.story.publishedAt.localeCompare(a.story.publishedAt),
    );
    const enough = (ranked[0]?.points ?? 0) / 2;
    return ranked
      .filter(({ points }) => points >= enough)
      .slice(0, MOST_STORIES)
      .map(({ story }) => story);
  }

  private async tagsOf(memberId: string, { job, prompts, project }: Subject): Promise<Tags> {
    // To the tagger, "industries" is part of a manufacturer's name.
    const tagged = prompts.map((prompt) => tagText({ headline: prompt.replaceAll('industries', '') }));
    const followed = job === 'research' ? (await this.members.get(memberId)).industries : [];
    return {
      industries: firstWithAny(
        ...tagged.map(({ industries }) => industries),
        project?.industry ? [project.industry] : followed,
      ),
      regions: firstWithAny(...tagged.map(({ regions }) => regions), project?.region ? [project.region] : []),
      topics: firstWithAny(
        ...tagged.map(({ topics }) => topics),
        job === 'market' ? ['markets', 'economy'] : [],
      ),
    };
  }

  /** The feed's search wants all of its words in a story, so each word is a search of its own. Names go first. */
  private async searchWords(prompts: string[]) {
    const text = prompts.join('\n');
    // A place counts as a region. As a name, it would bring in everything that happened there.
    const isPlace = (name: string) => {
      const { industries, regions } = tagText({ headline: name });
      return regions.length > 0 && industries.length === 0;
    };
    const capitalised = [...new Set(text.match(NAME))].slice(0, MOST_SEARCHES);
    const names = new Set(capitalised.filter((name) => !isPlace(name)).flatMap(wordsOf));
    const words = [...new Set([...names, ...wordsOf(text)])].filter((word) => !ASKING_WORDS.has(word));
    const rows = await this.database.rows<{ word: string }>(
      `SELECT word FROM unnest($1::text[]) WITH ORDINALITY given (word, place)
       WHERE length(to_tsvector('english', word)) > 0 ORDER BY place LIMIT ${MOST_SEARCHES}`,
      [words],
    );
    return rows.map(({ word }) => ({ word, points: names.has(word) ? POINTS.name : POINTS.word }));
  }
}

function pointsForTags(story: Tags, wanted: Tags): number {
  const shared = FACETS.filter((facet) =>
    story[facet].some((tag) => (wanted[facet] as string[]).includes(tag)),
  );
  return shared.reduce((sum, facet) => sum + POINTS[facet], 0);
}
