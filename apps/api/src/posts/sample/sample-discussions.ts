import { newPostSchema } from '@investor-network/contract/posts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR } from '../../common/clock';
import { SampleContent } from '../../common/sample-content';
import { Database } from '../../database/database';
import { FeedMarks } from '../../feed/feed-marks';
import { SAMPLE_PEOPLE, SampleMembers } from '../../members/sample-members';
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
    const idFrom = async (sql: string, value: string) =>
      (await this.database.one<{ id: string }>(sql, [value])).id;
    const form = newPostSchema.parse({
      body,
      industry,
      region,
      topic,
      newsId:
        story &&
        (await idFrom('SELECT story_id AS id FROM news_reports WHERE starts_with(headline, $1)', story)),
      projectId: isUpdate && (await idFrom('SELECT id FROM projects WHERE owner_id = $1', authorId)),
      imageIds: chart && [(await this.uploads.store(authorId, await drawChart(chart))).id],
    });
    return this.posts.create(authorId, form);
  }
}
