import type { AxiosRequestConfig } from 'axios';
import type { RouteDefinition } from '@investor-network/contract/route';
import { hasStatus } from './api-error';
import { requestFor, send, type CallArguments, type CallResult } from './http';
import { currentAccess, renewAccessToken } from './session';

async function sendAsMember<Result>(request: AxiosRequestConfig): Promise<Result> {
  const access = currentAccess();
  try {
    return await send<Result>(request, access?.accessToken);
  } catch (error) {
    const renewed = hasStatus(error, 401) && (await renewAccessToken(access));
    if (!renewed) throw error;
    return send<Result>(request, renewed);
  }
}

/** Calls a route as the signed-in member. It resolves to the answer, or throws an ApiError. */
export function call<Route extends RouteDefinition>(route: Route, ...[input]: CallArguments<Route>) {
  return sendAsMember<CallResult<Route>>(requestFor(route, input));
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
