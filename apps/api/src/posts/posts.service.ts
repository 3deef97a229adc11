import { plainText } from '@investor-network/contract/markdown';
import type { NewPost, Post, SuggestedTags } from '@investor-network/contract/posts';
import { MAX_TAGS_PER_FACET } from '@investor-network/contract/tagging';
import { industryOf, regionOf, withParents, type FineTags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { invalid } from '../common/errors';
import { readItem } from '../facts/read-item';
import { NewsStories } from '../news/stories/news-stories';
import { LiveProjects } from '../projects/live-projects';
import { UploadsService } from '../uploads/uploads.service';
import { PostReader } from './post-reader';
import { PostRecords } from './post-records';
import type { PostRecord } from './post.entity';

const listOf = <Id>(id: Id | null | undefined) => (id ? [id] : []);

/** The author's choices, then what the post inherits. */
function tagsOf(form: NewPost, inherited: Partial<FineTags>): FineTags {
  const chosen = withParents({
    industries: listOf(form.industry),
    sectors: listOf(form.sector),
    regions: listOf(form.region),
    countries: listOf(form.country),
    topics: listOf(form.topic),
  });
  const first = <Id>(own: Id[], others: Id[] = []) =>
    [...new Set([...own, ...others])].slice(0, MAX_TAGS_PER_FACET);
  const industries = first(chosen.industries, inherited.industries);
  const regions = first(chosen.regions, inherited.regions);
  return {
    industries,
    sectors: first(chosen.sectors, inherited.sectors).filter((id) => industries.includes(industryOf(id))),
    regions,
    countries: first(chosen.countries, inherited.countries).filter((id) => regions.includes(regionOf(id))),
    topics: first(chosen.topics, inherited.topics),
  };
}

export function suggestTags(body: string): SuggestedTags {
  const { tagging } = readItem({ headline: '', summary: plainText(body) });
  const [industry = null] = tagging.industries;
  const [region = null] = tagging.regions;
  return {
    industry,
    sector: tagging.sectors.find((id) => industryOf(id) === industry) ?? null,
    region,
    country: tagging.countries.find((id) => regionOf(id) === region) ?? null,
    topic: tagging.topics[0] ?? null,
  };
}

@Injectable()
export class PostsService {
  constructor(
    private readonly records: PostRecords,
    private readonly reader: PostReader,
    private readonly uploads: UploadsService,
    private readonly stories: NewsStories,
    private readonly projects: LiveProjects,
  ) {}

  create(authorId: string, form: NewPost): Promise<Post> {
    return this.records.writeOnce(
      authorId,
      form,
      (sender) => this.add(authorId, form, sender),
      (id) => this.reader.post(authorId, id),
    );
  }

  private async add(authorId: string, form: NewPost, sender: Partial<PostRecord>): Promise<PostRecord> {
    const subject = await this.subjectOf(authorId, form);
    const tags = tagsOf(form, subject);
    if (tags.industries.length === 0) throw invalid('Choose an industry', 'industry');
    return this.records.add({
      ...sender,
      ...subject,
      ...tags,
      body: form.body,
      federate: form.federate,
      images: await this.uploads.claim(authorId, form.imageIds),
    });
  }

  /** What a post takes from the story that it quotes or the project that it updates. */
  private async subjectOf(authorId: string, { newsId, projectId }: NewPost): Promise<Partial<PostRecord>> {
    if (newsId) {
      await this.stories.markDiscussed(newsId);
      const { id, headline, sourceName, url, imageUrl, tags } = await this.stories.quote(authorId, newsId);
      return { ...tags, quotedNews: { id, headline, sourceName, url, imageUrl } };
    }
    if (!projectId) return {};
    const { title, industry, sector, region, country } = await this.projects.ownedBy(authorId, projectId);
    return {
      projectId,
      projectTitle: title,
      industries: [industry],
      sectors: listOf(sector),
      regions: [region],
      countries: listOf(country),
    };
  }
}
