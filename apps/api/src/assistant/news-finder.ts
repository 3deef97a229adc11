import type { AssistantJob } from '@investor-network/contract/assistant';
import type { FeedNews, FeedPage } from '@investor-network/contract/feed';
import { feedQuerySchema, type FeedQuery } from '@investor-network/contract/feed-filter';
import { wordsOf as searchWordsOf } from '@investor-network/contract/search-words';
import type { FineTags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Database } from '../database/database';
import { readFacts } from '../facts/read-facts';
import { FeedReader } from '../feed/feed-reader';
import { MembersService } from '../members/members.service';
import type { Project } from '../projects/project.entity';
import { tagText } from '../tagging/tag-text';

const MOST_STORIES = 6;
const MOST_SEARCHES = 8;
const MOST_COMPANIES = 4;
const NEWEST_NEWS = feedQuerySchema.parse({ kind: 'news', limit: 12 });

const POINTS = { company: 4, name: 4, word: 1 } as const;
/** A story in the sector or the country also has the points of the industry or the region. */
const TAG_POINTS: Record<keyof FineTags, number> = {
  industries: 2,
  sectors: 2,
  regions: 1,
  countries: 1,
  topics: 1,
};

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

const listOf = <Id>(id: Id | null | undefined) => (id ? [id] : []);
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

    for (const query of tagQueries(tags)) await gather(query);
    const companies = subject.prompts.flatMap((headline) => readFacts({ headline }).companies);
    for (const company of [...new Set(companies.map(({ name }) => name))].slice(0, MOST_COMPANIES))
      await gather({ company }, POINTS.company);
    for (const { word, points } of await this.searchWords(subject.prompts)) await gather({ q: word }, points);

    const ranked = [...found.values()].sort(
      (a, b) => b.points - a.points || b.story.publishedAt.localeCompare(a.story.publishedAt),
    );
    // A story with a name from the prompt stays, however well another one fits.
    const enough = Math.min((ranked[0]?.points ?? 0) / 2, POINTS.name);
    return ranked
      .filter(({ points }) => points >= enough)
      .slice(0, MOST_STORIES)
      .map(({ story }) => story);
  }

  private async tagsOf(memberId: string, { job, prompts, project }: Subject): Promise<FineTags> {
    // To the tagger, "industries" is part of a manufacturer's name.
    const tagged = prompts.map((prompt) => tagText({ headline: prompt.replaceAll('industries', '') }));
    const followed = job === 'research' ? await this.members.get(memberId) : undefined;
    // The first source that has a facet gives both of its levels.
    const sources: Partial<FineTags>[] = [
      ...tagged,
      {
        industries: listOf(project?.industry),
        sectors: listOf(project?.sector),
        regions: listOf(project?.region),
        countries: listOf(project?.country),
      },
      {
        industries: followed?.industries,
        sectors: followed?.sectors,
        topics: job === 'market' ? ['markets', 'economy'] : [],
      },
    ];
    const firstWith = (facet: keyof FineTags) => sources.find((source) => source[facet]?.length) ?? {};
    const { industries = [], sectors = [] } = firstWith('industries');
    const { regions = [], countries = [] } = firstWith('regions');
    return { industries, sectors, regions, countries, topics: firstWith('topics').topics ?? [] };
  }

  /** The feed's search wants all of its words in a story, so each word is a search of its own. Names go first. */
  private async searchWords(prompts: string[]) {
    const text = prompts.join('\n');
    // A city or a country counts as a tag. As a name, it would bring in everything that happened there.
    const isLocation = (name: string) => {
      const { industries, regions } = tagText({ headline: name });
      return regions.length > 0 && industries.length === 0;
    };
    const capitalised = [...new Set(text.match(NAME))].slice(0, MOST_SEARCHES);
    const names = new Set(capitalised.filter((name) => !isLocation(name)).flatMap(wordsOf));
    const words = [...new Set([...names, ...wordsOf(text)])].filter((word) => !ASKING_WORDS.has(word));
    const rows = await this.database.rows<{ word: string }>(
      `SELECT word FROM unnest($1::text[]) WITH ORDINALITY given (word, position)
       WHERE length(to_tsvector('english', word)) > 0 ORDER BY position LIMIT ${MOST_SEARCHES}`,
      [words],
    );
    return rows.map(({ word }) => ({ word, points: names.has(word) ? POINTS.name : POINTS.word }));
  }
}

/** From narrow to wide, since a wide query's newest stories may hold none of the sector or the country. */
function tagQueries({
  industries: industry,
  sectors: sector,
  regions: region,
  countries: country,
  topics: topic,
}: FineTags) {
  const trade = sector.length > 0 ? { sector } : { industry };
  const area = country.length > 0 ? { country } : { region };
  const queries: Partial<FeedQuery>[] = [];
  if (industry.length + region.length + topic.length > 0) queries.push({ ...trade, ...area, topic });
  if (industry.length > 0) queries.push({ ...trade, ...area }, trade, { industry, region }, { industry });
  return queries.filter(
    (query, position) => position === queries.findIndex((other) => isDeepStrictEqual(other, query)),
  );
}

function pointsForTags(story: FineTags, wanted: FineTags): number {
  const facets = Object.keys(TAG_POINTS) as (keyof FineTags)[];
  const shared = facets.filter((facet) =>
    story[facet].some((tag) => (wanted[facet] as string[]).includes(tag)),
  );
  return shared.reduce((sum, facet) => sum + TAG_POINTS[facet], 0);
}
