import { plainText } from '@investor-network/contract/markdown';
import type { NewPost, Post, SuggestedTags } from '@investor-network/contract/posts';
import { MAX_TAGS_PER_FACET } from '@investor-network/contract/tagging';
import { Injectable } from '@nestjs/common';
import { invalid } from '../common/errors';
import { NewsStories } from '../news/stories/news-stories';
import { LiveProjects } from '../projects/live-projects';
import { tagText } from '../tagging/tag-text';
import { UploadsService } from '../uploads/uploads.service';
import { PostReader } from './post-reader';
import { PostRecords } from './post-records';
import type { PostRecord } from './post.entity';

function combined<Id>(chosen: Id | null | undefined, inherited: Id[] = []): Id[] {
  return [...new Set(chosen ? [chosen, ...inherited] : inherited)].slice(0, MAX_TAGS_PER_FACET);
}

export function suggestTags(body: string): SuggestedTags {
  const { industries, regions, topics } = tagText({ headline: '', summary: plainText(body) });
  return { industry: industries[0] ?? null, region: regions[0] ?? null, topic: topics[0] ?? null };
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
    const industries = combined(form.industry, subject.industries);
    if (industries.length === 0) throw invalid('Choose an industry', 'industry');
    return this.records.add({
      ...sender,
      ...subject,
      industries,
      regions: combined(form.region, subject.regions),
      topics: combined(form.topic, subject.topics),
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
    const { title, industry, region } = await this.projects.ownedBy(authorId, projectId);
    return { projectId, projectTitle: title, industries: [industry], regions: [region] };
  }
}
