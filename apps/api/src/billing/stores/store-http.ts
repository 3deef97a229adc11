import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';

/** The stores' hosts come from the operator, never from a member. Every status is left to the caller. */
export const storeHttp = axios.create({
  timeout: 10_000,
  maxRedirects: 0,
  maxContentLength: 5_000_000,
  validateStatus: null,
});

export function bodyOf<Body>(reply: AxiosResponse<unknown>, schema: z.ZodType<Body>): Body {
  if (reply.status >= 300) {
    throw new Error(`The store answered ${reply.status}: ${JSON.stringify(reply.data).slice(0, 300)}`);
  }
  return schema.parse(reply.data);
}
