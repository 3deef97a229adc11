import type { NewAnswer, ProjectReply } from '@investor-network/contract/federation';
import { linkedSpans } from '@investor-network/contract/markdown';
import { ALREADY_SENT } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { createHash, randomUUID } from 'node:crypto';
import { conflict, notFound } from '../common/errors';
import { paragraphHtml } from '../common/html';
import { RemoteBlocks } from '../posts/remote-blocks';
import { ProjectRecords } from '../projects/project-records';
import { Addresses } from './addresses';
import { LocalActors } from './local-actors';
import { NotePublisher } from './outbound/note-publisher';
import { ProjectReplies } from './project-replies';
import { SharedNotes, type Source } from './shared-notes';

const projectIsNotPublic = () =>
  conflict('An answer is public, and this project is no longer shared to the open social web', 'not_shared');

/** Hashed, so that a client cannot choose the id of a post or a project. PostgreSQL reads 32 hex digits as a UUID. */
const answerSource = (replyId: string, clientId: string = randomUUID()): Source => ({
  kind: 'answer',
  sourceId: createHash('sha256').update(`${replyId} ${clientId.toLowerCase()}`).digest('hex').slice(0, 32),
});

/** A project's owner reads a reply from another server, and answers it in public. */
@Injectable()
export class ProjectAnswers {
  constructor(
    private readonly replies: ProjectReplies,
    private readonly projects: ProjectRecords,
    private readonly blocks: RemoteBlocks,
    private readonly notes: SharedNotes,
    private readonly actors: LocalActors,
    private readonly publisher: NotePublisher,
    private readonly addresses: Addresses,
  ) {}

  async read(memberId: string, id: string): Promise<ProjectReply> {
    const { reply, project } = await this.own(memberId, id);
    const answers = await this.replies.answersTo(reply);
    return {
      id,
      project: { id: project.id, title: project.title },
      author: reply.author,
      body: reply.body,
      createdAt: reply.createdAt.toISOString(),
      canAnswer: (await this.publicNoteOf(project.id)) !== undefined,
      answers: answers.map((note) => ({
        id: note.id,
        body: note.content.answer?.body ?? '',
        createdAt: note.publishedAt.toISOString(),
      })),
    };
  }

  async answer(memberId: string, id: string, { clientId, body }: NewAnswer): Promise<void> {
    const { reply } = await this.own(memberId, id);
    const { projectId, author } = reply;
    const actorId = (await this.actors.ofMember(memberId))?.id;
    if (!actorId) throw projectIsNotPublic();
    await this.actors.lock(actorId, async (actor) => {
      const source = answerSource(id, clientId);
      const earlier = await this.notes.of(source);
      if (earlier?.content.answer?.body === body) return;
      if (earlier)
        throw conflict(
          'An earlier version of this was already sent. Send it again to send both',
          ALREADY_SENT,
        );
      const parent = await this.publicNoteOf(projectId);
      if (!parent) throw projectIsNotPublic();
      await this.publisher.create(actor, source, {
        memberId,
        threadId: projectId,
        content: {
          html: paragraphHtml(...linkedSpans(body)),
          images: [],
          inReplyTo: this.addresses.note(parent),
          mentions: [author],
          answersUrl: reply.url,
          answer: { projectId, body },
        },
      });
    });
  }

  /** Deleting again changes nothing. */
  async deleteAnswer(memberId: string, id: string, answerId: string): Promise<void> {
    const { reply } = await this.own(memberId, id);
    const answer = (await this.replies.answersTo(reply)).find((note) => note.id === answerId);
    if (answer) await this.replies.withdrawAnswer(answer);
  }

  private async own(memberId: string, id: string) {
    const [reply] = await this.replies.find({ id });
    const project = reply && (await this.projects.find({ id: reply.projectId }));
    if (!reply || project?.ownerId !== memberId || (await this.blocks.has(memberId, reply.author.url)))
      throw notFound('reply');
    return { reply, project };
  }

  private async publicNoteOf(projectId: string) {
    const note = await this.notes.of({ kind: 'project', sourceId: projectId });
    return note && this.notes.shown(note.id);
  }
}
