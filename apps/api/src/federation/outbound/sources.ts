import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { markdownHtml, paragraphHtml } from '../../common/html';
import { PostRecords } from '../../posts/post-records';
import type { PostRecord } from '../../posts/post.entity';
import { RemoteBlocks } from '../../posts/remote-blocks';
import { ProjectRecords } from '../../projects/project-records';
import { stateAt } from '../../projects/project-state';
import { listingNoteHtml } from '../../projects/public/public-listing';
import { publicPathOf } from '../../projects/public/public-url';
import { Addresses } from '../addresses';
import { endedListingHtml, SharedNotes, type NoteContent, type Source } from '../shared-notes';
import { mentionsIn } from './mentions';

/** How far back a comment's mentions are looked for. */
const COMMENTS_SEARCHED = 500;

/** What a post, comment or project should look like from outside, now. */
export interface Shareable {
  memberId: string;
  content: NoteContent;
  /** The post or project whose discussion it belongs to, which may be itself. */
  threadId: string;
  /** It changes a note that others have, but is no reason to send a new one. */
  isOver?: boolean;
}

@Injectable()
export class Sources {
  constructor(
    private readonly posts: PostRecords,
    private readonly blocks: RemoteBlocks,
    private readonly projects: ProjectRecords,
    private readonly notes: SharedNotes,
    private readonly addresses: Addresses,
    private readonly clock: Clock,
  ) {}

  /** Nothing if it is gone, or its switch is off. */
  read({ kind, sourceId }: Source): Promise<Shareable | undefined> {
    return kind === 'post' ? this.post(sourceId) : this.project(sourceId);
  }

  private async post(id: string): Promise<Shareable | undefined> {
    const [post] = await this.posts.find({ id, state: 'visible', federate: true });
    if (!post?.authorId) return undefined;
    const { body, images, quotedNews, projectId, inReplyTo } = post;
    const parent = inReplyTo && (await this.notes.of({ kind: 'post', sourceId: inReplyTo }));
    if (inReplyTo && !parent) return undefined;
    const html = [
      projectId && (await this.updateHeading(projectId)),
      markdownHtml(body),
      quotedNews &&
        paragraphHtml(
          { text: quotedNews.headline, href: quotedNews.url },
          { text: ` (${quotedNews.sourceName})` },
        ),
    ].join('');
    return {
      memberId: post.authorId,
      threadId: inReplyTo ?? id,
      content: {
        html,
        images,
        ...(parent && {
          inReplyTo: this.addresses.note(parent),
          ...(await this.mentionsOf(post, post.authorId)),
        }),
      },
    };
  }

  private async mentionsOf(comment: PostRecord, authorId: string) {
    const earlier = await this.posts.commentsBefore(comment, COMMENTS_SEARCHED);
    const blocked = await this.blocks.urlsOf(authorId);
    return mentionsIn(
      comment.body,
      earlier.filter(({ remoteActor }) => !remoteActor || !blocked.has(remoteActor.url)),
    );
  }

  /** A project's title is public only by the project's own switch. */
  private async updateHeading(id: string): Promise<string | null> {
    const project = await this.projects.find({ id });
    return project?.federate ? paragraphHtml({ text: `Project update: ${project.title}`, bold: true }) : null;
  }

  private async project(id: string): Promise<Shareable | undefined> {
    const project = await this.projects.find({ id });
    if (!project?.federate || !project.expiresAt || project.state === 'removed') return undefined;
    const isOver = stateAt(project, this.clock.now()) !== 'active';
    const html = isOver
      ? endedListingHtml(project.title)
      : paragraphHtml({ text: project.title, bold: true }) +
        listingNoteHtml(project, project.expiresAt, this.addresses.origin + publicPathOf(id));
    return { memberId: project.ownerId, threadId: id, content: { html, images: [] }, isOver };
  }
}
