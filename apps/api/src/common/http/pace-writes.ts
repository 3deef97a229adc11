import type { NextFunction, RequestHandler } from 'express';

/**
 * Starts one write to the same address in each turn of the event loop. Node reads all requests that have arrived
 * before it does anything else, so thousands at once would stall every other member for a second, even to be refused.
 */
export function paceWrites(): RequestHandler {
  const waiting = new Map<string, NextFunction[]>();

  function startNext(url: string): void {
    const next = waiting.get(url)?.shift();
    if (!next) return void waiting.delete(url);
    setImmediate(startNext, url);
    next();
  }

  return ({ method, url }, _response, next) => {
    if (method === 'GET' || method === 'HEAD') return next();
    const queue = waiting.get(url);
    if (queue) return void queue.push(next);
    waiting.set(url, [next]);
    startNext(url);
  };
}
