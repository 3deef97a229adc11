import type { FeedPage } from '@investor-network/contract/feed';
import { feedQuerySchema } from '@investor-network/contract/feed-filter';
import { newPostSchema } from '@investor-network/contract/posts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR } from '../../common/clock';
import { SampleContent } from '../../common/sample-content';
import { Database } from '../../database/database';
import { FeedMarks } from '../../feed/feed-marks';
import { FeedReader } from '../../feed/feed-reader';
import { SAMPLE_PEOPLE, SampleMembers } from '../../members/sample-members';
import { projectRowsSql } from '../../projects/project-sql';
import { UploadsService } from '../../uploads/uploads.service';
import { CommentsService } from '../comments.service';
import { PostsService } from '../posts.service';
import { drawChart } from './draw-chart';
import { SAMPLE_POSTS, type SamplePost } from './sample-posts';

@Injectable()
export class SampleDiscussions implements OnModuleInit {
  constructor(
    private readonly samples: SampleContent,
    private readonly people: SampleMembers,
    private readonly database: Database,
    private readonly posts: PostsService,
    private readonly comments: CommentsService,
    private readonly feed: FeedReader,
    private readonly marks: FeedMarks,
    private readonly uploads: UploadsService,
  ) {}

  onModuleInit(): void {
    this.samples.add({ name: 'posts', order: 20, load: () => this.load() });
  }

  private async load(): Promise<void> {
    for (const sample of SAMPLE_POSTS) {
      const { by, hoursAgo, likes, comments = [] } = sample;
      const { id } = await this.samples.inThePast(hoursAgo * HOUR, () => this.write(sample));
      for (const [index, [person, body]] of comments.entries()) {
        const authorId = await this.people.idOf(person);
        await this.samples.inThePast(hoursAgo * HOUR * 0.8 ** (index + 1), () =>
          this.comments.create(authorId, id, { body, federate: false }),
        );
      }
      const fans = SAMPLE_PEOPLE.filter((person) => person !== by && person !== 'member').slice(0, likes);
      for (const fan of fans) await this.marks.like(await this.people.idOf(fan), id);
    }
  }

  private async write({ by, body, tags, story, isUpdate, chart }: SamplePost) {
    const authorId = await this.people.idOf(by);
    const [industry, region, topic] = tags ?? [];
    const form = newPostSchema.parse({
      body,
      industry,
      region,
      topic,
      newsId: story && (await this.findStory(authorId, story)),
      projectId: isUpdate && (await this.findProject(authorId)),
      imageIds: chart && [(await this.uploads.store(authorId, await drawChart(chart))).id],
    });
    return this.posts.create(authorId, form);
  }

  private async findStory(readerId: string, headlineStart: string): Promise<string> {
    const query = feedQuerySchema.parse({ kind: 'news', q: `"${headlineStart}"` });
    const [story] = (JSON.parse(await this.feed.page(readerId, query)) as FeedPage).items;
    if (!story) throw new Error(`No sample story starts with "${headlineStart}"`);
    return story.id;
  }

  private async findProject(ownerId: string): Promise<string> {
    const sql = `SELECT id FROM ${projectRowsSql} project WHERE owner_id = $1`;
    return (await this.database.one<{ id: string }>(sql, [ownerId])).id;
  }
}
