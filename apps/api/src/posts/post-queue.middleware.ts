import { Injectable, type NestMiddleware } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';
import { Clock } from '../common/clock';
import { RateLimitError } from '../common/errors';

/** A few seconds of work, well within the time that a client waits. */
export const MOST_WAITING = 500;
/** A slow server refuses those who have waited this long, before the app gives up on them at 20 seconds. */
export const LONGEST_WAIT = 15_000;
/** Spread out, so that those who were refused together do not come back together. */
const RETRY_SECONDS = { least: 2, most: 20 };

class PostIsBusy extends RateLimitError {
  override message = 'Many people are reacting to this post. Try again in a few seconds';

  constructor() {
    super(RETRY_SECONDS.least + Math.round(Math.random() * (RETRY_SECONDS.most - RETRY_SECONDS.least)));
  }
}

/**
 * Comments and likes lock their post's row, so a crowd on one post would hold every database connection. They wait
 * here instead, one queue for each post. It is a middleware because the guards already use the database.
 */
@Injectable()
export class PostQueueMiddleware implements NestMiddleware {
  private readonly queues = new Map<string, LimitFunction>();

  constructor(private readonly clock: Clock) {}

  use(request: Request<{ id: string }>, response: Response, next: NextFunction): void {
    const postId = request.params.id.toLowerCase();
    const queue = this.queues.get(postId) ?? pLimit(1);
    if (queue.pendingCount >= MOST_WAITING) throw new PostIsBusy();
    this.queues.set(postId, queue);

    const deadline = this.clock.fromNow(LONGEST_WAIT);
    void queue(async () => {
      // A sender who gave up waiting has seen a failure, so nothing may be stored.
      if (!response.closed) {
        await new Promise((answered) => {
          response.once('close', answered);
          next(this.clock.now() < deadline ? undefined : new PostIsBusy());
        });
      }
      if (queue.pendingCount === 0) this.queues.delete(postId);
    });
  }
}
