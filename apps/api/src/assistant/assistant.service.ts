import {
  ANSWER_FOOTER,
  type AssistantReply,
  type AssistantStatus,
  type NewPrompt,
  type ThreadDetail,
} from '@investor-network/contract/assistant';
import { Injectable } from '@nestjs/common';
import { createHash, randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { ApiError, invalid } from '../common/errors';
import { LiveProjects } from '../projects/live-projects';
import type { Project } from '../projects/project.entity';
import { readAnswer } from './answer-text';
import { briefingFor, HISTORY } from './briefing';
import { DailyQuota } from './daily-quota';
import { assistantUnavailable, LanguageModel } from './language-model';
import { NewsFinder } from './news-finder';
import { asThread, Threads, type Exchange } from './threads';

/** Added to the model's time limit, for finding the news and storing the answer. */
const HOLD_MARGIN = 30_000;

/** Equal for a request and its retry. An edited prompt is a new request. */
const keyOf = (memberId: string, { clientId = randomUUID(), threadId, job, projectId, content }: NewPrompt) =>
  createHash('sha256')
    .update(JSON.stringify({ memberId, clientId, threadId, job, projectId, content }))
    .digest('base64url');

@Injectable()
export class AssistantService {
  constructor(
    private readonly model: LanguageModel,
    private readonly quota: DailyQuota,
    private readonly threads: Threads,
    private readonly newsFinder: NewsFinder,
    private readonly liveProjects: LiveProjects,
    private readonly clock: Clock,
  ) {}

  async status(memberId: string): Promise<AssistantStatus> {
    return { isAvailable: this.model.isSetUp, ...(await this.quota.of(memberId)) };
  }

  async thread(memberId: string, id: string): Promise<ThreadDetail> {
    const thread = await this.threads.own(memberId, id);
    const project = thread.projectId && (await this.visibleProject(memberId, thread.projectId));
    return { ...asThread(thread), project: project ? { id: project.id, title: project.title } : null };
  }

  async ask(memberId: string, request: NewPrompt): Promise<AssistantReply> {
    if (!this.model.isSetUp) throw assistantUnavailable();
    const requestKey = keyOf(memberId, request);
    // Looked up under the lock, so that a retry finds either the first attempt's hold or its answer.
    const started = await this.quota.lock(
      memberId,
      async () =>
        (await this.threads.exchangeOf(requestKey)) ?? {
          holdId: await this.quota.hold(memberId, requestKey, this.model.timeLimit + HOLD_MARGIN),
        },
    );
    const { threadId, prompt, answer } =
      'holdId' in started ? await this.answer(memberId, request, requestKey, started.holdId) : started;
    return {
      thread: await this.thread(memberId, threadId),
      prompt,
      answer,
      footer: ANSWER_FOOTER,
      ...(await this.quota.of(memberId)),
    };
  }

  private async answer(
    memberId: string,
    request: NewPrompt,
    requestKey: string,
    holdId: string,
  ): Promise<Exchange> {
    try {
      const material = await this.gather(memberId, request);
      const answer = readAnswer(await this.model.answer(briefingFor(material)), material.news);
      if (!answer.content) throw assistantUnavailable();
      const { job, project, prompt } = material;
      return await this.quota.lock(memberId, async () => {
        if (!(await this.quota.spend(holdId))) throw assistantUnavailable();
        const { threadId } = request;
        return this.threads.add(memberId, {
          threadId,
          requestKey,
          job,
          projectId: project?.id,
          prompt,
          answer,
        });
      });
    } catch (error) {
      await this.quota.release(holdId);
      throw error;
    }
  }

  private async gather(memberId: string, request: NewPrompt) {
    const thread = request.threadId ? await this.threads.own(memberId, request.threadId) : undefined;
    const { content: prompt, job = thread?.job ?? 'question', projectId = thread?.projectId } = request;
    const project = projectId ? await this.visibleProject(memberId, projectId) : undefined;
    if (projectId && !project)
      throw new ApiError(
        404,
        'project_unavailable',
        'The attached project is not available. Remove it to go on',
      );
    if (request.job === 'proposal' && !project)
      throw invalid('Attach the project that the proposal is for', 'projectId');

    const page =
      thread && (await this.threads.messages(thread, { limit: HISTORY.messages, cursor: undefined }));
    const history = page?.items ?? [];
    const previous = history.find(({ role }) => role === 'user');
    const prompts = previous ? [prompt, previous.content] : [prompt];
    const news = await this.newsFinder.find(memberId, { job, prompts, project });
    return { now: this.clock.now(), job, project, news, history, prompt };
  }

  private async visibleProject(memberId: string, id: string): Promise<Project | undefined> {
    try {
      return await this.liveProjects.readableBy(memberId, id);
    } catch (error) {
      if (error instanceof ApiError) return undefined;
      throw error;
    }
  }
}
