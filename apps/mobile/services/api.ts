import type { AxiosRequestConfig } from 'axios';
import { hasStatus } from './api-error';
import { send } from './http';
import { currentAccessToken, renewAccessToken, tokenHolderId } from './session';

async function sendAsMember<Result>(request: AxiosRequestConfig): Promise<Result> {
  const token = currentAccessToken();
  const senderId = tokenHolderId();
  try {
    return await send<Result>(request, token);
  } catch (error) {
    // Another member may have signed in meanwhile, and must not be made to send it.
    const renewed = hasStatus(error, 401) && tokenHolderId() === senderId && (await renewAccessToken(token));
    if (!renewed) throw error;
    return send<Result>(request, renewed);
  }
}

const withBody =
  (method: string) =>
  <Result = void>(url: string, data?: unknown, options?: AxiosRequestConfig) =>
    sendAsMember<Result>({ ...options, method, url, data });

/** Requests as the signed-in member. Each resolves to the answer's body, or throws an ApiError. */
export const api = {
  get: <Result>(url: string, options?: AxiosRequestConfig) => sendAsMember<Result>({ ...options, url }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};
